import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from './Button';
import { StatusMessage } from './StatusMessage';

function RenderError({ onRetry }: { onRetry(): void }) {
  return (
    <View className="grow justify-center">
      <StatusMessage
        icon={CircleAlert}
        title="Couldn’t show this screen"
        message="Your saved plans are safe. Try again, or close and reopen the app."
      >
        <Button label="Try again" onPress={onRetry} />
      </StatusMessage>
    </View>
  );
}

interface ErrorBoundaryProps {
  /** Wraps the error message, for example in a screen with a title. */
  renderFrame?(message: ReactNode): ReactNode;
  children: ReactNode;
}

/** Replaces `children` with a message after a render error, which would otherwise crash a release build. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    const { renderFrame, children } = this.props;
    if (!this.state.hasError) {
      return children;
    }
    const message = <RenderError onRetry={() => this.setState({ hasError: false })} />;
    return renderFrame ? renderFrame(message) : message;
  }
}
