import { Component, type ReactNode, Suspense } from 'react';

import { LoadingState } from '@shared/ui/LoadingState';

import { ScreenError } from './ScreenError';
import { retryScreen } from '../../lib/retryScreen';

type Props = { children: ReactNode };
type State = { hasError: boolean };

/** Shows the loading and error states of one screen. */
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
      <Suspense fallback={<LoadingState />}>{this.props.children}</Suspense>
    );
  }
}
