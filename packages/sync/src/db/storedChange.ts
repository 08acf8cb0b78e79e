import type { Change, ChangeName, ChangeOp, HistoryFacts, RowRef } from '@field-service/domain';

/** The scope of changes that belong to no job. Any other scope is a job's id. */
export const ACCOUNT_SCOPE = '';
/** After this many 500s of its own, a change shows its error and may be discarded. */
export const FAULTS_TO_SHOW = 3;

/** Why a change waits apart from the rest. */
export type Hold =
  /** Refused by name. It waits for Retry. */
  | 'refused'
  /** Refused for want of something that may still arrive. It holds nothing back. */
  | 'awaiting'
  /** Its whole request was refused, or the reply left it out. */
  | 'unanswered'
  /** It drew a 500 or a 413 on its own, so it travels alone. */
  | 'fault';

/** What and whose, as they were at the save: the job may have left the phone since. */
export interface ChangeSummary {
  kind: ChangeName;
  jobNumber: string | null;
  customerName: string | null;
  /** The facts of the history entry that the change made, if it made one. */
  facts: HistoryFacts | null;
}

/** A PendingChange. `sending` is never stored, so after a kill there is none to reset. */
export interface StoredChange {
  seq: number;
  id: string;
  entity: string;
  entityId: string;
  op: ChangeOp;
  at: string;
  /** JSON, like `needs` (row keys), `rowIds` (the rows that it wrote) and `summary`. */
  payload: string;
  scope: string;
  /** The key of the row that it makes or alters. */
  target: string;
  needs: string;
  rowIds: string;
  summary: string;
  partId: string | null;
  partQty: number | null;
  state: 'queued' | 'failed' | 'done';
  attempts: number;
  faults: number;
  hold: Hold | null;
  nextTryMs: number | null;
  errorCode: string | null;
  error: string | null;
  /** 1 only while it is known not to have landed. */
  discardable: number;
  outcome: 'accepted' | 'conflict' | null;
  doneAt: string | null;
  /** Which batch's answer made it done. */
  answer: number | null;
  /** 1 once a download that began after that answer has finished. */
  confirmed: number;
}

export type WireColumns = Pick<StoredChange, keyof Change>;
export const WIRE_COLUMNS = 'id, entity, entityId, op, at, payload';

export const SENDING_COLUMNS = [
  'seq',
  'id',
  'entity',
  'entityId',
  'op',
  'at',
  'payload',
  'scope',
  'target',
  'needs',
  'hold',
  'faults',
  'nextTryMs',
  'discardable',
] as const;
/** As much of a change as it takes to send it and to record the answer. */
export type Unsent = Pick<StoredChange, (typeof SENDING_COLUMNS)[number]>;

export function toWire({ id, entity, entityId, op, at, payload }: WireColumns): Change {
  return { id, entity, entityId, op, at, payload: JSON.parse(payload) as object };
}

export const rowKey = ({ table, id }: RowRef): string => `${table} ${id}`;
export const needsKeys = ({ needs }: Pick<StoredChange, 'needs'>) => JSON.parse(needs) as string[];
