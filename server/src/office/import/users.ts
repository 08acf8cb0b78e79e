import { endSignIns, passwordHashOf } from '../../accounts/signIns';
import type { Services } from '../../services';
import { officeIds, requireCompany } from '../../storage/records';
import { recordSchemas } from './schemas';
import { load, putIfChanged, type Chunk } from './step';

/** By user id, the hash of each password that differs from the stored one. */
export type NewPasswords = ReadonlyMap<string, string>;

/** Hashing is slow by design, so it is done before the company is locked. */
export async function hashNewPasswords(
  { storage, passwords }: Services,
  companyId: string,
  users: readonly unknown[],
): Promise<NewPasswords> {
  const company = await storage.read((db) => requireCompany(db, companyId));
  const hashes = new Map<string, string>();
  for (const raw of users) {
    const { data: user } = recordSchemas.users.safeParse(raw);
    if (!user?.password) continue;
    const id = officeIds.user(company, user.username);
    const stored = await storage.read((db) => passwordHashOf(db, companyId, id));
    if (stored && (await passwords.verify(stored, user.password))) continue;
    hashes.set(id, await passwords.hash(user.password));
  }
  return hashes;
}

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
      await db.upsert('passwords', [{ companyId, userId: id, hash }], {
        key: ['companyId', 'userId'],
        update: () => true,
      });
    }
    chunk.count(hash && tally === 'unchanged' ? 'updated' : tally);
  }
}
