import { readdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { apiWith } from './testing/api';
import { createCompany, run, serve, succeed } from './testing/command';
import { intent, openExampleShop, phoneOf, scratchFolder } from './testing/shop';

const rowsOf = (csv) => Papa.parse(csv, { header: true, skipEmptyLines: true }).data;
const charge = (jobId, fields) =>
  intent('addChargeLine', {
    jobId,
    kind: 'charge',
    taxable: true,
    taxRate: 20,
    taxIncluded: false,
    ...fields,
  });

describe('the command', () => {
  it('goes from the example files to exports, and a phone heals a restored backup', async () => {
    const { data, office } = await openExampleShop();
    const backup = join(scratchFolder(), 'backup');
    const first = await serve(['--data', data]);
    const { session, jobId } = await phoneOf(first.url, 'sam');
    await office('backup', backup);
    const mistake = charge(jobId, { description: '=HYPERLINK("x")', unitPrice: 4000 });
    await session.save([
      mistake,
      charge(jobId, {
        description: 'Seal;=1+1',
        unitPrice: 1250,
        replacesId: mistake.entityId,
        reason: 'Wrong item',
      }),
      intent('addPayment', { jobId, amount: 1500, method: 'cash' }),
    ]);
    await session.syncNow();

    const charges = await office('export', 'charges');
    expect(
      rowsOf(charges.stdout).map((row) => [
        row.jobNumber,
        row.action,
        row.description,
        row.quantity,
        row.gross,
      ]),
    ).toEqual([
      ['1041', 'add', `'=HYPERLINK("x")`, '1', '48.00'],
      ['1041', 'void', `'=HYPERLINK("x")`, '-1', '-48.00'],
      ['1041', 'add', 'Seal;=1+1', '1', '15.00'],
    ]);
    expect(charges.stdout).toContain('"Seal;=1+1"');
    const cursor = charges.stderr.trim();
    expect(rowsOf((await office('export', 'charges', '--cursor', cursor)).stdout)).toEqual([]);
    expect(await first.stop()).toMatchObject({ status: 0, stderr: '' });

    const second = await serve(['--data', backup, '--port', new URL(first.url).port]);
    const restored = ['--company', 'shop', '--data', backup];
    expect((await run(['export', 'charges', '--cursor', cursor, ...restored])).stderr).toContain(
      'Export with no cursor',
    );
    await session.syncNow();
    expect((await succeed(['export', 'charges', ...restored])).stdout).toBe(charges.stdout);
    expect(rowsOf((await succeed(['export', 'payments', ...restored])).stdout)).toMatchObject([
      { amount: '15.00' },
    ]);
    await second.stop();
    for (const path of [data, backup].flatMap((folder) =>
      readdirSync(folder).map((name) => join(folder, name)),
    )) {
      expect(statSync(path).mode & 0o077, path).toBe(0);
    }
  });

  it('bills only the new product when a delivery changes, and drops no cancellation', async () => {
    const { data, office } = await openExampleShop();
    const file = join(scratchFolder(), 'jobs.csv');
    const load = (csv) => (
      writeFileSync(file, csv),
      run(['import', 'jobs', file, '--company', 'shop', '--data', data])
    );
    const server = await serve(['--data', data]);
    const api = apiWith(server.url, (await office('key', 'create')).stdout.trim());
    const { orderLines } = await api.job('1042');
    const swap = 'number,product,qty,unitPrice\n1042,SPARE,1,99\n';
    await api.import({ products: [{ code: 'SPARE', description: 'Other model', price: 1 }] });

    expect((await load(swap)).stderr).toContain(`${orderLines[0].productCode} is left out`);
    expect((await load('number,status\n1042,cancelled\n')).stderr).toContain('needs a statusAt');
    await load(swap + orderLines.map(({ productCode }) => `1042,${productCode},0,\n`).join(''));

    expect((await api.job('1042')).totals.orderLines).toBe(9900);
    await server.stop();
  });

  it('keeps the demo out of real data that the environment names', async () => {
    const { data } = await openExampleShop();
    const { status, stderr } = await run(['serve', '--demo', '--port', '0'], {
      env: { FIELD_SERVICE_DATA: data },
    });
    expect([status, stderr]).toEqual([1, expect.stringContaining('names real data')]);
  });

  it('exports notes, serials, parts and statuses, and lets the office act with a key', async () => {
    const { data, office } = await openExampleShop();
    const server = await serve(['--data', data]);
    const { session, jobId } = await phoneOf(server.url, 'sam');
    const order = intent('addOrder', { jobId });
    await session.save([
      intent('addNote', { jobId, text: '-2 bar\nthen “fine”' }),
      intent('setJobSerial', { serial: 'SN-1' }, jobId),
      order,
      intent('assignPart', {
        jobId,
        partId: '00731',
        qty: 2,
        target: 'newOrder',
        orderId: order.entityId,
      }),
      intent('setStatus', { from: 'scheduled', status: 'enRoute' }, jobId),
    ]);
    await session.syncNow();
    const exported = async (kind) => rowsOf((await office('export', kind)).stdout);
    await office('job', 'status', '1041', 'cancelled');
    const backOffice = apiWith(server.url, (await office('key', 'create')).stdout.trim());
    const { job, orders } = await backOffice.job('1041');

    expect(job.status).toBe('cancelled');
    expect((await backOffice.job('1042')).totals).toMatchObject({
      orderLines: 127_499,
      paid: 10_000,
    });
    expect(await exported('notes')).toMatchObject([
      { text: "'-2 bar\nthen “fine”", username: 'sam' },
    ]);
    expect(await exported('serials')).toMatchObject([{ serial: 'SN-1', productCode: 'WM-700' }]);
    expect(await exported('parts')).toMatchObject([
      { code: '00731', qty: '2', orderNumber: orders[0].number },
    ]);
    expect(await exported('statuses')).toMatchObject([{ status: 'enRoute' }]);
    await office('key', 'revoke');
    await expect(backOffice.job('1041')).rejects.toThrow('401');
    await server.stop();
  });

  it.each([
    [
      'parts',
      'Code;Description;Price\nA;Good;1,50\nB;Bad;1.250',
      /Line 3, column price.*two amounts/,
    ],
    ['parts', 'Code,Bezeichnung,Price\nA,Pump,1', /no column for description.*--map/],
    ['parts', 'Code,Description,Price\nA,Pump,1\nA,Again,2', /Line 3, column code.*more than once/],
    ['jobs', 'Number,Scheduled Start\n1,01/02/2027 09:00', /Line 2.*--dates/],
    ['users', 'PK\u0003\u0004', /Save its sheet as CSV/],
  ])('loads nothing from a bad file of %s, and says why', async (kind, text, message) => {
    const data = scratchFolder();
    await createCompany(['--data', data], 'shop');
    const file = join(data, 'file.csv');
    writeFileSync(file, text);

    const { status, stderr } = await run(['import', kind, file, '--company', 'shop'], {
      env: { FIELD_SERVICE_DATA: data },
    });

    expect([status, stderr]).toEqual([1, expect.stringMatching(message)]);
  });

  it('keeps the public demo password off other hosts', async () => {
    const { status, stderr } = await run([
      'serve',
      '--demo',
      '--host',
      '0.0.0.0',
      '--data',
      scratchFolder(),
    ]);

    expect([status, stderr]).toEqual([1, expect.stringContaining('--demo-password')]);
  });

  it('starts no real server on data that has the public demo accounts', async () => {
    const data = ['--data', scratchFolder()];
    await (await serve(['--demo', ...data])).stop();

    await expect(serve(data)).rejects.toThrow('demo accounts with the public password');
  });
});
