import CalendarIcon from 'lucide-react-native/icons/calendar';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import RepeatIcon from 'lucide-react-native/icons/repeat';
import { useMemo, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { formatDate } from '../../domain/dateLabels';
import { addMonths, getWeekday, type DateString, type Weekday } from '../../domain/dates';
import { parseInterval } from '../../domain/intervals';
import type { PlanFields } from '../../domain/planInput';
import type { Frequency } from '../../domain/records';
import { INTERVAL_UNITS } from '../../domain/repeatLabels';
import {
  findRepeatError,
  isEqualRepeat,
  normalizeRepeat,
  type OpenedPlan,
  type Repeat,
  type RepeatError,
} from '../../domain/series';
import { applyTypedTimes } from '../../domain/timeInput';
import { MINUTES_PER_DAY } from '../../domain/timeRange';
import { Card } from '../components/Card';
import { DatePickerSheet } from '../components/DatePickerSheet';
import { FieldError } from '../components/FieldError';
import { IntervalRow } from '../components/IntervalRow';
import { Row } from '../components/Row';
import { SegmentedControl } from '../components/SegmentedControl';
import { Sheet, useSheet } from '../components/Sheet';
import { SheetHeader } from '../components/SheetHeader';
import { StatusMessage } from '../components/StatusMessage';
import { SwitchRow } from '../components/SwitchRow';
import { useApp, useSetting, useTime } from '../hooks/useApp';
import { useLayout } from '../hooks/useLayout';
import { REPEAT_MESSAGES } from './editorMessages';
import type { PlanForm } from './planForm';
import { RepeatSummary } from './RepeatSummary';
import { WeekdayPicker } from './WeekdayPicker';

const DEFAULT_MONTH_COUNT = 3;

const FREQUENCY_OPTIONS = [
  { value: null, label: 'Never' },
  { value: 'daily', label: 'Daily' },
  { value: 'weekly', label: 'Weekly' },
  { value: 'monthly', label: 'Monthly' },
] as const;

interface RepeatForm {
  freq: Frequency | null;
  intervalText: string;
  weekdays: Weekday[];
  untilDate: DateString | null;
}

function createRepeatForm(repeat: Repeat | null, anchorDate: DateString): RepeatForm {
  return {
    freq: repeat?.freq ?? null,
    intervalText: String(repeat?.interval ?? 1),
    weekdays: repeat?.freq === 'weekly' ? repeat.weekdays : [getWeekday(anchorDate)],
    untilDate: repeat?.untilDate ?? null,
  };
}

function toRepeat({ freq, intervalText, weekdays, untilDate }: RepeatForm): Repeat | null {
  return freq && normalizeRepeat({ freq, interval: parseInterval(intervalText), weekdays, untilDate });
}

/** An end that is not after the start is previewed as the part until midnight. */
function toPreviewFields(form: PlanForm, uses24HourClock: boolean): PlanFields {
  const { startMin, endMin } = applyTypedTimes(form.times, uses24HourClock);
  return { ...form, startMin, endMin: endMin > startMin ? endMin : MINUTES_PER_DAY };
}

function RepeatFieldError({ error }: { error: RepeatError }) {
  return (
    <View className="pb-3">
      <FieldError message={REPEAT_MESSAGES[error]} />
    </View>
  );
}

interface RepeatSheetProps {
  form: PlanForm;
  opened: OpenedPlan | null;
  onChange(repeat: Repeat | null): void;
  onClose(): void;
}

/** Edits `form.repeat`. Nothing is stored until the plan is saved. */
export function RepeatSheet({ form, opened, onChange, onClose }: RepeatSheetProps) {
  const { services } = useApp();
  const sheet = useSheet(onClose);
  const today = useTime('today');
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
  const { freq, intervalText, weekdays, untilDate } = repeatForm;
  const updateForm = (changes: Partial<RepeatForm>) =>
    setRepeatForm((previous) => ({ ...previous, ...changes }));

  function openDatePicker() {
    Keyboard.dismiss();
    setIsPickingDate(true);
  }

  async function confirmRepeat() {
    if (error) {
      services.device.triggerHaptic('refusal');
      sheet.scrollRef.current?.scrollTo({ y: 0 });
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
          <StatusMessage
            icon={RepeatIcon}
            title="Just this once"
            message="Choose Daily, Weekly or Monthly to repeat this plan."
          />
        )}
        {freq !== null && (
          <Card hasDividers>
            <View>
              <IntervalRow
                text={intervalText}
                unit={INTERVAL_UNITS[freq]}
                onChangeText={(text) => updateForm({ intervalText: text })}
              />
              {error === 'intervalInvalid' && <RepeatFieldError error={error} />}
            </View>
            {freq === 'weekly' && (
              <View>
                <WeekdayPicker value={weekdays} onChange={(value) => updateForm({ weekdays: value })} />
                {error === 'weekdaysEmpty' && <RepeatFieldError error={error} />}
              </View>
            )}
            <SwitchRow
              icon={CalendarOff}
              label="End date"
              isOn={untilDate !== null}
              onChange={(isOn) =>
                updateForm({ untilDate: isOn ? addMonths(anchorDate, DEFAULT_MONTH_COUNT) : null })
              }
            />
            {untilDate !== null && (
              <View>
                <Row
                  icon={CalendarIcon}
                  label="Until"
                  value={formatDate(untilDate, today)}
                  onPress={openDatePicker}
                />
                {(error === 'untilBeforeStart' || error === 'noOccurrences') && (
                  <RepeatFieldError error={error} />
                )}
              </View>
            )}
          </Card>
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
