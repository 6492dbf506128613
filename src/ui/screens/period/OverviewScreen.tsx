import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useMemo, useState, type ComponentType } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { addPeriods } from '../../../domain/periods';
import { sumDurationMin } from '../../../domain/timeRange';
import { LoadError } from '../../components/LoadError';
import { LoadingIndicator } from '../../components/LoadingIndicator';
import type { MenuItem } from '../../components/MenuButton';
import { Screen } from '../../components/Screen';
import { useApp } from '../../hooks/useApp';
import { useLayout } from '../../hooks/useLayout';
import { useAppNavigation } from '../../navigation/routes';
import { PlanEditorSheet, type PlanEditorTarget } from '../../planEditor/PlanEditorSheet';
import { ActivityBreakdown } from './ActivityBreakdown';
import type { Size } from './canvas/shapes';
import { EmptyPeriodCard } from './EmptyPeriodCard';
import type { PeriodGridProps } from './PeriodGridProps';
import { PeriodHeader } from './PeriodHeader';
import { PeriodPager } from './PeriodPager';
import { useNewPlanTarget } from './useNewPlanTarget';
import type { PeriodOverview } from './usePeriodOverview';

const SIDE_PADDING = 12;
/** Leaves seven touch targets of 44 points in a window of 320. */
const NARROW_SIDE_PADDING = 6;
const BOTTOM_PADDING = 16;
/** On a phone, this much of the summary shows beneath the grid without scrolling. */
const SUMMARY_PREVIEW_HEIGHT = 148;

interface OverviewScreenProps {
  overview: PeriodOverview;
  Grid: ComponentType<PeriodGridProps>;
  /** The items after Add plan. */
  menuItems: readonly MenuItem[];
}

/** The frame of the Week, Month and Year views: the header, the paged grid and the summary. */
export function OverviewScreen({ overview, Grid, menuItems }: OverviewScreenProps) {
  const { period, date, query, totals, highlight } = overview;
  const { stores } = useApp();
  const { navigate } = useAppNavigation();
  const { isTablet, isNarrow } = useLayout();
  const sidePadding = isNarrow ? NARROW_SIDE_PADDING : SIDE_PADDING;
  const bottomPadding = useSafeAreaInsets().bottom + BOTTOM_PADDING;
  const windowSize = useWindowDimensions();
  const [measuredSize, setMeasuredSize] = useState<Size | null>(null);
  const [editorTarget, setEditorTarget] = useState<PlanEditorTarget | null>(null);
  const getNewPlanTarget = useNewPlanTarget();

  const viewport = measuredSize ?? windowSize;
  const width = viewport.width - 2 * sidePadding;
  const height = viewport.height - bottomPadding - (isTablet ? 0 : SUMMARY_PREVIEW_HEIGHT);
  const availableSize = useMemo(() => ({ width, height }), [width, height]);

  const openPeriod = useCallback<PeriodGridProps['onOpen']>(
    (targetPeriod, selectedDate) => {
      stores.view.setState({ selectedDate });
      navigate(targetPeriod);
    },
    [stores, navigate],
  );

  function changePeriod(periodCount: number) {
    stores.view.setState(({ selectedDate }) => ({
      selectedDate: addPeriods(period, selectedDate, periodCount),
    }));
  }

  const { data } = query;
  const addPlanItem = {
    label: 'Add plan',
    icon: Plus,
    onSelect: () => setEditorTarget(getNewPlanTarget(date, data?.plans ?? [])),
  };
  const summary =
    totals.length > 0 ? (
      <ActivityBreakdown totals={totals} highlight={highlight} />
    ) : (
      <EmptyPeriodCard period={period} onPlanDay={() => openPeriod('day', date)} />
    );

  return (
    <Screen sidePanel={data ? summary : <View />}>
      <PeriodHeader
        period={period}
        totalMin={data && sumDurationMin(data.plans)}
        menuItems={[addPlanItem, ...menuItems]}
      />
      <ScrollView
        contentContainerStyle={{ flexGrow: 1, paddingBottom: bottomPadding }}
        onLayout={(event) => setMeasuredSize(event.nativeEvent.layout)}
      >
        {data ? (
          <PeriodPager startDate={data.range.startDate} onSwipe={changePeriod}>
            <View style={{ paddingHorizontal: sidePadding }}>
              <Grid
                range={data.range}
                plans={data.plans}
                highlightedActivityId={highlight.activityId}
                availableSize={availableSize}
                onOpen={openPeriod}
              />
            </View>
            {!isTablet && <View className="px-4 pt-3">{summary}</View>}
          </PeriodPager>
        ) : null}
        {!data &&
          (query.hasFailed ? (
            <LoadError onRetry={query.retry} />
          ) : (
            <LoadingIndicator label="Loading plans" />
          ))}
      </ScrollView>
      {editorTarget && <PlanEditorSheet target={editorTarget} onClose={() => setEditorTarget(null)} />}
    </Screen>
  );
}
