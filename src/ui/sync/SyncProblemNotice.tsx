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
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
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

export function SyncProblemNotice({ problem, status }: { problem: SyncProblem; status: SyncStatus }) {
  const { services, tasks } = useApp();
  const { title, message } = getProblemText(problem, status, services.syncStore.displayName);
  return (
    <View className="gap-3 px-4 py-3">
      <View accessible role="alert" className="flex-row gap-3">
        <View className="pt-px">
          <Icon icon={ICON_BY_PROBLEM[problem]} tone={requiresUserAction(problem) ? 'danger' : 'textMuted'} />
        </View>
        <View className="flex-1 gap-0.5">
          <Text weight="semibold">{title}</Text>
          <Text variant="caption" tone="textMuted">
            {message}
          </Text>
        </View>
      </View>
      {problem === 'accountChanged' && (
        <View className="gap-2 pb-1">
          <Button
            label="Merge with this account"
            isBusy={status.isSyncing}
            onPress={tasks.syncEngine.confirmAccountChange}
          />
          <Button
            label="Turn sync off"
            variant="secondary"
            onPress={() => tasks.syncEngine.setEnabled(false)}
          />
        </View>
      )}
    </View>
  );
}
