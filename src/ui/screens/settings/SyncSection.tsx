import Cloud from 'lucide-react-native/icons/cloud';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { ActivityIndicator, View } from 'react-native';
import { useStore } from 'zustand';

import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { useApp, useSetting, useTime } from '../../hooks/useApp';
import { formatElapsedTime, formatSyncSummary } from '../../sync/syncMessages';
import { SyncProblemNotice } from '../../sync/SyncProblemNotice';
import { getSyncProblem } from '../../sync/syncProblems';
import { useTheme } from '../../theme/theme';

function UploadProgressBar({ doneCount, totalCount }: { doneCount: number; totalCount: number }) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Upload"
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={doneCount}
      className="absolute bottom-0 left-4 right-4 h-[3px] overflow-hidden rounded-full bg-surface-muted"
    >
      <View className="h-full bg-accent" style={{ width: `${(100 * doneCount) / totalCount}%` }} />
    </View>
  );
}

function SyncNowRow({ isSyncing }: { isSyncing: boolean }) {
  const { services, tasks } = useApp();
  const { colors } = useTheme();
  const lastSyncAt = useSetting('lastSyncAt');
  // The subscription renders the elapsed time again each minute.
  useTime('nowMin');
  return (
    <Row
      icon={RefreshCw}
      label="Sync now"
      tone="accent"
      detail={
        lastSyncAt === null
          ? 'Not synced yet'
          : `Last synced ${formatElapsedTime(lastSyncAt, services.clock.getNowMs())}`
      }
      accessory={isSyncing ? <ActivityIndicator color={colors.accent} /> : <View />}
      onPress={tasks.syncEngine.syncNow}
    />
  );
}

export function SyncSection() {
  const { services, tasks } = useApp();
  const isSyncOn = useSetting('syncOn');
  const status = useStore(tasks.syncEngine.status);
  const problem = getSyncProblem(status, isSyncOn);
  const cloudName = services.syncStore.displayName;
  return (
    <Section
      title="Sync"
      footer={`Plans, activities and templates sync through your own ${cloudName}. The developer can’t see them.`}
    >
      <Card hasDividers>
        <View>
          <SwitchRow
            icon={Cloud}
            label={`Sync with ${cloudName}`}
            detail={isSyncOn ? formatSyncSummary(status) : 'Plans stay on this device'}
            isOn={isSyncOn}
            onChange={tasks.syncEngine.setEnabled}
          />
          {isSyncOn && status.progress?.direction === 'upload' && <UploadProgressBar {...status.progress} />}
        </View>
        {problem && <SyncProblemNotice problem={problem} status={status} />}
        {isSyncOn && problem !== 'accountChanged' && <SyncNowRow isSyncing={status.isSyncing} />}
      </Card>
    </Section>
  );
}
