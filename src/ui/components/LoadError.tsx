import { RetryMessage } from './RetryMessage';

interface LoadErrorProps {
  subject?: 'plans' | 'templates';
  onRetry(): void;
}

export function LoadError({ subject = 'plans', onRetry }: LoadErrorProps) {
  return (
    <RetryMessage
      title={`Couldn’t load your ${subject}`}
      message={'Nothing was changed.\nTry again, or reopen the app.'}
      onRetry={onRetry}
    />
  );
}
