import Paintbrush from 'lucide-react-native/icons/paintbrush';
import { useState } from 'react';

import type { DateString } from '../../../domain/dates';
import type { ActivityTotal } from '../../../domain/totals';
import { Calendar } from '../../components/Calendar';
import { Card } from '../../components/Card';
import { StatusMessage } from '../../components/StatusMessage';
import { useApp } from '../../hooks/useApp';
import { useLayout } from '../../hooks/useLayout';
import { ActivityBreakdown } from '../period/ActivityBreakdown';

function DateCalendar({ date }: { date: DateString }) {
  const { stores } = useApp();
  const [month, setMonth] = useState(date);
  return (
    <Calendar
      month={month}
      isSelected={(other) => other === date}
      onChangeMonth={setMonth}
      onPressDate={(selectedDate) => stores.view.setState({ selectedDate })}
    />
  );
}

interface DaySidePanelProps {
  date: DateString;
  /** Null while the plans are loading. */
  totals: readonly ActivityTotal[] | null;
}

export function DaySidePanel({ date, totals }: DaySidePanelProps) {
  // The narrow panel has no room for seven 44-point columns.
  const { isWideTablet } = useLayout();
  return (
    <>
      {isWideTablet && <DateCalendar key={date} date={date} />}
      {totals?.length === 0 && (
        <Card>
          <StatusMessage
            icon={Paintbrush}
            title="This day is wide open"
            message="Pick an activity and drag on the grid. Its hours appear here."
          />
        </Card>
      )}
      <ActivityBreakdown totals={totals ?? []} />
    </>
  );
}
