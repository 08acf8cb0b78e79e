import { derivedId } from '@field-service/domain';
import type { KeyValues } from '../ports';
import type { Owner } from '../db/db';

const ACCOUNT_KEY = 'account';

/** Who is signed in, and where. */
export interface Account extends Owner {
  serverUrl: string;
  companyCode: string;
  username: string;
}

/** Names the account's database, folder and tokens, so that no two accounts ever share one. */
export function accountKey({ serverUrl, companyId, userId }: Account): string {
  return derivedId(serverUrl, companyId, userId);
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
