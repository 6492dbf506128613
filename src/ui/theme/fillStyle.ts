import type { ViewStyle } from 'react-native';

import type { ThemeColors } from '../../domain/themes';
import { getOutlineColor } from './outlineColor';

/** Returns the style of a shape in an activity's color. A fill that matches the background gets an outline. */
export function getFillStyle(fill: string, colors: ThemeColors): ViewStyle {
  const outlineColor = getOutlineColor(fill, colors);
  return outlineColor === undefined
    ? { backgroundColor: fill }
    : { backgroundColor: fill, boxShadow: `inset 0 0 0 1px ${outlineColor}` };
}
