import { Component, type ReactNode } from 'react';
import { CrashScreen } from './CrashScreen';

interface CrashBoundaryProps {
  onError(error: unknown): void;
  children: ReactNode;
}

/** Replaces `children` with the crash screen after a render error, until a restart. */
export class CrashBoundary extends Component<CrashBoundaryProps> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  override render() {
    return this.state.hasCrashed ? (
      <CrashScreen onRestart={() => this.setState({ hasCrashed: false })} />
    ) : (
      this.props.children
    );
  }
}
