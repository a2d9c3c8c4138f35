import type { FindDraft } from './findDraft';

/** Takes each entry from `edited` if it differs from `base`, and otherwise from `current`. */
function mergeEntries<Entries extends object>(
  edited: Entries,
  base: Entries,
  current: Entries,
): Entries {
  const merged = { ...current };
  for (const key of Object.keys({ ...base, ...edited }) as (keyof Entries)[]) {
    if (JSON.stringify(edited[key]) !== JSON.stringify(base[key])) merged[key] = edited[key];
  }
  return merged;
}

/**
 * Applies the changes from `baseDraft` to `draft` onto `savedDraft`. A find can change while its
 * draft is stored, as when its count is raised or a backup is merged.
 */
export function rebaseDraft(
  draft: FindDraft,
  baseDraft: FindDraft,
  savedDraft: FindDraft,
): FindDraft {
  return {
    ...mergeEntries(draft, baseDraft, savedDraft),
    values: mergeEntries(draft.values, baseDraft.values, savedDraft.values),
  };
}
