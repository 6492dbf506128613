import type { LucideIcon } from 'lucide-react-native';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Hourglass from 'lucide-react-native/icons/hourglass';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import UsersRound from 'lucide-react-native/icons/users-round';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { View } from 'react-native';

import type { SyncStatus } from '../../background/sync/syncStatus';
import { Button } from '../components/Button';
import { Notice } from '../components/Notice';
import { useApp } from '../hooks/useApp';
import { getProblemText } from './syncMessages';
import { requiresUserAction, type SyncProblem } from './syncProblems';

const ICON_BY_PROBLEM: Record<SyncProblem, LucideIcon> = {
  offline: WifiOff,
  retryLater: Hourglass,
  signedOut: UserRoundX,
  storageFull: HardDrive,
  accountChanged: UsersRound,
  erased: CloudOff,
  updateNeeded: CircleArrowUp,
  invalidRecords: CloudAlert,
  unknown: CloudAlert,
};

function AccountChangeButtons({ isSyncing }: { isSyncing: boolean }) {
  const { syncEngine } = useApp().tasks;
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label="Merge with this account"
        isBusy={isSyncing}
        className="shrink grow"
        onPress={syncEngine.confirmAccountChange}
      />
      <Button
        label="Turn sync off"
        variant="secondary"
        className="grow"
        onPress={() => syncEngine.setEnabled(false)}
      />
    </View>
  );
}

export function SyncProblemNotice({ problem, status }: { problem: SyncProblem; status: SyncStatus }) {
  const text = getProblemText(problem, status, useApp().services.syncStore.displayName);
  return (
    <View className="gap-2 px-2 pb-2">
      <Notice icon={ICON_BY_PROBLEM[problem]} {...text} isError={requiresUserAction(problem)} />
      {problem === 'accountChanged' && <AccountChangeButtons isSyncing={status.isSyncing} />}
    </View>
  );
}
