import type { LoginReply } from '@field-service/domain';
import { storeRecords } from '../download/storeRecords';
import type { Engine } from '../engine/engine';
import type { SyncPorts } from '../ports';
import { correctClock, type TimeReading } from '../db/correctedClock';
import { Session } from './session';
import { DeviceDatabase } from '../db/deviceDatabase';
import { Http } from '../transport/http';
import { OfficeApi } from '../transport/officeApi';
import { ServerApi } from '../transport/serverApi';
import { StatusBoard } from '../engine/status';
import { Worker } from '../worker/worker';
import { accountKey, type Account } from './account';
import { backlogReader } from './backlog';
import { Credentials, type SignInEvents } from '../transport/credentials';
import { DevicePreferences } from '../engine/preferences';

/** One account's database, files, tokens and worker, put together. */
export interface OpenAccount {
  key: string;
  session: Session;
  engine: Engine;
  credentials: Credentials;
  close(): Promise<void>;
}

export async function openAccount(
  ports: SyncPorts,
  account: Account,
  events: SignInEvents,
): Promise<OpenAccount> {
  const key = accountKey(account);
  const device = await DevicePreferences.load(ports);
  const files = await ports.openFiles(key);
  const database = await DeviceDatabase.open(await ports.openDatabase(key), account);
  const http = new Http(account.serverUrl, ports);
  const status = new StatusBoard();
  const reporter = { identity: device.identity, backlog: backlogReader({ database, status }) };
  const credentials = new Credentials(http, ports.secrets, key, { ...reporter, ...events });
  const api = new ServerApi(credentials, device.identity);
  const engine = {
    ports,
    device,
    database,
    files,
    api,
    pacer: http.pacer,
    status,
    openJobs: new Map(),
  };
  const worker = new Worker(engine);
  return {
    key,
    session: new Session(account, engine, worker, new OfficeApi(credentials)),
    engine,
    credentials,
    close() {
      worker.stop();
      return database.close();
    },
  };
}

export async function storeSignIn(
  { engine, credentials }: OpenAccount,
  { accessToken, refreshToken, user, company, serverTime }: LoginReply,
  timing: Pick<TimeReading, 'sentMs' | 'receivedMs'>,
): Promise<void> {
  await engine.database.write(async (tx) => {
    await correctClock(tx, { ...timing, serverTime, lastChangeMs: tx.state.lastChangeMs });
    // With a cursor, downloads keep these two rows current, and may already hold newer ones.
    if (tx.state.cursor === null) await storeRecords(tx, { company: [company], users: [user] });
  });
  // The sign-in has measured the round trip, which the size of the second page depends on.
  engine.pacer.gauge.carried({ up: 0, down: 0 }, timing.receivedMs - timing.sentMs);
  await credentials.set({ accessToken, refreshToken });
  engine.status.update({ needsSignIn: false, failure: null, offline: false });
}
