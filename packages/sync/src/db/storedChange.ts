import type { Change, ChangeName, ChangeOp, HistoryFacts, RowRef } from '@field-service/domain';

/** The scope of changes that belong to no job. Any other scope is a job's id. */
export const ACCOUNT_SCOPE = '';
/** After this many 500s of its own, a change shows its error and may be discarded. */
export const FAULTS_TO_SHOW = 3;

/** Why a change waits apart from the rest. */
export type Hold =
  /** Refused by name. It waits for Retry. */
  | 'refused'
  /** Refused, and put back in line. It keeps its reason until the server answers again. */
  | 'retry'
  /** The server cannot understand it until it is updated. */
  | 'outdated'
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
  /** JSON of the keys of the other rows that it makes, history aside; null when there are none. */
  alsoMakes: string | null;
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
  /** The release of the server that gave the error. */
  refusedBy: string | null;
  /** 1 when a dispatcher has marked its refusal as resolved. */
  resolved: number;
  /** 1 when Discard is on offer. */
  discardable: number;
  /** Set while it is being discarded: its own id, or that of the change that it depends on. */
  discardOf: string | null;
  /** JSON of the draft that it becomes once it is discarded. */
  reopenAs: string | null;
  /** 1 when it turned out to have applied before its Discard, until the user has read that. */
  tooLate: number;
  /** JSON of how the server has answered it, which goes along if it is sent again after a restore. */
  earlier: string | null;
  outcome: 'accepted' | 'conflict' | null;
  doneAt: string | null;
  /** Which batch's answer made it done. */
  answer: number | null;
  /** 1 once a download that began after that answer has finished. */
  confirmed: number;
}

export type WireColumns = Pick<StoredChange, keyof Change | 'earlier'>;
export const WIRE_COLUMNS = 'id, entity, entityId, op, at, payload, earlier';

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
  'alsoMakes',
  'needs',
  'hold',
  'faults',
  'nextTryMs',
  'discardOf',
  'earlier',
] as const;
/** As much of a change as it takes to send it and to record the answer. */
export type Unsent = Pick<StoredChange, (typeof SENDING_COLUMNS)[number]>;

export function toWire({ id, entity, entityId, op, at, payload, earlier }: WireColumns): Change {
  const change = { id, entity, entityId, op, at, payload: JSON.parse(payload) as object };
  return earlier === null
    ? change
    : Object.assign(change, { earlier: JSON.parse(earlier) as never });
}

export const rowKey = ({ table, id }: RowRef): string => `${table} ${id}`;
export const needsKeys = ({ needs }: Pick<StoredChange, 'needs'>) => JSON.parse(needs) as string[];

export type Maker = Pick<StoredChange, 'op' | 'target' | 'alsoMakes'>;

/** The keys of the rows that exist only if the change applies. */
export function madeKeys({ op, target, alsoMakes }: Maker): string[] {
  const others = JSON.parse(alsoMakes ?? '[]') as string[];
  return op === 'create' ? [target, ...others] : others;
}
