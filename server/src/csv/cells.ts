import { formatPlainAmount, parseAmount, type AmountProblem } from '@field-service/domain';
import { CellProblem } from './fileProblems';

/** How the company and the person importing write things. */
export interface Conventions {
  currency: string;
  timeZone: string;
  dates?: 'dmy' | 'mdy' | undefined;
}

/** Reads a cell that is trimmed and not empty, or throws a `CellProblem`. */
export type CellReader<Value = unknown> = (cell: string, conventions: Conventions) => Value;

/** `Service Job`, `service_job` and `serviceJob` are the same name. */
export const looseName = (name: string): string =>
  name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');

export const verbatim: CellReader<string> = (cell) => cell;

export const text: CellReader<string> = (cell) => {
  if (cell.includes('\uFFFD')) throw new CellProblem('holds a damaged character');
  return cell.normalize();
};

export const lines: CellReader<string[]> = (cell, conventions) =>
  text(cell, conventions)
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);

/** A key, which stays text. `="007"` and `'007` are how exports protect its leading zeros. */
export const code: CellReader<string> = (cell, conventions) => {
  if (/^\d[.,]\d+E\+\d+$/i.test(cell)) {
    throw new CellProblem('was rounded by a spreadsheet. Format the column as text');
  }
  return text(cell.replace(/^="(.*)"$|^'(\d+)$/, '$1$2'), conventions);
};

const AMOUNT_PROBLEMS: Record<AmountProblem, (currency: string) => string> = {
  empty: () => 'is not an amount',
  notAnAmount: () => 'is not an amount',
  ambiguous: (currency) =>
    `could mean two amounts. Write it like ${formatPlainAmount(125_000, currency)}`,
  tooManyDecimals: (currency) => `has more decimals than ${currency} has`,
  otherCurrency: (currency) => `is not in ${currency}, the company's currency`,
  tooLarge: () => 'is too large',
};

export const amount: CellReader<number> = (cell, { currency }) => {
  const parsed = parseAmount(cell, currency);
  if (parsed.ok) return parsed.minor;
  throw new CellProblem(AMOUNT_PROBLEMS[parsed.problem](currency));
};

const withPlainMinus = (cell: string) => cell.replace(/^[−–]/, '-');

export const count: CellReader<number> = (typed) => {
  const cell = withPlainMinus(typed);
  if (/^[-+]?[1-9]\d{0,2}[.,]000$/.test(cell)) {
    throw new CellProblem('could mean two numbers. Write it without the separator');
  }
  if (/^[-+]?\d+([.,]0*)?$/.test(cell)) return parseInt(cell, 10);
  const grouped = /^[-+]?[1-9]\d{0,2}([.,'’\s])\d{3}(?:\1\d{3})*(?=$|(?!\1)[.,]0+$)/.exec(cell);
  if (!grouped) throw new CellProblem('is not a whole number');
  return Number(grouped[0].replace(/[^-\d]/g, ''));
};

export const degrees: CellReader<number> = (typed) => {
  const cell = withPlainMinus(typed);
  if (/^[-+]?\d*[.,]?\d+$/.test(cell)) return Number(cell.replace(',', '.'));
  throw new CellProblem('is not in decimal degrees, such as -1.5491');
};

function oneOf<Value>(values: Map<string, Value>, expected: string): CellReader<Value> {
  return (cell) => {
    const value = values.get(looseName(cell));
    if (value === undefined) throw new CellProblem(`is not ${expected}`);
    return value;
  };
}

export function choice(choices: readonly string[], aliases: Record<string, string> = {}) {
  const own = choices.map((name) => [looseName(name), name] as const);
  return oneOf(new Map([...own, ...Object.entries(aliases)]), `one of ${choices.join(', ')}`);
}

// A spreadsheet writes TRUE and FALSE in its own language.
const YES = ['yes', 'y', 'true', '1', 'wahr', 'vrai', 'verdadero', 'vero', 'waar'];
const NO = ['no', 'n', 'false', '0', 'falsch', 'faux', 'falso', 'onwaar'];
export const flag = oneOf(
  new Map([...YES, ...NO].map((word) => [word, YES.includes(word)])),
  'yes or no',
);
