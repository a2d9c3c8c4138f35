import { suggestKey } from './attributeKey';

it.each([
  ['Höhe', 'hoehe'],
  ['Ho\u0308he', 'hoehe'],
  ['Sex', 'sex'],
  [' Geschlecht ', 'sex'],
  ['Größe (m²)', 'groesse_m2'],
  ['Relevé no.', 'releve_no'],
  ['性別', ''],
])('suggests for the label %j the key %j', (label, expected) => {
  expect(suggestKey(label)).toBe(expected);
});
