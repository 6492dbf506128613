/** @jsxImportSource react */
// The pragma skips nativewind's per-element wrapper; this file renders once per block and uses no class.
import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { getTextColor } from '../../domain/colors';
import { clamp } from '../../domain/dragRanges';
import type { Activity } from '../../domain/records';
import { formatDuration, formatTime, formatTimeRange } from '../../domain/timeLabels';
import { getDurationMin, type TimeRange } from '../../domain/timeRange';
import { getActivityGlyph } from '../theme/activityIcons';
import { getGlyphStyle, REPEAT_GLYPH, WARNING_GLYPH } from '../theme/iconFont';
import { MIN_LABELED_HEIGHT } from './geometry';

// Heights at a text scale of 1.
const LINE_HEIGHT = 18;
const MIN_SINGLE_LINE_HEIGHT = 22;
const MIN_STACKED_HEIGHT = 52;
const STACKED_PADDING = 8;
const MAX_TEXT_SCALE = 1.6;

const PADDING = 12;
const GAP = 7;

/** The parent of the content lays out its first line, which saves one view per block. */
export const BLOCK_CONTAINER_STYLE = {
  position: 'absolute',
  flexDirection: 'row',
  alignItems: 'flex-start',
  gap: GAP,
  paddingHorizontal: PADDING,
} as const;

const styles = StyleSheet.create({
  name: { flex: 1, fontFamily: 'Inter', fontWeight: '600' },
  detail: { fontFamily: 'Inter', fontWeight: '500', fontVariant: ['tabular-nums'] },
  stacked: { position: 'absolute', right: PADDING },
});

export interface TextPreferences {
  uses24HourClock: boolean;
  fontScale: number;
}

interface BlockContentOptions extends TextPreferences {
  activity: Activity;
  range: TimeRange;
  height: number;
  note?: string;
  isRepeating?: boolean;
  isOverlapping?: boolean;
  /** Replaces the duration while the block is in progress. */
  remainingMin?: number;
  /** Drawn beneath the text. */
  underlay?: ReactNode;
}

/**
 * Drops the note, then the times, then the name as `height` decreases, and never draws a partial line.
 * This and its parts are not components, since each would add to the mount time of every block.
 */
export function renderBlockContent(options: BlockContentOptions) {
  const { activity, range, height, note, isRepeating, isOverlapping, remainingMin, uses24HourClock } =
    options;
  if (height < MIN_LABELED_HEIGHT) {
    return options.underlay;
  }
  const color = getTextColor(activity.color);
  const textScale = clamp(Math.min(options.fontScale, height / MIN_SINGLE_LINE_HEIGHT), 1, MAX_TEXT_SCALE);
  const isNameOnly = height < MIN_SINGLE_LINE_HEIGHT;
  const isStacked = height >= MIN_STACKED_HEIGHT * textScale;
  const lineHeight = isNameOnly ? MIN_LABELED_HEIGHT : LINE_HEIGHT * textScale;
  const iconSize = isNameOnly ? 11 : 16 * textScale;
  const marginTop = isStacked ? STACKED_PADDING : (height - lineHeight) / 2;
  const nameStyle = [
    styles.name,
    { color, lineHeight, marginTop, fontSize: isNameOnly ? 11 : 14 * textScale },
  ];
  const detailStyle = [styles.detail, { color, lineHeight, fontSize: 12 * textScale }];
  const noteLineCount = Math.floor((height - 1.5 * STACKED_PADDING) / lineHeight) - 2;
  const hasDuration = !isNameOnly && !isOverlapping && (isStacked || textScale === 1);
  // Overlapping blocks share the width, which leaves no room for the end time or a scaled icon.
  const activityGlyph = isOverlapping && textScale > 1 ? undefined : getActivityGlyph(activity.icon);
  const times = isOverlapping
    ? formatTime(range.startMin, uses24HourClock)
    : formatTimeRange(range, uses24HourClock);

  function renderGlyph(glyph: string, size: number) {
    return (
      <Text
        aria-hidden
        allowFontScaling={false}
        style={[getGlyphStyle(color, size), { marginTop, lineHeight }]}
      >
        {glyph}
      </Text>
    );
  }

  function renderLines(text: string, lineIndex: number, lineCount: number) {
    const position = {
      left: activityGlyph ? PADDING + iconSize + GAP : PADDING,
      top: marginTop + lineIndex * lineHeight,
    };
    return (
      <Text
        allowFontScaling={false}
        numberOfLines={lineCount}
        style={[detailStyle, styles.stacked, position]}
      >
        {text}
      </Text>
    );
  }

  return (
    <>
      {options.underlay}
      {activityGlyph && renderGlyph(activityGlyph, iconSize)}
      <Text allowFontScaling={false} numberOfLines={1} style={nameStyle}>
        {activity.name}
        {!isStacked && !isNameOnly && <Text style={detailStyle}>{`\u2002${times}`}</Text>}
      </Text>
      {isOverlapping && renderGlyph(WARNING_GLYPH, iconSize)}
      {isRepeating && hasDuration && renderGlyph(REPEAT_GLYPH, 12 * textScale)}
      {hasDuration && (
        <Text allowFontScaling={false} style={[detailStyle, { marginTop }]}>
          {remainingMin === undefined
            ? formatDuration(getDurationMin(range))
            : `${formatDuration(remainingMin)} left`}
        </Text>
      )}
      {isStacked && renderLines(times, 1, 1)}
      {note && noteLineCount > 0 ? renderLines(note, 2, noteLineCount) : null}
    </>
  );
}
