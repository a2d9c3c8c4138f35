import { buildExcursion, buildFix, buildIdentification } from '../../../dev/records/builders';
import type { Position } from '../entities';
import { type LocationFix, toManualPosition } from '../position/location';
import { createQuickFind, getDefaultCount, toRepeatedIdentification } from './quickFind';

function createFind(fix: LocationFix | null, nowMs: number, fallbackPosition?: Position) {
  return createQuickFind({
    excursion: buildExcursion(),
    identification: buildIdentification(),
    count: null,
    fix,
    accuracyWarnM: 50,
    fallbackPosition,
    nowMs,
  });
}

it('takes the position of the fix and the time of the tap', () => {
  expect(createFind(buildFix({ lat: 48.1, timestampMs: 0 }), 5000)).toMatchObject({
    lat: 48.1,
    observedAt: 5000,
  });
});

it('creates no find from a fix older than 5 s', () => {
  expect(createFind(buildFix({ timestampMs: 0 }), 5001)).toBeNull();
});

it('creates no find from a fix above the accuracy threshold', () => {
  expect(createFind(buildFix({ accuracyM: 51, timestampMs: 0 }), 0)).toBeNull();
});

it.each([
  { accuracyM: 50, expectedLat: 48.1 },
  { accuracyM: 51, expectedLat: 47 },
])('uses fallbackPosition only above the threshold: $accuracyM m', ({ accuracyM, expectedLat }) => {
  const fix = buildFix({ lat: 48.1, accuracyM, timestampMs: 0 });

  expect(createFind(fix, 0, toManualPosition({ lat: 47, lon: 11 }))?.lat).toBe(expectedLat);
});

it.each([
  ['Animalia', 1],
  ['Plantae', null],
  ['', null],
])('starts kingdom "%s" with count %s', (kingdom, expected) => {
  expect(getDefaultCount(buildIdentification({ kingdom }))).toBe(expected);
});

it('repeats a synonym under its accepted name', () => {
  const synonym = buildIdentification({
    scientificName: 'Cyanistes caeruleus',
    enteredName: 'Parus caeruleus',
    nameStatus: 'synonym',
  });

  expect(toRepeatedIdentification(synonym)).toMatchObject({
    enteredName: 'Cyanistes caeruleus',
    nameStatus: 'verified',
  });
});
