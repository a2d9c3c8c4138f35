import { ORGANISM_GROUPS } from '~/lib/entities';
import type { TermMatch } from '~/lib/taxa/nameMatches';
import { PRIORITIES, TERM_KINDS } from '~/lib/taxa/searchTerms';
import {
  getWordUpperBound,
  isVernacularKind,
  MATCH_TYPES,
  type TermScan,
} from '~/lib/taxa/termScan';
import { JOIN_TERM_NAMES, type SearchScope } from './searchScope';

type MatchRow = Omit<TermMatch, 'kind' | 'isExact'> & { scanIndex: number };

/** Adds `text` to a statement's parameters, and returns its placeholder. */
type BindText = (text: string) => string;

export interface MatchLimits {
  perScan: number;
  total: number;
}

function getConditionSql(scope: SearchScope, scan: TermScan, bindText: BindText): string {
  // The unary plus stops SQLite from compiling the statement again to analyse the bound pattern.
  const patternTests = scan.patterns.map((pattern) => `+term GLOB ${bindText(pattern)}`);
  const conditions = [
    `kind = ${TERM_KINDS[scan.kind]}`,
    `priority IN (${scan.priorities.join()})`,
    `term >= ${bindText(scan.lowerBound)} AND term < ${bindText(scan.upperBound)}`,
    scope.organismGroup && `groupIndex = ${ORGANISM_GROUPS.indexOf(scope.organismGroup)}`,
    `(${patternTests.join(' OR ')})`,
    scan.lengthRange && `length(term) BETWEEN ${scan.lengthRange.join(' AND ')}`,
    'NOT isLookupOnly',
  ];
  return conditions.filter(Boolean).join(' AND ');
}

function getTierSql({ matchType }: TermScan): string {
  if (matchType === 'exact') return '-1';
  return matchType === 'weak' ? `max(priority, ${PRIORITIES.base - 1})` : 'priority';
}

function getScanSql(scope: SearchScope, scan: TermScan, limit: number, bindText: BindText): string {
  const segmentIds = scope.segments.filter(({ isSelected }) => isSelected).map(({ id }) => id);
  const isVernacular = isVernacularKind(scan.kind);
  const isWholeWord =
    scan.kind === 'vernacularSuffix'
      ? '0'
      : `term < ${bindText(getWordUpperBound(scan.lowerBound))}`;
  const selectSql = `
    SELECT priority, term, segmentId, nameId,
      ${isWholeWord} AS isWholeWord, ${isVernacular ? 'length(term)' : '0'} AS termLength
    FROM terms WHERE ${getConditionSql(scope, scan, bindText)}`;
  // These ranges are small enough to sort. Common species have the shortest vernacular names.
  if (isVernacular || scan.matchType === 'exact') {
    return `${selectSql} AND segmentId IN (${segmentIds.join()})
      ORDER BY priority, isWholeWord DESC, termLength LIMIT ${limit}`;
  }
  // SQLite merges the segments in index order and stops at `limit`.
  const segmentQueries = segmentIds.map((id) => `${selectSql} AND segmentId = ${id}`);
  return `${segmentQueries.join(' UNION ALL ')} ORDER BY priority, term LIMIT ${limit}`;
}

/** Runs `scans` in one statement, and returns the best matches in ranking order. */
export async function listTermMatches(
  scope: SearchScope,
  scans: readonly TermScan[],
  limits: MatchLimits,
): Promise<TermMatch[]> {
  if (scans.length === 0 || !scope.segments.some(({ isSelected }) => isSelected)) return [];
  const parameters: string[] = [];
  const bindText: BindText = (text) => `?${parameters.push(text)}`;
  const scanQueries = scans.map(
    (scan, scanIndex) => `
    SELECT *, ${scanIndex} AS scanIndex, ${getTierSql(scan)} AS tier,
      ${MATCH_TYPES.indexOf(scan.matchType)} AS matchType
    FROM (${getScanSql(scope, scan, limits.perScan, bindText)})`,
  );
  const ranking =
    'ORDER BY tier, priority, isWholeWord DESC, matchType, termLength, scanIndex, term';
  const rows = await scope.reader.getRows<MatchRow>(
    `SELECT scanIndex, term, scientificName, kingdom
     FROM (SELECT * FROM (${scanQueries.join(' UNION ALL ')}) ${ranking} LIMIT ${limits.total}) AS terms
     ${JOIN_TERM_NAMES} ${ranking}`,
    parameters,
  );
  return rows.flatMap(({ scanIndex, term, scientificName, kingdom }) => {
    const scan = scans[scanIndex];
    return scan
      ? [{ scientificName, kingdom, term, kind: scan.kind, isExact: scan.matchType === 'exact' }]
      : [];
  });
}
