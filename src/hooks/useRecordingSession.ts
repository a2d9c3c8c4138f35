import { useEffect } from 'react';
import { endIdleExcursion, getActiveExcursion, hasIdleExcursion } from '~/db/activeExcursion';
import type { Excursion } from '~/lib/entities';
import { MS_PER_MINUTE } from '~/lib/time/localTime';
import { useStores } from '~/stores/context';
import { useIsForeground } from './useIsForeground';
import { useLocationWatch } from './useLocation';
import { type Query, useQuery } from './useQuery';
import { useDatabase } from './useRecordStorage';

const IDLE_CHECK_INTERVAL_MS = MS_PER_MINUTE;

function useIdleTimeout(isForeground: boolean): void {
  const database = useDatabase();
  useEffect(() => {
    if (!isForeground) return;
    async function endIfIdle(): Promise<void> {
      if (!(await hasIdleExcursion(database, Date.now()))) return;
      await database.write((transaction) => endIdleExcursion(transaction, Date.now()));
    }
    // The next interval repeats a check that failed.
    const checkIdleTime = (): unknown => endIfIdle().catch(() => undefined);
    checkIdleTime();
    const timer = setInterval(checkIdleTime, IDLE_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [database, isForeground]);
}

/** Loads the active excursion, keeps a fix ready for it, and ends it when it is idle. */
export function useRecordingSession(): Query<Excursion | null> {
  const { location } = useStores();
  const isForeground = useIsForeground();
  const query = useQuery(getActiveExcursion);
  const isRecording = Boolean(query.data);

  useEffect(() => location.getState().setForeground(isForeground), [location, isForeground]);
  useEffect(() => {
    if (isRecording) void location.getState().requestAccess();
  }, [location, isRecording]);
  useLocationWatch(isRecording);
  useIdleTimeout(isForeground);
  return query;
}
