import { Pressable, View } from 'react-native';

import { getWeekdayName } from '../../../domain/dateLabels';
import { listWeekdays, type Weekday } from '../../../domain/dates';
import { listBlockParts, listDayBlocks, type LayoutBlock } from '../../../domain/templates';
import { listActivityTotals } from '../../../domain/totals';
import { COMPACT_TEXT_SCALE, Text } from '../../components/Text';
import { TotalsBar } from '../../components/TotalsBar';
import { useActivities } from '../../hooks/useActivities';
import { useSetting } from '../../hooks/useApp';
import { useLayout } from '../../hooks/useLayout';
import { formatBlockSummary } from '../../templates/templateMessages';

interface WeekdaySwitcherProps {
  blocks: readonly LayoutBlock[];
  weekday: Weekday;
  onChange(weekday: Weekday): void;
}

/** Selects the edited day of a week template. Each day shows the share of its activities. */
export function WeekdaySwitcher({ blocks, weekday, onChange }: WeekdaySwitcherProps) {
  const activities = useActivities();
  const { isNarrow } = useLayout();
  return (
    <View
      role="radiogroup"
      aria-label="Weekday"
      className={`flex-row pb-1 ${isNarrow ? 'px-1.5' : 'px-3.5'}`}
    >
      {listWeekdays(useSetting('weekStart')).map((option) => {
        const dayBlocks = listDayBlocks(blocks, option);
        const isSelected = option === weekday;
        return (
          <Pressable
            key={option}
            role="radio"
            aria-label={`${getWeekdayName(option)}, ${formatBlockSummary(dayBlocks)}`}
            aria-checked={isSelected}
            className="flex-1 gap-1.5 px-0.5 py-1 active:opacity-60"
            onPress={() => onChange(option)}
          >
            <View className={`h-8 items-center justify-center rounded-2xl ${isSelected ? 'bg-accent' : ''}`}>
              <Text
                variant="label"
                tone={isSelected ? 'onAccent' : 'textMuted'}
                numberOfLines={1}
                maxFontSizeMultiplier={COMPACT_TEXT_SCALE}
              >
                {getWeekdayName(option).slice(0, 3)}
              </Text>
            </View>
            <View className="mx-1 rounded-full bg-surface-muted">
              <TotalsBar totals={listActivityTotals(listBlockParts(dayBlocks), activities)} />
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
