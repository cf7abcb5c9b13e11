import { Component, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { reportCrash } from '@/src/services/crashReports';
import { BlankSlate, Button } from '../ui';

interface Props {
  /** Forgets the screen to reopen on, which may be the one that crashed. */
  onLeave: () => void;
  children: ReactNode;
}

export class CrashBoundary extends Component<Props, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  override componentDidCatch(error: Error) {
    reportCrash(error);
  }

  private backToRoutes = () => {
    this.props.onLeave();
    if (Platform.OS === 'web') window.history.replaceState(null, '', '/');
    this.setState({ crashed: false });
  };

  override render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <BlankSlate
        icon="construct-outline"
        title="Something went wrong"
        message="Your routes are saved on this phone."
      >
        <Button title="Back to routes" onPress={this.backToRoutes} />
      </BlankSlate>
    );
  }
}
