import BellPlus from 'lucide-react-native/icons/bell-plus';
import Timer from 'lucide-react-native/icons/timer';

import { LEAD_TIMES_MIN } from '../../../domain/settings';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { useApp, useSetting } from '../../hooks/useApp';
import { NotifyRow } from '../../notifications/NotifyRow';
import { ChoiceRow } from './ChoiceRow';

function formatLeadTime(leadMin: number): string {
  return leadMin === 0 ? 'At start' : `${leadMin} min before`;
}

export function NotificationsSection() {
  const { settings } = useApp().stores;
  const notificationsOn = useSetting('notificationsOn');
  const notifyByDefault = useSetting('notifyByDefault');
  const leadMin = useSetting('leadMin');

  return (
    <Section
      title="Notifications"
      footer={notificationsOn ? 'Existing plans keep their own Notify me switch.' : undefined}
    >
      <Card hasDividers>
        <NotifyRow
          isOn={notificationsOn}
          onChange={(isOn) => settings.setState({ notificationsOn: isOn, notifyByDefault: isOn })}
        />
        {notificationsOn && (
          <SwitchRow
            icon={BellPlus}
            label="Notify for new plans"
            isOn={notifyByDefault}
            onChange={(isOn) => settings.setState({ notifyByDefault: isOn })}
          />
        )}
        <ChoiceRow
          icon={Timer}
          label="Lead time"
          message="When to notify you about a plan"
          values={LEAD_TIMES_MIN}
          value={leadMin}
          formatValue={formatLeadTime}
          onChange={(nextLeadMin) => settings.setState({ leadMin: nextLeadMin })}
        />
      </Card>
    </Section>
  );
}
