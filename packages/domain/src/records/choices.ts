export const ROLES = ['driver', 'engineer', 'dispatcher'] as const;
export const JOB_TYPES = ['delivery', 'fieldCall', 'serviceJob'] as const;
export const JOB_STATUSES = [
  'scheduled',
  'enRoute',
  'onSite',
  'awaitingParts',
  'completed',
  'delivered',
  'failed',
  'cancelled',
] as const;
export const BILL_TO = ['customer', 'warranty', 'goodwill'] as const;
export const LINE_KINDS = ['cost', 'charge'] as const;
export const CATEGORIES = ['callOut', 'labour', 'part', 'travel', 'discount', 'other'] as const;
export const UNITS = ['each', 'hour', 'mile', 'km'] as const;
export const PURCHASERS = ['shop', 'engineer'] as const;
export const PAYMENT_METHODS = ['cash', 'card', 'cheque', 'transfer'] as const;
export const PART_TARGETS = ['job', 'existingOrder', 'newOrder'] as const;
export const ATTACHMENT_KINDS = ['photo', 'signature', 'document'] as const;
export const ATTENTION_KINDS = [
  'refused_change',
  'conflict',
  'overpaid',
  'total_moved',
  'large_discount',
  'over_refunded',
  'work_after_reassignment',
  'work_after_cancellation',
  'payment_while_disabled',
  'payment_voided',
  'negative_stock',
  'phone_silent',
  'disabled_with_work',
  'restored',
  'held_work',
  'accepted_work',
  'rescued_work',
  'changed_after_signing',
  'serial_missing',
  'serial_repeated',
  'serial_without_unit',
  'job_failed',
  'work_after_failure',
] as const;

export type Role = (typeof ROLES)[number];
export type JobType = (typeof JOB_TYPES)[number];
export type JobStatus = (typeof JOB_STATUSES)[number];
export type BillTo = (typeof BILL_TO)[number];
export type LineKind = (typeof LINE_KINDS)[number];
export type Category = (typeof CATEGORIES)[number];
export type Unit = (typeof UNITS)[number];
export type Purchaser = (typeof PURCHASERS)[number];
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];
export type PartTarget = (typeof PART_TARGETS)[number];
export type AttachmentKind = (typeof ATTACHMENT_KINDS)[number];
export type AttentionKind = (typeof ATTENTION_KINDS)[number];
