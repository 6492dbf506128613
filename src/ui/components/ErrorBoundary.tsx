import { Component, type ReactNode } from 'react';

import { RetryMessage } from './RetryMessage';
import { ScrollableFill } from './ScrollableFill';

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
    const message = (
      <RetryMessage
        title="Couldn’t show this screen"
        message={'Your saved plans are safe.\nTry again, or reopen the app.'}
        onRetry={() => this.setState({ hasError: false })}
      />
    );
    return renderFrame ? renderFrame(message) : <ScrollableFill>{message}</ScrollableFill>;
  }
}
