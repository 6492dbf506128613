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

import type { SyncStatus } from '../../../background/sync/syncStatus';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useApp } from '../../hooks/useApp';
import type { Tone } from '../../theme/theme';
import { getProblemText, type SyncProblem } from './syncMessages';

/** `danger` marks the problems that stop uploads until the user acts. */
const ICON_BY_PROBLEM: Record<SyncProblem, { icon: LucideIcon; tone: Tone }> = {
  offline: { icon: WifiOff, tone: 'textMuted' },
  retryLater: { icon: Hourglass, tone: 'textMuted' },
  signedOut: { icon: UserRoundX, tone: 'danger' },
  storageFull: { icon: HardDrive, tone: 'danger' },
  accountChanged: { icon: UsersRound, tone: 'danger' },
  erased: { icon: CloudOff, tone: 'textMuted' },
  updateNeeded: { icon: CircleArrowUp, tone: 'accent' },
  invalidRecords: { icon: CloudAlert, tone: 'textMuted' },
  unknown: { icon: CloudAlert, tone: 'textMuted' },
};

export function SyncProblemNotice({ problem, status }: { problem: SyncProblem; status: SyncStatus }) {
  const { services, tasks } = useApp();
  const { title, message } = getProblemText(problem, status, services.syncStore.displayName);
  return (
    <View className="gap-3 px-4 py-3">
      <View accessible role="alert" className="flex-row gap-3">
        <View className="pt-px">
          <Icon {...ICON_BY_PROBLEM[problem]} />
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
