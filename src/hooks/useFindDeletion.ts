import { useTranslation } from 'react-i18next';
import { countFindPhotos } from '~/db/findPhotos';
import type { Find } from '~/lib/entities';
import { getDisplayName } from '~/lib/taxa/identification';
import { deleteFind, type PhotoDisposal, restoreFind } from '~/operations/findDeletion';
import type { DialogAction } from '~/stores/dialogStore';
import { useFeedback } from './useFeedback';
import { useLanguage } from './useLanguage';
import { useRecordStorage } from './useRecordStorage';

/** Returns the function that asks about a find and its photos, and then deletes it. */
export function useFindDeletion(): (find: Find, onDeleted?: () => void) => Promise<void> {
  const { t } = useTranslation();
  const language = useLanguage();
  const storage = useRecordStorage();
  const { showDialog, showToast, showUndoToast, runWithRetry } = useFeedback();

  function getActions(photoCount: number): DialogAction<PhotoDisposal>[] {
    if (photoCount === 0)
      return [{ value: 'keepPhotos', label: t('find.delete'), variant: 'destructive' }];
    return [
      {
        value: 'keepPhotos',
        label: t('find.deleteKeepPhotos', { count: photoCount }),
        variant: 'tinted',
      },
      {
        value: 'deletePhotos',
        label: t('find.deleteWithPhotos', { count: photoCount }),
        variant: 'destructive',
      },
    ];
  }

  return (find, onDeleted) =>
    runWithRetry(async () => {
      const name = getDisplayName(find, language);
      const count = await countFindPhotos(storage.database, find.id);
      const photoDisposal = await showDialog({
        title: t('find.deleteTitle'),
        message:
          count === 0
            ? t('find.deleteMessage', { name })
            : t('find.deletePhotosMessage', { name, count }),
        actions: getActions(count),
      });
      if (!photoDisposal) return;
      const deletedFind = await deleteFind(storage, find.id, photoDisposal);
      onDeleted?.();
      const message = t('find.deleted', { name });
      if (photoDisposal === 'deletePhotos') showToast({ message });
      else showUndoToast(message, () => restoreFind(storage.database, deletedFind));
    });
}
