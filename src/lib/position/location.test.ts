import { buildFix } from '../../../dev/records/builders';
import { getCoordinates, getUsableFix, toGpsPosition } from './location';

function receiveFix(timestampMs: number, receivedAtMs: number, accuracyM = 3) {
  return { fix: buildFix({ timestampMs, accuracyM }), receivedAtMs };
}

it('rejects a fix that is ten minutes old', () => {
  expect(getUsableFix(receiveFix(0, 600_000), null)).toBeNull();
});

it('accepts a fresh fix after a cached, more accurate one', () => {
  const fix = getUsableFix(receiveFix(601_000, 601_000, 15), receiveFix(0, 600_000));

  expect(fix?.accuracyM).toBe(15);
});

it('rejects a second cached fix', () => {
  expect(getUsableFix(receiveFix(300_000, 600_100), receiveFix(0, 600_000))).toBeNull();
});

it('rejects cached fixes that are a second apart but arrive together', () => {
  expect(getUsableFix(receiveFix(1000, 600_005), receiveFix(0, 600_000))).toBeNull();
});

it('dates a fix by the phone clock if its own clock is offset but advancing', () => {
  const fix = getUsableFix(receiveFix(1000, 601_000), receiveFix(0, 600_000));

  expect(fix?.timestampMs).toBe(601_000);
});

it.each([0, -1])('rejects a fix with accuracy %d', (accuracyM) => {
  expect(getUsableFix(receiveFix(0, 0, accuracyM), null)).toBeNull();
});

it('stores no altitude without an altitude accuracy', () => {
  const position = toGpsPosition(buildFix({ altitudeM: 0, altitudeAccuracyM: 0 }));

  expect(position).toMatchObject({ altitudeM: null, altitudeDatum: null });
});

it('treats longitude 0 as a coordinate', () => {
  expect(getCoordinates({ lat: 51.48, lon: 0 })).toEqual({ lat: 51.48, lon: 0 });
});
