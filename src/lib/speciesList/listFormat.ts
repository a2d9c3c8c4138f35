import Papa from 'papaparse';
import { normalizeCell } from './cellText';
import { createRowParser, type Row } from './rowParser';
import type { ColumnMapping } from './speciesRecord';
import { evaluateHeaderRow, suggestHeaderRow } from './suggestHeaderRow';
import { createDecoder, type TextEncoding } from './textEncoding';

/** The tab is first because it leaves a single column whole, with the commas in its authors. */
export const DELIMITERS = [
  { name: 'tab', character: '\t' },
  { name: 'semicolon', character: ';' },
  { name: 'comma', character: ',' },
  { name: 'pipe', character: '|' },
] as const;

const SAMPLE_ROW_COUNT = 100;
/** Breaks a tie between delimiters in favour of one that yields several columns. */
const MULTIPLE_COLUMNS_SCORE = 0.001;
const DELIMITER_DECLARATION_PATTERN = /^"?sep=(.)/i;

/** The first bytes of a file. */
export interface ListSample {
  bytes: Uint8Array;
  isWholeFile: boolean;
}

/** Everything that is needed to read records from a file. */
export interface ListFormat {
  encoding: TextEncoding;
  delimiter: string;
  /** The data starts below this row; 0 if the file has no header. */
  headerRowNumber: number;
  mapping: ColumnMapping;
}

export type FormatChange = Partial<ListFormat>;

interface DecodedSample {
  text: string;
  isWholeFile: boolean;
}

export function decodeSample(
  { bytes, isWholeFile }: ListSample,
  encoding: TextEncoding,
): DecodedSample {
  const decoder = createDecoder(encoding);
  return { text: decoder.write(bytes) + (isWholeFile ? (decoder.end() ?? '') : ''), isWholeFile };
}

/** Returns the first rows of the file, with normalized cells. */
export function parseSampleRows({ text, isWholeFile }: DecodedSample, delimiter: string): Row[] {
  const parser = createRowParser(delimiter);
  return [...parser.parseChunk(text), ...(isWholeFile ? parser.parseRemainder() : [])]
    .slice(0, SAMPLE_ROW_COUNT)
    .map((row) => ({ ...row, cells: row.cells.map(normalizeCell) }));
}

function parseSampleTable(sample: DecodedSample, delimiter: string): string[][] {
  return parseSampleRows(sample, delimiter).map((row) => row.cells);
}

/** papaparse's guess fails below title rows, so the other delimiters remain candidates. */
function listDelimiters(text: string): string[] {
  const declaredDelimiter = DELIMITER_DECLARATION_PATTERN.exec(text)?.[1];
  if (declaredDelimiter) return [declaredDelimiter];
  const { errors, meta } = Papa.parse(text, { preview: 1, skipEmptyLines: 'greedy' });
  const isDetected = errors.every((error) => error.code !== 'UndetectableDelimiter');
  const characters = DELIMITERS.map((delimiter) => delimiter.character);
  return isDetected ? [...new Set([meta.delimiter, ...characters])] : characters;
}

function suggestLayout(
  sample: DecodedSample,
  delimiters: readonly string[] = listDelimiters(sample.text),
): Omit<ListFormat, 'encoding'> {
  const candidates = delimiters.map((delimiter) => {
    const table = parseSampleTable(sample, delimiter);
    const { score, headerRowNumber, mapping } = suggestHeaderRow(table);
    // Authors contain commas, so only the header can show that a comma separates columns.
    const rows = delimiter === ',' ? table.slice(0, headerRowNumber).slice(-1) : table;
    const hasMultipleColumns = rows.filter((cells) => cells.length > 1).length > rows.length / 2;
    return {
      score: score + (hasMultipleColumns ? MULTIPLE_COLUMNS_SCORE : 0),
      layout: { delimiter, headerRowNumber, mapping },
    };
  });
  return candidates.reduce((best, next) => (next.score > best.score ? next : best)).layout;
}

/** Returns the delimiter, header row and column mapping that fit `sample` best. */
export function suggestFormat(sample: ListSample, encoding: TextEncoding): ListFormat {
  return { encoding, ...suggestLayout(decodeSample(sample, encoding)) };
}

/** Applies the user's `change`, and suggests again the settings that it invalidates. */
export function applyFormatChange(
  sample: ListSample,
  previousFormat: ListFormat,
  change: FormatChange,
): ListFormat {
  const format = { ...previousFormat, ...change };
  const { encoding, delimiter, headerRowNumber } = format;
  // UTF-8 and Windows-1252 agree on delimiters and line breaks; UTF-16 does not.
  if ((encoding === 'UTF-16') !== (previousFormat.encoding === 'UTF-16')) {
    return suggestFormat(sample, encoding);
  }
  if (delimiter !== previousFormat.delimiter) {
    return { encoding, ...suggestLayout(decodeSample(sample, encoding), [delimiter]) };
  }
  if (headerRowNumber === previousFormat.headerRowNumber) return format;
  const table = parseSampleTable(decodeSample(sample, encoding), delimiter);
  return { ...format, mapping: evaluateHeaderRow(table, headerRowNumber).mapping };
}
