import { throwIfAborted } from '~/lib/async/cancellation';
import type { Identification } from '~/lib/entities';
import { splitWords } from '~/lib/taxa/nameKeys';
import { type NameMatch, rankMatches, type TermMatch } from '~/lib/taxa/nameMatches';
import { planSpellingScans, selectNearSpellings } from '~/lib/taxa/nearSpellings';
import { planFallbackScans, planScans } from '~/lib/taxa/queryPlan';
import { matchHistory } from '~/lib/taxa/searchHistory';
import { createRecordedResult, resolveMatches, type TaxonResult } from '~/lib/taxa/taxonResults';
import type { TermScan } from '~/lib/taxa/termScan';
import type { TaxonStorage } from './schema';
import { loadSearchScopes } from './searchScope';
import { listTermMatches, type MatchLimits } from './termMatches';
import { loadUsageIndex } from './usageIndex';

const MIN_QUERY_LENGTH = 2;
const MAX_QUERY_LENGTH = 120;
const MAX_NAME_COUNT = 30;
const MAX_SPELLING_COUNT = 8;

/** A name can match in several databases and by several terms. */
const MATCH_LIMITS: MatchLimits = { perScan: 2 * MAX_NAME_COUNT, total: 3 * MAX_NAME_COUNT };
const SPELLING_LIMITS: MatchLimits = { perScan: 150, total: 1_200 };

export interface SearchRequest {
  text: string;
  /** Null searches all databases. */
  databaseId: string | null;
  /** The species that the user has recorded, most recent first. */
  history: readonly Identification[];
  signal?: AbortSignal;
}

export interface SearchResponse {
  /** `recent` answers a text that is too short to search; `nearSpellings` one without a match. */
  kind: 'recent' | 'matches' | 'nearSpellings';
  results: TaxonResult[];
}

function listRecentResults({ text, history }: SearchRequest): TaxonResult[] {
  const scans = planScans(text);
  const recorded =
    scans.length === 0
      ? history
      : matchHistory(history, scans).flatMap((match) => match.recordedAs ?? []);
  return recorded.slice(0, MAX_NAME_COUNT).map(createRecordedResult);
}

/** Ranks exact matches first, then recorded names, imported lists and the bundled databases. */
export async function searchTaxa(
  storage: TaxonStorage,
  request: SearchRequest,
): Promise<SearchResponse> {
  const { databaseId, history, signal } = request;
  const text = request.text.trim().slice(0, MAX_QUERY_LENGTH);
  if (text.length < MIN_QUERY_LENGTH || splitWords(text).join('').length < MIN_QUERY_LENGTH) {
    return { kind: 'recent', results: listRecentResults({ ...request, text }) };
  }
  const scopes = await loadSearchScopes(storage, databaseId);

  async function runScans(scans: readonly TermScan[], limits: MatchLimits): Promise<TermMatch[]> {
    throwIfAborted(signal);
    return (await Promise.all(scopes.map((scope) => listTermMatches(scope, scans, limits)))).flat();
  }

  async function loadResults(matches: readonly NameMatch[], limit: number): Promise<TaxonResult[]> {
    throwIfAborted(signal);
    const bestMatches = rankMatches(matches).slice(0, limit);
    const index = await loadUsageIndex(
      scopes,
      bestMatches.map((match) => match.nameKey),
    );
    return resolveMatches(bestMatches, index, databaseId === null);
  }

  for (const planStage of [planScans, planFallbackScans]) {
    const scans = planStage(text);
    const recordedMatches = matchHistory(history, scans);
    const matches = [...recordedMatches, ...(await runScans(scans, MATCH_LIMITS))];
    // Recorded names that the selected database lacks must not use up the limit.
    const results = await loadResults(
      matches,
      MAX_NAME_COUNT + (databaseId ? recordedMatches.length : 0),
    );
    if (results.length > 0) return { kind: 'matches', results };
  }
  const candidates = await runScans(planSpellingScans(text), SPELLING_LIMITS);
  const results = await loadResults(selectNearSpellings(text, candidates), MAX_SPELLING_COUNT);
  return { kind: 'nearSpellings', results };
}
