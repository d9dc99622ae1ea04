import { Component, type PropsWithChildren } from 'react';

import { ErrorState } from '@/components/design-system';
import { i18n } from '@/lib/i18n';
import { getAppServices } from '@/services/app-services';

export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: Error) {
    getAppServices().crashReporter?.reportError(error);
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <ErrorState
        title={i18n.t('shell.crash.title')}
        message={i18n.t('shell.crash.message')}
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
