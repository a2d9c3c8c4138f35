import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressCard } from '~/components/ui/ProgressCard';
import { describeProgress } from '~/lib/backup/backupMessages';
import { RestoreFailureSheet } from './RestoreFailureSheet';
import { RestorePreviewSheet } from './RestorePreviewSheet';
import type { Restore } from './useRestore';

const NO_PROGRESS = { completedCount: 0, totalCount: 0 };

/** Draws the overlay for the current phase of `restore`. */
export function RestoreStatus({ restore }: { restore: Restore }): ReactElement | null {
  const { t } = useTranslation();
  const { state, startRestore, closeRestore } = restore;
  switch (state.phase) {
    case 'idle':
    case 'picking':
      return null;
    case 'checking':
    case 'restoring':
      return (
        <ProgressCard
          stage={t(`restore.${state.phase}`)}
          detail={state.progress ? describeProgress(state.progress, t) : t('restore.opening')}
          progress={state.progress ?? NO_PROGRESS}
          onCancel={closeRestore}
        />
      );
    case 'confirming':
      return <RestorePreviewSheet {...state.confirmation} onClose={closeRestore} />;
    case 'failed':
      return (
        <RestoreFailureSheet error={state.error} onRetry={startRestore} onClose={closeRestore} />
      );
  }
}
