import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent, useState } from 'react';
import type { Database } from '~/db/connection';
import { useDatabase } from './useRecordStorage';

export type Query<Data> =
  | { status: 'loading'; data?: undefined }
  | { status: 'error'; data?: undefined; error: unknown; retry: () => void }
  /** A failed reload keeps `data`, so that a form built on it keeps the user's input. */
  | { status: 'error'; data: Data; error: unknown; retry: () => void }
  | { status: 'ready'; data: Data };

type Loader<Arguments extends unknown[], Data> = (
  database: Database,
  ...loaderArguments: Arguments
) => Promise<Data>;

/**
 * Calls `loadData(database, ...loaderArguments)`, and again after each write or when the
 * JSON-serializable arguments change. The previous data stays until the next arrives. A screen
 * that is covered by another reloads only when it regains focus.
 */
export function useDatabaseQuery<Arguments extends unknown[], Data>(
  database: Database,
  loadData: Loader<Arguments, Data>,
  ...loaderArguments: Arguments
): Query<Data> {
  const navigation = useContext(NavigationContext);
  const [query, setQuery] = useState<Query<Data>>({ status: 'loading' });
  const runLoader = useEffectEvent(() => loadData(database, ...loaderArguments));
  const argumentsKey = JSON.stringify(loaderArguments);

  useEffect(() => {
    let isCurrent = true;
    let isLoading = false;
    let loadedRevision: number | null = null;
    let lastQuery: Query<Data> = { status: 'loading' };

    async function loadQuery(): Promise<void> {
      isLoading = true;
      loadedRevision = database.getRevision();
      try {
        lastQuery = { status: 'ready', data: await runLoader() };
      } catch (error) {
        lastQuery = { ...lastQuery, status: 'error', error, retry: loadQuery };
      }
      if (isCurrent) setQuery(lastQuery);
      isLoading = false;
      reloadIfStale();
    }

    function reloadIfStale(): void {
      const isStale = loadedRevision !== database.getRevision();
      const isVisible = navigation?.isFocused() ?? true;
      if (isCurrent && !isLoading && isStale && isVisible) void loadQuery();
    }

    void loadQuery();
    const unsubscribeFromWrites = database.subscribe(reloadIfStale);
    const unsubscribeFromFocus = navigation?.addListener('focus', reloadIfStale);
    return () => {
      isCurrent = false;
      unsubscribeFromWrites();
      unsubscribeFromFocus?.();
    };
  }, [database, navigation, argumentsKey]);

  return query;
}

/** `useDatabaseQuery` on `records.db`. */
export function useQuery<Arguments extends unknown[], Data>(
  loadData: Loader<Arguments, Data>,
  ...loaderArguments: Arguments
): Query<Data> {
  return useDatabaseQuery(useDatabase(), loadData, ...loaderArguments);
}
