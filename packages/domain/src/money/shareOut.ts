import { scale } from './arithmetic';

export const sumOf = <Item>(items: readonly Item[], amountOf: (item: Item) => number): number =>
  items.reduce((sum, item) => sum + amountOf(item), 0);

/**
 * Splits an amount in proportion to weights that add up to at least as much. Each share is taken
 * from what is left, so the shares add up exactly and none exceeds its weight.
 */
export function shareOut(amount: number, weights: readonly number[]): number[] {
  let amountLeft = amount;
  let weightLeft = sumOf(weights, (weight) => weight);
  return weights.map((weight) => {
    const share = weight === 0 ? 0 : scale(amountLeft, weight, weightLeft);
    amountLeft -= share;
    weightLeft -= weight;
    return share;
  });
}
