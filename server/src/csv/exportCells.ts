import { formatPlainAmount } from '@field-service/domain';
import Papa from 'papaparse';

const FORMULA_START = /^(\s*[=+\-@＝＋－＠]|[\t\r])/;
/** Without it, Excel reads UTF-8 as the machine's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/** A number that is written as it stands. Every string is guarded as a user's text. */
export class Figure {
  constructor(readonly digits: string) {}
}

/** A column that an older stored event lacks is undefined, and is left empty like a null. */
export type Cell = string | Figure | null | undefined;
export type Money = (minor: number) => Figure;

export const figure = (value: number) => new Figure(String(value));

export const moneyIn =
  (currency: string): Money =>
  (minor) =>
    new Figure(formatPlainAmount(minor, currency));

function written(cell: Cell): string {
  if (cell instanceof Figure) return cell.digits;
  return cell && FORMULA_START.test(cell) ? `'${cell}` : (cell ?? '');
}

/** A spreadsheet that splits at semicolons or tabs would start a new cell inside unquoted text. */
export function csvLines(rows: readonly Cell[][]): string {
  if (rows.length === 0) return '';
  const cells = rows.map((row) => row.map(written));
  return `${Papa.unparse(cells, { quotes: (text: string) => /[;\t]/.test(text) })}\r\n`;
}

export const csvHeading = (columns: string[]): string => BYTE_ORDER_MARK + csvLines([columns]);
