import type { JobRule } from '../rule';

/** Every follow-up rule. They run in this order, and each sees what those before it wrote. */
export const rules: readonly JobRule[] = [];
