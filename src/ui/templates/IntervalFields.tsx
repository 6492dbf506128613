import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { View } from 'react-native';

import type { TargetError } from '../../domain/applyTargets';
import { formatCount } from '../../domain/countLabels';
import { formatDate, formatDateRange } from '../../domain/dateLabels';
import type { DateString } from '../../domain/dates';
import { getPeriodRange } from '../../domain/periods';
import type { TemplateKind } from '../../domain/templates';
import { Card } from '../components/Card';
import { FieldError } from '../components/FieldError';
import { IntervalRow } from '../components/IntervalRow';
import { Row } from '../components/Row';
import { SegmentedControl } from '../components/SegmentedControl';
import { Text } from '../components/Text';
import { useSetting, useTime } from '../hooks/useApp';
import { useLayout } from '../hooks/useLayout';
import { formatDateList } from '../planEditor/editorMessages';
import { getIntervalRange, PRESET_WEEK_COUNTS, type TargetForm } from './targetForm';
import { TEMPLATE_ERROR_MESSAGES } from './templateMessages';

const DURATION_OPTIONS = PRESET_WEEK_COUNTS.map((value) => ({ value, label: formatCount(value, 'week') }));

export type IntervalDateField = 'start' | 'end';

interface IntervalFieldsProps {
  kind: TemplateKind;
  form: TargetForm;
  /** The dates that receive blocks; empty while `form` is invalid. */
  targetDates: readonly DateString[];
  error: TargetError | null;
  onChange(changes: Partial<TargetForm>): void;
  onPickDate(field: IntervalDateField): void;
}

/** The fields of "every Nth week until a date". */
export function IntervalFields({
  kind,
  form,
  targetDates,
  error,
  onChange,
  onPickDate,
}: IntervalFieldsProps) {
  const today = useTime('today');
  const { startDate, endDate } = getIntervalRange(form);
  const weekStart = useSetting('weekStart');
  const firstPeriod = getPeriodRange(kind, startDate, weekStart);
  const periodStarts = targetDates.filter((date) => date === getPeriodRange(kind, date, weekStart).startDate);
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
        <View className="pb-2">
          <Row
            icon={CalendarCheck}
            label="Until"
            value={formatDate(endDate, today)}
            onPress={() => onPickDate('end')}
          />
          <SegmentedControl
            label="Duration"
            options={DURATION_OPTIONS}
            value={form.end.type === 'weekCount' ? form.end.weekCount : null}
            isDense={isNarrow || hasLargeText}
            className="mx-2"
            onChange={(weekCount) =>
              weekCount !== null && onChange({ end: { type: 'weekCount', weekCount } })
            }
          />
        </View>
      </Card>
      <FieldError message={error === 'intervalInvalid' ? null : errorMessage} />
      {periodStarts.length > 0 && (
        <Text variant="label" weight="medium" tone="textMuted" className="px-4">
          {`${formatCount(periodStarts.length, 'time')}: ${formatDateList(periodStarts, today)}`}
        </Text>
      )}
    </>
  );
}
