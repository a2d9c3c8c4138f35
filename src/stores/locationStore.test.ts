import { buildFix } from '../../dev/records/builders';
import type { LocationAccess, LocationFix } from '~/lib/position/location';
import { createLocationStore } from './locationStore';

function createStoreWithDevice(access: LocationAccess = 'granted') {
  const device = { access, watches: new Set<(fix: LocationFix) => void>() };
  const store = createLocationStore({
    getAccess: async () => device.access,
    async requestAccess() {
      device.access = 'granted';
      return device.access;
    },
    async watchFixes(onFix) {
      device.watches.add(onFix);
      return () => device.watches.delete(onFix);
    },
  });
  return { store, device };
}

beforeEach(() => jest.useFakeTimers());

it('keeps the watch while one of two consumers remains', async () => {
  const { store, device } = createStoreWithDevice();
  store.getState().acquireWatch();
  const releaseWatch = store.getState().acquireWatch();

  releaseWatch();
  await jest.advanceTimersByTimeAsync(0);

  expect(device.watches.size).toBe(1);
});

it('stops the watch when the last consumer releases it', async () => {
  const { store, device } = createStoreWithDevice();
  const releaseWatch = store.getState().acquireWatch();
  await jest.advanceTimersByTimeAsync(0);

  releaseWatch();
  await jest.advanceTimersByTimeAsync(0);

  expect(device.watches.size).toBe(0);
});

it('stops the watch in the background', async () => {
  const { store, device } = createStoreWithDevice();
  store.getState().acquireWatch();
  await jest.advanceTimersByTimeAsync(0);

  store.getState().setForeground(false);
  await jest.advanceTimersByTimeAsync(0);

  expect(device.watches.size).toBe(0);
});

it.each([
  [4999, 4],
  [5000, undefined],
])('after %d ms without a fix, reports accuracy %s', async (elapsedMs, expected) => {
  const { store, device } = createStoreWithDevice();
  store.getState().acquireWatch();
  await jest.advanceTimersByTimeAsync(0);
  device.watches.forEach((onFix) => onFix(buildFix({ accuracyM: 4, timestampMs: Date.now() })));

  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(store.getState().fix?.accuracyM).toBe(expected);
});

it('starts the watch once location is switched on', async () => {
  const { store, device } = createStoreWithDevice('disabled');
  store.getState().acquireWatch();
  await jest.advanceTimersByTimeAsync(0);

  device.access = 'granted';
  await jest.advanceTimersByTimeAsync(3000);

  expect(device.watches.size).toBe(1);
});

it('requests the permission once location is switched on', async () => {
  const { store, device } = createStoreWithDevice('disabled');
  store.getState().acquireWatch();
  await store.getState().requestAccess();
  await jest.advanceTimersByTimeAsync(0);

  device.access = 'denied';
  await jest.advanceTimersByTimeAsync(3000);

  expect(store.getState().access).toBe('granted');
});

it('restarts a watch that fails before its subscription resolves', async () => {
  const watchFixes = jest.fn(async (_onFix: unknown, onError: () => void) => {
    onError();
    return () => undefined;
  });
  const getAccess = async () => 'granted' as const;
  const store = createLocationStore({ getAccess, requestAccess: getAccess, watchFixes });

  store.getState().acquireWatch();
  await jest.advanceTimersByTimeAsync(3000);

  expect(watchFixes).toHaveBeenCalledTimes(2);
});
