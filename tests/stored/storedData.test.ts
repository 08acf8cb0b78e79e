import { cpSync } from 'node:fs';
import { officeJob, readFeed } from '@field-service/server';
import { jobDetail, jobDrafts, queueCounts, searchParts, unsentItems } from '@field-service/sync';
import { expect, it } from 'vitest';
import { scratchFolder } from '../command/testing/shop';
import { openWorld } from './world';

/** How many kinds of change each release had, and the total and the sum paid of each stored job. */
const RELEASES = [
  ['0.1.0', 16, { 1: [4800, 800] }],
  ['0.2.0', 28, { 1: [4800, 800], 3: [10_800, 10_800] }],
];

it.each(RELEASES)(
  'opens what release %s stored, and sends its whole queue once',
  async (release, kindCount, money) => {
    const folder = scratchFolder();
    cpSync(`tests/stored/${release}`, folder, { recursive: true });
    const { server, client, link, close } = await openWorld(folder);
    link.isUp = false;
    const session = await client.start();
    const queued = await session.read(unsentItems());
    const { companyId } = session.account;

    link.isUp = true;
    await session.syncNow();

    expect(new Set(queued.map(({ intent }) => intent.kind)).size).toBe(kindCount);
    expect((await session.read(queueCounts)).waiting).toBe(0);
    const { events } = await readFeed(server.services, companyId);
    const changes = events.filter(({ causeId }) => causeId === null);
    expect(changes.slice(2).map(({ id }) => id)).toEqual(queued.map(({ intent }) => intent.id));
    for (const [number, [total, paid]] of Object.entries(money)) {
      const { job, totals } = await officeJob(server.services, companyId, number);
      expect(totals).toMatchObject({ total, paid });
      expect((await session.read(jobDetail(job.id))).totals).toEqual(totals);
    }
    const [repair, drop] = await Promise.all(
      ['1', '2'].map((number) => officeJob(server.services, companyId, number)),
    );
    expect(repair).toMatchObject({
      job: { status: 'enRoute', serial: 'JOB-1' },
      totals: { balance: 4000 },
      attachments: [{ caption: 'The leak' }],
    });
    expect(drop).toMatchObject({
      orderLines: [{ serials: ['UNIT-1'] }],
      attachments: [{ remoteKey: expect.any(String) }],
    });
    expect(await session.read(searchParts('PUMP'))).toMatchObject([{ stockQty: 3 }]);
    expect(await session.read(jobDrafts(repair.job.id))).toMatchObject([
      { body: { text: 'Half a thought' } },
    ]);
    await close();
  },
);
