import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { searchJobs, SyncClient } from '@field-service/sync';
import { nodePorts } from '@field-service/sync/node';
import { onTestFinished } from 'vitest';
import { createCompany, PASSWORD, succeed } from './command';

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

/** The company `shop` with the example files loaded, as the integrator's page describes. */
export async function openExampleShop() {
  const data = scratchFolder();
  await createCompany(['--data', data], 'shop');
  const office = (...args) =>
    succeed([...args, '--data', data, ...(args[0] === 'backup' ? [] : ['--company', 'shop'])], {
      input: `${PASSWORD}\n`,
    });
  for (const kind of ['users', 'customers', 'products', 'parts', 'prices', 'jobs']) {
    await office('import', kind, `examples/${kind}.csv`);
  }
  await office('user', 'password', 'sam');
  return { data, office };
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
