import { cpSync, readdirSync } from 'node:fs';
import { officeJob, readFeed } from '@field-service/server';
import { jobDetail, jobDrafts, queueCounts, searchParts, unsentItems } from '@field-service/sync';
import { expect, it } from 'vitest';
import { scratchFolder } from '../command/testing/shop';
import { openWorld } from './world';

const RELEASES = readdirSync('tests/stored').filter((name) => /^\d+\.\d+\.\d+$/.test(name));

it.each(RELEASES)(
  'opens what release %s stored, and sends its whole queue once',
  async (release) => {
    const folder = scratchFolder();
    cpSync(`tests/stored/${release}`, folder, { recursive: true });
    const { server, client, link, close } = await openWorld(folder);
    link.isUp = false;
    const session = await client.start();
    const queued = await session.read(unsentItems());
    const { companyId } = session.account;

    link.isUp = true;
    await session.syncNow();

    expect(new Set(queued.map(({ intent }) => intent.kind)).size).toBe(16);
    expect((await session.read(queueCounts)).waiting).toBe(0);
    const { events } = await readFeed(server.services, companyId);
    expect(events.slice(2).map(({ id }) => id)).toEqual(queued.map(({ intent }) => intent.id));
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
    expect((await session.read(jobDetail(repair.job.id))).totals).toEqual(repair.totals);
    expect(await session.read(searchParts('PUMP'))).toMatchObject([{ stockQty: 3 }]);
    expect(await session.read(jobDrafts(repair.job.id))).toMatchObject([
      { body: { text: 'Half a thought' } },
    ]);
    await close();
  },
);
