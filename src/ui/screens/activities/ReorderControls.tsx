import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';

import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';

export function DragHandle() {
  return (
    <Sortable.Handle>
      <View testID="reorder-handle" className="h-[62px] w-14 items-center justify-center">
        <Icon icon={GripVertical} tone="textMuted" />
      </View>
    </Sortable.Handle>
  );
}

interface MoveButtonsProps {
  activityName: string;
  isFirst: boolean;
  isLast: boolean;
  onMove(indexOffset: number): void;
}

/** Replaces the `DragHandle` for people who cannot drag. */
export function MoveButtons({ activityName, isFirst, isLast, onMove }: MoveButtonsProps) {
  return (
    <View className="flex-row pr-1.5">
      <IconButton
        icon={ArrowUp}
        label={`Move ${activityName} up`}
        isDisabled={isFirst}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon={ArrowDown}
        label={`Move ${activityName} down`}
        isDisabled={isLast}
        onPress={() => onMove(1)}
      />
    </View>
  );
}
