import { useApp } from '../hooks/useApp';
import { useToast } from '../overlays/useToast';

/** Returns the function to call after saving a plan with `notify` on. It shows a toast if permission is denied. */
export function usePermissionHint(): () => void {
  const { stores, tasks } = useApp();
  const toast = useToast();
  return () => {
    const { access } = tasks.notificationScheduler.accessStore.getState();
    if (stores.settings.getState().notificationsOn && access?.permission === 'denied') {
      toast.show('Allow in system settings to get notified');
    }
  };
}
