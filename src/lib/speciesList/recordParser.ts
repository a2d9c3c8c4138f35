import type { ListFormat } from './listFormat';
import type { Row } from './rowParser';
import { MAX_ROW_COUNT, SpeciesListError } from './speciesListError';
import { parseSpeciesRecord, type SpeciesRecord } from './speciesRecord';

/** The cell that an unquoted `Linnaeus, 1758` adds to a comma-separated row. */
const DETACHED_YEAR_PATTERN = /^ \d{4}\)?$/;

export interface RowCounts {
  recordCount: number;
  /** The rows below the header that have no scientific name or repeat the header. */
  skippedCount: number;
}

export interface RecordParser {
  /** Takes the rows of a file in order. Throws `SpeciesListError` at the first invalid one. */
  parseRows(rows: readonly Row[]): SpeciesRecord[];
  getCounts(): RowCounts;
}

export function createRecordParser(
  { headerRowNumber, mapping }: Pick<ListFormat, 'headerRowNumber' | 'mapping'>,
  maxRecordCount: number = MAX_ROW_COUNT,
): RecordParser {
  const counts: RowCounts = { recordCount: 0, skippedCount: 0 };
  let headerCellCount = 0;
  let nameHeader: string | undefined;

  function hasShiftedCells({ cells }: Row): boolean {
    const hasSurplusCells = headerCellCount > 1 && cells.length > headerCellCount;
    return hasSurplusCells && cells.some((cell) => DETACHED_YEAR_PATTERN.test(cell));
  }

  function parseRow(row: Row): SpeciesRecord | null {
    const { rowNumber, cells, errorCode } = row;
    if (errorCode) throw new SpeciesListError(errorCode, rowNumber);
    const record = parseSpeciesRecord(cells, mapping);
    if (rowNumber <= headerRowNumber) {
      headerCellCount = cells.length;
      nameHeader = record?.scientificName;
      return null;
    }
    if (hasShiftedCells(row)) throw new SpeciesListError('unquotedDelimiter', rowNumber);
    if (!record || record.scientificName === nameHeader) {
      counts.skippedCount += 1;
      return null;
    }
    counts.recordCount += 1;
    if (counts.recordCount > maxRecordCount) throw new SpeciesListError('tooManyRows');
    return record;
  }

  return {
    parseRows: (rows) => rows.flatMap((row) => parseRow(row) ?? []),
    getCounts: () => ({ ...counts }),
  };
}
