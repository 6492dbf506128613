import BellPlus from 'lucide-react-native/icons/bell-plus';
import Timer from 'lucide-react-native/icons/timer';

import { LEAD_TIMES_MIN } from '../../../domain/settings';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { useApp, useSetting } from '../../hooks/useApp';
import { NotifyRow } from '../../notifications/NotifyRow';
import { useDialog } from '../../overlays/useDialog';

function formatLeadTime(leadMin: number): string {
  return leadMin === 0 ? 'At start' : `${leadMin} min before`;
}

export function NotificationsSection() {
  const { settings } = useApp().stores;
  const showDialog = useDialog();
  const notificationsOn = useSetting('notificationsOn');
  const notifyByDefault = useSetting('notifyByDefault');
  const leadMin = useSetting('leadMin');

  async function chooseLeadTime() {
    const chosenLeadMin = await showDialog({
      title: 'Lead time',
      message: 'When to notify you about a plan',
      options: LEAD_TIMES_MIN.map((value) => ({
        value,
        label: formatLeadTime(value),
        isSelected: value === leadMin,
      })),
    });
    if (chosenLeadMin !== null) {
      settings.setState({ leadMin: chosenLeadMin });
    }
  }

  return (
    <Section
      title="Notifications"
      footer={notificationsOn ? 'For a plan you already have, tap it and turn on Notify me.' : undefined}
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
        <Row icon={Timer} label="Lead time" value={formatLeadTime(leadMin)} onPress={chooseLeadTime} />
      </Card>
    </Section>
  );
}
