import { buildExcursion, buildFind, buildPhoto } from '../../../dev/records/builders';
import { parseRecord, serializeRecord } from './recordLines';

it('omits the local file path and the draft of a photo', () => {
  expect(serializeRecord('photos', buildPhoto())).not.toMatch(/fileUri|draftFindId/);
});

it.each([
  ['id', '../records.db'],
  ['scientificName', undefined],
  ['nameStatus', 'guessed'],
  ['lon', 180.5],
  ['count', -1],
  ['count', 1.5],
  ['count', '3'],
  ['observedAt', 9e15],
  ['utcOffsetMinutes', 1440],
  ['values', []],
  ['values', { habitat: 'meadow' }],
  ['values', { '00000000-0000-4000-8000-0000000000b1': null }],
])('names the line and the field when %s is %j', (field, value) => {
  const line = JSON.stringify({ ...buildFind(), [field]: value });

  expect(() => parseRecord('finds', line, 12)).toThrow(
    `records/finds.jsonl line 12: field ${field} is missing or invalid`,
  );
});

it.each(['2027-02-30', '2027-13-01', '15.05.2027'])('refuses the excursion date %s', (date) => {
  const line = JSON.stringify(buildExcursion({ date }));

  expect(() => parseRecord('excursions', line, 1)).toThrow('field date is missing or invalid');
});
