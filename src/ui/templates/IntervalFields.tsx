import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';

import type { TargetError } from '../../domain/applyTargets';
import { formatCount } from '../../domain/countLabels';
import { formatDate, formatDateRange } from '../../domain/dateLabels';
import { getPeriodRange } from '../../domain/periods';
import type { TemplateKind } from '../../domain/templates';
import { Card } from '../components/Card';
import { FieldError } from '../components/FieldError';
import { IntervalRow } from '../components/IntervalRow';
import { Row } from '../components/Row';
import { SegmentedControl } from '../components/SegmentedControl';
import { useSetting, useTime } from '../hooks/useApp';
import { useLayout } from '../hooks/useLayout';
import { getIntervalRange, PRESET_WEEK_COUNTS, type TargetForm } from './targetForm';
import { TEMPLATE_ERROR_MESSAGES } from './templateMessages';

const DURATION_OPTIONS = PRESET_WEEK_COUNTS.map((value) => ({ value, label: formatCount(value, 'week') }));

export type IntervalDateField = 'start' | 'end';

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
  const { startDate, endDate } = getIntervalRange(form);
  const firstPeriod = getPeriodRange(kind, startDate, useSetting('weekStart'));
  const { isNarrow, hasLargeText } = useLayout();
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
          value={kind === 'day' ? formatDate(startDate, today) : formatDateRange(firstPeriod, today)}
          onPress={() => onPickDate('start')}
        />
        <Row
          icon={CalendarCheck}
          label="Until"
          value={formatDate(endDate, today)}
          onPress={() => onPickDate('end')}
        />
      </Card>
      <FieldError message={error === 'intervalInvalid' ? null : errorMessage} />
      <SegmentedControl
        label="Duration"
        options={DURATION_OPTIONS}
        value={form.end.type === 'weekCount' ? form.end.weekCount : null}
        isDense={isNarrow || hasLargeText}
        onChange={(weekCount) => weekCount !== null && onChange({ end: { type: 'weekCount', weekCount } })}
      />
    </>
  );
}
