import Bell from 'lucide-react-native/icons/bell';

import { SwitchRow } from '../components/SwitchRow';
import { NotificationHintRow } from './NotificationHintRow';
import { useNotificationCommands } from './useNotificationCommands';

interface NotifyRowProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** Turning the switch on also turns on the setting and asks for permission. It stays on if permission is denied. */
export function NotifyRow({ isOn, onChange }: NotifyRowProps) {
  const { enableNotifications } = useNotificationCommands();

  function handleChange(nextIsOn: boolean) {
    onChange(nextIsOn);
    if (nextIsOn) {
      enableNotifications();
    }
  }

  return (
    <>
      <SwitchRow icon={Bell} label="Notify me" isOn={isOn} onChange={handleChange} />
      {isOn && <NotificationHintRow />}
    </>
  );
}
