import { getWeekday, type DateString } from '../../domain/dates';
import { formatRepeat } from '../../domain/repeatLabels';
import type { Repeat } from '../../domain/series';
import { Card } from '../components/Card';
import { Row } from '../components/Row';
import { Section } from '../components/Section';
import { useSetting } from '../hooks/useApp';

function listPresets(anchorDate: DateString): Repeat[] {
  const daily: Repeat = { freq: 'daily', interval: 1, weekdays: [], untilDate: null };
  const weekly: Repeat = { ...daily, freq: 'weekly', weekdays: [getWeekday(anchorDate)] };
  return [
    daily,
    { ...weekly, weekdays: [1, 2, 3, 4, 5] },
    weekly,
    { ...weekly, interval: 2 },
    { ...daily, freq: 'monthly' },
  ];
}

interface RepeatPresetsProps {
  anchorDate: DateString;
  onPick(repeat: Repeat): void;
}

export function RepeatPresets({ anchorDate, onPick }: RepeatPresetsProps) {
  const weekStart = useSetting('weekStart');
  return (
    <Section title="Common repeats" footer="Start from one of these, then adjust it or add an end date.">
      <Card hasDividers>
        {listPresets(anchorDate).map((repeat) => {
          const label = formatRepeat(repeat, anchorDate, weekStart);
          return <Row key={label} label={label} onPress={() => onPick(repeat)} />;
        })}
      </Card>
    </Section>
  );
}
