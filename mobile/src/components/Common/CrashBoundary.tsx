import { Component, type ComponentType, type ReactNode } from 'react';
import { reportCrash } from '../../device/crashReports';

type Props = { fallback: ComponentType<{ onRetry: () => void }>; children: ReactNode };
type State = { crashed: boolean };

/** Reports a screen that could not be drawn, and shows a way on in its place. */
export class CrashBoundary extends Component<Props, State> {
  override state: State = { crashed: false };

  static getDerivedStateFromError(): State {
    return { crashed: true };
  }

  override componentDidCatch(error: Error): void {
    reportCrash(error);
  }

  override render(): ReactNode {
    const { fallback: Fallback, children } = this.props;
    return this.state.crashed ? <Fallback onRetry={() => this.setState({ crashed: false })} /> : children;
  }
}
