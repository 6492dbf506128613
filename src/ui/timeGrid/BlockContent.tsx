/** @jsxImportSource react */
// The pragma skips nativewind's per-element wrapper; this file renders once per block and uses no class.
import { StyleSheet, Text, View } from 'react-native';

import { getTextColor } from '../../domain/colors';
import { clamp } from '../../domain/dragRanges';
import type { Activity } from '../../domain/records';
import { formatDuration, formatTimeRange } from '../../domain/timeLabels';
import { getDurationMin, type TimeRange } from '../../domain/timeRange';
import { ActivityGlyph, Glyph } from '../components/ActivityGlyph';
import { ACTIVITY_ICONS } from '../theme/activityIcons';
import { REPEAT_GLYPH, WARNING_GLYPH } from '../theme/iconFont';
import { MIN_LABELED_HEIGHT } from './geometry';

// Heights at a text scale of 1.
const LINE_HEIGHT = 18;
const MIN_SINGLE_LINE_HEIGHT = 22;
const MIN_STACKED_HEIGHT = 52;
const STACKED_PADDING = 8;
const MAX_TEXT_SCALE = 1.6;

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 7, paddingHorizontal: 12 },
  name: { flex: 1, fontFamily: 'Inter', fontWeight: '600' },
  detail: { fontFamily: 'Inter', fontWeight: '500', fontVariant: ['tabular-nums'] },
});

export interface TextPreferences {
  uses24HourClock: boolean;
  fontScale: number;
}

interface BlockContentProps extends TextPreferences {
  activity: Activity;
  range: TimeRange;
  height: number;
  note?: string;
  isRepeating?: boolean;
  isOverlapping?: boolean;
  /** Replaces the duration while the block is in progress. */
  remainingMin?: number;
}

/** Drops the note, then the times, then the name as `height` decreases, and never draws a partial line. */
export function BlockContent(props: BlockContentProps) {
  const { activity, range, height, note, isRepeating, isOverlapping, remainingMin } = props;
  if (height < MIN_LABELED_HEIGHT) {
    return null;
  }
  const color = getTextColor(activity.color);
  const textScale = clamp(Math.min(props.fontScale, height / MIN_SINGLE_LINE_HEIGHT), 1, MAX_TEXT_SCALE);
  const isNameOnly = height < MIN_SINGLE_LINE_HEIGHT;
  const isStacked = height >= MIN_STACKED_HEIGHT * textScale;
  const lineHeight = isNameOnly ? MIN_LABELED_HEIGHT : LINE_HEIGHT * textScale;
  const iconSize = isNameOnly ? 11 : 16 * textScale;
  const nameStyle = [styles.name, { color, lineHeight, fontSize: isNameOnly ? 11 : 14 * textScale }];
  const detailStyle = [styles.detail, { color, lineHeight, fontSize: 12 * textScale }];
  const stackedStyle = [
    detailStyle,
    { paddingLeft: ACTIVITY_ICONS.has(activity.icon ?? '') ? iconSize + 19 : 12, paddingRight: 12 },
  ];
  const noteLineCount = Math.floor((height - 1.5 * STACKED_PADDING) / lineHeight) - 2;
  const times = formatTimeRange(range, props.uses24HourClock);
  const hasDuration = !isNameOnly && !isOverlapping && (isStacked || textScale === 1);

  return (
    <>
      <View style={[styles.line, isStacked ? { marginTop: STACKED_PADDING } : { height }]}>
        <ActivityGlyph icon={activity.icon} color={color} size={iconSize} />
        <Text allowFontScaling={false} numberOfLines={1} style={nameStyle}>
          {activity.name}
          {!isStacked && !isNameOnly && <Text style={detailStyle}>{`\u2002${times}`}</Text>}
        </Text>
        {isOverlapping && <Glyph glyph={WARNING_GLYPH} color={color} size={iconSize} />}
        {isRepeating && hasDuration && <Glyph glyph={REPEAT_GLYPH} color={color} size={12 * textScale} />}
        {hasDuration && (
          <Text allowFontScaling={false} style={detailStyle}>
            {remainingMin === undefined
              ? formatDuration(getDurationMin(range))
              : `${formatDuration(remainingMin)} left`}
          </Text>
        )}
      </View>
      {isStacked && (
        <Text allowFontScaling={false} numberOfLines={1} style={stackedStyle}>
          {times}
        </Text>
      )}
      {note && noteLineCount > 0 ? (
        <Text allowFontScaling={false} numberOfLines={noteLineCount} style={stackedStyle}>
          {note}
        </Text>
      ) : null}
    </>
  );
}
