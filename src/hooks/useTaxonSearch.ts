import { useEffect, useState } from 'react';
import { listRecordedSpecies } from '~/db/speciesTotals';
import type { TaxonStorage } from '~/db/taxa/schema';
import { type SearchResponse, searchTaxa } from '~/db/taxa/searchTaxa';
import { type Query, useQuery } from './useQuery';

const MAX_HISTORY_COUNT = 3_000;

interface SettledSearch {
  requestKey: string;
  query: Query<SearchResponse>;
}

/**
 * Searches whenever `text` or `databaseId` changes. Earlier results stay until the next arrive,
 * but an earlier failure or lack of results does not.
 */
export function useTaxonSearch(
  storage: TaxonStorage,
  text: string,
  databaseId: string | null,
): Query<SearchResponse> {
  const historyQuery = useQuery(listRecordedSpecies, MAX_HISTORY_COUNT);
  const [attemptCount, setAttemptCount] = useState(0);
  const [settled, setSettled] = useState<SettledSearch | null>(null);
  const requestKey = JSON.stringify([text, databaseId, attemptCount]);

  useEffect(() => {
    if (historyQuery.status === 'loading') return;
    const controller = new AbortController();
    const { signal } = controller;
    const retry = (): void => setAttemptCount((count) => count + 1);
    function settleSearch(query: Query<SearchResponse>): void {
      if (!signal.aborted) setSettled({ requestKey, query });
    }
    searchTaxa(storage, { text, databaseId, history: historyQuery.data ?? [], signal }).then(
      (data) => settleSearch({ status: 'ready', data }),
      (error: unknown) => settleSearch({ status: 'error', error, retry }),
    );
    return () => controller.abort();
  }, [storage, text, databaseId, historyQuery, requestKey]);

  if (settled?.requestKey === requestKey || settled?.query.data?.results.length)
    return settled.query;
  return { status: 'loading' };
}
