import type { TextProps, TextStyle } from 'react-native';

import { COMPACT_TEXT_SCALE } from '../../../components/Text';

/** The props of React Native's `Text` for one line in a cell of fixed size. */
export function getGridTextProps(color: string, fontSize: number, style?: TextStyle): TextProps {
  return {
    numberOfLines: 1,
    maxFontSizeMultiplier: COMPACT_TEXT_SCALE,
    style: { fontFamily: 'Inter', fontWeight: '600', color, fontSize, lineHeight: fontSize + 4, ...style },
  };
}

/** Applies the system text size to text in a canvas, which does not scale by itself. */
export function scaleFontSize(fontSize: number, fontScale: number): number {
  return fontSize * Math.min(fontScale, COMPACT_TEXT_SCALE);
}
