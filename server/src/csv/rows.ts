import { isUtf8 } from 'node:buffer';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { Refusal } from '@field-service/domain';
import Papa from 'papaparse';

export interface FileRow {
  /** Where the row starts in the file, from 1. A quoted cell may take it over several lines. */
  line: number;
  cells: string[];
  /** Its quotes do not pair up, so its cells cannot be trusted. */
  badQuotes: boolean;
}

/** How .xlsx, .ods and .numbers files begin, and how .xls files do. */
const WORKBOOK_SIGNATURES = ['504b0304', 'd0cf11e0'];

export function textOf(bytes: Buffer): string {
  if (WORKBOOK_SIGNATURES.includes(bytes.toString('hex', 0, 4))) {
    throw new Refusal('invalid', 'This is a workbook. Save its sheet as CSV, and import that.');
  }
  // A byte order mark, which spreadsheets always give UTF-16, overrides the second argument.
  const text = legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252');
  if (text.includes('\0')) {
    throw new Refusal('invalid', 'This file cannot be read as text. Save it as "CSV UTF-8".');
  }
  return text.replace(/\r+\n|\r/g, '\n');
}

/** Calls `visit` with each row that holds anything, until it returns false. */
export function visitRows(text: string, delimiter: string, visit: (row: FileRow) => boolean): void {
  let line = 1;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data, errors }, parser) {
      const row = { line, cells: data.map((cell) => cell.trim()), badQuotes: errors.length > 0 };
      line += data.join('').split('\n').length;
      if (row.cells.some(Boolean) && !visit(row)) parser.abort();
    },
  });
}
