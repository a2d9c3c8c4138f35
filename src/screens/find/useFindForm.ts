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
import { type FindDraftErrors, getValueContext, parseCount, toFind } from '~/lib/finds/findDraft';
import { getDefaultCount } from '~/lib/finds/quickFind';
import { createId } from '~/lib/ids';
import { getDisplayName } from '~/lib/taxa/identification';
import { discardFindDraft, type PhotoDisposal } from '~/operations/findDeletion';
import { type FindFormData, saveFind } from '~/operations/findForm';
import { useFindDialogs } from './useFindDialogs';
import { type FindDraftState, useFindDraft } from './useFindDraft';
import { useIdleRecapture } from './useIdleRecapture';

export interface FindFormOptions {
  /** False if the form follows another on the same screen. */
  isFirstFind: boolean;
  onOpenFind: (findId: string) => void;
  onInvalid: (errors: FindDraftErrors) => void;
}

interface FindFormState extends FindDraftState {
  isNew: boolean;
  isResumed: boolean;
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
  { isFirstFind, onOpenFind, onInvalid }: FindFormOptions,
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
  const { initialDraft, savedFind, isResumed, isRetrospective } = initialData;
  const isNew = savedFind === null;
  const draftState = useFindDraft(initialData);
  const { draft, capture, hasChanges, updateDraft, closeDraft } = draftState;
  const dialogs = useFindDialogs(draft.findId, isNew, capture);
  useIdleRecapture(
    draftState,
    isNew && !isFirstFind && !isRetrospective ? initialDraft.observedTime : null,
  );
  const [isValidated, setIsValidated] = useState(false);
  const isSavedRef = useRef(false);
  const allowLeave = useLeaveGuard(hasChanges, confirmLeave);
  const isAbsence = parseCount(draft.countText) === 0;
  const valueContext = useMemo(() => getValueContext(savedFind, isAbsence), [savedFind, isAbsence]);

  function discardDraft(photoDisposal: PhotoDisposal): Promise<void> {
    return closeDraft(() =>
      runWithRetry(() => discardFindDraft(storage, draft.findId, photoDisposal)),
    );
  }

  async function confirmLeave(): Promise<boolean> {
    const photoDisposal = await dialogs.confirmDiscard();
    if (photoDisposal) await discardDraft(photoDisposal);
    return photoDisposal !== null;
  }

  function closeForm(): void {
    allowLeave();
    navigation.goBack();
  }

  /** Resolves with null if the draft is invalid or the user cancels. */
  async function saveDraft(): Promise<Find | null> {
    // A new `updatedAt` would make an unchanged find win over a real edit when backups are merged.
    if (savedFind && !hasChanges) return savedFind;
    setIsValidated(true);
    const result = toFind(draft, savedFind, Date.now(), data.templateAttributes);
    if ('errors' in result) {
      onInvalid(result.errors);
      return null;
    }
    if (!(await dialogs.confirmPosition())) return null;
    await closeDraft(() => saveFind(storage.database, result.find, draft));
    return result.find;
  }

  function submitFind(onSaved: (find: Find) => void): void {
    // The form stays on screen, and tappable, while it slides away.
    if (isSavedRef.current) return;
    void submitTask(async () => {
      const find = await saveDraft();
      if (!find) return;
      isSavedRef.current = true;
      allowLeave();
      playSaveHaptic();
      onSaved(find);
    });
  }

  function openNextFind(find: Find): void {
    showToast({ message: t('find.saved', { name: getDisplayName(find, language) }) });
    onOpenFind(createId());
  }

  return {
    ...draftState,
    isNew,
    isResumed,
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
      if (!hasChanges) return onOpenFind(findId);
      const choice = await dialogs.confirmStep();
      if (choice === 'save') submitFind(() => onOpenFind(findId));
      if (choice !== 'discard') return;
      await discardDraft('keepPhotos');
      onOpenFind(findId);
    },
  };
}
