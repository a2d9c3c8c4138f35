import { useTranslation } from 'react-i18next';
import { countSiteDependents } from '~/db/sites';
import { useFeedback } from '~/hooks/useFeedback';
import { useDatabase } from '~/hooks/useRecordStorage';
import type { Site } from '~/lib/entities';
import { deleteSite } from '~/operations/sites';

/** Returns the function that states what goes with a site and what stays, and then deletes it. */
export function useSiteDeletion(): (site: Site, onDeleted: () => void) => Promise<void> {
  const { t } = useTranslation();
  const database = useDatabase();
  const { confirmAction, runWithRetry } = useFeedback();

  return ({ id, name }, onDeleted) =>
    runWithRetry(async () => {
      const { seriesCount, valueCount, visitCount } = await countSiteDependents(database, id);
      const values = t('measurements.count', { count: valueCount });
      const sentences = [
        seriesCount > 0
          ? t('sites.deleteWithSeries', { count: seriesCount, values })
          : t('sites.deleteMessage'),
        visitCount > 0 && t('sites.keepVisits', { count: visitCount }),
        t('common.irreversible'),
      ];
      const isConfirmed = await confirmAction({
        title: t('sites.deleteTitle', { name }),
        message: sentences.filter(Boolean).join(' '),
        confirmLabel: t('sites.delete'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await deleteSite(database, id);
      onDeleted();
    });
}
