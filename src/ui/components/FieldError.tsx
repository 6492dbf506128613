import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

/** Shows and announces `message`. Renders nothing if it is null or undefined. */
export function FieldError({ message }: { message: string | null | undefined }) {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  if (!message) {
    return null;
  }
  return (
    <View className="flex-row items-center gap-2 px-4">
      <Icon icon={CircleAlert} tone="danger" size={16} />
      <Text role="alert" variant="label" weight="medium" tone="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
