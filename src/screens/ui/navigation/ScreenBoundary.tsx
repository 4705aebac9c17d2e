import { Component, type ReactNode } from 'react';

import { retryScreen } from '../../lib/retryScreen';
import { ScreenError } from './ScreenError';

type Props = { children: ReactNode };
type State = { hasError: boolean };

/** Confines a rendering or loading error to one screen. */
export class ScreenBoundary extends Component<Props, State> {
  override state = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  override render() {
    return this.state.hasError ? (
      <ScreenError
        onRetry={() => retryScreen(() => this.setState({ hasError: false }))}
      />
    ) : (
      this.props.children
    );
  }
}
