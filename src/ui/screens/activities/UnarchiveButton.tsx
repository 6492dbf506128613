import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { View } from 'react-native';

import type { Activity } from '../../../domain/records';
import { useSetArchived } from '../../activityEditor/useSetArchived';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { useLayout } from '../../hooks/useLayout';
import { useSingleFlight } from '../../hooks/useSingleFlight';

/** With large text it is an icon, because its label would leave no room for the activity's name. */
export function UnarchiveButton({ activity }: { activity: Activity }) {
  const { hasLargeText } = useLayout();
  const setArchived = useSetArchived();
  const unarchiveActivity = useSingleFlight(() => setArchived(activity, false));
  const accessibilityLabel = `Unarchive ${activity.name}`;
  return hasLargeText ? (
    <View className="pr-1.5">
      <IconButton icon={ArchiveRestore} label={accessibilityLabel} onPress={unarchiveActivity} />
    </View>
  ) : (
    <Button
      label="Unarchive"
      accessibilityLabel={accessibilityLabel}
      variant="link"
      size="pill"
      onPress={unarchiveActivity}
    />
  );
}
