import type { JobRule } from '../rule';
import { discountsFollow, largeDiscount } from './discountsFollow';
import { totalMoved } from './totalMoved';

/** Every follow-up rule. They run in this order, and each sees what those before it wrote. */
export const rules: readonly JobRule[] = [discountsFollow, largeDiscount, totalMoved];
