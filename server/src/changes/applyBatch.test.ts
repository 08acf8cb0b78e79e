import { gzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { delivery, serviceJob, START_MS } from '../testing';
import { charge, ENGINES, openShop, verdicts } from '../testing/shop';

const minutes = (count) => new Date(START_MS + count * 60_000).toISOString();

describe.each(ENGINES)('sending changes on %s', (engine) => {
  it('applies a change once, however often and however many senders repeat it', async () => {
    const shop = await openShop(engine);
    const jobId = await shop.add(serviceJob('1'));
    const engineer = await shop.as('engineer');
    const line = shop.change('chargeLine', 'create', charge(jobId));
    const reordered = {
      ...line,
      at: minutes(-5),
      payload: Object.fromEntries(Object.entries(line.payload).reverse()),
    };

    const replies = await Promise.all([
      engineer.send(line, line),
      engineer.send(reordered),
      engineer.send(line),
    ]);

    expect(new Set(verdicts(replies.flat()))).toEqual(new Set(['accepted']));
    const { totals, history, job } = await shop.office.job('1');
    expect([totals.balance, job.outstandingBalance, history.length]).toEqual([4800, 4800, 1]);
    const altered = { ...line, payload: charge(jobId, { unitPrice: 1 }) };
    const sameRow = shop.change('chargeLine', 'create', charge(jobId), { entityId: line.entityId });
    expect(verdicts(await engineer.send(altered, sameRow))).toEqual(['id_reused', 'id_reused']);
  });

  it('refuses a bad change alone, keeps a copy, and closes that when it is accepted', async () => {
    const shop = await openShop(engine);
    const jobId = await shop.add(serviceJob('1'));
    const otherJobId = await shop.add(delivery('2'));
    const engineer = await shop.as('engineer');
    const note = (text, id = jobId) => shop.change('historyEntry', 'create', { jobId: id, text });
    const order = shop.change('order', 'create', { jobId });
    const part = shop.change('partAssignment', 'create', {
      jobId,
      partId: 'PUMP',
      qty: 6,
      target: 'newOrder',
      orderId: order.entityId,
    });
    const bad = [
      note('a\0b'),
      note(' '),
      note('x'.repeat(10_001)),
      shop.change('chargeLine', 'create', charge(jobId, { unitPrice: -1 })),
      shop.change('chargeLine', 'create', charge(jobId, { unitPrice: 1e11, quantity: 2 })),
      shop.change('payment', 'create', { jobId }),
    ];

    const results = await engineer.send(
      ...bad,
      note('theirs', otherJobId),
      part,
      note('😀'.repeat(10_000)),
    );

    expect(verdicts(results)).toEqual([
      ...bad.map(() => 'invalid'),
      'not_found',
      'missing_dependency',
      'accepted',
    ]);
    expect((await shop.office.attention()).at(-1)).toMatchObject({
      jobNumber: '1',
      username: 'engineer',
      change: part,
    });
    const [numbered, assigned] = await engineer.send(order, part);
    expect([numbered.server.number, assigned.outcome]).toEqual([
      expect.stringMatching(/^\w{5}-\w{5}$/),
      'accepted',
    ]);
    expect(await shop.attentionKinds()).toEqual([
      'negative_stock',
      ...Array(7).fill('refused_change'),
    ]);
    expect((await engineer.batch([{ ...order, id: 'seven' }])).code).toBe('invalid');
  });

  it('takes cash after the office reassigned, cancelled, lowered the price and switched payments off', async () => {
    const shop = await openShop(engine);
    const jobId = await shop.add(delivery('1'));
    const driver = await shop.as('driver');
    const update = {
      number: '1',
      assignee: 'colleague',
      status: 'cancelled',
      statusAt: minutes(0),
      lines: [{ ref: '1', unitPrice: 100 }],
    };
    await shop.office.import({ company: { paymentsEnabled: false }, jobs: [update] });
    const pay = () => shop.change('payment', 'create', { jobId, amount: 6000, method: 'cash' });

    expect(verdicts([...(await driver.send(pay())), ...(await driver.send(pay()))])).toEqual([
      'accepted',
      'accepted',
    ]);

    expect((await shop.office.job('1')).totals.balance).toBe(-11_900);
    expect(await shop.attentionKinds()).toEqual([
      'overpaid',
      'payment_while_disabled',
      'work_after_cancellation',
      'work_after_reassignment',
    ]);
  });

  it('lets the later status win, the office win a tie, and tells of each conflict', async () => {
    const shop = await openShop(engine);
    const jobId = await shop.add(serviceJob('1', { status: 'cancelled', statusAt: minutes(-10) }));
    const engineer = await shop.as('engineer');
    const move = (from, status, at) =>
      shop.change('job', 'update', { from, status }, { entityId: jobId, at: minutes(at) });

    const results = await engineer.send(
      move('scheduled', 'enRoute', -10),
      move('scheduled', 'completed', -9),
      move('onSite', 'cancelled', -9),
      move('onSite', 'completed', 600),
    );

    expect(verdicts(results)).toEqual(['conflict', 'invalid', 'forbidden', 'accepted']);
    expect(results[0].server.status).toBe('cancelled');
    expect((await shop.office.job('1')).job).toMatchObject({
      status: 'completed',
      statusAt: minutes(0),
    });
    await shop.office.import({
      jobs: [{ number: '1', status: 'scheduled', statusAt: minutes(-1) }],
    });
    shop.clock.nowMs += 60_000;
    await shop.office.import({ jobs: [{ number: '1', status: 'failed', statusAt: minutes(1) }] });
    const conflicts = (await shop.office.job('1')).history.filter(
      ({ kind }) => kind === 'conflict',
    );
    expect(conflicts.map(({ detail }) => [detail.overruled.status, detail.stands.status])).toEqual([
      ['enRoute', 'cancelled'],
      ['cancelled', 'completed'],
      ['completed', 'failed'],
    ]);
  });

  it('voids once, only for the author or a dispatcher, and never keeps two replacements live', async () => {
    const shop = await openShop(engine);
    const jobId = await shop.add(
      serviceJob('1', {
        charges: [{ ref: 'a', kind: 'charge', description: 'Call-out', unitPrice: 1000 }],
      }),
    );
    const [officeLine] = (await shop.office.job('1')).chargeLines;
    const [engineer, dispatcher] = [await shop.as('engineer'), await shop.as('dispatcher')];
    const line = shop.change('chargeLine', 'create', charge(jobId));
    const correct = (unitPrice) =>
      shop.change(
        'chargeLine',
        'create',
        charge(jobId, { unitPrice, replacesId: line.entityId, reason: 'Price' }),
      );
    const voidOf = (entityId) =>
      shop.change('chargeLine', 'delete', { jobId, reason: 'Twice' }, { entityId });

    expect(verdicts(await engineer.send(line, correct(3000), voidOf(officeLine.id)))).toEqual([
      'accepted',
      'accepted',
      'forbidden',
    ]);
    expect(
      verdicts(await dispatcher.send(correct(2000), voidOf(officeLine.id), voidOf(officeLine.id))),
    ).toEqual(['accepted', 'accepted', 'accepted']);
    expect(verdicts(await engineer.send(correct(1000)))).toEqual(['conflict']);

    const { chargeLines, totals, history } = await shop.office.job('1');
    expect(
      chargeLines.filter(({ voidedAt }) => !voidedAt).map(({ unitPrice }) => unitPrice),
    ).toEqual([2000]);
    expect([totals.balance, history.filter(({ kind }) => kind === 'void').length]).toEqual([
      2400, 1,
    ]);
    const { body } = await dispatcher.call('GET', '/office/feed');
    expect(body.events.map(({ username, outcome }) => `${username} ${outcome}`)).toEqual([
      'engineer accepted',
      'engineer accepted',
      'dispatcher accepted',
      'dispatcher accepted',
      'dispatcher accepted',
      'engineer conflict',
    ]);
    expect((await dispatcher.call('GET', `/office/feed?cursor=${body.cursor}`)).body).toEqual({
      events: [],
      more: false,
      cursor: body.cursor,
    });
  });

  it('takes a gzipped batch of 1,000, and refuses more by count or by unzipped size', async () => {
    const shop = await openShop(engine);
    const jobId = await shop.add(serviceJob('1'));
    const engineer = await shop.as('engineer');
    const notes = (count, text) =>
      Array.from({ length: count }, () => shop.change('historyEntry', 'create', { jobId, text }));
    const zipped = (body) =>
      engineer.call('POST', '/sync/changes', body, {
        'content-type': 'application/json',
        'content-encoding': 'gzip',
      });
    const send = (changes) =>
      zipped(gzipSync(JSON.stringify({ deviceId: 'd', deviceModel: '', changes })));

    expect((await send(notes(1001, 'a'))).code).toBe('too_large');
    expect((await send(notes(500, 'a'.repeat(10_000)))).code).toBe('too_large');
    expect((await zipped(Buffer.from('not gzip'))).code).toBe('invalid');
    expect((await send(notes(1000, 'a'))).status).toBe(200);
    await engineer.send(...notes(1, 'last'));

    const dispatcher = await shop.as('dispatcher');
    const first = (await dispatcher.call('GET', '/office/feed')).body;
    const second = (await dispatcher.call('GET', `/office/feed?cursor=${first.cursor}`)).body;
    expect([
      first.events.length,
      first.more,
      second.events.map(({ record }) => record.text),
    ]).toEqual([1000, true, ['last']]);
  });
});
