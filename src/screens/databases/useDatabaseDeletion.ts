import { useTranslation } from 'react-i18next';
import type { Database } from '~/db/connection';
import { deleteTaxonDatabase } from '~/db/taxa/taxonDatabases';
import { useFeedback } from '~/hooks/useFeedback';
import type { TaxonDatabase } from '~/lib/taxa/checklist';
import { useStores } from '~/stores/context';

/** Returns the function that deletes an imported database after a confirmation. */
export function useDatabaseDeletion(
  database: Database,
): (taxonDatabase: TaxonDatabase) => Promise<void> {
  const { t } = useTranslation();
  const { importJob } = useStores();
  const { confirmAction, runWithRetry } = useFeedback();

  return async ({ id, name }) => {
    const isConfirmed = await confirmAction({
      title: t('databases.deleteTitle', { name }),
      message: t('databases.deleteMessage'),
      confirmLabel: t('databases.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { job, dismissJob } = importJob.getState();
    if (job.status === 'completed' && job.name === name) void dismissJob();
    await runWithRetry(() => deleteTaxonDatabase(database, id));
  };
}
