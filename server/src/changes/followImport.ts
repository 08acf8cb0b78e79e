import {
  derivedId,
  followUp,
  FOLLOW_UP_TABLES,
  isFollowed,
  settleBalances,
  type Edit,
} from '@field-service/domain';
import { appendToFeed } from '../office/feed';
import type { Chunk } from '../office/import/step';
import { selectRecords } from '../storage/records';
import { rowEvents } from './feedEvents';
import { Flags } from './flags';

/** By job, what the import wrote that a rule may follow. A new job has no field work to follow. */
function editsOfKnownJobs({ rows }: Chunk<'jobs'>): Map<string, Edit[]> {
  const newJobs = new Set(
    rows.written('jobs').flatMap(({ row, before }) => (before ? [] : row.id)),
  );
  const byJob = new Map<string, Edit[]>();
  for (const table of rows.writtenTables().filter(isFollowed)) {
    for (const { row, before } of rows.written(table)) {
      const jobId = ('jobId' in row && row.jobId) || row.id;
      if (newJobs.has(jobId)) continue;
      if (!byJob.has(jobId)) byJob.set(jobId, []);
      byJob.get(jobId)?.push({ table, row, before } as Edit);
    }
  }
  return byJob;
}

/** Runs the follow-up rules over the jobs that an import has changed, and feeds what they write. */
export async function followImport(chunk: Chunk<'jobs'>): Promise<void> {
  const { commit, rows } = chunk;
  const { db, company, now } = commit;
  const edited = editsOfKnownJobs(chunk);
  if (edited.size === 0) return;
  for (const table of FOLLOW_UP_TABLES) {
    const stored = await selectRecords(db, company.id, table, {
      by: 'jobId',
      values: edited.keys(),
    });
    for (const row of stored) if (!rows.get(table, row.id)) rows.hold(table, row);
  }

  const flags = new Flags();
  const events = [...edited].flatMap(([jobId, edits]) => {
    const id = derivedId(commit.mark.token, jobId);
    const occasion = { jobId, authorId: null, at: now, currency: company.currency };
    const followed = followUp(rows, { id, occasion, company, onServer: true, now }, edits);
    flags.add(followed);
    const jobNumber = rows.get('jobs', jobId)?.number ?? null;
    return rowEvents(
      rows,
      { id, jobNumber, username: '', at: now, receivedAt: now, rescued: false },
      followed.edits,
    );
  });
  flags.add(settleBalances(rows, company.currency, now));
  await appendToFeed(commit, events);
  await flags.store(commit, null);
}
