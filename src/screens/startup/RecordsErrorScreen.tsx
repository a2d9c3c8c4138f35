import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '~/components/ui/EmptyState';
import { NewerSchemaError } from '~/db/openMigratedDatabase';
import { getErrorMessage, isStorageFullError } from '~/lib/errors';

interface RecordsErrorScreenProps {
  error: unknown;
  onRetry: () => void;
}

/** Explains why `records.db` did not open. It offers no reset, which would destroy the records. */
export function RecordsErrorScreen({ error, onRetry }: RecordsErrorScreenProps): ReactElement {
  const { t } = useTranslation();
  const detail = getErrorMessage(error);
  if (error instanceof NewerSchemaError) {
    return (
      <EmptyState
        icon="arrow-up-circle-outline"
        tone="warning"
        title={t('startup.newerTitle')}
        message={t('startup.newerMessage')}
        detail={detail}
      />
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={t('startup.failedTitle')}
      message={t(isStorageFullError(error) ? 'errors.storageFull' : 'startup.failedMessage')}
      detail={detail}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
