import { View } from 'react-native';

/** Continues the native launch screen, a plain background, for the moment in which the database opens. */
export function LaunchScreen() {
  return <View accessible role="progressbar" aria-label="Opening Color Blocks" className="flex-1" />;
}
