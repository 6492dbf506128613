import { ActivityIndicator } from 'react-native';

import { FadeInView } from '../../components/FadeInView';
import { useTheme } from '../../theme/theme';

/** Fades in, so that it is barely visible during a fast load. */
export function LoadingIndicator() {
  const { colors } = useTheme();
  return (
    <FadeInView style={{ flexGrow: 1, justifyContent: 'center' }}>
      <ActivityIndicator aria-label="Loading plans" color={colors.textMuted} />
    </FadeInView>
  );
}
