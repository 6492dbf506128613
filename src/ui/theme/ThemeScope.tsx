import { vars } from 'nativewind';
import { useMemo } from 'react';
import { View, type ViewProps } from 'react-native';

import { useTheme } from './theme';

/** A view that defines the theme's CSS variables for its subtree. Every sheet and overlay needs its own. */
export function ThemeScope({ style, ...props }: ViewProps) {
  const { colors } = useTheme();
  const variables = useMemo(
    () => vars(Object.fromEntries(Object.entries(colors).map(([name, color]) => [`--${name}`, color]))),
    [colors],
  );
  return <View {...props} style={[variables, style]} />;
}
