import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { ErrorNotice } from '../ErrorNotice';
import { Button } from '../ui/Button';
import { ProgressCard } from '../ui/ProgressCard';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { SavedSheet } from './SavedSheet';
import { ServerSheet } from './ServerSheet';
import type { Transfer } from './useTransfer';

/** Draws the overlay for the current phase of `transfer`. */
export function TransferStatus({ transfer }: { transfer: Transfer }): ReactElement | null {
  const { t } = useTranslation();
  const { state, startTransfer, closeTransfer } = transfer;
  switch (state.phase) {
    case 'idle':
      return null;
    case 'building': {
      const { stage, detail, ...progress } = state.progress;
      return (
        <ProgressCard stage={stage} detail={detail} progress={progress} onCancel={closeTransfer} />
      );
    }
    case 'serving':
      return <ServerSheet serving={state} onClose={closeTransfer} />;
    case 'saved':
      return <SavedSheet saved={state} onClose={closeTransfer} />;
    case 'failed':
      return (
        <Sheet title={t('transfer.failed.title')} onClose={closeTransfer}>
          <ScrollView>
            <ErrorNotice error={state.error} />
            <Text color="secondary" className="px-4 pt-3">
              {t('transfer.failed.message')}
            </Text>
          </ScrollView>
          <Button
            icon="refresh"
            label={t('common.retry')}
            onPress={() => startTransfer(state.request)}
            className="m-4"
          />
        </Sheet>
      );
  }
}
