import { buildFix, DEFAULT_TIME_MS, EXCURSION_ID } from '../../../dev/records/builders';
import { createPendingPhoto } from './pendingPhoto';

const SCOPE = { excursionId: EXCURSION_ID, findId: null };

it('takes the position of a fresh fix, also at longitude 0', () => {
  const photo = createPendingPhoto(SCOPE, buildFix({ lat: 51.48, lon: 0 }), DEFAULT_TIME_MS);

  expect(photo).toMatchObject({ lat: 51.48, lon: 0 });
});

it('has no position if the last fix is two minutes old', () => {
  const photo = createPendingPhoto(SCOPE, buildFix(), DEFAULT_TIME_MS + 120_000);

  expect(photo).toMatchObject({ lat: null, lon: null });
});

it('has no position if the accuracy of the fix is 1,500 m', () => {
  const photo = createPendingPhoto(SCOPE, buildFix({ accuracyM: 1_500 }), DEFAULT_TIME_MS);

  expect(photo).toMatchObject({ lat: null, lon: null });
});

it('records the UTC offset of the phone', () => {
  expect(createPendingPhoto(SCOPE, null, DEFAULT_TIME_MS).utcOffsetMinutes).toBe(120);
});
