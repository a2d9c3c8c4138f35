import { replaceUnderscores } from './cellText';
import { classifyHeader } from './headerVocabulary';
import { isBinomial } from './nameColumnScore';
import type { ColumnMapping } from './speciesRecord';
import {
  type CellTable,
  findBestCandidate,
  type MappingSuggestion,
  suggestMapping,
} from './suggestMapping';

export const MAX_HEADER_ROW_NUMBER = 50;

/** A title such as `Species list` has the shape of a binomial. */
const TITLE_WORD_PATTERN = /\b((check)?liste?|species|arten\w*|names?|export\w*|survey|of|the)\b/i;

export interface HeaderSuggestion extends MappingSuggestion {
  headerRowNumber: number;
}

export function evaluateHeaderRow(table: CellTable, headerRowNumber: number): HeaderSuggestion {
  const headers = table[headerRowNumber - 1] ?? [];
  return { headerRowNumber, ...suggestMapping(headers, table.slice(headerRowNumber)) };
}

function isKnownHeader(cell: string): boolean {
  return classifyHeader(cell) !== 'unknown';
}

function getNameCell(cells: readonly string[], { scientificName }: ColumnMapping): string {
  return scientificName === undefined ? '' : (cells[scientificName] ?? '');
}

/** Lists the rows that have a known header above the scientific name, each header text once. */
function listHeaderCandidates(table: CellTable): HeaderSuggestion[] {
  const candidatesByText = new Map<string, HeaderSuggestion>();
  table.slice(0, MAX_HEADER_ROW_NUMBER).forEach((cells, index) => {
    const rowText = cells.join('');
    if (candidatesByText.has(rowText) || !cells.some(isKnownHeader)) return;
    const candidate = evaluateHeaderRow(table, index + 1);
    if (isKnownHeader(getNameCell(cells, candidate.mapping)))
      candidatesByText.set(rowText, candidate);
  });
  return [...candidatesByText.values()];
}

/** Prefers a row with a known header for the name; otherwise takes the row above the first name. */
export function suggestHeaderRow(table: CellTable): HeaderSuggestion {
  const bestCandidate = findBestCandidate(listHeaderCandidates(table));
  if (bestCandidate) return bestCandidate;

  const { mapping } = evaluateHeaderRow(table, 0);
  const firstNameIndex = table.findIndex((cells) => {
    const text = replaceUnderscores(getNameCell(cells, mapping));
    return isBinomial(text) && !TITLE_WORD_PATTERN.test(text);
  });
  return evaluateHeaderRow(table, firstNameIndex === -1 ? 1 : firstNameIndex);
}
