/** @jsxImportSource react */
// The pragma skips nativewind's per-element wrapper; this file uses no class.
import { memo } from 'react';
import { Text } from 'react-native';

import { splitIntoChunks } from '../../domain/collections';
import { formatHour } from '../../domain/timeLabels';
import { getDurationMin } from '../../domain/timeRange';
import { useTheme } from '../theme/theme';
import type { TextPreferences } from './blockContent';
import { AXIS_WIDTH, toY, type GridScale } from './geometry';

const MAX_TEXT_SCALE = 1.2;
/** iOS draws a text into one bitmap, which must stay below the GPU's texture size limit. */
const MAX_TEXT_HEIGHT = 2000;
/** Android rounds a line height up to a whole pixel, so a floating-point error must not exceed one. */
const LINE_HEIGHT_EPSILON = 0.001;

/** Each label is one line of a multiline text. `scale.hourHeight` must be a whole number of pixels. */
export const HourLabels = memo(function HourLabelTexts({
  scale,
  uses24HourClock,
  fontScale,
}: TextPreferences & { scale: GridScale }) {
  const { colors } = useTheme();
  const { hours, hourHeight } = scale;
  const labeledHours = Array.from(
    { length: getDurationMin(hours) / 60 + 1 },
    (_, index) => hours.startMin / 60 + index,
  );

  return splitIntoChunks(labeledHours, Math.floor(MAX_TEXT_HEIGHT / hourHeight)).map((chunk, index) => (
    <Text
      key={index}
      aria-hidden
      allowFontScaling={false}
      style={{
        position: 'absolute',
        top: toY(scale, chunk[0]! * 60) - hourHeight / 2,
        width: AXIS_WIDTH - 8,
        color: colors.textMuted,
        fontFamily: 'Inter',
        fontWeight: '500',
        fontSize: 12 * Math.min(fontScale, MAX_TEXT_SCALE),
        fontVariant: ['tabular-nums'],
        lineHeight: hourHeight - LINE_HEIGHT_EPSILON,
        textAlign: 'right',
      }}
    >
      {chunk.map((hour) => formatHour(hour, uses24HourClock)).join('\n')}
    </Text>
  ));
});
