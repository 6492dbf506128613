import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';

import { Button } from './Button';
import { StatusMessage } from './StatusMessage';

interface RetryMessageProps {
  title: string;
  message: string;
  onRetry(): void;
}

/** An error with a Retry button, centered in the space of the content that it replaces. */
export function RetryMessage({ title, message, onRetry }: RetryMessageProps) {
  return (
    <View className="grow justify-center">
      <StatusMessage icon={CircleAlert} title={title} message={message}>
        <Button label="Retry" size="pill" className="min-w-36 self-center" onPress={onRetry} />
      </StatusMessage>
    </View>
  );
}
