import { endSignIns } from '../../accounts/signIns';
import { officeIds } from '../../storage/records';
import { storePassword, type NewPasswords } from './passwords';
import { load, putIfChanged, type Chunk } from './step';

export async function importUsers(
  chunk: Chunk<'users'>,
  newPasswords: NewPasswords,
): Promise<void> {
  const { entries, commit, rows, issues } = chunk;
  const { db, company } = commit;
  const companyId = company.id;
  await load(
    chunk,
    'users',
    'id',
    entries.map(({ record }) => officeIds.user(company, record.username)),
  );
  for (const { record, path } of entries) {
    const id = officeIds.user(company, record.username);
    const known = rows.get('users', id);
    const needed = issues.complete(path, {
      displayName: record.displayName ?? known?.displayName,
      role: record.role ?? known?.role,
    });
    if (!needed) continue;
    const active = record.active ?? known?.active ?? true;
    const fresh = { id, companyId, username: record.username, trackingEnabled: false };
    const tally = putIfChanged(rows, 'users', { ...fresh, ...known, ...needed, active });
    const hash = newPasswords.get(id);
    if (known && (hash || !active)) await endSignIns(db, companyId, id);
    if (hash) {
      await storePassword(db, { companyId, userId: id }, hash);
    }
    chunk.count(hash && tally === 'unchanged' ? 'updated' : tally);
  }
}
