import { Component, type ReactNode } from 'react';

import { i18n } from '@/i18n';

import { ErrorPage } from './ErrorPage';

interface ErrorBoundaryProps {
  children: ReactNode;
  onError(error: Error): void;
  onRetry(): void;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error: Error) {
    this.props.onError(error);
  }

  render() {
    return this.state.hasError ? (
      <ErrorPage
        title={i18n.t('common.crash.title')}
        message={i18n.t('common.crash.message')}
        onRetry={this.props.onRetry}
      />
    ) : (
      this.props.children
    );
  }
}
