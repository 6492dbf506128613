import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';

import { Button } from './Button';
import { StatusMessage } from './StatusMessage';

export function LoadError({ onRetry }: { onRetry(): void }) {
  return (
    <View className="grow justify-center">
      <StatusMessage
        icon={CircleAlert}
        title="Couldn’t load your plans"
        message="Nothing was changed. Try again."
      >
        <Button label="Retry" onPress={onRetry} />
      </StatusMessage>
    </View>
  );
}
