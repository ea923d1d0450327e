import { Component, type ReactNode } from 'react';

import { text } from '@/text';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { ScreenScrollView } from './ScreenScrollView';

interface ErrorBoundaryProps {
  /** The button that mounts `children` afresh. */
  resetLabel: string;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen title={text.common.appName}>
        <ScreenScrollView>
          <EmptyState
            icon="warning-outline"
            tone="warning"
            title={text.errors.unexpected}
            message={text.errors.unexpectedHelp}
            action={{
              label: this.props.resetLabel,
              onPress: () => this.setState({ hasError: false }),
            }}
          />
        </ScreenScrollView>
      </Screen>
    );
  }
}
