import { derivedId } from '@field-service/domain';
import type { KeyValues } from '../ports';
import type { Owner } from '../db/db';

const ACCOUNT_KEY = 'account';

/** Who is signed in, and where. */
export interface Account extends Owner {
  serverUrl: string;
  companyCode: string;
  username: string;
  /** Tells this shop from any other of the same code. Unset until a server has given it. */
  lineage?: string | undefined;
  /** Stays the same when the server moves. */
  key?: string;
}

/** Names the account's database, folder and tokens, so that no two accounts ever share one. */
export function accountKey({ key, serverUrl, companyId, userId }: Account): string {
  return key ?? derivedId(serverUrl, companyId, userId);
}

export function areOfOneShop(a: Account, b: Account): boolean {
  const shareLineage = a.lineage !== undefined && a.lineage === b.lineage;
  return a.companyId === b.companyId && (a.serverUrl === b.serverUrl || shareLineage);
}

export async function readAccount(preferences: KeyValues): Promise<Account | null> {
  const stored = await preferences.get(ACCOUNT_KEY);
  return stored === null ? null : (JSON.parse(stored) as Account);
}

export function writeAccount(preferences: KeyValues, account: Account | null): Promise<void> {
  return account
    ? preferences.set(ACCOUNT_KEY, JSON.stringify(account))
    : preferences.remove(ACCOUNT_KEY);
}
