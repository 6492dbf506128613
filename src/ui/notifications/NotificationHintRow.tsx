import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';

import { Divider } from '../components/Card';
import { Row } from '../components/Row';
import { useNotificationCommands } from './useNotificationCommands';
import { useNotificationStatus } from './useNotificationStatus';

const HINTS = {
  off: {
    icon: BellOff,
    label: 'Turn on notifications',
    detail: 'They are off in Settings',
    command: 'enableNotifications',
  },
  undetermined: {
    icon: BellOff,
    label: 'Allow notifications',
    detail: 'This device needs your permission',
    command: 'enableNotifications',
  },
  denied: {
    icon: BellOff,
    label: 'Allow in system settings',
    detail: 'Notifications are blocked',
    command: 'openPermissionSettings',
  },
  inexact: {
    icon: AlarmClock,
    label: 'Allow exact alarms',
    detail: 'Or notifications can be late',
    command: 'openExactAlarmSettings',
  },
} as const;

/** Names what prevents on-time delivery and offers the fix. Follows a switch row, so it has a top divider. */
export function NotificationHintRow() {
  const status = useNotificationStatus();
  const commands = useNotificationCommands();
  if (status === 'on') {
    return null;
  }
  const { command, ...rowProps } = HINTS[status];
  return (
    <>
      <Divider />
      <Row {...rowProps} tone={status === 'denied' ? 'danger' : 'accent'} onPress={commands[command]} />
    </>
  );
}
