import type { Intent } from '@field-service/domain';
import type { StoredUpload } from '../files/storedUpload';
import { withDependents } from '../queue/remedies';
import { ACCOUNT_SCOPE, FAULTS_TO_SHOW } from '../db/storedChange';
import type { ChangeSummary, StoredChange } from '../db/storedChange';
import { column, LIST, list, type Query, type Reader } from '../db/db';
import type { SqlValue } from '../ports';
import { packedRows } from '../db/packed';

const RECENTLY_SENT = 30;

/* Conditions on `changes LEFT JOIN uploads`. A photo's record and its file count as one item. */
export const UNSENT = "(changes.state <> 'done' OR uploads.state <> 'done')";
const RECORD_NEEDS_ATTENTION = `(changes.discardOf IS NULL AND (changes.state = 'failed'
  OR changes.hold IS 'retry' OR (changes.hold IS 'fault' AND changes.faults >= ${FAULTS_TO_SHOW})))`;
export const NEEDS_ATTENTION = `(${RECORD_NEEDS_ATTENTION} OR uploads.stuck IS 1)`;
/** The same set as `UNSENT`, in brief. Records come from their index alone, with no row read. */
export const UNSENT_IN_BRIEF = `(SELECT seq, scope, hold, discardOf, ${RECORD_NEEDS_ATTENTION} AS needy
    FROM changes WHERE state <> 'done'
  UNION ALL SELECT seq, scope, NULL, NULL, stuck FROM uploads CROSS JOIN changes ON changes.id = changeId
    WHERE uploads.state <> 'done' AND changes.state = 'done')`;
const ALL_UNSENT = `changes.seq IN (SELECT seq FROM ${UNSENT_IN_BRIEF})`;
const WITH_UPLOADS = 'changes LEFT JOIN uploads ON changeId = changes.id';

export interface QueueItem extends Omit<ChangeSummary, 'kind'> {
  intent: Intent;
  jobId: string | null;
  at: string;
  /** `file` once the record is at the server and only its image is still to go. */
  stage: 'record' | 'file';
  /** How much of its image the server holds. */
  sentBytes: number;
  /** How much of its image the server has, from 0 to 1. */
  sentFraction: number;
  /** Whether it is on its way just now is in the status: `sendingIds` and `uploadingIds`. */
  state: 'queued' | 'failed' | 'done';
  /** It will not, or may not, go without the user. */
  needsAttention: boolean;
  attempts: number;
  /** The code is the API's, a `FailureKind`, `unanswered` or `fileLost`. The text is English. */
  error: { code: string; message: string } | null;
  /**
   * `retry`: only when the user asks. A number: after a wait of its own, on the device's clock.
   * `worker`: with the worker's next run, or behind a change that it depends on.
   */
  nextTry: 'retry' | 'worker' | number;
  canDiscard: boolean;
  /** The user has discarded it, and the server has yet to agree. */
  isDiscarding: boolean;
  /** A dispatcher has marked its refusal as resolved. */
  isResolved: boolean;
  outcome: StoredChange['outcome'];
  doneAt: string | null;
}

type Joined = StoredChange & { needsAttention: number; upload: string };

function toItem(change: Joined): QueueItem {
  const { kind, ...summary } = JSON.parse(change.summary) as ChangeSummary;
  const upload = JSON.parse(change.upload) as StoredUpload | { state: null };
  const file = change.state === 'done' && upload.state && upload.state !== 'done' ? upload : null;
  const { attempts, errorCode, error, nextTryMs } = file ?? change;
  const { id, entityId } = change;
  const payload = JSON.parse(change.payload) as { bytes?: number };
  const isDiscarding = change.discardOf !== null;
  return {
    ...summary,
    intent: { kind, id, entityId, payload } as Intent,
    jobId: change.scope === ACCOUNT_SCOPE ? null : change.scope,
    at: change.at,
    sentFraction: (file?.sentBytes ?? 0) / (payload.bytes ?? 1),
    stage: file ? 'file' : 'record',
    sentBytes: file?.sentBytes ?? 0,
    state: file ? (file.state === 'failed' ? 'failed' : 'queued') : change.state,
    needsAttention: change.needsAttention === 1,
    attempts,
    error: errorCode === null ? null : { code: errorCode, message: error ?? '' },
    nextTry: change.hold === 'refused' ? 'retry' : (nextTryMs ?? 'worker'),
    canDiscard: (file ? file.stuck : change.discardable) === 1 && !isDiscarding,
    isDiscarding,
    isResolved: change.resolved === 1,
    outcome: change.outcome,
    doneAt: change.doneAt,
  };
}

export async function selectItems(db: Reader, clauses: string, params: readonly SqlValue[] = []) {
  const changes = await db.all<Joined>(
    `SELECT changes.*, ${NEEDS_ATTENTION} AS needsAttention, json_object('state', uploads.state,
       'attempts', uploads.attempts, 'nextTryMs', uploads.nextTryMs, 'stuck', stuck,
       'sentBytes', sentBytes,
       'errorCode', uploads.errorCode, 'error', uploads.error, 'sentBytes', sentBytes) AS upload
     FROM ${WITH_UPLOADS} ${clauses}`,
    params,
  );
  return changes.map(toItem);
}

export interface QueueCounts {
  /** All that is unsent, the other two counts included. */
  waiting: number;
  needAttention: number;
  /** These wait for the server to be updated. */
  outdated: number;
}

/** Pings are never counted. Topic: `queue`. */
export const queueCounts: Query<QueueCounts> = async (db) => {
  const [counts] = await packedRows<QueueCounts>(
    db,
    ['waiting', 'needAttention', 'outdated'],
    `SELECT count(*) AS waiting, count(*) FILTER (WHERE needy) AS needAttention,
       count(*) FILTER (WHERE hold = 'outdated' OR (discardOf IS NOT NULL AND ?)) AS outdated
     FROM ${UNSENT_IN_BRIEF}`,
    [Number(db.state.serverSpeech === '')],
  );
  return counts ?? { waiting: 0, needAttention: 0, outdated: 0 };
};

/** What needs the user first, then the rest in sending order. Topic: `queue`. */
export function unsentItems(limit = -1): Query<QueueItem[]> {
  return (db) =>
    selectItems(db, `WHERE ${ALL_UNSENT} ORDER BY needsAttention DESC, seq LIMIT ?`, [limit]);
}

/** Newest first. Topic: `queue`. */
export const recentlySent: Query<QueueItem[]> = (db) =>
  selectItems(db, `WHERE ${UNSENT} IS NOT 1 ORDER BY seq DESC LIMIT ${RECENTLY_SENT}`);

/** The other changes that discarding this one would take with it. */
export function discardPreview(changeId: string): Query<QueueItem[]> {
  return async (db) => {
    const [first, ...dependents] = await withDependents(db, changeId);
    const seqs = first?.state === 'done' ? [] : dependents.map(({ seq }) => seq);
    return selectItems(db, `WHERE seq IN ${LIST} ORDER BY seq`, [list(seqs)]);
  };
}

/** What has become of a Discard. Topic: `queue`. */
export function discardOutcome(changeId: string): Query<'waiting' | 'discarded' | 'tooLate'> {
  return async (db) => {
    const [state] = await column(db, 'SELECT state FROM changes WHERE id = ?', [changeId]);
    if (state === undefined) return 'discarded';
    return state === 'done' ? 'tooLate' : 'waiting';
  };
}

/** Changes that had applied before their Discard, until the user has read so. Topic: `notices`. */
export const lateDiscards: Query<QueueItem[]> = (db) =>
  selectItems(db, 'WHERE tooLate = 1 ORDER BY seq');

export interface SyncBadge {
  state: 'waiting' | 'failed' | 'discarding';
  changeId: string;
  /** The change was refused, so correcting its row means discarding it and reopening its form. */
  canDiscard: boolean;
}

/** For each row of a job that an unsent change or file wrote, the job's own row included. */
export async function syncBadges(db: Reader, jobId: string): Promise<Record<string, SyncBadge>> {
  const changes = await packedRows<
    Pick<Joined, 'id' | 'rowIds' | 'discardable'> & Pick<SyncBadge, 'state'>
  >(
    db,
    ['id', 'rowIds', 'discardable', 'state'],
    `SELECT changes.id, rowIds, discardable, CASE WHEN ${NEEDS_ATTENTION} THEN 'failed'
       WHEN discardOf IS NULL THEN 'waiting' ELSE 'discarding' END AS state
     FROM ${WITH_UPLOADS} WHERE scope = ? AND ${UNSENT} ORDER BY ${NEEDS_ATTENTION}, seq DESC`,
    [jobId],
  );
  const badges: Record<string, SyncBadge> = {};
  for (const { id, rowIds, discardable, state } of changes) {
    for (const rowId of JSON.parse(rowIds) as string[]) {
      badges[rowId] = { state, changeId: id, canDiscard: discardable === 1 };
    }
  }
  return badges;
}
