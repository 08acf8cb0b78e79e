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
};
