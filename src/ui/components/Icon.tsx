import type { LucideIcon } from 'lucide-react-native';

import { useTheme, type Tone } from '../theme/theme';

interface IconProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function Icon({ icon: Glyph, tone = 'text', size = 20 }: IconProps) {
  const { colors } = useTheme();
  return <Glyph color={colors[tone]} size={size} />;
}
