import type { Purchaser } from './choices';

/** How a cost was bought. None of it is for the customer. */
export interface Purchase {
  /** The tax within the price that was typed, or null when that price had none. */
  tax: number | null;
  paidBy: Purchaser;
  supplier: string | null;
  /** The attachment that holds the till receipt. */
  receiptId: string | null;
}
