import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';

import { Icon } from './Icon';
import { COMPACT_TEXT_SCALE, Text } from './Text';

export function ProBadge() {
  return (
    <View className="flex-row items-center gap-1 rounded-full bg-surface-muted px-2.5 py-1">
      <Icon icon={Lock} tone="accent" size={12} />
      <Text variant="caption" weight="bold" tone="accent" maxFontSizeMultiplier={COMPACT_TEXT_SCALE}>
        Pro
      </Text>
    </View>
  );
}
