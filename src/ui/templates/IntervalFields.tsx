import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';

import type { TargetError } from '../../domain/applyTargets';
import { formatCount } from '../../domain/countLabels';
import { formatDate, formatDateRange } from '../../domain/dateLabels';
import { addDays } from '../../domain/dates';
import { getPeriodRange } from '../../domain/periods';
import type { TemplateKind } from '../../domain/templates';
import { Card } from '../components/Card';
import { FieldError } from '../components/FieldError';
import { IntervalRow } from '../components/IntervalRow';
import { Row } from '../components/Row';
import { SegmentedControl } from '../components/SegmentedControl';
import { useSetting, useTime } from '../hooks/useApp';
import { useLayout } from '../hooks/useLayout';
import type { TargetForm } from './targetForm';
import { TEMPLATE_ERROR_MESSAGES } from './templateMessages';

const PRESET_WEEK_COUNTS = [4, 12, 26, 52];

export type IntervalDateField = 'startDate' | 'untilDate';

interface IntervalFieldsProps {
  kind: TemplateKind;
  form: TargetForm;
  error: TargetError | null;
  onChange(changes: Partial<TargetForm>): void;
  onPickDate(field: IntervalDateField): void;
}

/** The fields of "every Nth week until a date". */
export function IntervalFields({ kind, form, error, onChange, onPickDate }: IntervalFieldsProps) {
  const today = useTime('today');
  const firstPeriod = getPeriodRange(kind, form.startDate, useSetting('weekStart'));
  const { isNarrow, hasLargeText } = useLayout();
  const presets = PRESET_WEEK_COUNTS.map((weekCount) => ({
    value: addDays(firstPeriod.startDate, weekCount * 7 - 1),
    label: formatCount(weekCount, 'week'),
  }));
  const errorMessage = error && TEMPLATE_ERROR_MESSAGES[error];
  return (
    <>
      <Card>
        <IntervalRow
          text={form.intervalText}
          unit="week"
          onChangeText={(intervalText) => onChange({ intervalText })}
        />
      </Card>
      <FieldError message={error === 'intervalInvalid' ? errorMessage : null} />
      <Card hasDividers>
        <Row
          icon={CalendarDays}
          label="From"
          value={kind === 'day' ? formatDate(form.startDate, today) : formatDateRange(firstPeriod, today)}
          onPress={() => onPickDate('startDate')}
        />
        <Row
          icon={CalendarCheck}
          label="Until"
          value={formatDate(form.untilDate, today)}
          onPress={() => onPickDate('untilDate')}
        />
      </Card>
      <FieldError message={error === 'intervalInvalid' ? null : errorMessage} />
      <SegmentedControl
        label="Duration"
        options={presets}
        value={form.untilDate}
        isDense={isNarrow || hasLargeText}
        onChange={(untilDate) => onChange({ untilDate })}
      />
    </>
  );
}
