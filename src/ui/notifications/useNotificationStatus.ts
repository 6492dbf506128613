import { useStore } from 'zustand';

import { useApp, useSetting } from '../hooks/useApp';

/**
 * `off`: the setting is off. `undetermined`: the setting is on, but the system prompt has not been
 * answered, as after a device restore. `inexact`: Android can deliver notifications late.
 */
type NotificationStatus = 'off' | 'undetermined' | 'denied' | 'inexact' | 'on';

export function useNotificationStatus(): NotificationStatus {
  const access = useStore(useApp().tasks.notificationScheduler.accessStore, (state) => state.access);
  const notificationsOn = useSetting('notificationsOn');
  if (!notificationsOn) {
    return 'off';
  }
  if (access === null) {
    return 'on';
  }
  if (access.permission !== 'granted') {
    return access.permission;
  }
  return access.canScheduleExactAlarms ? 'on' : 'inexact';
}
