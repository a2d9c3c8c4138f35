import type { TFunction } from 'i18next';

// Android's SQLite binding garbles numeric error codes, so errors are classified by their text.
const STORAGE_FULL_PATTERN =
  /disk is full|ENOSPC|no space left|enough space|out of space|Code=640/i;

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

export function isStorageFullError(error: unknown): boolean {
  return STORAGE_FULL_PATTERN.test(getErrorMessage(error));
}

/** Translates an error that no feature has its own message for. */
export function describeError(error: unknown, t: TFunction): string {
  return isStorageFullError(error)
    ? t('errors.storageFull')
    : t('errors.unexpected', { cause: getErrorMessage(error) });
}
