import fc from 'fast-check';
import Papa from 'papaparse';
import { createRowParser } from './rowParser';

function parseInChunks(text: string, chunkLength = text.length) {
  const parser = createRowParser(';');
  const rows = [];
  for (let offset = 0; offset < text.length; offset += chunkLength) {
    rows.push(...parser.parseChunk(text.slice(offset, offset + chunkLength)));
  }
  return [...rows, ...parser.parseRemainder()];
}

function parseCells(text: string, chunkLength?: number) {
  return parseInChunks(text, chunkLength).map((row) => row.cells);
}

function findInvalidRow(text: string, chunkLength?: number) {
  return parseInChunks(text, chunkLength).find((row) => row.errorCode !== null);
}

describe('createRowParser', () => {
  it('reads back any table, wherever the chunks end', () => {
    const cell = fc.string({ unit: fc.constantFrom('a', 'ü', ';', ',', '"', '\n') });
    const table = fc.array(fc.array(cell, { minLength: 2, maxLength: 4 }), { maxLength: 6 });
    const lineBreak = fc.constantFrom('\n', '\r\n', '\r');
    fc.assert(
      fc.property(table, lineBreak, fc.integer({ min: 1, max: 20 }), (rows, newline, length) => {
        expect(parseCells(Papa.unparse(rows, { delimiter: ';', newline }), length)).toEqual(rows);
      }),
      { seed: 1, numRuns: 200 },
    );
  });

  it('returns no row for a final line break', () => {
    expect(parseCells('a\r\n\r\nb\r\n')).toEqual([['a'], [''], ['b']]);
  });

  it('accepts mixed line breaks', () => {
    expect(parseCells('a\r\nb\nc\rd')).toEqual([['a'], ['b'], ['c'], ['d']]);
  });

  it.each([1, 100])('opens a quote after a space, with chunks of %i characters', (length) => {
    expect(parseCells('a; "b; c"; d', length)).toEqual([['a', 'b; c', ' d']]);
  });

  it.each([
    ['the end of the file', 'a;b\nc;"d\ne;f\n'],
    ['a later quoted cell', 'a;b\nc;"d\ne;"f"\ng;h\n'],
    ['the row size limit', `a;b\nc;"d\n${'e;f\n'.repeat(20_000)}`],
  ])('reports the row of a quote that stays open until %s', (_, text) => {
    expect(findInvalidRow(text)).toMatchObject({ rowNumber: 2, errorCode: 'unclosedQuote' });
  });

  it.each([30_000, 200_000])('reports a row above 64 KB, with chunks of %i', (length) => {
    expect(findInvalidRow(`a\n${'b'.repeat(100_000)}\nc`, length)).toMatchObject({
      rowNumber: 2,
      errorCode: 'rowTooLong',
    });
  });

  it('counts a row with a quoted line break once', () => {
    expect(findInvalidRow('"a\nb"\n\uFFFD')).toMatchObject({
      rowNumber: 2,
      errorCode: 'undecodableCharacter',
    });
  });
});
