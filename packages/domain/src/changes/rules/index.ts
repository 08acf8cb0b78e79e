import type { JobRule } from '../rule';
import { rebooking, reopening, workAfterFailure } from './attempts';
import { discountsFollow, largeDiscount } from './discountsFollow';
import { serialMissing, serialRepeated, serialsFitLines } from './serials';
import { changedAfterSigning } from './signing';
import { totalMoved } from './totalMoved';

/** Every follow-up rule. They run in this order, and each sees what those before it wrote. */
export const rules: readonly JobRule[] = [
  rebooking,
  reopening,
  serialsFitLines,
  discountsFollow,
  largeDiscount,
  totalMoved,
  changedAfterSigning,
  serialMissing,
  serialRepeated,
  workAfterFailure,
];
