/** @jsxImportSource react */
import { useWindowDimensions } from 'react-native';
import { Circle, Path } from 'react-native-svg';

import { mixColors } from '../../../domain/colors';
import { toDateParts, type DateString } from '../../../domain/dates';
import type { Activity } from '../../../domain/records';
import { useTheme } from '../../theme/theme';
import { toY } from '../../timeGrid/geometry';
import { Canvas, ShapeLayer } from '../period/canvas/Canvas';
import { scaleFontSize } from '../period/canvas/gridText';
import { NumberLayer } from '../period/canvas/NumberLayer';
import { formatRoundedRectPath, insetFrame, type Paint } from '../period/canvas/shapes';
import { DAY_NUMBER_HEIGHT, WEEKDAY_HEIGHT, type WeekColumn, type WeekLayout } from './weekLayout';

const TRACK_RADIUS = 8;
const BLOCK_RADIUS = 7;
const TODAY_RADIUS = 14;
const OVERLAP_STROKE_WIDTH = 1.5;

type PaintLookup = (activity: Activity) => Paint;

/** Returns arrowheads above and below the track, toward the plans outside the displayed hours. */
function formatHiddenPlanMarkers({ trackFrame, hasEarlierPlans, hasLaterPlans }: WeekColumn): string {
  const left = trackFrame.left + trackFrame.width / 2 - 4;
  const earlier = `M${left} ${trackFrame.top - 1.5}l4 -4.5l4 4.5z`;
  const later = `M${left} ${trackFrame.top + trackFrame.height + 1.5}l4 4.5l4 -4.5z`;
  return (hasEarlierPlans ? earlier : '') + (hasLaterPlans ? later : '');
}

interface WeekCanvasProps {
  layout: WeekLayout;
  /** The hours that have a label on the axis. */
  axisHours: readonly number[];
  today: DateString;
  getPaint: PaintLookup;
}

export function WeekCanvas({ layout, axisHours, today, getPaint }: WeekCanvasProps) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { size, scale, trackTop, columns } = layout;

  const blocks = columns.flatMap((column) => column.blocks);
  const tracksPath = columns
    .map(({ trackFrame }) => formatRoundedRectPath(trackFrame, TRACK_RADIUS))
    .join('');
  const hourLinesPath = axisHours
    .filter((hour) => hour * 60 > scale.hours.startMin)
    .map((hour) => `M${columns[0]!.trackFrame.left} ${trackTop + toY(scale, hour * 60)}H${size.width}`)
    .join('');
  const overlapsPath = blocks
    .filter((block) => block.isOverlapping)
    .map(({ frame }) => {
      const inset = Math.min(OVERLAP_STROKE_WIDTH, frame.width, frame.height) / 2;
      return formatRoundedRectPath(insetFrame(frame, inset), BLOCK_RADIUS - inset);
    })
    .join('');
  const markersPath = columns.map(formatHiddenPlanMarkers).join('');
  const dayNumbers = columns.map(({ summary: { date }, trackFrame }) => ({
    date,
    value: toDateParts(date).day,
    color: date === today ? colors.onAccent : colors.text,
    centerX: trackFrame.left + trackFrame.width / 2,
    centerY: WEEKDAY_HEIGHT + DAY_NUMBER_HEIGHT / 2,
  }));
  const todayNumber = dayNumbers.find(({ date }) => date === today);

  return (
    <Canvas size={size}>
      <Path d={tracksPath} fill={mixColors(colors.background, colors.surfaceMuted, 0.7)} />
      {hourLinesPath !== '' && <Path d={hourLinesPath} stroke={colors.background} />}
      <ShapeLayer
        testID="week-blocks"
        shapes={blocks.map(({ activity, frame }) => ({
          paint: getPaint(activity),
          path: formatRoundedRectPath(frame, BLOCK_RADIUS),
        }))}
      />
      {overlapsPath !== '' && (
        <Path d={overlapsPath} fill="none" stroke={colors.danger} strokeWidth={OVERLAP_STROKE_WIDTH} />
      )}
      {markersPath !== '' && <Path d={markersPath} fill={colors.accent} />}
      {todayNumber && (
        <Circle cx={todayNumber.centerX} cy={todayNumber.centerY} r={TODAY_RADIUS} fill={colors.accent} />
      )}
      <NumberLayer labels={dayNumbers} fontSize={scaleFontSize(15, fontScale)} />
    </Canvas>
  );
}
