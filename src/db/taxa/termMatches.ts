import { ORGANISM_GROUPS } from '~/lib/entities';
import type { TermMatch } from '~/lib/taxa/nameMatches';
import { hasEpithetPrefix, PRIORITIES, TERM_KINDS } from '~/lib/taxa/searchTerms';
import {
  getWordUpperBound,
  isVernacularKind,
  MATCH_TYPES,
  type TermScan,
} from '~/lib/taxa/termScan';
import { JOIN_TERM_NAMES, type SearchScope } from './searchScope';

const KEY_COLUMNS = 'priority, term, segmentId, nameId';
const RANKING_ORDER = `ORDER BY tier, priority, isWholeWord DESC, matchType, isWholeSuffix DESC,
  termLength, scanIndex, term`;

type MatchRow = Omit<TermMatch, 'kind' | 'isExact'> & { scanIndex: number };

/** Adds `text` to a statement's parameters, and returns its placeholder. */
type BindText = (text: string) => string;

export interface MatchLimits {
  perScan: number;
  total: number;
}

/** Returns null if every term in the range of `scan` matches a pattern. */
function getPatternSql({ patterns, lowerBound }: TermScan, bindText: BindText): string | null {
  if (patterns.includes('*') || patterns.includes(`${lowerBound}*`)) return null;
  // The unary plus stops SQLite from compiling the statement again to analyse the bound pattern.
  return `(${patterns.map((pattern) => `term GLOB +${bindText(pattern)}`).join(' OR ')})`;
}

function getConditionSql(scope: SearchScope, scan: TermScan, bindText: BindText): string {
  const conditions = [
    `kind = ${TERM_KINDS[scan.kind]}`,
    `priority IN (${scan.priorities.join()})`,
    `term >= ${bindText(scan.lowerBound)} AND term < ${bindText(scan.upperBound)}`,
    scope.organismGroup && `groupIndex = ${ORGANISM_GROUPS.indexOf(scope.organismGroup)}`,
    getPatternSql(scan, bindText),
    scan.lengthRange && `length(term) BETWEEN ${scan.lengthRange.join(' AND ')}`,
    'NOT isLookupOnly',
  ];
  return conditions.filter(Boolean).join(' AND ');
}

function getTierSql({ matchType }: TermScan): string {
  if (matchType === 'exact') return '-1';
  return matchType === 'weak' ? `max(priority, ${PRIORITIES.base - 1})` : 'priority';
}

/** Returns the columns by which matches of one priority are ordered. */
function getRankingColumnsSql(scan: TermScan, bindText: BindText): string {
  const endsAtWordBoundary = `term < ${bindText(getWordUpperBound(scan.lowerBound))}`;
  const isSuffix = scan.kind === 'vernacularSuffix';
  return `${isSuffix ? 0 : endsAtWordBoundary} AS isWholeWord,
    ${isSuffix ? endsAtWordBoundary : 0} AS isWholeSuffix,
    ${isVernacularKind(scan.kind) ? 'length(term)' : 0} AS termLength`;
}

function getScanSql(scope: SearchScope, scan: TermScan, limit: number, bindText: BindText): string {
  const segmentIds = scope.segments.filter(({ isSelected }) => isSelected).map(({ id }) => id);
  const rankingColumns = getRankingColumnsSql(scan, bindText);
  const source = `FROM terms WHERE ${getConditionSql(scope, scan, bindText)}`;
  // These ranges are small enough to sort. Common species have the shortest vernacular names.
  if (isVernacularKind(scan.kind) || scan.matchType === 'exact') {
    return `SELECT ${KEY_COLUMNS}, ${rankingColumns} ${source} AND segmentId IN (${segmentIds.join()})
      ORDER BY priority, isWholeWord DESC, isWholeSuffix DESC, termLength LIMIT ${limit}`;
  }
  // SQLite merges the segments in index order and stops at `limit`.
  const segmentQueries = segmentIds.map(
    (id) => `SELECT ${KEY_COLUMNS} ${source} AND segmentId = ${id}`,
  );
  return `SELECT *, ${rankingColumns}
    FROM (${segmentQueries.join(' UNION ALL ')} ORDER BY priority, term LIMIT ${limit})`;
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
  const rows = await scope.reader.getRows<MatchRow>(
    `SELECT scanIndex, term, scientificName, kingdom
     FROM (SELECT * FROM (${scanQueries.join(' UNION ALL ')}) ${RANKING_ORDER} LIMIT ${limits.total}) AS terms
     ${JOIN_TERM_NAMES} ${RANKING_ORDER}`,
    parameters,
  );
  const matches: TermMatch[] = [];
  const laterWordMatches: TermMatch[] = [];
  for (const { scanIndex, term, scientificName, kingdom } of rows) {
    const scan = scans[scanIndex];
    if (!scan) continue;
    const { kind, matchType, epithetPrefix } = scan;
    const match = { scientificName, kingdom, term, kind, isExact: matchType === 'exact' };
    if (!epithetPrefix || hasEpithetPrefix(scientificName, epithetPrefix)) matches.push(match);
    else laterWordMatches.push(match);
  }
  return [...matches, ...laterWordMatches];
}
