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
import { useScrollEdge } from '../../hooks/useScrollEdge';
import { useAppNavigation } from '../../navigation/routes';
import { PlanEditorSheet, type PlanEditorTarget } from '../../planEditor/PlanEditorSheet';
import type { Size } from './canvas/shapes';
import type { PeriodGridProps } from './PeriodGridProps';
import { PeriodHeader } from './PeriodHeader';
import { PeriodPager } from './PeriodPager';
import { PeriodSummary } from './PeriodSummary';
import { useNewPlanTarget } from './useNewPlanTarget';
import type { PeriodOverview } from './usePeriodOverview';

/** A grid insets its content by about 2 points, which aligns it with the cards. */
const SIDE_PADDING = 14;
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
  const { isTablet, isNarrow, hasLargeText } = useLayout();
  const sidePadding = isNarrow ? NARROW_SIDE_PADDING : SIDE_PADDING;
  const bottomPadding = useSafeAreaInsets().bottom + BOTTOM_PADDING;
  const { headerClassName, scrollProps } = useScrollEdge();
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
  const summary = <PeriodSummary overview={overview} />;
  // A grid that fills the screen would hide the prompt of an empty period.
  const isGridTall = isNarrow || (period === 'year' && hasLargeText && !isTablet);
  const isSummaryFirst = isGridTall && totals.length === 0;
  const summaryPadding = isNarrow ? 'px-2' : 'px-4';

  return (
    <Screen sidePanel={!query.hasFailed && summary}>
      <View className={headerClassName}>
        <PeriodHeader
          period={period}
          totalMin={data && sumDurationMin(data.plans)}
          menuItems={[addPlanItem, ...menuItems]}
        />
      </View>
      <ScrollView
        {...scrollProps}
        contentContainerStyle={{ flexGrow: 1, paddingBottom: bottomPadding }}
        onLayout={(event) => setMeasuredSize(event.nativeEvent.layout)}
      >
        {data && (
          <PeriodPager startDate={data.range.startDate} onSwipe={changePeriod}>
            {isSummaryFirst && <View className={`pb-3 ${summaryPadding}`}>{summary}</View>}
            <View style={{ paddingHorizontal: sidePadding }}>
              <Grid
                range={data.range}
                plans={data.plans}
                highlightedActivityId={highlight.activityId}
                availableSize={availableSize}
                onOpen={openPeriod}
              />
            </View>
            {!isTablet && !isSummaryFirst && <View className={`pt-3 ${summaryPadding}`}>{summary}</View>}
          </PeriodPager>
        )}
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
