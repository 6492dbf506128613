import { View } from 'react-native';

import { AppLogo } from '../../components/AppLogo';

/** Continues the native launch screen while the database opens. */
export function LaunchScreen() {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Opening Color Blocks"
      className="flex-1 items-center justify-center"
    >
      <AppLogo size={96} />
    </View>
  );
}
