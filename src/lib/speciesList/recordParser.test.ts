import { createRecordParser } from './recordParser';
import { createRowParser } from './rowParser';

function parseNames(text: string, maxRecordCount?: number) {
  const format = { headerRowNumber: 1, mapping: { scientificName: 0, author: 1 } };
  const rows = createRowParser(',').parseChunk(text);
  const records = createRecordParser(format, maxRecordCount).parseRows(rows);
  return records.map((record) => record.scientificName);
}

describe('createRecordParser', () => {
  it('skips a repeated header', () => {
    expect(parseNames('Art,Autor\nPoa,L.\nArt,Autor\nBellis,L.\n')).toEqual(['Poa', 'Bellis']);
  });

  it('accepts rows with fewer or more cells than the header', () => {
    expect(parseNames('Art,Autor\nPoa\nBellis,L.,common\n')).toEqual(['Poa', 'Bellis']);
  });

  it('refuses an author whose unquoted comma shifts the columns', () => {
    expect(() => parseNames('Art,Autor\nPica pica,Linnaeus, 1758\n')).toThrow(
      'code unquotedDelimiter, rowNumber 2',
    );
  });

  it('accepts exactly maxRecordCount names', () => {
    expect(parseNames('Art\nPoa\n\nBellis\n', 2)).toEqual(['Poa', 'Bellis']);
  });

  it('refuses more than maxRecordCount names', () => {
    expect(() => parseNames('Art\nPoa\nBellis\nCarex\n', 2)).toThrow('code tooManyRows');
  });
});
