/** @jsxImportSource react */
import { View } from 'react-native';

import { useTime } from '../../hooks/useApp';
import { useTheme } from '../../theme/theme';
import { toY, type GridScale } from '../../timeGrid/geometry';
import type { Frame } from '../period/canvas/shapes';

/** Subscribes to the minute by itself, so that the grid does not render each minute. */
export function WeekNowLine({ scale, trackFrame }: { scale: GridScale; trackFrame: Frame }) {
  const { colors } = useTheme();
  const nowMin = useTime('nowMin');
  if (nowMin < scale.hours.startMin || nowMin > scale.hours.endMin) {
    return null;
  }
  return (
    <View
      testID="week-now-line"
      pointerEvents="none"
      style={{
        position: 'absolute',
        left: trackFrame.left - 1,
        top: trackFrame.top + toY(scale, nowMin) - 1,
        width: trackFrame.width + 2,
        height: 2,
        borderRadius: 1,
        backgroundColor: colors.accent,
        boxShadow: `0 0 0 0.75px ${colors.background}`,
      }}
    />
  );
}
