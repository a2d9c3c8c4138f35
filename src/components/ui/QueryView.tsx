import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Query } from '~/hooks/useQuery';
import { getErrorMessage } from '~/lib/errors';
import { EmptyState } from './EmptyState';
import { Spinner } from './Spinner';
import { Text } from './Text';

export function LoadingState({ message }: { message?: string }): ReactElement {
  return (
    <View className="flex-1 items-center justify-center gap-4 p-8">
      <Spinner size="large" />
      {message ? (
        <Text variant="label" color="secondary" className="text-center">
          {message}
        </Text>
      ) : null}
    </View>
  );
}

function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={t('errors.loadTitle')}
      message={t('errors.loadMessage')}
      detail={getErrorMessage(error)}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}

interface QueryViewProps<Data> {
  query: Query<Data>;
  children?: (data: Data) => ReactNode;
}

/** Draws the loading and error states of `query`, and `children` once it has data. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  if (query.status === 'loading') return <LoadingState />;
  if (query.status === 'error') return <ErrorState error={query.error} onRetry={query.retry} />;
  return children?.(query.data);
}
