/** @jsxImportSource react */
import { Text as SvgText } from 'react-native-svg';

import { groupBy } from '../../../../domain/collections';

// Metrics of Inter SemiBold, as fractions of the font size.
const DIGIT_HEIGHT = 0.73;
const DIGIT_ONE_WIDTH = 0.42;
const OTHER_DIGIT_WIDTH = 0.63;

export interface NumberLabel {
  value: number;
  color: string;
  centerX: number;
  centerY: number;
}

function getDigitWidth(digit: string, fontSize: number): number {
  return fontSize * (digit === '1' ? DIGIT_ONE_WIDTH : OTHER_DIGIT_WIDTH);
}

/** Returns the digits of all `labels`, with the left edge and the baseline of each digit. */
function layOutDigits(labels: readonly NumberLabel[], fontSize: number) {
  const digits: string[] = [];
  const x: number[] = [];
  const y: number[] = [];
  for (const { value, centerX, centerY } of labels) {
    const labelDigits = `${value}`.split('');
    const labelWidth = labelDigits.reduce((width, digit) => width + getDigitWidth(digit, fontSize), 0);
    let left = centerX - labelWidth / 2;
    for (const digit of labelDigits) {
      digits.push(digit);
      x.push(left);
      y.push(centerY + (fontSize * DIGIT_HEIGHT) / 2);
      left += getDigitWidth(digit, fontSize);
    }
  }
  return { text: digits.join(''), x, y };
}

/**
 * Draws all numbers of one color as a single text node with a position per digit. `textAnchor` cannot center
 * them: iOS and Android anchor the whole string, and a browser anchors each positioned digit.
 */
export function NumberLayer({ labels, fontSize }: { labels: readonly NumberLabel[]; fontSize: number }) {
  return [...groupBy(labels, (label) => label.color)].map(([color, group]) => {
    const { text, x, y } = layOutDigits(group, fontSize);
    return (
      <SvgText key={color} x={x} y={y} fill={color} fontFamily="Inter" fontWeight="600" fontSize={fontSize}>
        {text}
      </SvgText>
    );
  });
}
