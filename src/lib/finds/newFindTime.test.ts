import { buildExcursion } from '../../../dev/records/builders';
import { toIsoString } from '../time/localTime';
import { createFindDraft } from './findDraft';

const NOW_MS = Date.parse('2027-05-16T00:30:00+02:00');

it('starts a find of an earlier, ended excursion on that day', () => {
  const excursion = buildExcursion({ date: '2027-05-10' });

  const draft = createFindDraft('find', excursion, {}, NOW_MS);

  expect(toIsoString(draft.observedTime)).toBe('2027-05-10T00:30:00+02:00');
});

it('starts a find at the current time if the excursion is active past midnight', () => {
  const excursion = buildExcursion({ date: '2027-05-15', startedAt: 0 });

  const draft = createFindDraft('find', excursion, {}, NOW_MS);

  expect(toIsoString(draft.observedTime)).toBe('2027-05-16T00:30:00+02:00');
});
