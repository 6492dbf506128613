import MoonStar from 'lucide-react-native/icons/moon-star';
import { View } from 'react-native';

import { resolveActivity } from '../../domain/activities';
import type { LayoutBlock } from '../../domain/templates';
import { formatTime } from '../../domain/timeLabels';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { useActivities } from '../hooks/useActivities';
import { useTime } from '../hooks/useApp';

interface ContinuationCaptionProps {
  blocks: readonly LayoutBlock[];
  className?: string;
}

/** Names the first of `blocks` that continues after midnight. Renders nothing without one. */
export function ContinuationCaption({ blocks, className = '' }: ContinuationCaptionProps) {
  const activities = useActivities();
  const uses24HourClock = useTime('uses24HourClock');
  const continuation = blocks.find((block) => block.continuation)?.continuation;
  if (!continuation) {
    return null;
  }
  const { name } = resolveActivity(activities, continuation.activityId);
  return (
    <View className={`flex-row items-center gap-1.5 ${className}`}>
      <Icon icon={MoonStar} tone="textMuted" size={14} />
      <Text variant="caption" tone="textMuted" maxFontSizeMultiplier={1.4} className="flex-1">
        {`${name} continues until ${formatTime(continuation.endMin, uses24HourClock)} the next day`}
      </Text>
    </View>
  );
}
