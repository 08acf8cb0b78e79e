import {
  carryOut,
  conflictAttention,
  loadServerRows,
  MEMOS,
  Refusal,
  settleBalances,
} from '@field-service/domain';
import type { Applied, ChangeResult, CheckedChange } from '@field-service/domain';
import { appendToFeed, type FeedEvent } from '../office/feed';
import type { Commit } from '../storage/commit';
import { everAssigned } from '../storage/jobPlacements';
import { rowSource } from '../storage/records';
import { admit, type Standing } from './admit';
import { Answers } from './answers';
import type { Arrival, Author } from './arrival';
import { changeEvents } from './feedEvents';
import { Flags } from './flags';
import { claimSeries } from './idSeries';
import { LastSet } from './lastSet';
import { noticeRestore } from './restores';
import { Stock } from './stock';

export interface BatchOptions {
  /** The changes come from a file of unsent work. */
  rescued?: boolean;
  isVouchedFor?: boolean;
  onRepeat?(id: string): void;
}

/** A change that was answered since the last known restore, and is unknown here, shows another. */
function showsRestore({ restores, now }: Commit, { earlier }: CheckedChange): boolean {
  return Boolean(earlier && earlier.at > (restores.lastAt ?? '') && earlier.at <= now);
}

async function standingOf(
  commit: Commit,
  author: Author,
  arrivals: readonly Arrival[],
  fresh: readonly CheckedChange[],
) {
  const { db, company, now } = commit;
  const jobIds = new Set(fresh.map(({ jobId }) => jobId).filter((id) => id !== null));
  const newRowIds = fresh.filter(({ op }) => op === 'create').map(({ entityId }) => entityId);
  const [ownJobs, isForeign] = await Promise.all([
    author.role === 'dispatcher' ? jobIds : everAssigned(db, author, jobIds),
    claimSeries(db, author, [...arrivals.map(({ raw }) => raw.id), ...newRowIds]),
  ]);
  return {
    context: {
      actor: { id: author.userId, role: author.role },
      companyId: company.id,
      now,
      purpose: 'server',
      mayTouch: (job) => ownJobs.has(job.id),
    },
    isForeign,
    restoredAt: commit.restores.lastAt,
  } satisfies Partial<Standing>;
}

/** Reads all that one author's changes need, so that each can then be answered in memory. */
export async function openBatch(
  commit: Commit,
  author: Author,
  arrivals: readonly Arrival[],
  options: BatchOptions,
) {
  const { db, company } = commit;
  const answers = await Answers.load(
    db,
    author,
    arrivals.map(({ raw }) => raw.id),
  );
  const fresh = arrivals
    .map(({ checked }) => checked)
    .filter((checked): checked is CheckedChange => !(checked instanceof Refusal))
    .filter(({ id }) => !answers.isFinal(id));
  if (fresh.some((change) => showsRestore(commit, change))) await noticeRestore(commit);
  const [standing, rows] = await Promise.all([
    standingOf(commit, author, arrivals, fresh),
    loadServerRows(rowSource(db, company.id), company, fresh),
  ]);
  return {
    commit,
    author,
    options,
    answers,
    standing: { ...standing, isVouchedFor: options.isVouchedFor ?? false },
    rows,
    lastSet: await LastSet.load(commit, fresh),
    stock: await Stock.load(commit, fresh),
    flags: new Flags(),
    events: [] as FeedEvent[],
  };
}
export type Batch = Awaited<ReturnType<typeof openBatch>>;

function memoOf({ writes, conflict }: Applied): string | undefined {
  if (conflict) return undefined;
  if (writes.length === 0) return MEMOS.idle;
  return conflictAttention(writes).length > 0 ? MEMOS.clashed : undefined;
}

/** Applies one change to the batch's rows, unless it is a repeat. Throws a refusal. */
export function answer(batch: Batch, arrival: Arrival): ChangeResult {
  const { rows, commit, author, options } = batch;
  const { checked, hash } = arrival;
  const repeated = batch.answers.toRepeat(arrival);
  if (repeated) {
    options.onRepeat?.(repeated.id);
    return repeated;
  }
  if (checked instanceof Refusal) throw checked;

  const change = checked.at > commit.now ? { ...checked, at: commit.now } : checked;
  const applied = carryOut(rows, batch.lastSet.inOrder(admit(rows, change, batch.standing)));
  const stock = applied.stockMove && batch.stock.move(rows, change, applied.stockMove);
  const attention = applied.attention.filter(
    ({ kind }) => kind !== 'negative_stock' || stock?.hasMoved,
  );
  batch.flags.add({ attention, settled: applied.settled });

  const { id, at, jobId } = change;
  const jobNumber = rows.get('jobs', jobId ?? '')?.number ?? null;
  const origin = {
    id,
    at,
    jobNumber,
    username: author.username,
    receivedAt: commit.now,
    rescued: options.rescued ?? false,
  };
  batch.events.push(...changeEvents(rows, origin, change, applied));

  const memo = stock ? stock.memo : memoOf(applied);
  const result = applied.conflict
    ? ({ id, outcome: 'conflict', server: applied.server ?? {}, memo } as const)
    : ({ id, outcome: 'accepted', server: applied.server, memo } as const);
  batch.answers.add(change, hash, result);
  return result;
}

export async function storeBatch(batch: Batch): Promise<void> {
  const { commit, rows, flags } = batch;
  flags.add(settleBalances(rows, commit.company.currency, commit.now));
  await commit.save(rows);
  await batch.answers.store(commit.db);
  await batch.lastSet.store();
  await batch.stock.store();
  await appendToFeed(commit, batch.events);
  await flags.store(commit, batch.author.username);
}
