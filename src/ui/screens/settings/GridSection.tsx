import CalendarIcon from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import Magnet from 'lucide-react-native/icons/magnet';
import { useState } from 'react';
import { View } from 'react-native';

import { getWeekdayName } from '../../../domain/dateLabels';
import { listWeekdays } from '../../../domain/dates';
import { SNAP_STEPS_MIN } from '../../../domain/settings';
import { formatHour } from '../../../domain/timeLabels';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useApp, useSetting, useTime } from '../../hooks/useApp';
import { useLayout } from '../../hooks/useLayout';
import { ChoiceRow } from './ChoiceRow';
import { VisibleHoursSheet } from './VisibleHoursSheet';

const SNAP_OPTIONS = SNAP_STEPS_MIN.map((value) => ({
  value,
  label: String(value),
  accessibilityLabel: `${value} minutes`,
}));

export function GridSection() {
  const { settings } = useApp().stores;
  const uses24HourClock = useTime('uses24HourClock');
  const { isNarrow } = useLayout();
  const weekStart = useSetting('weekStart');
  const snap = useSetting('snap');
  const visibleHours = [useSetting('visibleStartHour'), useSetting('visibleEndHour')];
  const [isEditingHours, setIsEditingHours] = useState(false);

  return (
    <View>
      <Section title="Grid">
        <Card hasDividers>
          <Row
            icon={Clock}
            label="Visible hours"
            value={visibleHours.map((hour) => formatHour(hour, uses24HourClock)).join(isNarrow ? '–' : ' – ')}
            onPress={() => setIsEditingHours(true)}
          />
          <Row
            icon={Magnet}
            label="Snap"
            detail="minutes"
            accessory={
              <SegmentedControl
                label="Snap"
                options={SNAP_OPTIONS}
                value={snap}
                className="w-36"
                onChange={(nextSnap) => settings.setState({ snap: nextSnap })}
              />
            }
          />
          <ChoiceRow
            icon={CalendarIcon}
            label="Week starts on"
            values={listWeekdays(1)}
            value={weekStart}
            formatValue={getWeekdayName}
            onChange={(weekday) => settings.setState({ weekStart: weekday })}
          />
        </Card>
      </Section>
      {isEditingHours && <VisibleHoursSheet onClose={() => setIsEditingHours(false)} />}
    </View>
  );
}
