import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { setVisibleHours } from '../../../actions/settingsActions';
import { formatHour } from '../../../domain/timeLabels';
import { Card } from '../../components/Card';
import { FieldError } from '../../components/FieldError';
import { Section } from '../../components/Section';
import { Sheet, useSheet } from '../../components/Sheet';
import { SheetHeader } from '../../components/SheetHeader';
import { Text } from '../../components/Text';
import { useApp, useSetting, useTime } from '../../hooks/useApp';
import { useLayout } from '../../hooks/useLayout';

interface HourPickerProps {
  title: string;
  firstHour: number;
  value: number;
  onChange(hour: number): void;
}

function HourPicker({ title, firstHour, value, onChange }: HourPickerProps) {
  const uses24HourClock = useTime('uses24HourClock');
  const { isNarrow } = useLayout();
  return (
    <Section title={title}>
      <Card>
        <View role="radiogroup" aria-label={title} className="flex-row flex-wrap p-1.5">
          {Array.from({ length: 24 }, (_, index) => firstHour + index).map((hour) => (
            <Pressable
              key={hour}
              role="radio"
              aria-label={`${title} ${formatHour(hour, uses24HourClock)}`}
              aria-checked={hour === value}
              className={`h-11 w-[16.66%] items-center justify-center rounded-control active:opacity-60 ${hour === value ? 'bg-accent' : ''}`}
              onPress={() => onChange(hour)}
            >
              <Text
                variant={isNarrow ? 'caption' : 'label'}
                weight="semibold"
                tone={hour === value ? 'onAccent' : 'text'}
                isNumeric
                maxFontSizeMultiplier={1.1}
              >
                {formatHour(hour, uses24HourClock)}
              </Text>
            </Pressable>
          ))}
        </View>
      </Card>
    </Section>
  );
}

export function VisibleHoursSheet({ onClose }: { onClose(): void }) {
  const app = useApp();
  const sheet = useSheet(onClose);
  const storedHours = { startHour: useSetting('visibleStartHour'), endHour: useSetting('visibleEndHour') };
  const [hours, setHours] = useState(storedHours);
  const [isRangeInvalid, setIsRangeInvalid] = useState(false);

  function changeHours(changes: Partial<typeof hours>) {
    setHours({ ...hours, ...changes });
    setIsRangeInvalid(false);
  }

  async function saveHours() {
    if (setVisibleHours(app, hours.startHour, hours.endHour).ok) {
      await sheet.close();
    } else {
      setIsRangeInvalid(true);
      sheet.scrollRef.current?.scrollTo({ y: 0 });
    }
  }

  return (
    <Sheet
      sheet={sheet}
      label="Visible hours"
      size="auto"
      isDirty={hours.startHour !== storedHours.startHour || hours.endHour !== storedHours.endHour}
      header={<SheetHeader title="Visible hours" onCancel={sheet.close} onConfirm={saveHours} />}
    >
      <FieldError message={isRangeInvalid ? 'Start must be before end' : null} />
      <HourPicker
        title="Start"
        firstHour={0}
        value={hours.startHour}
        onChange={(startHour) => changeHours({ startHour })}
      />
      <HourPicker
        title="End"
        firstHour={1}
        value={hours.endHour}
        onChange={(endHour) => changeHours({ endHour })}
      />
    </Sheet>
  );
}
