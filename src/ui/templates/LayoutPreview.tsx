import { View } from 'react-native';

import { resolveActivity } from '../../domain/activities';
import { listWeekdays } from '../../domain/dates';
import { listDayBlocks, type Layout } from '../../domain/templates';
import { getDurationMin } from '../../domain/timeRange';
import { useActivities } from '../hooks/useActivities';
import { useSetting } from '../hooks/useApp';
import { getFillStyle } from '../theme/fillStyle';
import { useTheme } from '../theme/theme';

const SHAPE_CLASSES = {
  day: { track: 'h-[26px] rounded-lg', block: 'rounded-md' },
  week: { track: 'h-2.5 rounded', block: 'rounded-[3px]' },
} as const;

/** Draws each day of `layout` as a horizontal track over the visible hours, widened to show every block. */
export function LayoutPreview({ layout }: { layout: Layout }) {
  const { colors } = useTheme();
  const activities = useActivities();
  const weekStart = useSetting('weekStart');
  const { kind, blocks } = layout;
  const startMin = Math.min(useSetting('visibleStartHour') * 60, ...blocks.map((block) => block.startMin));
  const endMin = Math.max(useSetting('visibleEndHour') * 60, ...blocks.map((block) => block.endMin));
  const toPercent = (durationMin: number) => `${(durationMin / (endMin - startMin)) * 100}%` as const;
  const dayOffsets = kind === 'week' ? listWeekdays(weekStart) : [0 as const];

  return (
    <View aria-hidden className="gap-0.5">
      {dayOffsets.map((dayOffset) => (
        <View key={dayOffset} className={`overflow-hidden bg-surface-muted ${SHAPE_CLASSES[kind].track}`}>
          {listDayBlocks(blocks, dayOffset).map((block, index) => (
            <View
              key={index}
              className="absolute inset-y-0 min-w-[3px] pr-px"
              style={{ left: toPercent(block.startMin - startMin), width: toPercent(getDurationMin(block)) }}
            >
              <View
                className={`flex-1 ${SHAPE_CLASSES[kind].block}`}
                style={getFillStyle(resolveActivity(activities, block.activityId).color, colors)}
              />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
