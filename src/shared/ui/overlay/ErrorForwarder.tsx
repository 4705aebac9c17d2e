import { Component, type ReactNode } from 'react';

type Props = { onError: (error: Error) => void; children: ReactNode };

/** Passes a rendering error of `children` to `onError`. */
export class ErrorForwarder extends Component<Props> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: Error) {
    this.props.onError(error);
  }

  override render() {
    return !this.state.hasError && this.props.children;
  }
}
