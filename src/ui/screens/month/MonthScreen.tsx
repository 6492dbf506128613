import { Screen } from '../../components/Screen';
import { PeriodHeader } from '../period/PeriodHeader';

export function MonthScreen() {
  return (
    <Screen>
      <PeriodHeader period="month" totalMin={null} menuItems={[]} />
    </Screen>
  );
}
