import { applyFormatChange, type ListSample, suggestFormat } from './listFormat';

function buildSample(...lines: string[]): ListSample {
  return { bytes: Buffer.from(lines.join('\n')), isWholeFile: true };
}

function suggestFormatOfLines(...lines: string[]) {
  return suggestFormat(buildSample(...lines), 'UTF-8');
}

describe('the suggested mapping', () => {
  it.each([
    'Wiss. Name;Autor, Jahr;Rang;Familie;Reich;Gültiger Name;Deutscher Name',
    'Latin name;Authority;Rank;Family;Kingdom;Synonym of;Common name',
    ' ART ; AUTOR ; RANG ; FAMILIE ; REICH ; AKZEPTIERTER_NAME ; ARTNAME_DT ',
    'dwc:scientificName;scientificNameAuthorship;taxonRank;family;kingdom;acceptedNameUsage;vernacularName',
  ])('follows the headers %s', (header) => {
    const { mapping } = suggestFormatOfLines(header, 'Poa annua;L.;Art;Poaceae;Plantae;;Rispe');

    expect(mapping).toEqual({
      scientificName: 0,
      author: 1,
      rank: 2,
      family: 3,
      kingdom: 4,
      acceptedName: 5,
      vernacular: 6,
    });
  });

  it.each([
    ['identifiers', 'scientificNameID;acceptedNameUsageID;scientificName', 'a1;a2;Poa annua', 2],
    ['an epithet', 'Genus;Species;Species name', 'Rana;arvalis;Rana arvalis', 2],
    ['a verbatim name', 'NameAsPublished;Taxon', 'Parus ater;Periparus ater', 1],
    ['names with authors', 'Taxon;Species', 'Aeshna mixta Latreille;Aeshna mixta', 1],
    ['host plants', 'Host;Scientific name', 'Urtica dioica;Aglais', 1],
    ['subspecies beside whole names', 'Taxon;Subspecies', 'Parus major major;major', 0],
    ['flags', 'Accepted;Taxon', 'TRUE;Poa annua', 1],
  ])('ignores a column of %s', (_, header, row, scientificName) => {
    expect(suggestFormatOfLines(header, row).mapping).toEqual({ scientificName });
  });

  it.each([
    ['Art;Bezeichnung', 'Amsel;Turdus merula'],
    ['Species;Scientific name', 'Blue tit;Cyanistes caeruleus'],
  ])('reads the first column of %s as the vernacular name', (header, row) => {
    expect(suggestFormatOfLines(header, row).mapping).toEqual({ vernacular: 0, scientificName: 1 });
  });

  it.each([
    ['in every row', 'Parus ater', { scientificName: 0, acceptedName: 1 }],
    ['in some rows', '', { scientificName: 1 }],
  ])('loses no row of a list with a synonym %s', (_, synonym, expected) => {
    const lines = [
      'Synonym;Valid name',
      'Vanessa urticae;Aglais urticae',
      `${synonym};Periparus ater`,
    ];

    expect(suggestFormatOfLines(...lines).mapping).toEqual(expected);
  });

  it('joins a genus column and an epithet column', () => {
    const { mapping } = suggestFormatOfLines('Nr;Gattung;Art', '1;Rana;arvalis');

    expect(mapping).toEqual({ scientificName: 1, epithet: 2 });
  });

  it.each(['Gattung;Art;Unterart', 'genus;specificEpithet;infraspecificEpithet'])(
    'maps all three name parts of the headers %s',
    (header) => {
      const { mapping } = suggestFormatOfLines(
        header,
        'Rana;arvalis;',
        'Rana;arvalis;wolterstorffi',
      );

      expect(mapping).toEqual({ scientificName: 0, epithet: 1, infraspecificEpithet: 2 });
    },
  );

  it.each([
    ['Name;Ort', 'Anna Berg;Passau'],
    ['Common name;Count', 'Blue tit;3'],
    ['Date;Habitat', '2027-05-15;Wet meadow'],
    ['Species;Count', 'arvalis;3'],
  ])('has no scientific name for the headers %s', (header, row) => {
    expect(suggestFormatOfLines(header, row).mapping.scientificName).toBeUndefined();
  });
});

describe('the suggested delimiter and header row', () => {
  it.each([
    ['commas', ['Art,Autor', 'Poa annua,L.'], ',', 1],
    ['tabs', ['Art\tAutor', 'Poa annua\tL.'], '\t', 1],
    ['vertical bars', ['Art|Autor', 'Poa annua|L.'], '|', 1],
    ['a comma in every row', ['Art;Autor, Jahr', 'Pica pica;Linnaeus, 1758'], ';', 1],
    ['a sep= line', ['sep=:', 'Art:Autor', 'Poa annua:L.'], ':', 2],
    ['title rows', ['Species list, May', '', 'Art;Anzahl', 'Poa annua L.;2'], ';', 3],
    ['a title like a header', ['Wissenschaftliche Artenliste', 'Art', 'Poa annua'], '\t', 2],
    ['a repeated header', ['Art;Autor', 'Poa annua;L.', 'Art;Autor', 'Pica pica;L.'], ';', 1],
    ['metadata rows', ['Name;Anna Berg', 'Autor;LfU', 'Art;Anzahl', 'Poa annua;2'], ';', 3],
    ['group headers', ['Taxon;', 'Art;Autor', 'Poa annua;L.'], ';', 2],
    ['ranks that resemble headers', ['Name;Level', 'Poa;genus', 'Poa annua;species'], ';', 1],
    ['unknown headers', ['Soort;Aantal', 'Poa annua;2'], ';', 1],
    ['no header', ['Poa annua;2', 'Rana arvalis;1'], ';', 0],
    ['no header and an unusual first epithet', ['Parus ater', 'Poa annua', 'Pica pica'], '\t', 0],
    ['a title and no header', ['Species list', 'Poa annua', 'Pica pica'], '\t', 1],
    ['one column with commas', ['Art', 'Pica pica (Linnaeus, 1758)'], '\t', 1],
  ])('fit a file with %s', (_, lines, delimiter, headerRowNumber) => {
    expect(suggestFormatOfLines(...lines)).toMatchObject({
      delimiter,
      headerRowNumber,
      mapping: { scientificName: 0 },
    });
  });

  it('split a file in which no name is recognized', () => {
    expect(suggestFormatOfLines('Genera', 'A;B', 'Bellis;Daisy').delimiter).toBe(';');
  });
});

describe('applyFormatChange', () => {
  const sample = buildSample('Art;Autor', 'Poa annua;L.');
  const format = { ...suggestFormat(sample, 'UTF-8'), mapping: { scientificName: 0, family: 1 } };

  it('keeps a manual mapping when the encoding changes', () => {
    const { mapping } = applyFormatChange(sample, format, { encoding: 'Windows-1252' });

    expect(mapping).toEqual({ scientificName: 0, family: 1 });
  });

  it('suggests the mapping again when the header row changes', () => {
    const headerless = applyFormatChange(sample, format, { headerRowNumber: 0 });

    const { mapping } = applyFormatChange(sample, headerless, { headerRowNumber: 1 });

    expect(mapping).toEqual({ scientificName: 0, author: 1 });
  });
});
