import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';

import type { Activity } from '../../../domain/records';
import { ActivitySwatch } from '../../components/ActivitySwatch';
import { Text } from '../../components/Text';

interface ActivityRowProps extends Pick<PressableProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  activity: Activity;
  detail?: string;
  accessory: ReactNode;
  onPress(): void;
}

export function ActivityRow({ activity, detail, accessory, ...pressableProps }: ActivityRowProps) {
  const isArchived = activity.archived || activity.deleted;
  return (
    <View className="flex-row items-center rounded-card bg-surface">
      <Pressable
        {...pressableProps}
        role="button"
        aria-label={activity.name}
        accessibilityHint={detail}
        className="min-h-[62px] flex-1 flex-row items-center gap-3 py-2 pl-4 active:opacity-60"
      >
        <ActivitySwatch activity={activity} size={36} />
        <View className="flex-1">
          <Text weight="semibold" tone={isArchived ? 'textMuted' : 'text'} numberOfLines={3}>
            {activity.name}
          </Text>
          {detail !== undefined && (
            <Text variant="caption" tone="textMuted">
              {detail}
            </Text>
          )}
        </View>
      </Pressable>
      {accessory}
    </View>
  );
}
