import { percentOf } from '../money/arithmetic';

/** A price from a cost. Both are without tax. */
export const markedUp = (cost: number, markupPercent: number): number =>
  cost + percentOf(cost, markupPercent);
