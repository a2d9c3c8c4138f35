import { useRef, useState } from 'react';
import { isJsonEqual } from '~/lib/json';
import { playSaveHaptic } from './useFeedback';
import { useLeaveGuard } from './useLeaveGuard';
import { useSubmit } from './useSubmit';

interface FormSubmission<Result> {
  isValid: boolean;
  saveFields: () => Promise<Result>;
  /** Navigates away; the leave guard is already off. */
  onSaved: (result: Result) => void;
}

export interface Form<Fields> {
  fields: Fields;
  updateFields(changes: Partial<Fields>): void;
  /** Validation errors are shown only after the first attempt to save. */
  isSubmitted: boolean;
  /** Why the last save failed, or null. */
  saveError: unknown;
  /** Saves at most once, however often it is called. A failed save can be repeated. */
  submitForm<Result>(submission: FormSubmission<Result>): void;
  /** Lets the screen close without asking, as after a deletion. */
  allowLeave(): void;
}

/**
 * The state of a full-screen form, which asks before it closes with unsaved changes.
 * `hasExternalChanges` covers state that is kept outside `fields`.
 */
export function useForm<Fields extends object>(
  initialFields: Fields,
  hasExternalChanges = false,
): Form<Fields> {
  const [originalFields] = useState(initialFields);
  const [fields, setFields] = useState(initialFields);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isSavedRef = useRef(false);
  const { submitTask, error: saveError } = useSubmit();
  const allowLeave = useLeaveGuard(hasExternalChanges || !isJsonEqual(fields, originalFields));

  return {
    fields,
    isSubmitted,
    saveError,
    allowLeave,
    updateFields: (changes) => setFields((current) => ({ ...current, ...changes })),
    submitForm({ isValid, saveFields, onSaved }) {
      setIsSubmitted(true);
      if (!isValid || isSavedRef.current) return;
      void submitTask(async () => {
        const result = await saveFields();
        isSavedRef.current = true;
        playSaveHaptic();
        allowLeave();
        onSaved(result);
      });
    },
  };
}
