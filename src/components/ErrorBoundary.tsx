import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './ui/EmptyState';

interface ErrorBoundaryState {
  error: Error | null;
}

function CrashScreen({ error, onRestart }: { error: Error; onRestart: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={t('errors.crashTitle')}
      message={t('errors.crashMessage')}
      detail={error.message}
      action={{ label: t('errors.restart'), icon: 'refresh', onPress: onRestart }}
    />
  );
}

export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { error: null };

  static getDerivedStateFromError(error: Error): ErrorBoundaryState {
    return { error };
  }

  override render(): ReactNode {
    const { error } = this.state;
    if (!error) return this.props.children;
    return <CrashScreen error={error} onRestart={() => this.setState({ error: null })} />;
  }
}
