import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { isDateInRange, type DateString } from '../../../domain/dates';
import { addPeriods, getPeriodRange, PERIODS, type Period } from '../../../domain/periods';
import { DatePickerSheet } from '../../components/DatePickerSheet';
import { IconButton } from '../../components/IconButton';
import { MenuButton, type MenuItem } from '../../components/MenuButton';
import { SegmentedControl } from '../../components/SegmentedControl';
import { COMPACT_TEXT_SCALE, Text } from '../../components/Text';
import { UndoButton } from '../../components/UndoButton';
import { useApp, useSetting, useTime, useViewState } from '../../hooks/useApp';
import { useLayout } from '../../hooks/useLayout';
import { DrawerButton } from '../../navigation/DrawerButton';
import { ROUTE_TITLES, useAppNavigation } from '../../navigation/routes';
import { formatPeriodTitle, formatPlannedTotal } from './periodLabels';

const PERIOD_OPTIONS = PERIODS.map((period) => ({ value: period, label: ROUTE_TITLES[period] }));
const NARROW_TITLE_STYLE = { fontSize: 20, letterSpacing: -0.5 };

/** The arrow points toward today, so that the button does not read as a label of the displayed date. */
function TodayButton({ isTodayEarlier, onPress }: { isTodayEarlier: boolean; onPress(): void }) {
  return (
    <Pressable
      role="button"
      aria-label="Go to today"
      className="-my-3 h-11 justify-center active:opacity-60"
      onPress={onPress}
    >
      <View className="rounded-full bg-accent px-2.5 py-0.5">
        <Text variant="caption" weight="bold" tone="onAccent" maxFontSizeMultiplier={COMPACT_TEXT_SCALE}>
          {isTodayEarlier ? '← Today' : 'Today →'}
        </Text>
      </View>
    </Pressable>
  );
}

interface PeriodHeaderProps {
  period: Period;
  /** Null while the plans are loading. */
  totalMin: number | null;
  menuItems: readonly MenuItem[];
}

/** The header of the Day, Week, Month and Year views. It reads and changes the selected date. */
export function PeriodHeader({ period, totalMin, menuItems }: PeriodHeaderProps) {
  const { stores } = useApp();
  const navigation = useAppNavigation();
  const { isTablet, isWideTablet, isNarrow, hasLargeText } = useLayout();
  const today = useTime('today');
  const date = useViewState('selectedDate');
  const range = getPeriodRange(period, date, useSetting('weekStart'));
  const [isPickingDate, setIsPickingDate] = useState(false);

  const selectDate = (selectedDate: DateString) => stores.view.setState({ selectedDate });
  const title = formatPeriodTitle(period, range, today);
  const isCurrent = isDateInRange(today, range);
  const total = totalMin === null ? '' : formatPlannedTotal(period, totalMin);
  const subtitleVariant = isNarrow ? 'caption' : 'label';
  const actions = (
    <>
      <UndoButton />
      <MenuButton title={title} items={menuItems} />
    </>
  );

  return (
    <View>
      {!isWideTablet && (
        <View className={`flex-row items-center pt-1 ${isNarrow ? 'px-1' : 'gap-1 px-2'}`}>
          {isTablet ? <View className="w-2" /> : <DrawerButton />}
          <SegmentedControl
            label="View"
            options={PERIOD_OPTIONS}
            value={period}
            isDense={isNarrow || hasLargeText}
            className="flex-1"
            onChange={(nextPeriod) => navigation.navigate(nextPeriod)}
          />
          {actions}
        </View>
      )}
      <View className={`flex-row items-center gap-1 pb-2 pl-5 pr-4 ${isWideTablet ? 'pt-3' : 'pt-0.5'}`}>
        <View className="flex-1">
          <Pressable
            role="button"
            aria-label={`${title}, choose date`}
            className="-mb-3 max-w-full self-start pb-3 active:opacity-60"
            onPress={() => setIsPickingDate(true)}
          >
            <Text
              variant="title"
              numberOfLines={1}
              maxFontSizeMultiplier={1}
              style={isNarrow && NARROW_TITLE_STYLE}
            >
              {title}
            </Text>
          </Pressable>
          <View pointerEvents="box-none" className="min-h-5 flex-row items-center gap-2">
            <Text
              variant={subtitleVariant}
              weight="medium"
              tone="textMuted"
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_TEXT_SCALE}
              className="shrink"
            >
              {isCurrent && (
                <Text
                  variant={subtitleVariant}
                  weight="semibold"
                  tone="accent"
                  maxFontSizeMultiplier={COMPACT_TEXT_SCALE}
                >
                  {period === 'day' ? 'Today' : `This ${period}`}
                </Text>
              )}
              {isCurrent && total !== '' ? ` · ${total}` : total}
            </Text>
            {!isCurrent && <TodayButton isTodayEarlier={today < date} onPress={() => selectDate(today)} />}
          </View>
        </View>
        <IconButton
          icon={ChevronLeft}
          label={`Previous ${period}`}
          variant="secondary"
          onPress={() => selectDate(addPeriods(period, date, -1))}
        />
        <IconButton
          icon={ChevronRight}
          label={`Next ${period}`}
          variant="secondary"
          onPress={() => selectDate(addPeriods(period, date, 1))}
        />
        {isWideTablet && actions}
      </View>
      {isPickingDate && (
        <DatePickerSheet
          title="Go to date"
          date={date}
          onPick={selectDate}
          onClose={() => setIsPickingDate(false)}
        />
      )}
    </View>
  );
}
