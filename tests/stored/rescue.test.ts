import { cpSync } from 'node:fs';
import { findCompany, rescue } from '@field-service/server';
import { queueCounts } from '@field-service/sync';
import { expect, it } from 'vitest';
import { scratchFolder } from '../command/testing/shop';
import { rescueFileOf } from '../harness/rescueFile';
import { openWorld } from './world';

it('verifies the file of a phone that signed in under 0.1.0 and has not connected since', async () => {
  const folder = scratchFolder();
  cpSync('tests/stored/0.1.0', folder, { recursive: true });
  const { server, client, link, close } = await openWorld(folder);
  link.isUp = false;
  const session = await client.start();
  const { waiting } = await session.read(queueCounts);
  const company = await findCompany(server.services, session.account.companyCode);

  const outcome = await rescue(server.services, company, await rescueFileOf({ client, session }));

  expect(outcome).toMatchObject({ doubt: null, applied: waiting, refusals: [], imagesMissing: 0 });
  await close();
});
