import type { Backlog } from '@field-service/domain';
import type { KeyValues } from '../ports';
import { accountKey, type Account } from './account';

const LEFT_KEY = 'left-accounts';

/** An account that was signed in on this device, and whose own work may still be on it. */
export interface LeftAccount extends Account, Backlog {
  displayName: string;
  /** The office signed this phone out. */
  lost: boolean;
  /** On the device's clock. */
  leftMs: number;
  /** What is still to be removed: first what it downloaded, and later the work that it has sent. */
  holds: 'downloads' | 'sentWork' | 'nothing';
}

export async function readLeftAccounts(preferences: KeyValues): Promise<LeftAccount[]> {
  return JSON.parse((await preferences.get(LEFT_KEY)) ?? '[]') as LeftAccount[];
}

export async function findLeftAccount(preferences: KeyValues, account: Account) {
  const all = await readLeftAccounts(preferences);
  return all.find((each) => accountKey(each) === accountKey(account));
}

/** With null, the account is taken off the list. */
export async function writeLeftAccount(
  preferences: KeyValues,
  key: string,
  left: LeftAccount | null,
): Promise<void> {
  const all = await readLeftAccounts(preferences);
  const others = all.filter((each) => accountKey(each) !== key);
  if (!left && others.length === all.length) return;
  await preferences.set(LEFT_KEY, JSON.stringify(left ? [...others, left] : others));
}
