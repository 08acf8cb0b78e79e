/** Quantities and percentages have up to three decimals, so they are exact in thousandths. */
export function thousandths(value: number): number {
  return Math.round(value * 1000);
}

export const WHOLE_PERCENT_THOUSANDTHS = 100_000;

/**
 * `amount × numerator / denominator` for integers, exactly, rounding half away from zero so that
 * a negated amount gives the negated result. The product can pass 2^53, hence BigInt.
 */
export function scale(amount: number, numerator: number, denominator: number): number {
  const product = BigInt(amount) * BigInt(numerator);
  const divisor = BigInt(denominator);
  const half = product < 0n ? -divisor : divisor;
  return Number((2n * product + half) / (2n * divisor));
}

export function percentOf(amount: number, percent: number): number {
  return scale(amount, thousandths(percent), WHOLE_PERCENT_THOUSANDTHS);
}
