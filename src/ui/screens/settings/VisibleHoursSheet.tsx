import { useState } from 'react';

import { Sheet, useSheet } from '../../components/Sheet';
import { SheetHeader } from '../../components/SheetHeader';
import { Text } from '../../components/Text';
import { useApp, useSetting } from '../../hooks/useApp';
import { HourRangePicker } from './HourRangePicker';

const TITLE = 'Visible hours';

export function VisibleHoursSheet({ onClose }: { onClose(): void }) {
  const { settings } = useApp().stores;
  const sheet = useSheet(onClose);
  const storedRange = { startHour: useSetting('visibleStartHour'), endHour: useSetting('visibleEndHour') };
  const [range, setRange] = useState(storedRange);

  function saveRange() {
    settings.setState({ visibleStartHour: range.startHour, visibleEndHour: range.endHour });
    return sheet.close();
  }

  return (
    <Sheet
      sheet={sheet}
      label={TITLE}
      size="auto"
      isDirty={range.startHour !== storedRange.startHour || range.endHour !== storedRange.endHour}
      header={<SheetHeader title={TITLE} onCancel={sheet.close} onConfirm={saveRange} />}
    >
      <HourRangePicker range={range} onChange={setRange} />
      <Text variant="caption" tone="textMuted" className="px-4">
        Earlier and later plans stay one tap away.
      </Text>
    </Sheet>
  );
}
