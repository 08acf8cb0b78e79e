import type { Commit } from '../storage/commit';

/** After a restore any phone may hold work that the server has lost, until it has synced again. */
export async function awaitDevices({ db, company, now }: Commit): Promise<void> {
  await db.query
    .updateTable('devices')
    .set({ awaitedSince: now })
    .where('companyId', '=', company.id)
    .execute();
}
