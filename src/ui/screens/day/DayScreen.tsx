import ClockArrowDown from 'lucide-react-native/icons/clock-arrow-down';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';

import { listActiveActivities } from '../../../domain/activities';
import { toSingleDateRange, type DateString } from '../../../domain/dates';
import { sumDurationMin } from '../../../domain/timeRange';
import { listActivityTotals } from '../../../domain/totals';
import { LoadError } from '../../components/LoadError';
import { LoadingIndicator } from '../../components/LoadingIndicator';
import { Screen } from '../../components/Screen';
import { ScrollableFill } from '../../components/ScrollableFill';
import { TotalsBar } from '../../components/TotalsBar';
import { useActivities } from '../../hooks/useActivities';
import { useSetting, useViewState } from '../../hooks/useApp';
import { usePlans } from '../../hooks/usePlans';
import { Palette } from '../../palette/Palette';
import { PlanEditorSheet, type PlanEditorTarget } from '../../planEditor/PlanEditorSheet';
import { RunningLateSheet } from '../../runningLate/RunningLateSheet';
import { useTemplateMenu } from '../../templates/useTemplateMenu';
import { DateTransition } from '../period/DateTransition';
import { PeriodHeader } from '../period/PeriodHeader';
import { useClearMenuItem } from '../period/useClearMenuItem';
import { useNewPlanTarget } from '../period/useNewPlanTarget';
import { DayGrid } from './DayGrid';
import { DaySidePanel } from './DaySidePanel';
import { FirstActivityCard } from './FirstActivityCard';
import { OverlapNotice } from './OverlapNotice';
import { PaintHint } from './PaintHint';

export function DayScreen() {
  const date = useViewState('selectedDate');
  const range = toSingleDateRange(date);
  const { data, hasFailed, retry } = usePlans(range);
  const activities = useActivities();
  const hasSeenPaintHint = useSetting('hasSeenPaintHint');
  const getNewPlanTarget = useNewPlanTarget();
  const [editorTarget, setEditorTarget] = useState<PlanEditorTarget | null>(null);
  const [lateDate, setLateDate] = useState<DateString | null>(null);

  const plans = data?.plans ?? [];
  const hasPlans = plans.length > 0;
  const hasActivities = listActiveActivities(activities).length > 0;
  const isFirstUse = !hasPlans && [...activities.values()].every((activity) => activity.deleted);
  const totals = listActivityTotals(plans, activities);
  const templateMenu = useTemplateMenu('day', date, hasPlans);
  const menuItems = [
    { label: 'Add plan', icon: Plus, onSelect: () => setEditorTarget(getNewPlanTarget(date, plans)) },
    { label: 'Running late', icon: ClockArrowDown, isDisabled: !hasPlans, onSelect: () => setLateDate(date) },
    ...templateMenu.items,
    useClearMenuItem('day', range, hasPlans),
  ];

  return (
    <Screen sidePanel={!hasFailed && <DaySidePanel date={date} totals={data && totals} />}>
      <PeriodHeader period="day" totalMin={data && sumDurationMin(plans)} menuItems={menuItems} />
      <View className="pb-2 pl-5 pr-4 pt-0.5">
        <TotalsBar totals={totals} />
      </View>
      <OverlapNotice plans={plans} />
      <View className="flex-1">
        {!data && (
          <ScrollableFill>
            {hasFailed ? <LoadError onRetry={retry} /> : <LoadingIndicator label="Loading plans" />}
          </ScrollableFill>
        )}
        {data && (
          <DateTransition date={data.range.startDate}>
            <DayGrid date={data.range.startDate} plans={data.plans} onOpenEditor={setEditorTarget} />
          </DateTransition>
        )}
        {data && isFirstUse && <FirstActivityCard />}
        {data && hasActivities && !hasSeenPaintHint && <PaintHint />}
      </View>
      <Palette />
      {editorTarget && <PlanEditorSheet target={editorTarget} onClose={() => setEditorTarget(null)} />}
      {lateDate !== null && <RunningLateSheet date={lateDate} onClose={() => setLateDate(null)} />}
      {templateMenu.sheets}
    </Screen>
  );
}
