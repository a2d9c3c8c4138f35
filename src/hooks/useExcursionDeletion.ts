import { useTranslation } from 'react-i18next';
import type { ExcursionSummary } from '~/db/excursions';
import { deleteExcursion } from '~/operations/excursions';
import { useFeedback } from './useFeedback';
import { useRecordStorage } from './useRecordStorage';

/** Returns the function that states what goes with an excursion, and then deletes it. */
export function useExcursionDeletion(): (
  excursion: ExcursionSummary,
  onDeleted?: () => void,
) => Promise<void> {
  const { t } = useTranslation();
  const storage = useRecordStorage();
  const { confirmAction, runWithRetry } = useFeedback();

  return async (excursion, onDeleted) => {
    const { findCount, photoCount, ownSeriesCount, siteSeriesCount } = excursion;
    const sentences = [
      t('excursions.deleteMessage', {
        finds: t('counts.finds', { count: findCount }),
        photos: t('counts.photos', { count: photoCount }),
      }),
      ownSeriesCount > 0 && t('excursions.deleteOwnSeries', { count: ownSeriesCount }),
      siteSeriesCount > 0 && t('excursions.keepSiteSeries', { count: siteSeriesCount }),
      t('common.irreversible'),
    ];
    const isConfirmed = await confirmAction({
      title: t('excursions.deleteTitle', { name: excursion.name }),
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: t('excursions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runWithRetry(async () => {
      await deleteExcursion(storage, excursion.id);
      onDeleted?.();
    });
  };
}
