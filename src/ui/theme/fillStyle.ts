import type { ViewStyle } from 'react-native';

import type { ThemeColors } from '../../domain/themes';
import { getOutlineColor } from './outlineColor';

/** Unlike a border it takes no layout space, and unlike an inset shadow it is drawn before Android 10. */
export function getInnerOutlineStyle(color: string, width: number): ViewStyle {
  return { outlineColor: color, outlineWidth: width, outlineOffset: -width, outlineStyle: 'solid' };
}

/** Returns the style of a shape in an activity's color. A fill that matches the background gets an outline. */
export function getFillStyle(fill: string, colors: ThemeColors): ViewStyle {
  const outlineColor = getOutlineColor(fill, colors);
  return outlineColor === undefined
    ? { backgroundColor: fill }
    : { backgroundColor: fill, ...getInnerOutlineStyle(outlineColor, 1) };
}
