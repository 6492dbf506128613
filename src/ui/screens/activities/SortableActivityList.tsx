import { useState } from 'react';
import { View } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { reorderActivities } from '../../../actions/activityActions';
import type { Activity } from '../../../domain/records';
import { Button } from '../../components/Button';
import { Card, Divider } from '../../components/Card';
import { Text } from '../../components/Text';
import { ERROR_MESSAGES } from '../../errorMessages';
import { useApp } from '../../hooks/useApp';
import { useReportResult } from '../../overlays/useReportResult';
import { ActivityRow } from './ActivityRow';
import { DragHandle, MoveButtons } from './ReorderControls';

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
  const reportResult = useReportResult(ERROR_MESSAGES);
  // The list keeps the dragged order itself, so after a failed write it is remounted with the stored order.
  const [failureCount, setFailureCount] = useState(0);
  const [isReordering, setIsReordering] = useState(false);
  const canReorder = activities.length > 1;

  async function storeOrder(orderedActivities: Activity[]) {
    const result = await reorderActivities(
      app,
      orderedActivities.map((activity) => activity.id),
    );
    if (!reportResult(result)) {
      setFailureCount((count) => count + 1);
    }
  }

  function moveActivity(activity: Activity, indexOffset: number) {
    const others = activities.filter((other) => other.id !== activity.id);
    const index = Math.max(activities.indexOf(activity) + indexOffset, 0);
    storeOrder([...others.slice(0, index), activity, ...others.slice(index)]);
  }

  const renderReorderControl = (activity: Activity, index: number) =>
    isReordering ? (
      <MoveButtons
        activityName={activity.name}
        isFirst={index === 0}
        isLast={index === activities.length - 1}
        onMove={(indexOffset) => moveActivity(activity, indexOffset)}
      />
    ) : (
      <DragHandle />
    );

  const renderRow = ({ item: activity, index }: { item: Activity; index: number }) => (
    <View>
      {index > 0 && <Divider />}
      <ActivityRow
        activity={activity}
        detail={getDetail(activity)}
        accessibilityActions={MOVE_ACTIONS}
        accessory={canReorder && renderReorderControl(activity, index)}
        onAccessibilityAction={(event) =>
          moveActivity(activity, event.nativeEvent.actionName === 'moveUp' ? -1 : 1)
        }
        onPress={() => onPressActivity(activity)}
      />
    </View>
  );

  return (
    <View>
      <View className="-mb-1 min-h-11 flex-row items-center pl-4">
        <Text variant="label" tone="textMuted" role="heading" className="flex-1">
          In your palette
        </Text>
        {canReorder && (
          <Button
            label={isReordering ? 'Done' : 'Reorder'}
            variant="link"
            size="pill"
            onPress={() => setIsReordering(!isReordering)}
          />
        )}
      </View>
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
    </View>
  );
}
