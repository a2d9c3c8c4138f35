import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Excursion, Identification, Position } from '~/lib/entities';
import { createQuickFind, getDefaultCount } from '~/lib/finds/quickFind';
import { getDisplayName } from '~/lib/taxa/identification';
import { deleteFind } from '~/operations/findDeletion';
import { saveQuickFind } from '~/operations/quickEntry';
import { useStores } from '~/stores/context';
import { playSaveHaptic, useFeedback } from './useFeedback';
import { useLanguage } from './useLanguage';
import { useRecordStorage } from './useRecordStorage';
import { useSetting } from './useSettings';

/** `count` defaults to 1 for an animal, and to uncounted for anything else. */
type RecordFind = (
  identification: Identification,
  count?: number | null,
  fallbackPosition?: Position,
) => void;

/**
 * Returns the function that records a find with one tap. It opens the find form instead if a
 * required attribute is unfilled, or if there is neither an accurate fix nor a `fallbackPosition`.
 */
export function useQuickRecording(excursion: Excursion): RecordFind {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const storage = useRecordStorage();
  const { location } = useStores();
  const { runWithRetry, showUndoToast } = useFeedback();
  const accuracyWarnM = useSetting('accuracyWarnM');

  return (identification, count = getDefaultCount(identification), fallbackPosition) => {
    // Built before the write, so that a retry keeps the position and time of the tap.
    const { fix } = location.getState();
    const find = createQuickFind({
      excursion,
      identification,
      count,
      fix,
      accuracyWarnM,
      fallbackPosition,
      nowMs: Date.now(),
    });
    void runWithRetry(async () => {
      if (!find || !(await saveQuickFind(storage.database, find))) {
        navigation.navigate('FindForm', { excursionId: excursion.id, identification, count });
        return;
      }
      playSaveHaptic();
      const name = getDisplayName(identification, language);
      showUndoToast(t(count === 0 ? 'quickEntry.absenceAdded' : 'quickEntry.added', { name }), () =>
        deleteFind(storage, find.id, 'keepPhotos'),
      );
    });
  };
}
