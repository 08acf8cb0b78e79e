import { Refusal, type ChangeResult, type ChangesReply } from '@field-service/domain';
import { hasRefusalOf, recordRefusals, type RefusedChange } from '../office/attention';
import type { Services } from '../services';
import { inCommit, type Commit } from '../storage/commit';
import { formatMark, parseMarks, requireMarks } from '../storage/marks';
import { refusedResult } from './answers';
import {
  orRefusal,
  receive,
  refusedCopy,
  type Arrival,
  type Author,
  type RawChange,
} from './arrival';
import { answer, openBatch, storeBatch, type BatchOptions } from './batch';
import { declined, holdChanges, holdsWorkOf, KeptForDispatcher, releaseChanges } from './heldWork';

/** Nobody at the office has anything to decide about these. */
const UNREMARKED: readonly string[] = ['not_understood', 'discarded'];
const FOLLOWS_UNKNOWN = "It builds on a change that the office's system needs updating for.";

/** The effects, and the answers that make a repeat harmless, go into the one commit. */
export async function applyArrivals(
  commit: Commit,
  author: Author,
  arrivals: readonly Arrival[],
  options: BatchOptions,
): Promise<ChangeResult[]> {
  const ids = arrivals.map(({ raw }) => raw.id);
  const [batch, wasAnyRefused, isAnyHeld] = await Promise.all([
    openBatch(commit, author, arrivals, options),
    hasRefusalOf(commit, ids),
    holdsWorkOf(commit, author),
  ]);
  const kept: { arrival: Arrival; refusal: KeptForDispatcher }[] = [];
  const refused: RefusedChange[] = [];
  const outdatedJobIds = new Set<string | null>();
  const results = arrivals.map((arrival) => {
    const { id } = arrival.raw;
    const result = orRefusal(() => answer(batch, arrival));
    if (!(result instanceof Refusal)) return result;
    const { jobId } = refusedCopy(arrival, result);
    if (result.code === 'not_understood') outdatedJobIds.add(jobId);
    if (result.code === 'missing_dependency' && outdatedJobIds.has(jobId)) {
      return refusedResult(id, new Refusal('not_understood', FOLLOWS_UNKNOWN));
    }
    if (result instanceof KeptForDispatcher) kept.push({ arrival, refusal: result });
    else if (!UNREMARKED.includes(result.code)) {
      // The copy must not take the place of the one that the id's owner may need.
      const copyId = batch.standing.isForeign(id) ? `${id}-${author.userId}` : id;
      refused.push({ ...refusedCopy(arrival, result), id: copyId });
    }
    return refusedResult(id, result);
  });

  const appliedIds = batch.answers.added.map(({ id }) => id);
  await storeBatch(batch);
  if (wasAnyRefused || refused.length > 0)
    await recordRefusals(commit, author.username, refused, appliedIds);
  if (isAnyHeld) await releaseChanges(commit, author, appliedIds);
  const declinedIds = await holdChanges(commit, author, kept);
  return results.map((result) =>
    declinedIds.has(result.id) ? refusedResult(result.id, declined()) : result,
  );
}

/** One transaction for a phone's request, which is answered only if the server knows its marks. */
export function answerPhone(
  services: Services,
  { companyId }: Author,
  mark: string | null | undefined,
  work: (commit: Commit) => Promise<ChangeResult[]>,
): Promise<ChangesReply> {
  const marks = parseMarks(mark);
  const answerAll = async (commit: Commit) => {
    await requireMarks(commit.db, companyId, marks);
    return { serverTime: commit.now, mark: formatMark(commit.mark), results: await work(commit) };
  };
  return inCommit(services, companyId, answerAll, { isRoutine: true });
}

export function applyBatch(
  services: Services,
  author: Author,
  request: { mark?: string | null | undefined; changes: readonly RawChange[] },
  options: BatchOptions = {},
): Promise<ChangesReply> {
  const arrivals = request.changes.map((raw) => receive(raw, author.userId));
  return answerPhone(services, author, request.mark, (commit) =>
    applyArrivals(commit, author, arrivals, options),
  );
}
