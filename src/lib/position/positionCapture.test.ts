import { buildFix } from '../../../dev/records/builders';
import { type LocationFix, NO_POSITION, toGpsPosition } from './location';
import {
  type CaptureEvent,
  createCaptureState,
  getCapturedPosition,
  needsLocationWatch,
  reduceCapture,
} from './positionCapture';

const START: CaptureEvent = { type: 'start', nowMs: 0 };

function buildFixEvent(nowMs: number, fix: Partial<LocationFix>): CaptureEvent {
  return { type: 'fix', nowMs, fix: buildFix({ timestampMs: nowMs, ...fix }) };
}

function applyEvents(events: CaptureEvent[], position = NO_POSITION) {
  return events.reduce(reduceCapture, createCaptureState(position, 50));
}

it('keeps acquiring while the best fix exceeds the threshold', () => {
  const state = applyEvents([START, buildFixEvent(1000, { accuracyM: 1500 })]);

  expect(state).toMatchObject({ status: 'acquiring', position: { accuracyM: 1500 } });
});

it.each([48, 50])('is fixed at an accuracy of %d m', (accuracyM) => {
  const state = applyEvents([
    START,
    buildFixEvent(1000, { accuracyM: 1500 }),
    buildFixEvent(2000, { accuracyM }),
  ]);

  expect(state.status).toBe('fixed');
});

it('takes a more accurate fix inside the accuracy circle', () => {
  const state = applyEvents([
    START,
    buildFixEvent(2000, { accuracyM: 48 }),
    buildFixEvent(3000, { accuracyM: 6 }),
  ]);

  expect(getCapturedPosition(state).accuracyM).toBe(6);
});

it('ignores a more accurate fix outside the accuracy circle', () => {
  const state = applyEvents([
    START,
    buildFixEvent(1000, { lat: 48, accuracyM: 10 }),
    buildFixEvent(9000, { lat: 48.0003, accuracyM: 3 }),
  ]);

  expect(state.position.lat).toBe(48);
});

it('ignores a more accurate fix after 30 s, even if no timer fired', () => {
  const state = applyEvents([
    START,
    buildFixEvent(1000, { accuracyM: 20 }),
    buildFixEvent(31_000, { accuracyM: 3 }),
  ]);

  expect(state.position.accuracyM).toBe(20);
});

it('ignores a fix that is two minutes old', () => {
  const state = applyEvents([START, buildFixEvent(0, { accuracyM: 3, timestampMs: -120_000 })]);

  expect(state.position).toEqual(NO_POSITION);
});

it('keeps the best fix with a warning on timeout', () => {
  const state = applyEvents([
    START,
    buildFixEvent(1000, { accuracyM: 80 }),
    buildFixEvent(2000, { accuracyM: 200 }),
    { type: 'timeout' },
  ]);

  expect(state).toMatchObject({ status: 'inaccurate', position: { accuracyM: 80 } });
});

it('reports no signal on timeout without a fix', () => {
  expect(applyEvents([START, { type: 'timeout' }]).status).toBe('noSignal');
});

it('releases the watch on timeout', () => {
  expect(needsLocationWatch(applyEvents([START, { type: 'timeout' }]))).toBe(false);
});

it.each(['denied', 'disabled'] as const)('has no position if access is %s', (access) => {
  const state = applyEvents([START, { type: 'access', access, nowMs: 0 }]);

  expect(state).toMatchObject({ status: access, position: { positionSource: 'none' } });
});

it('keeps acquiring with approximate access', () => {
  expect(applyEvents([START, { type: 'access', access: 'approximate', nowMs: 0 }]).status).toBe(
    'acquiring',
  );
});

it('starts again when denied access is granted', () => {
  const state = applyEvents([
    START,
    { type: 'access', access: 'denied', nowMs: 0 },
    { type: 'access', access: 'granted', nowMs: 60_000 },
    buildFixEvent(61_000, {}),
  ]);

  expect(state.status).toBe('fixed');
});

it('keeps a manual position when a fix arrives', () => {
  const state = applyEvents([
    START,
    { type: 'manual', coordinates: { lat: 51.48, lon: 0 } },
    buildFixEvent(1000, { accuracyM: 3 }),
  ]);

  expect(state.position).toMatchObject({ lat: 51.48, lon: 0, positionSource: 'manual' });
});

it('keeps a saved position when a fix arrives', () => {
  const savedPosition = toGpsPosition(buildFix({ lat: 48, accuracyM: 12 }));

  const state = applyEvents([buildFixEvent(0, { lat: 48.27, accuracyM: 3 })], savedPosition);

  expect(state.position.lat).toBe(48);
});

it('replaces a saved position on refresh, even with a less accurate fix', () => {
  const savedPosition = toGpsPosition(buildFix({ lat: 48, accuracyM: 4 }));

  const state = applyEvents(
    [START, buildFixEvent(0, { lat: 48.27, accuracyM: 12 })],
    savedPosition,
  );

  expect(state.position.lat).toBe(48.27);
});

it('restores the saved position if a refresh yields no fix', () => {
  const savedPosition = toGpsPosition(buildFix({ lat: 48 }));

  const state = applyEvents([START, { type: 'timeout' }], savedPosition);

  expect(state.position.lat).toBe(48);
});

it('reports the failure of a refresh that restored the saved position', () => {
  const state = applyEvents([START, { type: 'timeout' }], toGpsPosition(buildFix({})));

  expect(state.failure).toBe('noSignal');
});

it('continues a denied refresh once access is granted', () => {
  const state = applyEvents(
    [
      START,
      { type: 'access', access: 'denied', nowMs: 0 },
      { type: 'access', access: 'granted', nowMs: 60_000 },
      buildFixEvent(61_000, { lat: 48.27 }),
    ],
    toGpsPosition(buildFix({ lat: 48 })),
  );

  expect(state.position.lat).toBe(48.27);
});
