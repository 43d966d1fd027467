import { Component, type ReactNode } from 'react';

import type { CrashReporter } from '@adapters/system';

import { CrashFallback } from './CrashFallback';

interface ErrorBoundaryProps {
  crashReporter: CrashReporter;
  /** Offers a way out of a screen that fails again on every retry. */
  onGoBack?(): void;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.crashReporter.captureError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) {
      return this.props.children;
    }
    return (
      <CrashFallback
        onRetry={() => this.setState({ hasFailed: false })}
        onGoBack={this.props.onGoBack}
      />
    );
  }
}
