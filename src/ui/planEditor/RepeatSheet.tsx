import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

import type { PlanFields } from '../../domain/planInput';
import type { Frequency } from '../../domain/records';
import { findRepeatError, isEqualRepeat, type OpenedPlan, type Repeat } from '../../domain/series';
import { applyTypedTimes } from '../../domain/timeInput';
import { MINUTES_PER_DAY } from '../../domain/timeRange';
import { DatePickerSheet } from '../components/DatePickerSheet';
import { SegmentedControl } from '../components/SegmentedControl';
import { Sheet, useSheet } from '../components/Sheet';
import { SheetHeader } from '../components/SheetHeader';
import { StatusMessage } from '../components/StatusMessage';
import { useSetting, useTime } from '../hooks/useApp';
import { useLayout } from '../hooks/useLayout';
import type { PlanForm } from './planForm';
import { RepeatFields } from './RepeatFields';
import { createRepeatForm, toRepeat, type RepeatForm } from './repeatForm';
import { RepeatPresets } from './RepeatPresets';
import { RepeatSummary } from './RepeatSummary';
import { useRevealError } from './useRevealError';

const FREQUENCY_OPTIONS = [
  { value: null, label: 'Never' },
  { value: 'daily', label: 'Daily' },
  { value: 'weekly', label: 'Weekly' },
  { value: 'monthly', label: 'Monthly' },
] as const;

/** An end that is not after the start is previewed as the part until midnight. */
function toPreviewFields(form: PlanForm, uses24HourClock: boolean): PlanFields {
  const { startMin, endMin } = applyTypedTimes(form.times, uses24HourClock);
  return { ...form, startMin, endMin: endMin > startMin ? endMin : MINUTES_PER_DAY };
}

interface RepeatSheetProps {
  form: PlanForm;
  opened: OpenedPlan | null;
  onChange(repeat: Repeat | null): void;
  onClose(): void;
}

/** Edits `form.repeat`. Nothing is stored until the plan is saved. */
export function RepeatSheet({ form, opened, onChange, onClose }: RepeatSheetProps) {
  const sheet = useSheet(onClose);
  const revealError = useRevealError(sheet);
  const uses24HourClock = useTime('uses24HourClock');
  const weekStart = useSetting('weekStart');
  const { isNarrow } = useLayout();
  const series = opened?.series;
  const anchorDate = series?.originalDate ?? form.date;
  const [fields] = useState(() => toPreviewFields(form, uses24HourClock));
  const [repeatForm, setRepeatForm] = useState(() => createRepeatForm(form.repeat, anchorDate));
  const [isPickingDate, setIsPickingDate] = useState(false);
  const repeat = useMemo(() => toRepeat(repeatForm), [repeatForm]);
  const error =
    repeat && findRepeatError({ ...repeat, anchorDate, weekStart: series?.segment.weekStart ?? weekStart });
  const { freq, untilDate } = repeatForm;
  const updateForm = (changes: Partial<RepeatForm>) =>
    setRepeatForm((previous) => ({ ...previous, ...changes }));

  function openDatePicker() {
    Keyboard.dismiss();
    setIsPickingDate(true);
  }

  async function confirmRepeat() {
    if (error) {
      revealError('top');
      return;
    }
    onChange(repeat);
    await sheet.close();
  }

  return (
    <>
      <Sheet
        sheet={sheet}
        label="Repeat"
        isDirty={!isEqualRepeat(repeat, form.repeat)}
        header={
          <SheetHeader title="Repeat" confirmLabel="Done" onCancel={sheet.close} onConfirm={confirmRepeat} />
        }
      >
        <SegmentedControl<Frequency | null>
          label="Frequency"
          options={FREQUENCY_OPTIONS}
          value={freq}
          isDense={isNarrow}
          onChange={(value) => updateForm({ freq: value })}
        />
        {freq === null && series && (
          <StatusMessage
            icon={CalendarOff}
            title="The repeat ends here"
            message="This plan and the earlier ones stay. The later ones are removed when you save."
          />
        )}
        {freq === null && !series && (
          <RepeatPresets
            anchorDate={anchorDate}
            onPick={(preset) => setRepeatForm(createRepeatForm(preset, anchorDate))}
          />
        )}
        {freq !== null && (
          <RepeatFields
            form={{ ...repeatForm, freq }}
            anchorDate={anchorDate}
            error={error}
            onChange={updateForm}
            onPressUntil={openDatePicker}
          />
        )}
        {repeat && !error && <RepeatSummary opened={opened} fields={fields} repeat={repeat} />}
      </Sheet>
      {isPickingDate && (
        <DatePickerSheet
          title="Repeat until"
          date={untilDate ?? anchorDate}
          onPick={(date) => updateForm({ untilDate: date })}
          onClose={() => setIsPickingDate(false)}
        />
      )}
    </>
  );
}
