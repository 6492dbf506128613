import { Screen } from '../../components/Screen';
import { PeriodHeader } from '../period/PeriodHeader';

export function WeekScreen() {
  return (
    <Screen>
      <PeriodHeader period="week" totalMin={null} menuItems={[]} />
    </Screen>
  );
}
