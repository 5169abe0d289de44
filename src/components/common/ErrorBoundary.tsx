import { Component, type ReactNode } from 'react';

import ErrorState from './ErrorState';

type ErrorBoundaryProps = { children: ReactNode };

type ErrorBoundaryState = { hasFailed: boolean };

/** Offers a fresh start when rendering throws, where React Native would close the app. */
export default class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <ErrorState
        title="Something went wrong"
        message="Your saved documents are safe."
        onRetry={() => this.setState({ hasFailed: false })}
      />
    );
  }
}
