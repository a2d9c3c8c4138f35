import { appendEpithet, replaceUnderscores } from './cellText';
import { classifyHeader, type HeaderKind } from './headerVocabulary';
import { matchesMostValues, scoreNameColumn } from './nameColumnScore';
import type { ColumnMapping } from './speciesRecord';

const NUMBER_OR_FLAG_PATTERN = /^([\d.,+-]+|true|false|yes|no|wahr|falsch|ja|nein|[xyjn])$/i;
const EPITHET_PATTERN = /^(× ?)?[a-z]/;
const SINGLE_WORD_PATTERN = /^[^ _]+$/;
const HEADER_FIELDS = [
  'author',
  'rank',
  'family',
  'kingdom',
  'acceptedName',
  'vernacular',
] as const;

/** Rows of cells that have passed `normalizeCell`. */
export type CellTable = readonly (readonly string[])[];

interface Column {
  index: number;
  headerKind: HeaderKind;
  /** One for each data row. */
  cells: string[];
  /** The non-empty cells. */
  values: string[];
}

export interface MappingSuggestion {
  mapping: ColumnMapping;
  /** Grows with the evidence for `mapping`; 0 if it has no scientific name. */
  score: number;
}

export function getColumnCount(table: CellTable): number {
  return Math.max(0, ...table.map((cells) => cells.length));
}

/** Returns the first of the candidates with the highest positive score. */
export function findBestCandidate<Candidate extends { score: number }>(
  candidates: readonly Candidate[],
): Candidate | undefined {
  return candidates.reduce<Candidate | undefined>(
    (best, candidate) => (candidate.score > (best?.score ?? 0) ? candidate : best),
    undefined,
  );
}

function listTextColumns(headers: readonly string[], dataRows: CellTable): Column[] {
  return Array.from({ length: getColumnCount([headers, ...dataRows]) }, (_, index) => {
    const cells = dataRows.map((row) => row[index] ?? '');
    const headerKind = classifyHeader(headers[index] ?? '');
    return { index, headerKind, cells, values: cells.filter(Boolean) };
  }).filter((column) => !matchesMostValues(column.values, NUMBER_OR_FLAG_PATTERN));
}

/** Beside a genus column, a column headed "Species" or "Art" often holds only the epithet. */
function findEpithetColumn(columns: readonly Column[]): Column | undefined {
  const hasGenus = columns.some((column) => column.headerKind === 'genus');
  return columns.find(
    ({ headerKind, values }) =>
      headerKind === 'epithet' ||
      (hasGenus && headerKind === 'species' && matchesMostValues(values, EPITHET_PATTERN)),
  );
}

function suggestNameColumn(column: Column, epithetColumn: Column | undefined): MappingSuggestion {
  const epithets = matchesMostValues(column.values, SINGLE_WORD_PATTERN)
    ? epithetColumn
    : undefined;
  const names = column.cells
    .map((cell, index) => replaceUnderscores(appendEpithet(cell, epithets?.cells[index] ?? '')))
    .filter(Boolean);
  return {
    mapping: { scientificName: column.index, epithet: epithets?.index },
    score: scoreNameColumn(column.headerKind, names),
  };
}

/** Maps fields to columns by their `headers` and by the values in `dataRows`. */
export function suggestMapping(headers: readonly string[], dataRows: CellTable): MappingSuggestion {
  const columns = listTextColumns(headers, dataRows);
  const epithetColumn = findEpithetColumn(columns);
  const name = findBestCandidate(
    columns
      .filter((column) => column !== epithetColumn)
      .map((column) => suggestNameColumn(column, epithetColumn)),
  );
  const otherColumns = columns.filter((column) => column.index !== name?.mapping.scientificName);
  const otherEntries = HEADER_FIELDS.flatMap((field) => {
    const column = otherColumns.find(({ headerKind }) => headerKind === field);
    return column ? [[field, column.index] as const] : [];
  });
  return {
    mapping: { ...name?.mapping, ...Object.fromEntries(otherEntries) },
    score: name ? name.score + otherEntries.length : 0,
  };
}
