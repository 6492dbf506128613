import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { Pressable, View } from 'react-native';

import { Icon } from '../components/Icon';
import { COMPACT_TEXT_SCALE, Text } from '../components/Text';

export const CHIP_HEIGHT = 44;

interface HiddenBlocksChipProps {
  side: 'earlier' | 'later';
  count: number;
  onPress(): void;
}

export function HiddenBlocksChip({ side, count, onPress }: HiddenBlocksChipProps) {
  return (
    <Pressable
      role="button"
      className={`absolute justify-center self-center active:opacity-60 ${side === 'earlier' ? 'top-0' : 'bottom-3'}`}
      style={{ height: CHIP_HEIGHT }}
      onPress={onPress}
    >
      <View className="flex-row items-center gap-1 rounded-full bg-surface-muted py-1.5 pl-2.5 pr-3.5">
        <Icon icon={side === 'earlier' ? ChevronUp : ChevronDown} tone="accent" size={16} />
        <Text
          variant="label"
          tone="accent"
          maxFontSizeMultiplier={COMPACT_TEXT_SCALE}
        >{`+${count} ${side}`}</Text>
      </View>
    </Pressable>
  );
}
