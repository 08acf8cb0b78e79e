import {
  currencyDigits,
  parseAmount,
  parseQuantity,
  plainDigits,
  type AmountProblem,
} from '@field-service/domain';
import { CellProblem } from './fileProblems';

/** How the company and the person importing write things. */
export interface Conventions {
  currency: string;
  timeZone: string;
  dates?: 'dmy' | 'mdy' | undefined;
}

export interface CellContext extends Conventions {
  /** Whether any cell in this one's column matches. */
  columnHas(pattern: RegExp): boolean;
  onRounded(cell: string, minor: number): void;
}

/** Reads a cell that is trimmed and not empty, or throws a `CellProblem`. */
export type CellReader<Value = unknown> = (cell: string, context: CellContext) => Value;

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

const AMOUNT_PROBLEMS: Record<AmountProblem, (currency: string, cell: string) => string> = {
  empty: () => 'is not an amount',
  notAnAmount: () => 'is not an amount',
  ambiguous: (currency, cell) =>
    `could mean two amounts. Write it with a point and ${currencyDigits(currency)} decimals, or as ${plainDigits(cell).replace(/\D/g, '')} if it is in thousands`,
  tooManyDecimals: (currency) => `has more decimals than ${currency} has`,
  otherCurrency: (currency) => `is not in ${currency}, the company's currency`,
  tooLarge: () => 'is too large',
};

export const amount: CellReader<number> = (cell, { currency }) => {
  const parsed = parseAmount(cell, currency);
  if (parsed.ok) return parsed.minor;
  throw new CellProblem(AMOUNT_PROBLEMS[parsed.problem](currency, cell));
};

/** What comes before the decimals, the mark, the decimals, and any sign after them. */
const DECIMALS = /^(.*([.,]))(\d+)(\D*)$/;
/** A mark that is followed by anything but three digits cannot be separating thousands. */
const SURELY_DECIMAL: Record<string, RegExp> = {
  '.': /\.(\d\d?|\d{4,})\D*$/,
  ',': /,(\d\d?|\d{4,})\D*$/,
};

/** An amount that is rounded, half up: stock systems keep average costs to several decimals. */
export const cost: CellReader<number> = (cell, context) => {
  const parsed = parseAmount(cell, context.currency);
  if (parsed.ok) return parsed.minor;
  const [, before = '', mark = '', decimals = '', after = ''] =
    DECIMALS.exec(plainDigits(cell)) ?? [];
  const proof = SURELY_DECIMAL[mark];
  const hasExtraDecimals =
    parsed.problem === 'tooManyDecimals' ||
    (parsed.problem === 'ambiguous' && proof !== undefined && context.columnHas(proof));
  if (!hasExtraDecimals) return amount(cell, context);

  const digits = currencyDigits(context.currency);
  // With four decimals it cannot be taken for thousands.
  const roundedDown = amount(before + decimals.slice(0, digits).padEnd(4, '0') + after, context);
  const dropped = decimals.slice(digits);
  const minor = roundedDown + Number(dropped >= '5');
  if (Number(dropped) > 0) context.onRounded(cell, minor);
  return minor;
};

export const quantity: CellReader<number> = (cell) => {
  const value = parseQuantity(cell);
  if (value === null) throw new CellProblem('is not a quantity, such as 0.5');
  return value;
};

const withPlainMinus = (cell: string) => plainDigits(cell).replace(/^[−–]/, '-');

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
