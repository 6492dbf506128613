import { useApp } from '../hooks/useApp';
import { useToast } from '../overlays/useToast';
import { useNotificationCommands } from './useNotificationCommands';

/** Returns the function to call after saving a plan with `notify` on. It shows a toast if permission is denied. */
export function usePermissionHint(): () => void {
  const { stores, tasks } = useApp();
  const toast = useToast();
  const { openPermissionSettings } = useNotificationCommands();
  return () => {
    const { access } = tasks.notificationScheduler.accessStore.getState();
    if (stores.settings.getState().notificationsOn && access?.permission === 'denied') {
      toast.showWithAction('Allow in system settings to get notified', {
        label: 'Open',
        onPress: openPermissionSettings,
      });
    }
  };
}
