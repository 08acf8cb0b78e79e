import { awaitDevices } from '../devices/awaited';
import type { Services } from '../services';
import { inBulkCommit, inCommit, type Commit } from '../storage/commit';
import type { LostMark } from '../storage/marks';

/** From here on, work that is older than now may have been accepted once and lost. */
export async function noticeRestore(
  commit: Commit,
  restoresBefore = commit.restores.count,
): Promise<void> {
  const { db, company, now } = commit;
  commit.restores = { count: restoresBefore + 1, lastAt: now };
  await db.query
    .updateTable('counters')
    .set({ restores: commit.restores.count, restoredAt: now })
    .where('companyId', '=', company.id)
    .execute();
  await awaitDevices(commit);
}

/** Every phone brings a lost mark, but only one that was made since the last restore is news. */
export function noticeLostMark(
  services: Services,
  companyId: string,
  { restoresBefore }: LostMark,
) {
  return inCommit(services, companyId, async (commit) => {
    if (restoresBefore >= commit.restores.count) await noticeRestore(commit, restoresBefore);
  });
}

/** For a restore that is known before any phone calls. One whose user is disabled never will. */
export async function announceRestore(services: Services): Promise<void> {
  const companies = await services.storage.read(({ query }) =>
    query.selectFrom('company').select('id').execute(),
  );
  for (const { id } of companies)
    await inBulkCommit(services, id, (commit) => noticeRestore(commit));
}
