import { getContrastRatio, mixColors } from '../../domain/colors';
import type { ThemeColors } from '../../domain/themes';

const MIN_FILL_CONTRAST = 1.2;

/** Returns the outline of a `fill` that matches the background, or undefined if it needs none. */
export function getOutlineColor(fill: string, colors: ThemeColors): string | undefined {
  const contrast = Math.min(
    getContrastRatio(fill, colors.background),
    getContrastRatio(fill, colors.surface),
  );
  return contrast < MIN_FILL_CONTRAST ? mixColors(fill, colors.text, 0.3) : undefined;
}
