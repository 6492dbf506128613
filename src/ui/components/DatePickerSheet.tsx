import { useState } from 'react';

import type { DateString } from '../../domain/dates';
import { useTime } from '../hooks/useApp';
import { Calendar } from './Calendar';
import { Sheet, useSheet } from './Sheet';
import { SheetHeader } from './SheetHeader';

interface DatePickerSheetProps {
  title: string;
  date: DateString;
  onPick(date: DateString): void;
  onClose(): void;
}

export function DatePickerSheet({ title, date, onPick, onClose }: DatePickerSheetProps) {
  const sheet = useSheet(onClose);
  const today = useTime('today');
  const [month, setMonth] = useState(date);

  function pickDate(pickedDate: DateString) {
    onPick(pickedDate);
    sheet.close();
  }

  return (
    <Sheet
      sheet={sheet}
      label={title}
      size="auto"
      header={
        <SheetHeader
          title={title}
          confirmLabel="Today"
          onCancel={sheet.close}
          onConfirm={() => pickDate(today)}
        />
      }
    >
      <Calendar
        month={month}
        isSelected={(other) => other === date}
        onChangeMonth={setMonth}
        onPressDate={pickDate}
      />
    </Sheet>
  );
}
