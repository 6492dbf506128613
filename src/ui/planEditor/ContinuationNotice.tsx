import MoonStar from 'lucide-react-native/icons/moon-star';

import { formatDate } from '../../domain/dateLabels';
import type { Plan } from '../../domain/records';
import { formatTime } from '../../domain/timeLabels';
import { Card } from '../components/Card';
import { Row } from '../components/Row';
import { useTime } from '../hooks/useApp';

/** `continuation` is the part after midnight of the edited plan. */
export function ContinuationNotice({ continuation }: { continuation: Plan }) {
  const today = useTime('today');
  const uses24HourClock = useTime('uses24HourClock');
  return (
    <Card>
      <Row
        icon={MoonStar}
        label={`Continues until ${formatTime(continuation.endMin, uses24HourClock)}`}
        detail={formatDate(continuation.date, today)}
      />
    </Card>
  );
}
