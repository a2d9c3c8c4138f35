import { parseSpeciesRecord } from './speciesRecord';

describe('parseSpeciesRecord', () => {
  it.each(['', '  ', 'NA', '-', '12'])('returns null for the name "%s"', (name) => {
    expect(parseSpeciesRecord([name, 'L.'], { scientificName: 0, author: 1 })).toBeNull();
  });

  it.each([' Adonis\u00A0 vernalis ', 'Adonis_vernalis', 'Adonis\nvernalis\0'])(
    'normalizes the name %j',
    (name) => {
      const record = parseSpeciesRecord([name], { scientificName: 0 });

      expect(record?.scientificName).toBe('Adonis vernalis');
    },
  );

  it.each([
    ['Rana', 'arvalis'],
    ['Rana arvalis', 'arvalis'],
    ['Rana', 'Rana arvalis'],
  ])('joins the name %s and the epithet %s', (...cells) => {
    const record = parseSpeciesRecord(cells, { scientificName: 0, epithet: 1 });

    expect(record?.scientificName).toBe('Rana arvalis');
  });

  it.each([
    ['Motacilla;alba;;species', 'Motacilla alba'],
    ['Motacilla;alba;yarrellii;subspecies', 'Motacilla alba yarrellii'],
    ['Motacilla;alba;alba;', 'Motacilla alba alba'],
    ['Motacilla;alba yarrellii;yarrellii;', 'Motacilla alba yarrellii'],
    ['Motacilla;alba;Motacilla alba yarrellii;', 'Motacilla alba yarrellii'],
    ['Poa;annua;reptans;Varietät', 'Poa annua var. reptans'],
    ['Poa;annua;var. reptans;variety', 'Poa annua var. reptans'],
  ])('joins the name parts and the rank %s into %s', (row, expectedName) => {
    const mapping = { scientificName: 0, epithet: 1, infraspecificEpithet: 2, rank: 3 };

    expect(parseSpeciesRecord(row.split(';'), mapping)?.scientificName).toBe(expectedName);
  });

  it.each([
    ['Parus caeruleus', 'Cyanistes caeruleus (Linnaeus, 1758)', 'Cyanistes caeruleus'],
    ['Parus major', 'Parus major', null],
    ['Parus major', 'Parus major Linnaeus, 1758', null],
    ['Parus major', 'NA', null],
  ])('reads %s with the accepted name %s as a synonym of %s', (name, acceptedText, expected) => {
    const record = parseSpeciesRecord([name, acceptedText], { scientificName: 0, acceptedName: 1 });

    expect(record?.acceptedName).toBe(expected);
  });

  it.each([
    ['SPECIES', 'species'],
    ['Unterart', 'subspecies'],
    ['GAT', 'genus'],
    ['agg.', 'species aggregate'],
    ['Cultivar', 'cultivar'],
  ])('reads the rank %s as %s', (rank, expected) => {
    expect(parseSpeciesRecord(['Poa', rank], { scientificName: 0, rank: 1 })?.rank).toBe(expected);
  });

  it('stores the scientific name of the kingdom', () => {
    const record = parseSpeciesRecord(['Oenanthe', 'Tiere'], { scientificName: 0, kingdom: 1 });

    expect(record?.kingdom).toBe('Animalia');
  });
});
