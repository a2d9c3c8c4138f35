import Papa, { type ParseResult } from 'papaparse';
import { MAX_ROW_SIZE_KB, type RowErrorCode } from './speciesListError';

const MAX_ROW_LENGTH = MAX_ROW_SIZE_KB * 1024;
const REPLACEMENT_CHARACTER = '\uFFFD';
/** A carriage return at the very end stays, because the next chunk may start with its line feed. */
const LINE_BREAK_PATTERN = /\r\n|\r(?!$)/g;
/** papaparse recognizes an opening quote only directly after the delimiter. */
const PADDED_QUOTE_PATTERN = /([^ ]) +(?="[^"])/g;

export interface Row {
  /** Counts from 1. A row with line breaks inside quotes counts once. */
  rowNumber: number;
  cells: string[];
  errorCode: RowErrorCode | null;
}

export interface RowParser {
  /** Returns the rows that `text` completes. */
  parseChunk(text: string): Row[];
  /** Returns the last row if no line break follows it. */
  parseRemainder(): Row[];
}

function findErrorCode(cells: readonly string[]): RowErrorCode | null {
  const text = cells.join(' ');
  if (text.length > MAX_ROW_LENGTH) return 'rowTooLong';
  return text.includes(REPLACEMENT_CHARACTER) ? 'undecodableCharacter' : null;
}

/** Parses delimited text that arrives in chunks. It buffers only the incomplete last row. */
export function createRowParser(delimiter: string): RowParser {
  const parser = new Papa.Parser({ delimiter, newline: '\n' });
  let remainder = '';
  let rowCount = 0;

  function createRow(cells: string[], errorCode: RowErrorCode | null): Row {
    rowCount += 1;
    return { rowNumber: rowCount, cells, errorCode };
  }

  function rejectRemainder(): Row {
    const errorCode = remainder.includes('\n') ? 'unclosedQuote' : 'rowTooLong';
    remainder = '';
    return createRow([], errorCode);
  }

  function parseChunk(text: string): Row[] {
    const input = (remainder + text)
      .replace(LINE_BREAK_PATTERN, '\n')
      .replace(PADDED_QUOTE_PATTERN, (match, prefix) => (prefix === delimiter ? prefix : match));
    const { data, errors, meta }: ParseResult<string[]> = parser.parse(input, 0, true);
    const malformedIndexes = new Set(errors.map((error) => error.row));
    const rows = data.map((cells, index) =>
      malformedIndexes.has(index)
        ? createRow([], 'unclosedQuote')
        : createRow(cells, findErrorCode(cells)),
    );
    remainder = input.slice(meta.cursor);
    return remainder.length > MAX_ROW_LENGTH ? [...rows, rejectRemainder()] : rows;
  }

  function parseRemainder(): Row[] {
    const rows = remainder === '' ? [] : parseChunk('\n');
    return remainder === '' ? rows : [...rows, rejectRemainder()];
  }

  return { parseChunk, parseRemainder };
}
