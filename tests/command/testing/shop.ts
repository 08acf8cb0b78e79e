import { randomUUID } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { searchJobs, SyncClient } from '@field-service/sync';
import { nodePorts } from '@field-service/sync/node';
import { onTestFinished } from 'vitest';
import { createCompany, PASSWORD, succeed } from './command';

const DATABASE_FILE = 'field-service.db';

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'field-service-command-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}

export const intent = (kind, payload, entityId = randomUUID()) => ({
  kind,
  id: randomUUID(),
  entityId,
  payload,
});

const officeOf =
  (data) =>
  (...args) =>
    succeed([...args, '--data', data, ...(args[0] === 'backup' ? [] : ['--company', 'shop'])], {
      input: `${PASSWORD}\n`,
    });

async function loadExamples() {
  const data = scratchFolder();
  await createCompany(['--data', data], 'shop');
  for (const kind of ['users', 'customers', 'products', 'parts', 'prices', 'jobs']) {
    await officeOf(data)('import', kind, `examples/${kind}.csv`);
  }
  await officeOf(data)('user', 'password', 'sam');
  const file = join(data, DATABASE_FILE);
  return { bytes: readFileSync(file), mode: statSync(file).mode };
}
let exampleDatabase;

/** The company `shop` with the example files loaded, as the integrator's page describes. */
export async function openExampleShop() {
  const data = scratchFolder();
  exampleDatabase ??= await loadExamples();
  writeFileSync(join(data, DATABASE_FILE), exampleDatabase.bytes, { mode: exampleDatabase.mode });
  return { data, office: officeOf(data) };
}

/** The shipping engine over real HTTP, signed in and synced, and the id of its nearest job. */
export async function phoneOf(
  serverUrl,
  username,
  { companyCode = 'shop', password = PASSWORD, ...ports } = {},
) {
  const client = new SyncClient(nodePorts(scratchFolder(), ports));
  onTestFinished(() => client.stop());
  const session = await client.signIn({ serverUrl, companyCode, username, password });
  await session.syncNow();
  const [nearest] = await session.read(searchJobs('', new Date().toISOString()));
  return { session, jobId: nearest?.job.id };
}
