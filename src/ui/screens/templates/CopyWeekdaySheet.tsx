import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { View } from 'react-native';

import { copyTemplateDay, type TemplateDay } from '../../../actions/templateBlockActions';
import { getWeekdayName } from '../../../domain/dateLabels';
import { listWeekdays, type Weekday } from '../../../domain/dates';
import { Card } from '../../components/Card';
import { FieldError } from '../../components/FieldError';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Sheet, useSheet } from '../../components/Sheet';
import { SheetHeader } from '../../components/SheetHeader';
import { useApp, useSetting } from '../../hooks/useApp';
import { useToast } from '../../overlays/useToast';
import {
  showPlacementToast,
  TEMPLATE_ERROR_MESSAGES,
  type TemplateError,
} from '../../templates/templateMessages';

function Checkmark({ isChecked }: { isChecked: boolean }) {
  return (
    <View
      className={`h-6 w-6 items-center justify-center rounded-full border-2 ${isChecked ? 'border-accent bg-accent' : 'border-text-muted'}`}
    >
      {isChecked && <Icon icon={Check} tone="onAccent" size={16} />}
    </View>
  );
}

/** Copies one day of a week template to other weekdays of the same template. */
export function CopyWeekdaySheet({ day, onClose }: { day: TemplateDay; onClose(): void }) {
  const app = useApp();
  const toast = useToast();
  const sheet = useSheet(onClose);
  const options = listWeekdays(useSetting('weekStart')).filter((weekday) => weekday !== day.dayOffset);
  const [weekdays, setWeekdays] = useState<Weekday[]>([]);
  const [error, setError] = useState<TemplateError | null>(null);

  async function copyWeekday() {
    const result = await copyTemplateDay(app, day, weekdays);
    if (result.ok) {
      await sheet.close();
      showPlacementToast(toast, result.value);
    } else {
      setError(result.error);
    }
  }

  const title = `Copy ${getWeekdayName(day.dayOffset)}`;
  return (
    <Sheet
      sheet={sheet}
      label={title}
      size="auto"
      header={
        <SheetHeader
          title={title}
          confirmLabel="Copy"
          isConfirmDisabled={weekdays.length === 0}
          onCancel={sheet.close}
          onConfirm={copyWeekday}
        />
      }
    >
      <FieldError message={error && TEMPLATE_ERROR_MESSAGES[error]} />
      <Card hasDividers>
        {options.map((weekday) => {
          const isChecked = weekdays.includes(weekday);
          return (
            <Row
              key={weekday}
              label={getWeekdayName(weekday)}
              isChecked={isChecked}
              checkedRole="checkbox"
              accessory={<Checkmark isChecked={isChecked} />}
              onPress={() =>
                setWeekdays(
                  isChecked ? weekdays.filter((other) => other !== weekday) : [...weekdays, weekday],
                )
              }
            />
          );
        })}
      </Card>
    </Sheet>
  );
}
