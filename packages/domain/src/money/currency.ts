import { code as findCurrency } from 'currency-codes';

/** The digits of codes that joined ISO 4217 after the list in `currency-codes` was published. */
const NEWER_CODES: Record<string, number> = { XAD: 2, XCG: 2 };

const isoDigits = (code: string) => findCurrency(code)?.digits ?? NEWER_CODES[code];

export function isCurrency(code: string): boolean {
  return /^[A-Z]{3}$/.test(code) && isoDigits(code) !== undefined;
}

interface CurrencyStyle {
  digits: number;
  format: Intl.NumberFormat;
}

const styles = new Map<string, CurrencyStyle>();

function styleOf(currency: string): CurrencyStyle {
  let style = styles.get(currency);
  if (!style) {
    // The digits come from ISO 4217 because Intl's differ for HUF, IDR, ALL and IQD.
    const digits = isoDigits(currency);
    if (digits === undefined) throw new Error(`${currency} is not an ISO 4217 currency`);
    const format = new Intl.NumberFormat('en', {
      style: 'currency',
      currency,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });
    style = { digits, format };
    styles.set(currency, style);
  }
  return style;
}

export function currencyDigits(currency: string): number {
  return styleOf(currency).digits;
}

/** For people: `£1,250.00`. */
export function formatMoney(minor: number, currency: string): string {
  const { digits, format } = styleOf(currency);
  // Adding zero turns a negative zero, which would print its sign, into zero.
  return format.format(minor / 10 ** digits + 0);
}

/** For fields and files: `-1250.00`. */
export function formatPlainAmount(minor: number, currency: string): string {
  const digits = currencyDigits(currency);
  return (minor / 10 ** digits).toFixed(digits);
}

/** What `formatMoney` puts beside the number: `£`, `CA$`, `KWD`. */
export function currencySymbol(currency: string): string {
  return formatMoney(0, currency).replace(/[\d.\s]/g, '');
}
