import { useApp } from '../hooks/useApp';
import { useToast } from '../overlays/useToast';

interface NotificationCommands {
  /** Turns the setting on and asks for permission. */
  enableNotifications(): Promise<void>;
  openPermissionSettings(): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
}

export function useNotificationCommands(): NotificationCommands {
  const { services, stores, tasks } = useApp();
  const toast = useToast();

  function handleOpenError(error: unknown) {
    console.warn('Opening the system settings failed', error);
    toast.showError('Couldn’t open system settings. Open them from your Home Screen.');
  }

  return {
    enableNotifications() {
      stores.settings.setState({ notificationsOn: true });
      return tasks.notificationScheduler.requestPermission();
    },
    openPermissionSettings: () => services.notifications.openPermissionSettings().catch(handleOpenError),
    openExactAlarmSettings: () => services.notifications.openExactAlarmSettings().catch(handleOpenError),
  };
}
