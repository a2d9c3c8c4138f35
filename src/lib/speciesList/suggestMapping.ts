import { appendEpithet, replaceUnderscores } from './cellText';
import { classifyHeader, type HeaderKind } from './headerVocabulary';
import { hasMostlyLatinNames, matchesMostValues, scoreNameColumn } from './nameColumnScore';
import { type ColumnMapping, DETAIL_FIELDS, type MappedField } from './speciesRecord';

const NUMBER_OR_FLAG_PATTERN = /^([\d.,+-]+|true|false|yes|no|wahr|falsch|ja|nein|[xyjn])$/i;
const EPITHET_PATTERN = /^(× ?)?[a-z]/;
const CAPITALIZED_WORD_PATTERN = /^\p{Lu}\p{Ll}[^_]*$/u;
const SINGLE_WORD_PATTERN = /^[^ _]+$/;
/** Keeps a column without values as the last resort, for a file whose first rows are empty. */
const MIN_FILL_RATIO = 0.01;

/** Rows of cells that have passed `normalizeCell`. */
export type CellTable = readonly (readonly string[])[];

interface Column {
  index: number;
  headerKind: HeaderKind;
  /** One for each data row. */
  cells: string[];
  /** The non-empty cells. */
  values: string[];
  /** The share of non-empty rows in which this column has a value. */
  fillRatio: number;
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
  const filledRowCount = Math.max(1, dataRows.filter((row) => row.some(Boolean)).length);
  return Array.from({ length: getColumnCount([headers, ...dataRows]) }, (_, index) => {
    const cells = dataRows.map((row) => row[index] ?? '');
    const headerKind = classifyHeader(headers[index] ?? '');
    const values = cells.filter(Boolean);
    const fillRatio = Math.max(MIN_FILL_RATIO, values.length / filledRowCount);
    return { index, headerKind, cells, values, fillRatio };
  }).filter((column) => !matchesMostValues(column.values, NUMBER_OR_FLAG_PATTERN));
}

function hasGenusColumn(columns: readonly Column[]): boolean {
  return columns.some((column) => column.headerKind === 'genus');
}

/** Beside a genus column, a column headed "Species" or "Art" often holds only the epithet. */
function findEpithetColumn(columns: readonly Column[]): Column | undefined {
  const hasGenus = hasGenusColumn(columns);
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
    score: column.fillRatio * scoreNameColumn(column.headerKind, names),
  };
}

/**
 * Beside the scientific name, a column headed "Species" or "Art" often holds the vernacular name,
 * unless a genus column shows that it is part of the classification.
 */
function findUnlabelledVernacular(columns: readonly Column[]): Column | undefined {
  if (hasGenusColumn(columns)) return undefined;
  return columns.find(
    ({ headerKind, values }) =>
      (headerKind === 'species' || headerKind === 'name') &&
      matchesMostValues(values, CAPITALIZED_WORD_PATTERN) &&
      !hasMostlyLatinNames(values),
  );
}

/** Returns the fullest of the `columns` whose header names `field`. */
function findFieldColumn(columns: readonly Column[], field: MappedField): Column | undefined {
  const candidates = columns
    .filter((column) => column.headerKind === field)
    .map((column) => ({ ...column, score: column.fillRatio }));
  const fallback = field === 'vernacular' ? findUnlabelledVernacular(columns) : undefined;
  return findBestCandidate(candidates) ?? fallback;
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
  // A column of whole names includes the infraspecific epithet already.
  const isNameSplit = name?.mapping.epithet !== undefined;
  const otherFields: readonly MappedField[] = isNameSplit
    ? ['infraspecificEpithet', ...DETAIL_FIELDS]
    : DETAIL_FIELDS;
  const otherEntries = otherFields.flatMap((field) => {
    const column = findFieldColumn(otherColumns, field);
    return column ? [[field, column.index] as const] : [];
  });
  return {
    mapping: { ...name?.mapping, ...Object.fromEntries(otherEntries) },
    score: name ? name.score + otherEntries.length : 0,
  };
}
