import Paintbrush from 'lucide-react-native/icons/paintbrush';
import { useState } from 'react';

import type { DateString } from '../../../domain/dates';
import { formatDuration } from '../../../domain/timeLabels';
import type { ActivityTotal } from '../../../domain/totals';
import { Calendar } from '../../components/Calendar';
import { Card } from '../../components/Card';
import { StatusMessage } from '../../components/StatusMessage';
import { useApp } from '../../hooks/useApp';
import { useLayout } from '../../hooks/useLayout';
import { ActivityBreakdown } from '../period/ActivityBreakdown';
import { WeekSummary } from './WeekSummary';

function DateCalendar({ date, onSelectDate }: { date: DateString; onSelectDate(date: DateString): void }) {
  const [month, setMonth] = useState(date);
  return (
    <Calendar
      month={month}
      isSelected={(other) => other === date}
      onChangeMonth={setMonth}
      onPressDate={onSelectDate}
    />
  );
}

interface DaySidePanelProps {
  date: DateString;
  /** Null while the plans are loading. */
  totals: readonly ActivityTotal[] | null;
}

export function DaySidePanel({ date, totals }: DaySidePanelProps) {
  const { stores } = useApp();
  const { isWideTablet } = useLayout();
  const selectDate = (selectedDate: DateString) => stores.view.setState({ selectedDate });
  return (
    <>
      {/* The narrow panel has no room for a calendar's seven 44-point columns. */}
      {isWideTablet ? (
        <DateCalendar key={date} date={date} onSelectDate={selectDate} />
      ) : (
        <WeekSummary date={date} onSelectDate={selectDate} />
      )}
      {totals?.length === 0 && (
        <Card>
          <StatusMessage
            icon={Paintbrush}
            title="This day is wide open"
            message="Paint a block to see its hours here."
          />
        </Card>
      )}
      <ActivityBreakdown totals={totals ?? []} formatTotal={formatDuration} />
    </>
  );
}
