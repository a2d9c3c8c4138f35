import { useEffect, useEffectEvent } from 'react';
import { getDeviceTime, type LocalTime } from '~/lib/time/localTime';
import type { FindDraftState } from './useFindDraft';

const MAX_IDLE_MS = 60_000;

/**
 * Captures time and position again if the first change comes more than `MAX_IDLE_MS` after
 * `openedTime`. "Save and next" opens a form where the previous find was, and the user may walk on
 * before filling it. A null `openedTime` disables this.
 */
export function useIdleRecapture(
  { draft, capture, hasChanges, updateDraft }: FindDraftState,
  openedTime: LocalTime | null,
): void {
  const recaptureIfIdle = useEffectEvent(() => {
    const nowMs = Date.now();
    if (draft.observedTime !== openedTime || nowMs - openedTime.timestampMs <= MAX_IDLE_MS) return;
    updateDraft({ observedTime: getDeviceTime(nowMs) });
    if (capture.status === 'manual' || capture.status === 'omitted') return;
    // A refresh that gets no fix would keep the previous position.
    capture.omitPosition();
    capture.refreshPosition();
  });

  useEffect(() => {
    if (hasChanges) recaptureIfIdle();
  }, [hasChanges]);
}
