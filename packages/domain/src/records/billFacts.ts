import type { BillTo } from './choices';

export interface DiscountFacts {
  percent: number | null;
  amount: number | null;
  billTo: BillTo;
  /** Null on a customer's copy. */
  reason: string | null;
  /** Why it replaces an earlier discount, when it does. */
  correctionReason: string | null;
}

export interface VisitFacts {
  userId: string;
  startedAt: string;
  endedAt: string | null;
  removed: boolean;
}

export type BillFacts =
  { kind: 'discount'; detail: DiscountFacts } | { kind: 'visit'; detail: VisitFacts };
