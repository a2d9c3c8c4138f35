import fc from 'fast-check';
import { getNameKey, getVernacularKey, splitWords } from './nameKeys';

it.each([
  ['Mentha × piperita', 'mentha piperita'],
  ['×Festulolium', 'festulolium'],
  ['Motacilla flava ssp. thunbergi', 'motacilla flava thunbergi'],
  ['Lecidea sulphurea fo. straminea', 'lecidea sulphurea f straminea'],
  ['Carex flava s. str.', 'carex flava'],
  ['Carabus (Tachypus) auratus', 'carabus auratus'],
  ['Polygonia c-album', 'polygonia calbum'],
  ['Epipactis mülleri', 'epipactis muelleri'],
])('gives %s the key %s', (name, expectedKey) => {
  expect(getNameKey(name)).toBe(expectedKey);
});

it('gives each prefix of a vernacular name a prefix of its key', () => {
  const names = fc.string({ unit: fc.constantFrom(...'aeouäöüßsÄ -’') });
  const getKey = (text: string) => getVernacularKey(splitWords(text));

  fc.assert(
    fc.property(names, fc.nat(10), (name, length) =>
      getKey(name).startsWith(getKey(name.slice(0, length))),
    ),
    { seed: 1 },
  );
});
