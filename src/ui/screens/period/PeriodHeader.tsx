import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { View } from 'react-native';

import { isDateInRange, type DateString } from '../../../domain/dates';
import { addPeriods, getPeriodRange, PERIODS, type Period } from '../../../domain/periods';
import { DatePickerSheet } from '../../components/DatePickerSheet';
import { IconButton } from '../../components/IconButton';
import { MenuButton, type MenuItem } from '../../components/MenuButton';
import { SegmentedControl } from '../../components/SegmentedControl';
import { UndoButton } from '../../components/UndoButton';
import { useApp, useSetting, useTime, useViewState } from '../../hooks/useApp';
import { useLayout } from '../../hooks/useLayout';
import { DrawerButton } from '../../navigation/DrawerButton';
import { ROUTE_TITLES, useAppNavigation } from '../../navigation/routes';
import { CURRENT_PERIOD_LABELS, formatPeriodTitle, formatPlannedTotal } from './periodLabels';
import { PeriodTitle } from './PeriodTitle';

const PERIOD_OPTIONS = PERIODS.map((period) => ({ value: period, label: ROUTE_TITLES[period] }));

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
  const { isTablet, isWideTablet, isWidePhone, isNarrow, hasLargeText } = useLayout();
  const today = useTime('today');
  const date = useViewState('selectedDate');
  const range = getPeriodRange(period, date, useSetting('weekStart'));
  const [isPickingDate, setIsPickingDate] = useState(false);

  const selectDate = (selectedDate: DateString) => stores.view.setState({ selectedDate });
  const title = formatPeriodTitle(period, range, today);
  const isSingleRow = isWideTablet || isWidePhone;
  const viewSwitch = (
    <SegmentedControl
      label="View"
      options={PERIOD_OPTIONS}
      value={period}
      isDense={isNarrow || hasLargeText}
      className={isWidePhone ? 'mx-2 w-64' : 'flex-1'}
      onChange={(nextPeriod) => navigation.navigate(nextPeriod)}
    />
  );
  const actions = (
    <>
      <UndoButton />
      <MenuButton title={title} items={menuItems} />
    </>
  );

  return (
    <View>
      {!isSingleRow && (
        <View
          className={`flex-row items-center ${isTablet ? 'pt-4' : 'pt-1'} ${isNarrow ? 'px-1' : 'gap-1 px-2'}`}
        >
          {isTablet ? <View className="w-2" /> : <DrawerButton />}
          {viewSwitch}
          {actions}
        </View>
      )}
      <View
        className={`flex-row items-center pb-2 pr-3.5 ${isWideTablet ? 'pt-3' : 'pt-1'} ${isWidePhone ? 'pl-2' : 'pl-5'}`}
      >
        {isWidePhone && (
          <View className="pr-1">
            <DrawerButton />
          </View>
        )}
        <PeriodTitle
          title={title}
          currentLabel={isDateInRange(today, range) ? CURRENT_PERIOD_LABELS[period] : null}
          total={totalMin === null ? null : formatPlannedTotal(period, totalMin)}
          isTodayEarlier={today < date}
          onPressTitle={() => setIsPickingDate(true)}
          onPressToday={() => selectDate(today)}
        />
        {isWidePhone && viewSwitch}
        <View className="flex-row gap-1">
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
          {isSingleRow && actions}
        </View>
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
