import { useTranslation } from 'react-i18next';
import { countFindPhotos } from '~/db/findPhotos';
import { useFeedback } from '~/hooks/useFeedback';
import type { PositionCapture } from '~/hooks/usePositionCapture';
import { usePositionConfirmation } from '~/hooks/usePositionConfirmation';
import { useDatabase } from '~/hooks/useRecordStorage';
import type { PhotoDisposal } from '~/operations/findDeletion';

interface FindDialogs {
  /** Resolves with true if the find has a position, or the user confirms that it has none. */
  confirmPosition(): Promise<boolean>;
  /** Resolves with what to do with the draft's photos, or with null to keep editing. */
  confirmDiscard(): Promise<PhotoDisposal | null>;
  /** Resolves with what to do with a saved find's changes, or with null to keep editing. */
  confirmStep(): Promise<'save' | 'discard' | null>;
}

export function useFindDialogs(
  findId: string,
  isNew: boolean,
  capture: PositionCapture,
): FindDialogs {
  const { t } = useTranslation();
  const database = useDatabase();
  const { showDialog } = useFeedback();
  const confirmPosition = usePositionConfirmation(capture, t('find.noPositionMessage'));

  async function confirmDiscard(): Promise<PhotoDisposal | null> {
    // A saved find's photos are already stored with it. A failed read must not block closing.
    const count = isNew ? await countFindPhotos(database, findId).catch(() => 0) : 0;
    return showDialog<PhotoDisposal>({
      title: t(isNew ? 'find.discardTitle' : 'common.discardTitle'),
      message: t('common.discardMessage'),
      cancelLabel: t('common.keepEditing'),
      actions:
        count === 0
          ? [{ value: 'keepPhotos', label: t('common.discard'), variant: 'destructive' }]
          : [
              {
                value: 'keepPhotos',
                label: t('find.discardKeepPhotos', { count }),
                variant: 'tinted',
              },
              {
                value: 'deletePhotos',
                label: t('find.discardWithPhotos', { count }),
                variant: 'destructive',
              },
            ],
    });
  }

  function confirmStep(): Promise<'save' | 'discard' | null> {
    return showDialog({
      title: t('find.saveChangesTitle'),
      message: t('common.discardMessage'),
      cancelLabel: t('common.keepEditing'),
      actions: [
        { value: 'save', label: t('common.save') },
        { value: 'discard', label: t('common.discard'), variant: 'destructive' },
      ],
    });
  }

  return { confirmPosition, confirmDiscard, confirmStep };
}
