import { fields } from '../records/fields';
import { plainDigits } from '../text/digits';

const DECIMAL = /^\d*[.,]?\d+$|^\d+[.,]$/;
const FRACTION = /^(?:(\d+) +)?(\d+)[/⁄](\d+)$/;
/** One and a quarter, or twelve hundred and fifty? */
const AMBIGUOUS = /^[1-9],\d{3}$/;
const FRACTION_SIGNS: Record<string, string> = { '¼': ' 1/4', '½': ' 1/2', '¾': ' 3/4' };

/** Reads `2`, `1.5`, `1,5`, `3/4`, `1 1/2` or `1½`. Null unless it is a quantity that a line can have. */
export function parseQuantity(typed: string): number | null {
  const text = plainDigits(typed)
    .replace(/[¼½¾]/, (sign) => FRACTION_SIGNS[sign] ?? sign)
    .trim();
  const [, whole = '0', above, below] = FRACTION.exec(text) ?? [];
  const decimal =
    DECIMAL.test(text) && !AMBIGUOUS.test(text) ? Number(text.replace(',', '.')) : NaN;
  const value = below
    ? Math.round((Number(whole) + Number(above) / Number(below)) * 1000) / 1000
    : decimal;
  return fields.quantity.safeParse(value).data ?? null;
}

/** Reads `10`, `12,5` or `10%`. Null unless it is above 0 and at most 100. */
export function parsePercent(typed: string): number | null {
  const value = parseQuantity(plainDigits(typed).replace(/%\s*$/, ''));
  return value !== null && value <= 100 ? value : null;
}
