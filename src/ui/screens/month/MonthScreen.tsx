import { OverviewScreen } from '../period/OverviewScreen';
import { useOverviewMenuItems } from '../period/useOverviewMenuItems';
import { usePeriodOverview } from '../period/usePeriodOverview';
import { MonthGrid } from './MonthGrid';

export function MonthScreen() {
  const overview = usePeriodOverview('month');
  const menuItems = useOverviewMenuItems(overview);
  return <OverviewScreen overview={overview} Grid={MonthGrid} menuItems={menuItems} />;
}
