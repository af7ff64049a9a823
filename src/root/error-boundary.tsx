import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { StackIllustration } from '@/components/ui/stack-illustration';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Clearing the error mounts the navigator again, which starts at Home. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(): void {
    hideSplashScreen();
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <EmptyState
        illustration={<StackIllustration icon="alert-outline" />}
        title="Something went wrong"
        message="Your images, settings and templates are safe."
      >
        <Button label="Back to Home" onPress={() => this.setState({ hasError: false })} className="min-w-48" />
      </EmptyState>
    );
  }
}
