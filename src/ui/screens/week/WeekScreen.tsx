import { useTemplateMenu } from '../../templates/useTemplateMenu';
import { OverviewScreen } from '../period/OverviewScreen';
import { useClearMenuItem } from '../period/useClearMenuItem';
import { usePeriodOverview } from '../period/usePeriodOverview';
import { WeekGrid } from './WeekGrid';

export function WeekScreen() {
  const overview = usePeriodOverview('week');
  const hasPlans = overview.totals.length > 0;
  const templateMenu = useTemplateMenu('week', overview.date, hasPlans);
  const clearItem = useClearMenuItem('week', overview.range, hasPlans);
  return (
    <>
      <OverviewScreen overview={overview} Grid={WeekGrid} menuItems={[...templateMenu.items, clearItem]} />
      {templateMenu.sheets}
    </>
  );
}
