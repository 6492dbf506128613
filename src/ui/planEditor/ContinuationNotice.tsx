import MoonStar from 'lucide-react-native/icons/moon-star';
import type { ReactNode } from 'react';

import { formatTime } from '../../domain/timeLabels';
import { Card } from '../components/Card';
import { Row } from '../components/Row';
import { useTime } from '../hooks/useApp';

interface ContinuationNoticeProps {
  endMin: number;
  dateLabel: string;
  accessory?: ReactNode;
}

/** Describes the part after midnight of the edited plan or block. */
export function ContinuationNotice({ endMin, dateLabel, accessory }: ContinuationNoticeProps) {
  const uses24HourClock = useTime('uses24HourClock');
  return (
    <Card>
      <Row
        icon={MoonStar}
        label={`Continues until ${formatTime(endMin, uses24HourClock)}`}
        detail={dateLabel}
        accessory={accessory}
      />
    </Card>
  );
}
