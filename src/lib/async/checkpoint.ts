import { throwIfAborted } from './cancellation';
import { yieldToEventLoop } from './yieldToEventLoop';

const YIELD_INTERVAL_MS = 12;

export type Checkpoint = () => Promise<void>;

/**
 * Returns a function for long work to await between its steps. It yields to the event loop every
 * `YIELD_INTERVAL_MS`, and rejects with `CancelledError` once `signal` is aborted.
 */
export function createCheckpoint(signal: AbortSignal | undefined): Checkpoint {
  let lastYieldMs = performance.now();
  return async () => {
    if (performance.now() - lastYieldMs >= YIELD_INTERVAL_MS) {
      await yieldToEventLoop();
      lastYieldMs = performance.now();
    }
    throwIfAborted(signal);
  };
}
