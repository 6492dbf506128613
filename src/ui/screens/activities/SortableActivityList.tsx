import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useState } from 'react';
import { View } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { reorderActivities } from '../../../actions/activityActions';
import type { Activity } from '../../../domain/records';
import { Card, Divider } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ERROR_MESSAGES } from '../../errorMessages';
import { useApp } from '../../hooks/useApp';
import { useToast } from '../../overlays/useToast';
import { ActivityRow } from './ActivityRow';

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

interface SortableActivityListProps {
  activities: Activity[];
  scrollRef: AnimatedRef<Animated.ScrollView>;
  getDetail(activity: Activity): string | undefined;
  onPressActivity(activity: Activity): void;
}

export function SortableActivityList({
  activities,
  scrollRef,
  getDetail,
  onPressActivity,
}: SortableActivityListProps) {
  const app = useApp();
  const toast = useToast();
  // The list keeps the dragged order itself, so after a failed write it is remounted with the stored order.
  const [failureCount, setFailureCount] = useState(0);

  async function storeOrder(orderedActivities: Activity[]) {
    const result = await reorderActivities(
      app,
      orderedActivities.map((activity) => activity.id),
    );
    if (!result.ok) {
      toast.showError(ERROR_MESSAGES[result.error]);
      setFailureCount((count) => count + 1);
    }
  }

  function moveActivity(activity: Activity, offset: number) {
    const others = activities.filter((other) => other.id !== activity.id);
    const index = Math.max(activities.indexOf(activity) + offset, 0);
    storeOrder([...others.slice(0, index), activity, ...others.slice(index)]);
  }

  const renderRow = ({ item: activity, index }: { item: Activity; index: number }) => (
    <View>
      {index > 0 && <Divider />}
      <ActivityRow
        activity={activity}
        detail={getDetail(activity)}
        accessibilityActions={MOVE_ACTIONS}
        accessory={
          <Sortable.Handle>
            <View testID="reorder-handle" className="h-[62px] w-14 items-center justify-center">
              <Icon icon={GripVertical} tone="textMuted" />
            </View>
          </Sortable.Handle>
        }
        onAccessibilityAction={(event) =>
          moveActivity(activity, event.nativeEvent.actionName === 'moveUp' ? -1 : 1)
        }
        onPress={() => onPressActivity(activity)}
      />
    </View>
  );

  return (
    <Card>
      <Sortable.Grid
        key={failureCount}
        data={activities}
        renderItem={renderRow}
        scrollableRef={scrollRef}
        customHandle
        overDrag="none"
        dragActivationDelay={0}
        dragActivationFailOffset={1000}
        activeItemScale={1}
        inactiveItemOpacity={0.7}
        enableActiveItemSnap={false}
        itemEntering={null}
        itemExiting={null}
        onDragStart={() => app.services.device.triggerHaptic('lift')}
        onOrderChange={() => app.services.device.triggerHaptic('tick')}
        onDragEnd={({ data }) => storeOrder(data)}
      />
    </Card>
  );
}
