import { z } from 'zod';
import { Refusal } from '../../errors';
import { entryIds, historyEntry } from '../../history/entries';
import { lengthMs, MAX_VISIT_HOURS, standingTime } from '../../pricing/visits';
import { fields } from '../../records/fields';
import type { SubjectFacts } from '../../records/historyFacts';
import type { VisitTime } from '../../records/tables';
import { conflictWrite } from '../billing/conflict';
import { jobChange, type Effect } from '../kind';
import { write } from '../rowSet';

const MINUTE_MS = 60_000;
/** People write down when they expect to leave, as they finish the bill. */
const LEEWAY_MS = 30 * MINUTE_MS;

const payload = z
  .object({
    jobId: fields.label,
    /** The On site entry that began the visit, or for one that is added, its first record's id. */
    visitId: fields.label,
    userId: fields.label,
    startedAt: fields.instant,
    endedAt: fields.instant.nullable(),
    removed: z.boolean().nullish(),
    replacesId: fields.label.nullish(),
  })
  .refine(
    ({ startedAt, endedAt }) => {
      const ms = endedAt === null ? 1 : lengthMs(startedAt, endedAt);
      return ms > 0 && ms <= MAX_VISIT_HOURS * 60 * MINUTE_MS;
    },
    { path: ['endedAt'], error: `must be after the start, by at most ${MAX_VISIT_HOURS} hours` },
  );

function factsOf({ startedAt, endedAt, createdAt }: VisitTime): SubjectFacts {
  const minutes = Math.round(lengthMs(startedAt, endedAt ?? createdAt) / MINUTE_MS);
  return { of: 'visit', description: startedAt, amount: null, minutes };
}

const sideOf = (time: VisitTime) => ({
  userId: time.authorId,
  set: time.removed ? null : factsOf(time),
});

/** Adds a visit, or corrects or removes one. Each record stays, so they are their own trail. */
export const setVisit = jobChange({
  entity: 'visitTime',
  op: 'create',
  table: 'visitTimes',
  isOrderFree: true,
  payload,
  reads: ({ userId }) => [{ table: 'users', id: userId }],
  jobTables: ['visitTimes'],
  checkEntry: ({ payload: { startedAt, endedAt }, at }) =>
    lengthMs(at, endedAt ?? startedAt) > LEEWAY_MS ? { kind: 'visitInFuture' } : null,
  apply(step): Effect {
    const { entityId: id, job, rows } = step;
    const { visitId, userId, startedAt, endedAt, replacesId = null } = step.payload;
    if (!rows.get('users', userId)) throw new Refusal('not_found', 'There is no such person.');
    const detail = { userId, startedAt, endedAt, removed: step.payload.removed ?? false };
    const origin = { authorId: step.actor.id, createdAt: step.at, replacesId };
    const own: VisitTime = { id, jobId: job.id, visitId, ...detail, ...origin };
    const entry = historyEntry(entryIds.ofRow('visitTimes', id), visitId, step.occasion, {
      kind: 'visit',
      detail,
    });
    const writes = [write('visitTimes', own), write('history', entry)];

    const earlier = rows.ofJob('visitTimes', job.id);
    const other = standingTime(visitId, earlier);
    if (!other || other.id === replacesId || other.authorId === own.authorId) return { writes };
    const isOverruled = standingTime(visitId, [...earlier, own]) !== own;
    const [stands, lost] = isOverruled ? [other, own] : [own, other];
    writes.push(
      conflictWrite(step, visitId, factsOf(lost), {
        stands: sideOf(stands),
        overruled: sideOf(lost),
      }),
    );
    return isOverruled ? { writes, conflict: true, server: other } : { writes };
  },
});
