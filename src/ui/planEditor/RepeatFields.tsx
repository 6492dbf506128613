import CalendarIcon from 'lucide-react-native/icons/calendar';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { View } from 'react-native';

import { formatDate } from '../../domain/dateLabels';
import { addMonths, type DateString } from '../../domain/dates';
import type { Frequency } from '../../domain/records';
import { INTERVAL_UNITS } from '../../domain/repeatLabels';
import type { RepeatError } from '../../domain/series';
import { Card } from '../components/Card';
import { FieldError } from '../components/FieldError';
import { IntervalRow } from '../components/IntervalRow';
import { Row } from '../components/Row';
import { SwitchRow } from '../components/SwitchRow';
import { useTime } from '../hooks/useApp';
import { REPEAT_MESSAGES } from './editorMessages';
import type { RepeatForm } from './repeatForm';
import { WeekdayPicker } from './WeekdayPicker';

const DEFAULT_MONTH_COUNT = 3;

function RepeatFieldError({ error }: { error: RepeatError }) {
  return (
    <View className="pb-3">
      <FieldError message={REPEAT_MESSAGES[error]} />
    </View>
  );
}

interface RepeatFieldsProps {
  form: RepeatForm & { freq: Frequency };
  anchorDate: DateString;
  error: RepeatError | null;
  onChange(changes: Partial<RepeatForm>): void;
  onPressUntil(): void;
}

export function RepeatFields({ form, anchorDate, error, onChange, onPressUntil }: RepeatFieldsProps) {
  const today = useTime('today');
  const { freq, intervalText, weekdays, untilDate } = form;
  return (
    <Card hasDividers>
      <View>
        <IntervalRow
          text={intervalText}
          unit={INTERVAL_UNITS[freq]}
          onChangeText={(text) => onChange({ intervalText: text })}
        />
        {error === 'intervalInvalid' && <RepeatFieldError error={error} />}
      </View>
      {freq === 'weekly' && (
        <View>
          <WeekdayPicker value={weekdays} onChange={(value) => onChange({ weekdays: value })} />
          {error === 'weekdaysEmpty' && <RepeatFieldError error={error} />}
        </View>
      )}
      <SwitchRow
        icon={CalendarOff}
        label="End date"
        isOn={untilDate !== null}
        onChange={(isOn) => onChange({ untilDate: isOn ? addMonths(anchorDate, DEFAULT_MONTH_COUNT) : null })}
      />
      {untilDate !== null && (
        <View>
          <Row
            icon={CalendarIcon}
            label="Until"
            value={formatDate(untilDate, today)}
            onPress={onPressUntil}
          />
          {(error === 'untilBeforeStart' || error === 'noOccurrences') && <RepeatFieldError error={error} />}
        </View>
      )}
    </Card>
  );
}
