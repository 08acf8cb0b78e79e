import type { LoginRequest } from '@field-service/domain';
import { DevicePreferences } from '../engine/preferences';
import type { SyncPorts } from '../ports';
import { logIn } from '../transport/publicApi';
import { accountKey, areOfOneShop, type Account } from './account';
import { readLeftAccounts } from './leftAccounts';
import type { OpenAccount } from './openAccount';

export type SignInForm = Pick<LoginRequest, 'companyCode' | 'username' | 'password'> & {
  serverUrl: string;
};

export class OtherShop extends Error {
  override readonly name = 'OtherShop';

  constructor() {
    super('That address does not serve the store that this work belongs to.');
  }
}

/** One spelling per server, since the address is part of what names an account's database. */
export function tidyAddress(serverUrl: string): string {
  return serverUrl
    .trim()
    .replace(/\/+$/, '')
    .replace(/^[a-z]+:\/\/[^/]*/i, (origin) => origin.toLowerCase());
}

/** Changes nothing on the device but to give it an id. */
export async function askToSignIn(ports: SyncPorts, form: SignInForm, open: OpenAccount | null) {
  const { companyCode, username, password } = form;
  const serverUrl = tidyAddress(form.serverUrl);
  const { identity } = await DevicePreferences.load(ports);
  // An account that was never told its lineage can still ask whether the server shares its history.
  const mark = open?.session.account.lineage ? undefined : open?.engine.database.state.marks[0];
  const request = { companyCode, username, password, mark, ...identity };
  return { serverUrl, ...(await logIn(ports, serverUrl, request)) };
}

export type Admission = Awaited<ReturnType<typeof askToSignIn>>;

/** Finds the database that a sign-in belongs to: one that the device has already, or a new one. */
export async function accountOf(
  { preferences, newId }: SyncPorts,
  { serverUrl, reply: { company, user, lineage, knowsMark } }: Admission,
  current: Account | undefined,
) {
  const arriving: Account = {
    serverUrl,
    companyId: company.id,
    companyCode: company.code,
    userId: user.id,
    username: user.username,
    lineage,
  };
  const isOfShop = (known: Account) =>
    areOfOneShop(known, arriving) || (known === current && knowsMark === true);
  const known = [...(current ? [current] : []), ...(await readLeftAccounts(preferences))];
  const own = known.find((each) => each.userId === user.id && isOfShop(each));
  // An account that has moved keeps the name that its first address gave it.
  const isNameTaken = known.some((each) => accountKey(each) === accountKey(arriving));
  const freshKey = isNameTaken && !own ? newId() : accountKey(arriving);
  return {
    account: { ...arriving, key: own ? accountKey(own) : freshKey },
    isSameShop: current !== undefined && isOfShop(current),
  };
}
