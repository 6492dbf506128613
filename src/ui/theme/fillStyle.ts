import type { ViewStyle } from 'react-native';

import { getContrastRatio, mixColors } from '../../domain/colors';
import type { ThemeColors } from '../../domain/themes';

const MIN_FILL_CONTRAST = 1.2;

/** Returns the style of a shape in an activity's color. A fill that matches the background gets an outline. */
export function getFillStyle(fill: string, colors: ThemeColors): ViewStyle {
  const contrast = Math.min(
    getContrastRatio(fill, colors.background),
    getContrastRatio(fill, colors.surface),
  );
  if (contrast >= MIN_FILL_CONTRAST) {
    return { backgroundColor: fill };
  }
  return { backgroundColor: fill, boxShadow: `inset 0 0 0 1px ${mixColors(fill, colors.text, 0.3)}` };
}
