import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { describeError } from '~/lib/errors';
import { useStores } from '~/stores/context';
import { Chip } from '../ui/Chip';
import { Notice } from '../ui/Notice';

/** Says that the species databases are being installed, or why that failed. Else draws nothing. */
export function ReferenceInstallNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { status, error, openTaxa } = useStore(useStores().taxa);
  if (status === 'installing')
    return <Notice icon="library-outline" message={t('search.installing')} />;
  if (status !== 'failed') return null;
  return (
    <Notice tone="error" message={t('search.installFailed', { cause: describeError(error, t) })}>
      <Chip icon="refresh" label={t('common.retry')} onPress={openTaxa} />
    </Notice>
  );
}
