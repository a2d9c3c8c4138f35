import type { TFunction } from 'i18next';
import { describeError } from '../errors';

export const MAX_ROW_COUNT = 500_000;
export const MAX_FILE_SIZE_MB = 200;
export const MAX_ROW_SIZE_KB = 64;

export type RowErrorCode =
  'undecodableCharacter' | 'unclosedQuote' | 'unquotedDelimiter' | 'rowTooLong';

type FileErrorCode = 'fileTooLarge' | 'workbook' | 'noNameColumn' | 'noNames' | 'tooManyRows';

/** The refusal of a species list. `rowNumber` counts from 1, as a spreadsheet does. */
export class SpeciesListError extends Error {
  constructor(
    readonly code: RowErrorCode | FileErrorCode,
    readonly rowNumber: number | null = null,
  ) {
    super(`species list refused with code ${code}, rowNumber ${rowNumber}`);
    this.name = 'SpeciesListError';
  }
}

export function describeImportError(error: unknown, t: TFunction): string {
  if (!(error instanceof SpeciesListError)) return describeError(error, t);
  return t(`speciesImport.errors.${error.code}`, {
    rowNumber: error.rowNumber,
    maxRowCount: MAX_ROW_COUNT,
    maxFileSizeMb: MAX_FILE_SIZE_MB,
    maxRowSizeKb: MAX_ROW_SIZE_KB,
  });
}
