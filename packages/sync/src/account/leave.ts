import { ownRow } from '../db/rows';
import type { SyncPorts } from '../ports';
import { forgetTokens, storedRefreshHash } from '../transport/credentials';
import { accountKey } from './account';
import { backlogAfter } from './backlog';
import { writeLeftAccount, type LeftAccount } from './leftAccounts';
import type { OpenAccount } from './openAccount';
import type { Revocations } from './revocations';
import { UnsentWork } from './signOut';

export type Leaving = 'signOut' | 'replaced' | 'lost';

/**
 * Lists the account as left, and closes its database to further work. From here on it is signed
 * out: should the app be killed, its next start does the rest.
 */
export function beginLeaving({ key, engine, session }: OpenAccount, why: Leaving) {
  const { preferences, clock } = engine.ports;
  return engine.database.write(async (tx) => {
    const backlog = await backlogAfter()(tx);
    if (why === 'signOut' && backlog.waiting > 0) throw new UnsentWork(backlog.waiting);
    const { displayName } = await ownRow(tx, 'users');
    const left: LeftAccount = {
      ...session.account,
      ...backlog,
      displayName,
      leftMs: clock.now(),
      lost: why === 'lost',
      holds: 'downloads',
    };
    await writeLeftAccount(preferences, key, left);
    tx.seal();
    return left;
  });
}

/** The tokens go at once. What stays until the server has heard can only end them. */
export async function endTokens(ports: SyncPorts, left: LeftAccount, revocations: Revocations) {
  const { serverUrl, waiting, oldestWaitingAt } = left;
  const key = accountKey(left);
  try {
    const refreshHash = await storedRefreshHash(ports, key);
    const backlog = { waiting, oldestWaitingAt };
    if (refreshHash) await revocations.add({ serverUrl, refreshHash, backlog });
  } finally {
    await forgetTokens(ports.secrets, key);
  }
}
