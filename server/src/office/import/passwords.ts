import { passwordHashOf } from '../../accounts/signIns';
import { liftLockout } from '../../accounts/throttle';
import type { Services } from '../../services';
import type { Db } from '../../storage/db';
import { officeIds, requireCompany } from '../../storage/records';
import { recordSchemas } from './schemas';
import type { ImportOptions } from './step';

/** By user id, the hash of each password that is to be set. */
export type NewPasswords = ReadonlyMap<string, string>;

interface Owner {
  companyId: string;
  userId: string;
}

async function hasHad(
  { storage, passwords }: Services,
  { companyId, userId }: Owner,
  password: string,
) {
  const past = await storage.read(({ query }) =>
    query
      .selectFrom('pastPasswords')
      .select('hash')
      .where('companyId', '=', companyId)
      .where('userId', '=', userId)
      .execute(),
  );
  for (const { hash } of past) if (await passwords.verify(hash, password)) return true;
  return false;
}

/**
 * Hashing is slow by design, so it is done before the company is locked. A password that has since
 * been changed comes from an old file, and is passed over with a note.
 */
export async function hashNewPasswords(
  services: Services,
  companyId: string,
  users: readonly unknown[],
  { allowPastPasswords }: ImportOptions,
): Promise<{ newPasswords: NewPasswords; notes: string[] }> {
  const { storage, passwords } = services;
  const company = await storage.read((db) => requireCompany(db, companyId));
  const newPasswords = new Map<string, string>();
  const notes: string[] = [];
  for (const raw of users) {
    const { username, password } = recordSchemas.users.safeParse(raw).data ?? {};
    if (!username || !password) continue;
    const userId = officeIds.user(company, username);
    const stored = await storage.read((db) => passwordHashOf(db, companyId, userId));
    if (stored && (await passwords.verify(stored, password))) continue;
    if (!allowPastPasswords && (await hasHad(services, { companyId, userId }, password))) {
      notes.push(
        `Kept the password of ${username}: the one given is an old one. "user password" sets it anyway.`,
      );
    } else {
      newPasswords.set(userId, await passwords.hash(password));
    }
  }
  return { newPasswords, notes };
}

export async function storePassword(db: Db, owner: Owner, hash: string): Promise<void> {
  const replaced = await passwordHashOf(db, owner.companyId, owner.userId);
  if (replaced)
    await db.query
      .insertInto('pastPasswords')
      .values({ ...owner, hash: replaced })
      .execute();
  await liftLockout(db, owner.userId);
  await db.upsert('passwords', [{ ...owner, hash }], {
    key: ['companyId', 'userId'],
    update: () => true,
  });
}
