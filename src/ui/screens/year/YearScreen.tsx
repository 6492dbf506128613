import { Screen } from '../../components/Screen';
import { PeriodHeader } from '../period/PeriodHeader';

export function YearScreen() {
  return (
    <Screen>
      <PeriodHeader period="year" totalMin={null} menuItems={[]} />
    </Screen>
  );
}
