import { toFixedNotation } from '../numbers';
import type { FileFormat } from './exportRows';

/** Null is an unknown value. */
export type Cell = string | number | boolean | null;

/** A header with the function that reads its cell from a row. */
export type Column<Row> = readonly [header: string, getCell: (row: Row) => Cell];

export interface CsvDialect {
  byteOrderMark: string;
  delimiter: string;
  decimalSeparator: string;
  lineEnding: string;
  allowsLineBreaks: boolean;
}

const STANDARD_DIALECT: CsvDialect = {
  byteOrderMark: '\ufeff',
  delimiter: ',',
  decimalSeparator: '.',
  lineEnding: '\r\n',
  allowsLineBreaks: true,
};

export const CSV_DIALECTS = {
  standard: STANDARD_DIALECT,
  germanExcel: { ...STANDARD_DIALECT, delimiter: ';', decimalSeparator: ',' },
  darwinCore: { ...STANDARD_DIALECT, byteOrderMark: '', lineEnding: '\n', allowsLineBreaks: false },
} satisfies Record<string, CsvDialect>;

const FORMULA_START_PATTERN = /^[=+\-@\t\r]/;
/** A lone sign is a cover value, and a choice option can be a negative number. */
const HARMLESS_TEXT_PATTERN = /^([+-]|-\d+([.,]\d+)?)$/;
/** Spreadsheet programs can split at any of these delimiters, whichever the file uses. */
const NEEDS_QUOTES_PATTERN = /[",;\t\r\n]/;

function serializeText(text: string, dialect: CsvDialect): string {
  const isFormula = FORMULA_START_PATTERN.test(text) && !HARMLESS_TEXT_PATTERN.test(text);
  const inertText = isFormula ? `'${text}` : text;
  const cellText = dialect.allowsLineBreaks ? inertText : inertText.replace(/[\r\n]+/g, ' ');
  return NEEDS_QUOTES_PATTERN.test(cellText) ? `"${cellText.replaceAll('"', '""')}"` : cellText;
}

function serializeCell(cell: Cell, dialect: CsvDialect): string {
  if (typeof cell === 'number') return toFixedNotation(cell).replace('.', dialect.decimalSeparator);
  return cell === null ? '' : serializeText(String(cell), dialect);
}

function serializeLine(cells: readonly Cell[], dialect: CsvDialect): string {
  return (
    cells.map((cell) => serializeCell(cell, dialect)).join(dialect.delimiter) + dialect.lineEnding
  );
}

export function createCsvFormat<Row>(
  fileName: string,
  columns: readonly Column<Row>[],
  dialect: CsvDialect,
): FileFormat<Row> {
  const headers = columns.map(([header]) => header);
  return {
    fileName,
    header: dialect.byteOrderMark + serializeLine(headers, dialect),
    serializeRow(row) {
      const cells = columns.map(([, getCell]) => getCell(row));
      return serializeLine(cells, dialect);
    },
    footer: '',
  };
}
