import { decodeSample, type ListFormat, type ListSample, parseSampleRows } from './listFormat';
import type { Row } from './rowParser';
import { SpeciesListError } from './speciesListError';
import { parseSpeciesRecord, type SpeciesRecord } from './speciesRecord';
import { MAX_HEADER_ROW_NUMBER } from './suggestHeaderRow';
import { getColumnCount } from './suggestMapping';

const EXAMPLE_COUNT = 3;
const MAX_EXAMPLE_LENGTH = 60;

export interface ColumnPreview {
  /** As in a spreadsheet: A, B, ..., Z, AA. */
  letter: string;
  header: string;
  exampleValues: string[];
}

export interface RowPreview {
  rowNumber: number;
  exampleValues: string[];
}

export interface ListPreview {
  headerCandidates: RowPreview[];
  columns: ColumnPreview[];
  records: SpeciesRecord[];
  /** Why the import would be refused, as far as the first rows tell. */
  error: SpeciesListError | null;
}

function getColumnLetter(index: number): string {
  const letter = String.fromCharCode('A'.charCodeAt(0) + (index % 26));
  return index < 26 ? letter : getColumnLetter(Math.floor(index / 26) - 1) + letter;
}

function truncateText(text: string): string {
  return text.length > MAX_EXAMPLE_LENGTH ? `${text.slice(0, MAX_EXAMPLE_LENGTH)}…` : text;
}

function selectExamples(cells: readonly string[]): string[] {
  return [...new Set(cells.filter(Boolean))].slice(0, EXAMPLE_COUNT).map(truncateText);
}

function findError(rows: readonly Row[], { mapping }: ListFormat): SpeciesListError | null {
  for (const { errorCode, rowNumber } of rows) {
    if (errorCode) return new SpeciesListError(errorCode, rowNumber);
  }
  return mapping.scientificName === undefined ? new SpeciesListError('noNameColumn') : null;
}

export function createListPreview(sample: ListSample, format: ListFormat): ListPreview {
  const rows = parseSampleRows(decodeSample(sample, format.encoding), format.delimiter);
  const table = rows.map((row) => row.cells);
  const headers = table[format.headerRowNumber - 1] ?? [];
  const dataRows = table.slice(format.headerRowNumber);
  const columns = Array.from({ length: getColumnCount([headers, ...dataRows]) }, (_, index) => ({
    letter: getColumnLetter(index),
    header: truncateText(headers[index] ?? ''),
    exampleValues: selectExamples(dataRows.map((cells) => cells[index] ?? '')),
  }));
  const records = dataRows.flatMap((cells) => parseSpeciesRecord(cells, format.mapping) ?? []);
  return {
    headerCandidates: rows
      .slice(0, MAX_HEADER_ROW_NUMBER)
      .map(({ rowNumber, cells }) => ({ rowNumber, exampleValues: selectExamples(cells) })),
    columns,
    records: records.slice(0, EXAMPLE_COUNT),
    error: findError(rows, format),
  };
}
