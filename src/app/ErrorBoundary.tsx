import {Component, type PropsWithChildren, type ReactNode} from 'react';
import {FailureScreen} from '../screens/startup/FailureScreen';
import type {CrashReporter} from '../shared/services/deviceServices';

type ErrorBoundaryProps = PropsWithChildren<{crashReporter: CrashReporter}>;

type ErrorBoundaryState = {hasError: boolean};

export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state = {hasError: false};

  static getDerivedStateFromError(): ErrorBoundaryState {
    return {hasError: true};
  }

  componentDidCatch(error: Error): void {
    this.props.crashReporter.reportError(error);
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <FailureScreen
        cause="crash"
        onRetry={() => this.setState({hasError: false})}
      />
    ) : (
      this.props.children
    );
  }
}
