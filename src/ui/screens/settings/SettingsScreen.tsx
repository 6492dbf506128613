import { ListScreen } from '../../components/ListScreen';
import { useLayout } from '../../hooks/useLayout';
import { AboutSection } from './AboutSection';
import { BackupSection } from './BackupSection';
import { GridSection } from './GridSection';
import { LookSection } from './LookSection';
import { NotificationsSection } from './NotificationsSection';
import { ProSection } from './ProSection';
import { SyncSection } from './SyncSection';

export function SettingsScreen() {
  const { isTablet } = useLayout();
  return (
    <ListScreen title="Settings" sidePanel={<AboutSection />}>
      <LookSection />
      <GridSection />
      <NotificationsSection />
      <SyncSection />
      <BackupSection />
      <ProSection />
      {!isTablet && <AboutSection />}
    </ListScreen>
  );
}
