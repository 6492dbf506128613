import { useState } from 'react';

import { ListScreen } from '../../components/ListScreen';
import { useLayout } from '../../hooks/useLayout';
import { useSyncAlert } from '../../sync/useSyncAlert';
import { AboutSection } from './AboutSection';
import { AppearanceSection } from './AppearanceSection';
import { BackupSection } from './BackupSection';
import { GridSection } from './GridSection';
import { NotificationsSection } from './NotificationsSection';
import { ProSection } from './ProSection';
import { SyncSection } from './SyncSection';

export function SettingsScreen() {
  const { isTablet } = useLayout();
  // Read once on mount, so that the section does not move when its problem is resolved.
  const [isSyncFirst] = useState(useSyncAlert() !== undefined);
  // These remount when the layout changes, so they must not render a sheet.
  const secondarySections = (
    <>
      <ProSection />
      <AboutSection />
    </>
  );
  return (
    <ListScreen title="Settings" sidePanel={secondarySections}>
      {isSyncFirst && <SyncSection />}
      <AppearanceSection />
      <GridSection />
      <NotificationsSection />
      {!isSyncFirst && <SyncSection />}
      <BackupSection />
      {!isTablet && secondarySections}
    </ListScreen>
  );
}
