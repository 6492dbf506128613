import { Screen } from '../../components/Screen';
import { PeriodHeader } from '../period/PeriodHeader';

export function DayScreen() {
  return (
    <Screen>
      <PeriodHeader period="day" totalMin={null} menuItems={[]} />
    </Screen>
  );
}
