import { jobHistory, queueCounts } from '@field-service/sync';
import axios from 'axios';
import pg from 'pg';
import { describe, expect, it } from 'vitest';
import { serviceJob } from '../../server/src/testing';
import { ENGINES, freshPostgres } from '../../server/src/testing/shop';
import { signInToApi } from './testing/api';
import { createCompany, PASSWORD, serve } from './testing/command';
import { intent, phoneOf, scratchFolder } from './testing/shop';

const NOTES_EACH = 300;

describe.runIf(ENGINES.includes('postgres'))('two instances on PostgreSQL', () => {
  it('lose, double and skip nothing when one is killed in the middle of a batch', async () => {
    const database = await freshPostgres();
    const storage = ['--data', scratchFolder(), '--database', database];
    const [doomed, survivor] = await Promise.all([serve(storage), serve(storage)]);
    await createCompany(storage, 'shop');
    const office = await signInToApi(survivor.url, 'shop', 'dispatcher');
    await office.import({
      users: [{ username: 'engineer', displayName: 'Eli', role: 'engineer', password: PASSWORD }],
      customers: [{ ref: 'C1', name: 'Ada' }],
      jobs: [
        serviceJob('1', {
          scheduledStart: '2020-01-01T09:00:00Z',
          scheduledEnd: '2020-01-01T10:00:00Z',
        }),
      ],
    });
    const http = axios.getAdapter('http');
    const targets = [doomed.url, doomed.url, survivor.url, survivor.url];
    const phones = await Promise.all(
      targets.map((_, n) =>
        phoneOf(survivor.url, 'engineer', {
          adapter: (config) => http({ ...config, baseURL: targets[n] }),
        }),
      ),
    );
    const save = ({ session, jobId }) =>
      session.save(
        Array.from({ length: NOTES_EACH }, () => intent('addNote', { jobId, text: 'Note' })),
      );

    // With this table locked, a batch stops after it has written its notes and before it commits.
    const blocker = new pg.Client(database);
    await blocker.connect();
    await blocker.query('begin; lock table "appliedChanges" in exclusive mode');
    await save(phones[0]);
    const waiting = `select 1 from pg_locks where not granted and relation = '"appliedChanges"'::regclass`;
    await expect
      .poll(async () => (await blocker.query(waiting)).rowCount, { timeout: 15_000 })
      .toBe(1);
    await Promise.all(phones.slice(1).map(save));
    await doomed.stop('SIGKILL');
    await blocker.end();
    targets.fill(survivor.url);
    for (let round = 0; round < 2; round++)
      await Promise.all(phones.map(({ session }) => session.syncNow()));

    const total = NOTES_EACH * phones.length;
    expect((await office.job('1')).history).toHaveLength(total);
    const first = await office.call('GET', '/office/feed');
    const second = await office.call('GET', `/office/feed?cursor=${first.cursor}`);
    expect([...first.events, ...second.events]).toHaveLength(total);
    for (const { session, jobId } of phones) {
      expect([
        (await session.read(queueCounts)).waiting,
        (await session.read(jobHistory(jobId))).length,
      ]).toEqual([0, total]);
    }
    await survivor.stop();
  });
});
