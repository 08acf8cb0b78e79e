import { cpSync } from 'node:fs';
import { join } from 'node:path';
import { officeJob } from '@field-service/server';
import Database from 'better-sqlite3';
import { expect, it } from 'vitest';
import { scratchFolder } from '../command/testing/shop';
import { openWorld } from './world';

/** What 0.1.0 stored when a dispatcher set the serial a minute after the phone queued its own. */
const LATER_SERIAL = `
  UPDATE orderLines SET serials = '["RIGHT-222"]';
  INSERT INTO history (companyId, id, jobId, kind, text, authorId, createdAt, subjectId, detail,
      customerVisible, version, arrival)
    SELECT companyId, 'later:change', jobId, 'serial', '', 'dispatcher', '2027-01-12T08:01:00.000Z',
      id, '{"description":"","serials":[{"unit":0,"from":null,"to":"RIGHT-222"}]}', 1, version, arrival
    FROM orderLines`;

it('lets no serial that 0.1.0 queued overwrite a later one that it stored', async () => {
  const folder = scratchFolder();
  cpSync('tests/stored/0.1.0', folder, { recursive: true });
  new Database(join(folder, 'server/field-service.db')).exec(LATER_SERIAL).close();
  const { server, client, close } = await openWorld(folder);
  server.clock.nowMs += 120_000;
  const session = await client.start();

  await session.syncNow();

  const { orderLines, history } = await officeJob(server.services, session.account.companyId, '2');
  expect(orderLines).toMatchObject([{ serials: ['RIGHT-222'] }]);
  expect(history.map(({ text }) => text)).toContainEqual(
    expect.stringContaining('UNIT-1 (a later entry stands)'),
  );
  await close();
});
