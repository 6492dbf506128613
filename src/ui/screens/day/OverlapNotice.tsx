import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { layOutBlocks } from '../../../domain/overlapLayout';
import type { Plan } from '../../../domain/records';
import { formatTime } from '../../../domain/timeLabels';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useTime } from '../../hooks/useApp';

/** Renders nothing unless a sync merge has left overlapping plans. */
export function OverlapNotice({ plans }: { plans: readonly Plan[] }) {
  const uses24HourClock = useTime('uses24HourClock');
  const overlap = layOutBlocks(plans).find(({ columnIndex }) => columnIndex > 0);
  if (!overlap) {
    return null;
  }
  return (
    <View className="mx-4 mb-1 flex-row items-center gap-2 rounded-control bg-surface-muted px-3 py-2">
      <Icon icon={TriangleAlert} tone="danger" size={16} />
      <Text role="alert" variant="caption" maxFontSizeMultiplier={1.4} className="flex-1">
        {`Plans overlap at ${formatTime(overlap.block.startMin, uses24HourClock)}. Move or delete one.`}
      </Text>
    </View>
  );
}
