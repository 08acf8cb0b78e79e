import type { Bookmark, Pass, View } from './cursor';
import { ROWS_PER_READ, USUAL_ROWS_PER_JOB, type Filling, type Reached } from './filling';
import { parcelsOf } from './jobParcels';
import { departedJobs, nextJobs } from './placements';
import { addSharedRows } from './sharedRows';

const MIN_JOBS_PER_READ = 12;
/** A small first page grows up to this to hold all of today. */
const TODAY_ROWS = 5000;
const DAY_MS = 24 * 3_600_000;

type Step = (filling: Filling, after: Bookmark | null, today: number) => Promise<Reached>;

export function newPass(held: View | null, today: number, chained = false): Pass {
  const since = held && { version: held.version, window: held.window };
  return { since, today, reached: null, chained };
}

/** Jobs with news, going away from today into the future or the past. */
function jobsStep(direction: 'asc' | 'desc'): Step {
  return async ({ move, page, pause }, from, today) => {
    const tomorrow = new Date(today + DAY_MS).toISOString();
    let after = from ?? [new Date(today).toISOString(), ''];
    for (;;) {
      if (page.jobCount === move.onlyJobIds?.length) return { after, isDone: true };
      const rowsPerJob =
        page.jobCount > 0 ? Math.max(1, page.size.rows / page.jobCount) : USUAL_ROWS_PER_JOB;
      const rowsToRead = Math.min(ROWS_PER_READ, page.roomInRows);
      const limit = Math.max(MIN_JOBS_PER_READ, Math.ceil(rowsToRead / rowsPerJob));
      const jobs = await nextJobs(move, direction, after, limit);
      const parcelOf = await parcelsOf(
        move,
        jobs.filter(({ takenAway }) => !takenAway),
      );
      for (const job of jobs) {
        const isToday = direction === 'asc' && job.startsAt < tomorrow;
        const mostRows = Math.max(page.limit.rows, isToday ? TODAY_ROWS : 0);
        if (job.takenAway) page.departures.push({ jobId: job.jobId, reassigned: 1, movedTo: null });
        else if (!page.addJob(parcelOf(job), mostRows)) return { after, isDone: false };
        after = [job.endsAt, job.jobId];
      }
      if (jobs.length < limit) return { after, isDone: true };
      await pause();
    }
  };
}

const people: Step = (filling, after) => addSharedRows(filling, 'users', after);
const comingJobs = jobsStep('asc');
const pastJobs = jobsStep('desc');

/** What a phone needs soonest comes first. */
const STEPS = [people, comingJobs, pastJobs];

/** Adds as much of a pass as fits. Returns what is left of it, if anything is. */
export async function advancePass(filling: Filling, pass: Pass): Promise<Pass | undefined> {
  if (!pass.reached) filling.page.departures = await departedJobs(filling.move);
  let reached = pass.reached ?? { step: 0, after: null };
  for (const takeStep of STEPS.slice(reached.step)) {
    const { after, isDone } = await takeStep(filling, reached.after, pass.today);
    if (!isDone) return { ...pass, reached: { ...reached, after } };
    reached = { step: reached.step + 1, after: null };
  }
  return undefined;
}
