import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { deleteFindDraft, upsertFindDraft } from '~/db/findDrafts';
import {
  type MissingPositionStatus,
  type PositionCapture,
  usePositionCapture,
} from '~/hooks/usePositionCapture';
import { useDatabase } from '~/hooks/useRecordStorage';
import type { FindDraft } from '~/lib/finds/findDraft';
import { NO_POSITION } from '~/lib/position/location';
import type { FindFormData } from '~/operations/findForm';

type DraftChanges = Partial<Omit<FindDraft, 'position'>>;

export interface FindDraftState {
  draft: FindDraft;
  capture: PositionCapture;
  hasChanges: boolean;
  /** Keeps its identity between renders. */
  updateDraft(changes: DraftChanges | ((current: FindDraft) => DraftChanges)): void;
  /** Stores even an empty new find, so that its photos have a form to return to. */
  prepareForCamera(): void;
  /** Runs `task`, which removes the stored draft. Unless it fails, nothing is stored again. */
  closeDraft(task: () => Promise<void>): Promise<void>;
}

function getMissingPositionStatus({
  savedFind,
  isResumed,
  isRetrospective,
}: FindFormData): MissingPositionStatus {
  if (savedFind) return 'omitted';
  // In both cases the user may be far from the find by now.
  return isResumed || isRetrospective ? 'none' : 'acquiring';
}

/** An automatic position alone does not make a new find worth keeping. */
function hasDraftChanges(
  draft: FindDraft,
  { initialDraft, savedDraft, isResumed }: FindFormData,
): boolean {
  if (savedDraft) return JSON.stringify(draft) !== JSON.stringify(savedDraft);
  if (isResumed || draft.identification) return true;
  const position = draft.position.positionSource === 'gps' ? NO_POSITION : draft.position;
  return JSON.stringify({ ...draft, position }) !== JSON.stringify(initialDraft);
}

/** Holds the form's state, and stores it with each change. */
export function useFindDraft(initialData: FindFormData): FindDraftState {
  const database = useDatabase();
  const { initialDraft, savedDraft, isResumed } = initialData;
  const [fields, setFields] = useState(initialDraft);
  const [hasDraftPhotos, setHasDraftPhotos] = useState(false);
  const isClosedRef = useRef(false);
  const capture = usePositionCapture(fields.position, getMissingPositionStatus(initialData));
  const { position } = capture;
  const draft = useMemo(() => ({ ...fields, position }), [fields, position]);
  const hasChanges = hasDraftPhotos || hasDraftChanges(draft, initialData);
  const updateDraft = useCallback<FindDraftState['updateDraft']>((changes) => {
    setFields((current) => ({
      ...current,
      ...(typeof changes === 'function' ? changes(current) : changes),
    }));
  }, []);

  useEffect(() => {
    if (isClosedRef.current) return;
    database
      .write(
        (transaction) =>
          hasChanges
            ? upsertFindDraft(transaction, { ...draft, baseDraft: savedDraft })
            : deleteFindDraft(transaction, draft.findId),
        // The offer to resume must disappear together with a resumed draft.
        { isSilent: hasChanges || !isResumed },
      )
      // The form still holds the draft, and saving it reports the same failure.
      .catch(() => undefined);
  }, [database, draft, savedDraft, hasChanges, isResumed]);

  return {
    draft,
    capture,
    hasChanges,
    updateDraft,
    prepareForCamera: () => setHasDraftPhotos(savedDraft === null),
    async closeDraft(task) {
      isClosedRef.current = true;
      try {
        await task();
      } catch (error) {
        isClosedRef.current = false;
        throw error;
      }
    },
  };
}
