/** Faults that the simulation must find. Each replaces `right` with `wrong` in one source file. */
export const PLANTED_FAULTS = {
  'a change is discarded though it has applied': {
    file: 'packages/sync/src/queue/outcomes.ts',
    right: "else if (result.outcome !== 'refused')",
    wrong: "else if (result.outcome !== 'refused' && change.discardOf === null)",
  },
  'a change stays discardable in flight': {
    file: 'packages/sync/src/queue/remedies.ts',
    right: '  touchQueue(tx, doomed);',
    wrong: '  await takeBack(tx, doomed.map(({ id }) => id));',
    imports: "import { takeBack } from './takeBack';",
  },
  'anyone may write to any job': {
    file: 'server/src/changes/batch.ts',
    right: 'ownJobs.has(job.id)',
    wrong: 'true',
  },
  "the feed's cursor skips": {
    file: 'server/src/office/feed.ts',
    right: 'await arrivalAt(db, companyId, cursor)',
    wrong: '(await arrivalAt(db, companyId, cursor)) + 2 ** 22',
  },
  'work is kept for 7 days': {
    file: 'packages/sync/src/worker/housekeeping.ts',
    right: 'KEPT_MS = 30',
    wrong: 'KEPT_MS = 7',
  },
  'marks are dropped': {
    file: 'packages/sync/src/engine/exchange.ts',
    right: 'await call(marks)',
    wrong: 'await call([])',
  },
  'a change is confirmed early': {
    file: 'packages/sync/src/queue/outcomes.ts',
    right: "SET state = 'done',",
    wrong: "SET state = 'done', confirmed = 1,",
  },
  'a repeat is not recognised': {
    file: 'server/src/changes/batch.ts',
    right: 'batch.answers.toRepeat(arrival)',
    wrong: 'null',
  },
  "a payment booked back by its export's id counts twice": {
    file: 'server/src/changes/bookedBack.ts',
    right: 'made.get(id) ?? id',
    wrong: 'id',
  },
  'a payment booked back in capitals counts twice': {
    file: 'server/src/changes/bookedBack.ts',
    right: 'record.ref.toLowerCase()',
    wrong: 'record.ref',
  },
  'a finished job is reopened from the field': {
    file: 'packages/domain/src/status/contest.ts',
    right: 'ruling && isFinished(ruling.status)',
    wrong: 'false',
  },
  'stock is taken again after a restore': {
    file: 'server/src/changes/stock.ts',
    right: 'if (isCounted)',
    wrong: 'if (false)',
  },
  'the last serial to arrive stands': {
    file: 'packages/domain/src/changes/kinds/setSerials.ts',
    right: 'overwrites: true',
    wrong: 'overwrites: false',
  },
  "work sent again is refused by today's rights": {
    file: 'server/src/changes/admit.ts',
    right: '!isBeforeRestore',
    wrong: 'true',
  },
  'a fast server clock purges kept work': {
    file: 'packages/sync/src/worker/housekeeping.ts',
    right: 'Math.min(',
    wrong: 'Math.max(',
  },
};
