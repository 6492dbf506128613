/** @jsxImportSource react */
// The pragma skips nativewind's per-element wrapper; this file uses no class.
import { StyleSheet, Text, View } from 'react-native';

import { formatClockDigits } from '../../domain/timeLabels';
import { useTime } from '../hooks/useApp';
import { useTheme, type Tone } from '../theme/theme';
import { AXIS_WIDTH, toY, type GridScale } from './geometry';

export const BADGE_HEIGHT = 20;
const HOUR_LABEL_HEIGHT = 16;

const VARIANTS: Record<'now' | 'drag' | 'refused', { fill: Tone; text: Tone }> = {
  now: { fill: 'accent', text: 'onAccent' },
  drag: { fill: 'text', text: 'background' },
  refused: { fill: 'danger', text: 'background' },
};

const styles = StyleSheet.create({
  mask: { position: 'absolute', left: 0, width: AXIS_WIDTH - 6, height: BADGE_HEIGHT },
  badge: {
    position: 'absolute',
    left: 6,
    width: AXIS_WIDTH - 12,
    borderRadius: BADGE_HEIGHT / 2,
    fontFamily: 'Inter',
    fontWeight: '700',
    fontSize: 12,
    fontVariant: ['tabular-nums'],
    lineHeight: BADGE_HEIGHT,
    textAlign: 'center',
  },
});

/** Hides the hour label that a badge at `minute` would partly cover, without re-rendering the axis. */
export function HourLabelMask({ scale, minute }: { scale: GridScale; minute: number }) {
  const { colors } = useTheme();
  const labelY = toY(scale, Math.round(minute / 60) * 60);
  if (Math.abs(labelY - toY(scale, minute)) >= (BADGE_HEIGHT + HOUR_LABEL_HEIGHT) / 2 - 1) {
    return null;
  }
  return (
    <View style={[styles.mask, { top: labelY - BADGE_HEIGHT / 2, backgroundColor: colors.background }]} />
  );
}

interface TimeBadgeProps {
  scale: GridScale;
  minute: number;
  variant: keyof typeof VARIANTS;
}

export function TimeBadge({ scale, minute, variant }: TimeBadgeProps) {
  const { colors } = useTheme();
  const uses24HourClock = useTime('uses24HourClock');
  const { fill, text } = VARIANTS[variant];
  const top = toY(scale, minute) - BADGE_HEIGHT / 2;
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.badge, { top, backgroundColor: colors[fill], color: colors[text] }]}
    >
      {formatClockDigits(minute, uses24HourClock)}
    </Text>
  );
}
