import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { ENGINES, openShop } from '../testing/shop';
import type { Db } from './db';

describe.each(ENGINES)('a transaction on %s', (engine) => {
  it('gives each of the reads that share a statement its own rows', async () => {
    const { services, office } = await openShop(engine);
    const users = (db: Db, ...names: string[]) =>
      db.rowsWith('users', office.company.id, 'username', names);

    const found = await services.storage.read((db) =>
      Promise.all([
        db.values(['role'], sql`${users(db, 'engineer', 'driver')} order by role`),
        db.hasAny(users(db, 'nobody')),
        db.rows(['username'], users(db, 'colleague')),
      ]),
    );

    expect(found).toEqual([[['driver'], ['engineer']], false, [{ username: 'colleague' }]]);
  });

  it('refuses work that outlives it', async () => {
    const { services, office } = await openShop(engine);
    const ended = await services.storage.write(async (db) => db);
    const touch = { companyId: office.company.id, jobId: 'late', version: 1 };

    const writing = ended.upsert('jobTouches', [touch], {
      key: ['companyId', 'jobId'],
      update: () => true,
    });

    await expect(writing).rejects.toThrow('The transaction has ended');
  });
});
