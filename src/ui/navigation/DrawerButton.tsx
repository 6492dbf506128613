import Menu from 'lucide-react-native/icons/menu';

import { IconButton } from '../components/IconButton';
import { SyncAlertBadge } from '../sync/SyncAlertBadge';
import { useSyncAlert } from '../sync/useSyncAlert';
import { useAppNavigation } from './routes';

export function DrawerButton() {
  const navigation = useAppNavigation();
  const syncAlert = useSyncAlert();
  return (
    <IconButton
      icon={Menu}
      label="Open navigation"
      accessibilityHint={syncAlert}
      Badge={SyncAlertBadge}
      onPress={navigation.openDrawer}
    />
  );
}
