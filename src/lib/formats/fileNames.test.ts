import fc from 'fast-check';
import { createPhotoPathGenerator, getArchiveName } from './fileNames';

it.each([
  ['Wald & Wiese <Nord>\u000b', 'Wald-Wiese-Nord_2027-05-15.zip'],
  ['Große Mühle, Isoëtes', 'Grosse-Muehle-Isoetes_2027-05-15.zip'],
  ['../..', 'Fundort_2027-05-15.zip'],
  ['玉山', 'Fundort_2027-05-15.zip'],
])('names the archive of %p %s', (title, expectedName) => {
  expect(getArchiveName(title, '2027-05-15')).toBe(expectedName);
});

it('makes a short ASCII name of any title', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', size: 'large' }), (title) => {
      expect(getArchiveName(title, '2027-05-15')).toMatch(/^\w[\w-]{0,59}_2027-05-15\.zip$/);
    }),
    { seed: 1 },
  );
});

it('numbers photos whose names would differ only in case', () => {
  const generatePath = createPhotoPathGenerator();
  const time = { timestampMs: Date.parse('2027-06-15T00:30:00+02:00'), utcOffsetMinutes: 120 };

  expect(['Carex', 'carex'].map((subject) => generatePath(subject, time))).toEqual([
    'photos/Carex_2027-06-15_003000.jpg',
    'photos/carex_2027-06-15_003000_2.jpg',
  ]);
});
