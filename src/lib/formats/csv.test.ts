import fc from 'fast-check';
import Papa from 'papaparse';
import { type Cell, createCsvFormat, CSV_DIALECTS, type CsvDialect } from './csv';

function parseSerializedCell(cell: Cell, dialect: CsvDialect = CSV_DIALECTS.standard) {
  const format = createCsvFormat<Cell>(
    'test.csv',
    [
      ['id', () => 1],
      ['cell', (row) => row],
    ],
    dialect,
  );
  const options = { header: true, delimiter: dialect.delimiter };
  return Papa.parse<{ cell: string }>(format.header + format.serializeRow(cell), options).data[0]
    ?.cell;
}

it.each(['=1+1', '+49 89', '-x', '-1+1', '@SUM(A1)', '\tx', '\rx', '='])(
  'prefixes the text %p with an apostrophe',
  (text) => {
    expect(parseSerializedCell(text)).toBe(`'${text}`);
  },
);

it.each([
  ['+', '+'],
  ['-', '-'],
  ['-1', '-1'],
  [-3.5, '-3.5'],
  [1e21, '1000000000000000000000'],
  [0, '0'],
  [null, ''],
])('writes the cell %p as %p', (cell, expectedText) => {
  expect(parseSerializedCell(cell)).toBe(expectedText);
});

it.each(['standard', 'germanExcel'] as const)('keeps any other text in the %s dialect', (name) => {
  const suffixes = fc.string({ unit: fc.constantFrom(...'",;\r\n\t= äx🦋') });

  fc.assert(
    fc.property(suffixes, (suffix) => {
      expect(parseSerializedCell(`a${suffix}`, CSV_DIALECTS[name])).toBe(`a${suffix}`);
    }),
    { seed: 1 },
  );
});
