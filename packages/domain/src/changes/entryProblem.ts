import type { JobStatus } from '../records/choices';
import type { DeliveryGaps } from '../status/deliveryGaps';
import type { BillProblem } from './billing/billProblem';

export type EntryProblem =
  | { kind: 'paymentsDisabled' }
  | { kind: 'overBalance'; balance: number }
  | { kind: 'discountTooLarge'; charges: number }
  | { kind: 'discountLeftOver' }
  | BillProblem
  | { kind: 'duplicateSerial'; serial: string }
  | { kind: 'deliveryIncomplete'; gaps: DeliveryGaps }
  | { kind: 'statusChanged'; status: JobStatus }
  | { kind: 'tooManyPhotos'; max: number }
  | { kind: 'alreadyAccepted' }
  | { kind: 'alreadyVoid' };

/**
 * A check that only the phone makes, as the user saves. The server never repeats it: by the time
 * that a change arrives it is a fact, even if the office has changed the job since.
 */
export class EntryRefusal extends Error {
  override readonly name = 'EntryRefusal';

  constructor(readonly problem: EntryProblem) {
    super(problem.kind);
  }
}
