import type { EstimateConflict, EstimateFacts } from '../estimates/estimateFacts';
import type { BillFacts } from './billFacts';
import type { BillTo, JobStatus, PartTarget, PaymentMethod } from './choices';

export interface LineFacts {
  description: string;
  quantity: number;
  /** Gross. */
  amount: number;
  billTo: BillTo;
  /** Why it replaces an earlier line, when it does. */
  reason: string | null;
}

/** A voided or corrected row, in brief. */
export interface SubjectFacts {
  of: 'note' | 'charge' | 'cost' | 'discount' | 'part' | 'visit' | 'payment' | 'photo';
  /** A line's description, a payment's method, or the start of a note. */
  description: string;
  amount: number | null;
  percent?: number;
  minutes?: number;
}

/** What two people made of one thing. `set` is null for whoever voided it. */
export type Rivalry = Record<
  'stands' | 'overruled',
  { userId: string | null; set: SubjectFacts | null }
>;

export interface StatusSide {
  status: JobStatus;
  /** Null for the office. */
  userId: string | null;
}

export type ConflictFacts =
  | { about: 'status'; stands: StatusSide; overruled: StatusSide }
  | EstimateConflict
  | ({ about: 'correction'; sides?: Rivalry } & SubjectFacts);

export interface SerialChange {
  unit: number;
  from: string | null;
  /** Empty when the serial was cleared. */
  to: string;
  /** Why the unit does not have it, when it does not. */
  unused?: 'superseded' | 'noUnit';
}

export interface SerialFacts {
  description: string;
  serials: SerialChange[];
  /** Why they were cleared, when nobody asked for it. */
  because?: 'reopened' | 'productChanged';
}

export interface PartFacts {
  code: string;
  description: string;
  qty: number;
  target: PartTarget;
  orderId: string | null;
  /** It was assigned earlier, when its stock moved. */
  isFitting?: true;
}

/** What screens and prints word a history entry from. */
export type HistoryFacts =
  | { kind: 'note'; detail: null }
  | { kind: 'status'; detail: { from: JobStatus; to: JobStatus; reason: string | null } }
  | { kind: 'charge' | 'cost'; detail: LineFacts }
  | BillFacts
  | { kind: 'payment'; detail: { amount: number; method: PaymentMethod; reference: string | null } }
  | { kind: 'part'; detail: PartFacts }
  | { kind: 'photo'; detail: { caption: string | null } }
  | { kind: 'signature'; detail: { signerName: string } }
  | { kind: 'claim'; detail: { from: string | null; to: string | null } }
  | { kind: 'estimate'; detail: EstimateFacts }
  | { kind: 'serial'; detail: SerialFacts }
  | { kind: 'void'; detail: SubjectFacts & { reason: string } }
  | { kind: 'conflict'; detail: ConflictFacts };

export type HistoryKind = HistoryFacts['kind'];
