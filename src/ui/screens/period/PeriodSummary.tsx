import { useLayout } from '../../hooks/useLayout';
import { useOpenDate } from '../../navigation/useOpenDate';
import { ActivityBreakdown } from './ActivityBreakdown';
import { EmptyPeriodCard } from './EmptyPeriodCard';
import { PeriodStatistics } from './PeriodStatistics';
import type { PeriodOverview } from './usePeriodOverview';

/** The hours of a period by activity: a tablet's side panel, or the section beneath a phone's grid. */
export function PeriodSummary({ overview }: { overview: PeriodOverview }) {
  const { period, date, query, totals, highlight } = overview;
  const { isTablet } = useLayout();
  const openDate = useOpenDate();
  if (!query.data) {
    return null;
  }
  if (totals.length === 0) {
    return <EmptyPeriodCard period={period} onPlanDay={() => openDate(date)} />;
  }
  return (
    <>
      {isTablet && (
        <PeriodStatistics
          plans={query.data.plans}
          totals={totals}
          highlightedActivityId={highlight.activityId}
        />
      )}
      <ActivityBreakdown totals={totals} highlight={highlight} />
    </>
  );
}
