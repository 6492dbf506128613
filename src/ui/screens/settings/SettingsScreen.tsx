import { ListScreen } from '../../components/ListScreen';
import { BackupSection } from './BackupSection';
import { NotificationsSection } from './NotificationsSection';
import { ProSection } from './ProSection';
import { SyncSection } from './SyncSection';

export function SettingsScreen() {
  return (
    <ListScreen title="Settings">
      <NotificationsSection />
      <SyncSection />
      <BackupSection />
      <ProSection />
    </ListScreen>
  );
}
