import { View } from 'react-native';

import { formatClockDigits } from '../../domain/timeLabels';
import { Text } from '../components/Text';
import { useTime } from '../hooks/useApp';
import type { Tone } from '../theme/theme';
import { AXIS_WIDTH, toY, type GridScale } from './geometry';

export const BADGE_HEIGHT = 20;
const HOUR_LABEL_HEIGHT = 16;

const VARIANTS: Record<'now' | 'drag' | 'refused', { className: string; tone: Tone }> = {
  now: { className: 'bg-accent', tone: 'onAccent' },
  drag: { className: 'bg-text', tone: 'background' },
  refused: { className: 'bg-danger', tone: 'background' },
};

/** Hides the hour label that a badge at `minute` would partly cover, without re-rendering the axis. */
export function HourLabelMask({ scale, minute }: { scale: GridScale; minute: number }) {
  const labelY = toY(scale, Math.round(minute / 60) * 60);
  if (Math.abs(labelY - toY(scale, minute)) >= (BADGE_HEIGHT + HOUR_LABEL_HEIGHT) / 2 - 1) {
    return null;
  }
  return (
    <View
      className="pointer-events-none absolute left-0 bg-background"
      style={{ top: labelY - BADGE_HEIGHT / 2, width: AXIS_WIDTH - 6, height: BADGE_HEIGHT }}
    />
  );
}

interface TimeBadgeProps {
  scale: GridScale;
  minute: number;
  variant: keyof typeof VARIANTS;
}

export function TimeBadge({ scale, minute, variant }: TimeBadgeProps) {
  const uses24HourClock = useTime('uses24HourClock');
  const { className, tone } = VARIANTS[variant];
  return (
    <View
      aria-hidden
      className={`pointer-events-none absolute left-1.5 items-center justify-center rounded-full ${className}`}
      style={{ top: toY(scale, minute) - BADGE_HEIGHT / 2, width: AXIS_WIDTH - 12, height: BADGE_HEIGHT }}
    >
      <Text variant="caption" weight="bold" tone={tone} isNumeric allowFontScaling={false}>
        {formatClockDigits(minute, uses24HourClock)}
      </Text>
    </View>
  );
}
