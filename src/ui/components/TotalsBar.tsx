import { View } from 'react-native';

import type { ActivityTotal } from '../../domain/totals';
import { getFillStyle } from '../theme/fillStyle';
import { useTheme } from '../theme/theme';

/** A horizontal bar with one segment per activity, in proportion to its duration. */
export function TotalsBar({ totals }: { totals: readonly ActivityTotal[] }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden className="h-2 flex-row gap-0.5 overflow-hidden rounded-full">
      {totals.map(({ activity, durationMin }) => (
        <View key={activity.id} style={[getFillStyle(activity.color, colors), { flex: durationMin }]} />
      ))}
    </View>
  );
}
