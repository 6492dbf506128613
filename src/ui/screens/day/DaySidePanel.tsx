import { useState } from 'react';

import type { DateString } from '../../../domain/dates';
import type { ActivityTotal } from '../../../domain/totals';
import { Calendar } from '../../components/Calendar';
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

export function DaySidePanel({ date, totals }: { date: DateString; totals: readonly ActivityTotal[] }) {
  // The narrow panel has no room for seven 44-point columns.
  const { isWideTablet } = useLayout();
  return (
    <>
      {isWideTablet && <DateCalendar key={date} date={date} />}
      <ActivityBreakdown totals={totals} />
    </>
  );
}
