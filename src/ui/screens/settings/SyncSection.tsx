import Cloud from 'lucide-react-native/icons/cloud';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useStore } from 'zustand';

import type { SyncStatus } from '../../../background/sync/syncStatus';
import { Card, Divider } from '../../components/Card';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { TaskRow } from '../../components/TaskRow';
import { useApp, useSetting, useTime } from '../../hooks/useApp';
import { formatElapsedTime, formatSyncSummary } from '../../sync/syncMessages';
import { SyncProblemNotice } from '../../sync/SyncProblemNotice';
import { getSyncProblem } from '../../sync/syncProblems';

function SyncNowRow({ status: { isSyncing, progress, failure } }: { status: SyncStatus }) {
  const { services, tasks } = useApp();
  const lastSyncAt = useSetting('lastSyncAt');
  // The subscription renders the elapsed time again each minute.
  useTime('nowMin');
  const startSync = () =>
    failure?.error === 'signedOut' ? tasks.syncEngine.signInAndSync() : tasks.syncEngine.syncNow();
  return (
    <TaskRow
      icon={RefreshCw}
      label="Sync now"
      detail={
        lastSyncAt === null
          ? 'Not synced yet'
          : `Last synced ${formatElapsedTime(lastSyncAt, services.clock.getNowMs())}`
      }
      isRunning={isSyncing}
      progress={
        progress?.direction === 'upload'
          ? { label: 'Uploading', fraction: progress.doneCount / progress.totalCount }
          : null
      }
      onPress={startSync}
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
    <Section title="Sync" footer={`Your devices sync through your own ${cloudName}.`}>
      <Card>
        <SwitchRow
          icon={Cloud}
          label={`Sync with ${cloudName}`}
          detail={isSyncOn ? formatSyncSummary(status) : 'Plans stay on this device'}
          isOn={isSyncOn}
          onChange={tasks.syncEngine.setEnabled}
        />
        {problem && <SyncProblemNotice problem={problem} status={status} />}
        {isSyncOn && problem !== 'accountChanged' && (
          <>
            <Divider />
            <SyncNowRow status={status} />
          </>
        )}
      </Card>
    </Section>
  );
}
