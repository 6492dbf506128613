import { View } from 'react-native';

import { getFillStyle } from '../theme/fillStyle';
import { useTheme } from '../theme/theme';

export function ColorDot({ color }: { color: string }) {
  const { colors } = useTheme();
  return <View className="h-3 w-3 rounded-full" style={getFillStyle(color, colors)} />;
}
