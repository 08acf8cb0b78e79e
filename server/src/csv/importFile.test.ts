import { describe, expect, test } from 'vitest';
import { importRecords } from '../office/import/importRecords';
import { delivery, serviceJob } from '../testing';
import { ENGINES, openShop } from '../testing/shop';
import { importFile } from './importFile';

describe.each(ENGINES)('a file imported on %s', (engine) => {
  async function open() {
    const shop = await openShop(engine);
    const load = (kind, text, options = {}, settings = {}) =>
      importFile(
        shop.services,
        { ...shop.office.company, ...settings },
        { kind, bytes: Buffer.from(text), map: [], ...options },
      );
    return { ...shop, load };
  }

  test('says what was skipped and rounded, and what a customer will pay', async () => {
    const { load } = await open();
    const file = 'SKU,Name,Price,Cost,Bin,,\nW1,Washer,449,1.2345,A4,Top shelf,';

    expect((await load('parts', file)).notes).toEqual([
      expect.stringContaining('Columns skipped: "Bin".'),
      'Columns skipped for want of a heading, counting from the left: 6.',
      expect.stringContaining('On line 2, 1.2345 became £1.23.'),
      expect.stringMatching(/pays £538.80 for "Washer".*--prices-include-tax yes/),
    ]);
    const { notes } = await load('parts', file, {}, { pricesIncludeTax: true });
    expect(notes.at(-1)).toContain('pays £449.00');
  });

  test('refuses a key that has lost its leading zeros, unless told that it is another', async () => {
    const { load } = await open();
    const part = (code) => `code,description,price\n${code},Pump,1`;
    await load('parts', part('00731'));

    await expect(load('parts', part('731'))).rejects.toThrow(
      /Line 2, column code: 731.*00731.*leading zeros.*--allow-similar-keys/,
    );
    await expect(load('parts', part('731.0'))).rejects.toThrow('differs from 00731');
    expect(await load('parts', part('731'), { allowSimilarKeys: true })).toMatchObject({
      created: 1,
    });
    expect(await load('parts', part('731'))).toMatchObject({ unchanged: 1 });
  });

  test('names lost zeros as a cause when a job asks for an unknown number', async () => {
    const { load, office } = await open();
    await office.import({ jobs: [serviceJob('S1')] });
    const withCustomer = (ref) => load('jobs', `number,customer\nS1,${ref}`);

    await expect(withCustomer('41')).rejects.toThrow(/no customer 41\. .*leading zeros/);
    await expect(withCustomer('C41')).rejects.toThrow(/no customer C41\.$/);
  });

  test('does not bill an order line twice when its ref loses its zeros', async () => {
    const { load, office } = await open();
    await office.import({
      jobs: [delivery('D1', { lines: [{ ref: '001', product: 'WM1', qty: 1 }] })],
    });

    await expect(load('jobs', 'number,ref,product,qty\nD1,1,WM1,1')).rejects.toThrow(
      'differs from 001',
    );
  });

  test('brings back no claim reference that the field has typed over', async () => {
    const { load, office, add, as, change } = await open();
    const jobId = await add(serviceJob('S1', { claimRef: 'OLD' }));
    const typed = change('claimRef', 'update', { jobId, claimRef: 'TYPED' }, { entityId: jobId });
    await (await as('engineer')).send(typed);
    const after = async (claimRef) => {
      await load('jobs', `number,Claim No\nS1,${claimRef}`);
      return (await office.job('S1')).job.claimRef;
    };

    expect([await after('OLD'), await after('NEWER')]).toEqual(['TYPED', 'NEWER']);
  });

  test('brings back no password that has since been changed', async () => {
    const { load, login, services, office } = await open();
    const file = (password) => `username,password\nengineer,${password}`;
    const signsIn = async (password) => (await login('engineer', password)).status === 200;
    for (const password of ['first secret', 'second secret', 'third secret'])
      await load('users', file(password));

    expect(await load('users', file('first secret'))).toMatchObject({
      unchanged: 1,
      notes: [expect.stringContaining('Kept the password of engineer')],
    });
    expect([await signsIn('first secret'), await signsIn('third secret')]).toEqual([false, true]);

    const users = [{ username: 'engineer', password: 'first secret' }];
    await importRecords(services, office.company.id, { users }, { allowPastPasswords: true });
    expect(await signsIn('first secret')).toBe(true);
  });
});
