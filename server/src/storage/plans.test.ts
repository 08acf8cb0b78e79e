import Sqlite from 'better-sqlite3';
import { expect, it, onTestFinished, vi } from 'vitest';
import { delivery, serviceJob } from '../testing';
import { charge, openShop } from '../testing/shop';

it("has SQLite read none of a company's large tables whole for an engineer's sync", async () => {
  const shop = await openShop('sqlite');
  const jobId = await shop.add(serviceJob('1'));
  await shop.add(delivery('2'));
  const engineer = await shop.as('engineer');
  const prepare = vi.spyOn(Sqlite.prototype, 'prepare');
  onTestFinished(() => prepare.mockRestore());

  const { cursor } = await engineer.download();
  await engineer.send(shop.change('chargeLine', 'create', charge(jobId)));
  await engineer.download({ cursor });

  const steps = [...prepare.mock.results].flatMap(({ value: { source, database } }) =>
    database.prepare(`explain query plan ${source.replaceAll('?', "''")}`).all(),
  );
  const searchedByCompanyAlone = steps.flatMap(
    ({ detail }) => /^SEARCH (\w+) .*\(companyId=\?\)/.exec(detail)?.[1] ?? [],
  );
  // Of the commits, only the newest is read.
  expect(new Set(searchedByCompanyAlone)).toEqual(new Set(['commits']));
});
