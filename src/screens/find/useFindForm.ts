import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { playSaveHaptic, useFeedback } from '~/hooks/useFeedback';
import { useFindDeletion } from '~/hooks/useFindDeletion';
import { useLanguage } from '~/hooks/useLanguage';
import { useLeaveGuard } from '~/hooks/useLeaveGuard';
import { useRecordStorage } from '~/hooks/useRecordStorage';
import { useSubmit } from '~/hooks/useSubmit';
import type { ValueContext } from '~/lib/attributes/attributeValues';
import type { Find, Identification } from '~/lib/entities';
import { type FindDraftErrors, parseCount, toFind } from '~/lib/finds/findDraft';
import { getDefaultCount } from '~/lib/finds/quickFind';
import { createId } from '~/lib/ids';
import { getDisplayName } from '~/lib/taxa/identification';
import { discardFindDraft } from '~/operations/findDeletion';
import { type FindFormData, saveFind } from '~/operations/findForm';
import { useFindDialogs } from './useFindDialogs';
import { type FindDraftState, useFindDraft } from './useFindDraft';

interface FindFormCallbacks {
  onOpenFind: (findId: string) => void;
  onInvalid: (errors: FindDraftErrors) => void;
}

interface FindFormState extends FindDraftState {
  isNew: boolean;
  /** Errors are shown only after the first attempt to save. */
  isValidated: boolean;
  valueContext: ValueContext;
  saveError: unknown;
  setIdentification(identification: Identification): void;
  saveAndClose(): void;
  saveAndOpenNext(): void;
  stepToFind(findId: string): void;
  deleteFind(): void;
}

export function useFindForm(
  data: FindFormData,
  { onOpenFind, onInvalid }: FindFormCallbacks,
): FindFormState {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const storage = useRecordStorage();
  const { showToast, runWithRetry } = useFeedback();
  const { submitTask, error: saveError } = useSubmit();
  const confirmFindDeletion = useFindDeletion();
  // `data` reloads after each write; the form compares with the state in which it opened.
  const [initialData] = useState(data);
  const { savedFind } = initialData;
  const draftState = useFindDraft(initialData);
  const { draft, capture, hasChanges, updateDraft, closeDraft } = draftState;
  const { confirmPosition, confirmDiscard } = useFindDialogs(
    draft.findId,
    savedFind === null,
    capture,
  );
  const [isValidated, setIsValidated] = useState(false);
  const isSavedRef = useRef(false);
  const allowLeave = useLeaveGuard(hasChanges, discardChanges);
  const isAbsence = parseCount(draft.countText) === 0;
  const valueContext = useMemo(
    () => ({ savedValues: savedFind?.values ?? null, isAbsence }),
    [savedFind, isAbsence],
  );

  async function discardChanges(): Promise<boolean> {
    const photoDisposal = await confirmDiscard();
    if (!photoDisposal) return false;
    await closeDraft(() =>
      runWithRetry(() => discardFindDraft(storage, draft.findId, photoDisposal)),
    );
    return true;
  }

  function closeForm(): void {
    allowLeave();
    navigation.goBack();
  }

  function submitFind(onSaved: (find: Find) => void): void {
    // The form stays on screen, and tappable, while it slides away.
    if (isSavedRef.current) return;
    void submitTask(async () => {
      setIsValidated(true);
      const result = toFind(draft, savedFind, Date.now(), data.templateAttributes);
      if ('errors' in result) return onInvalid(result.errors);
      if (!(await confirmPosition())) return;
      await closeDraft(() => saveFind(storage.database, result.find, draft));
      isSavedRef.current = true;
      playSaveHaptic();
      onSaved(result.find);
    });
  }

  function openNextFind(find: Find): void {
    showToast({ message: t('find.saved', { name: getDisplayName(find, language) }) });
    onOpenFind(createId());
  }

  return {
    ...draftState,
    isNew: savedFind === null,
    isValidated,
    valueContext,
    saveError,
    saveAndClose: () => submitFind(closeForm),
    saveAndOpenNext: () => submitFind(openNextFind),
    deleteFind: () => savedFind && confirmFindDeletion(savedFind, closeForm),
    setIdentification(identification) {
      const needsDefaultCount = draft.identification === null && draft.countText === '';
      const countText = needsDefaultCount
        ? String(getDefaultCount(identification) ?? '')
        : draft.countText;
      updateDraft({ identification, countText });
    },
    async stepToFind(findId) {
      if (!hasChanges || (await discardChanges())) onOpenFind(findId);
    },
  };
}
