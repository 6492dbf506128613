import { OverviewScreen } from '../period/OverviewScreen';
import { useOverviewMenuItems } from '../period/useOverviewMenuItems';
import { usePeriodOverview } from '../period/usePeriodOverview';
import { YearGrid } from './YearGrid';

export function YearScreen() {
  const overview = usePeriodOverview('year');
  const menuItems = useOverviewMenuItems(overview);
  return <OverviewScreen overview={overview} Grid={YearGrid} menuItems={menuItems} />;
}
