import { describe, expect, it } from 'vitest';
import { BASICS, delivery, serviceJob } from '../../testing';
import { ENGINES, openShop, verdicts } from '../../testing/shop';

describe.each(ENGINES)('importing on %s', (engine) => {
  it('changes nothing when repeated or only tried, and keeps fields that are left out', async () => {
    const shop = await openShop(engine);
    const dispatcher = await shop.as('dispatcher');
    const jobs = [
      delivery('1', {
        payments: [{ ref: 'deposit', amount: 2000, method: 'card' }],
        notes: [{ ref: 'n', text: 'Ring first' }],
      }),
    ];

    expect(
      (await dispatcher.call('POST', '/office/import?dryRun=true', { jobs })).body.created,
    ).toBe(1);
    expect((await dispatcher.call('POST', '/office/import', { jobs })).body.created).toBe(1);
    const { cursor } = await dispatcher.download();
    shop.clock.nowMs += 1000;
    expect(await shop.office.import({ ...BASICS, jobs })).toEqual({
      created: 0,
      updated: 0,
      unchanged: 9,
    });
    expect((await dispatcher.download({ cursor })).rows).toEqual({});

    await shop.office.import({ jobs: [{ number: '1', lines: [{ ref: '1', qty: 2 }] }] });
    const { body } = await dispatcher.call('GET', '/office/jobs/1');
    expect(body).toMatchObject({
      job: { outstandingBalance: 22_000 },
      orderLines: [{ serials: ['', ''], serialRequired: true }],
    });
  });

  it('names each bad record and field, and loads none', async () => {
    const shop = await openShop(engine);
    const dispatcher = await shop.as('dispatcher');
    const jobs = [
      serviceJob('good'),
      serviceJob('2', { customer: 'nobody' }),
      serviceJob('3', { type: 'party' }),
      { number: '4' },
      serviceJob('5', { statusAt: '2099-01-01T00:00:00Z' }),
      serviceJob('good'),
    ];

    const { code, body } = await dispatcher.call('POST', '/office/import', { jobs });

    expect(code).toBe('invalid');
    for (const place of [
      '[1].customer',
      '[2].type',
      '[3].assignee',
      '[4].statusAt',
      '[5].number',
    ]) {
      expect(body.error.message).toContain(`jobs${place}`);
    }
    expect((await dispatcher.call('GET', '/office/jobs/good')).code).toBe('not_found');
    expect(
      (await dispatcher.call('POST', '/office/import', { company: { currency: 'EUR' } })).code,
    ).toBe('invalid');
    expect((await dispatcher.call('POST', '/office/import')).code).toBe('invalid');
  });

  it("undoes none of the field's serials, stock movements or payments", async () => {
    const shop = await openShop(engine);
    const jobId = await shop.add(serviceJob('1', { serial: 'OFFICE' }));
    const engineer = await shop.as('engineer');
    const [early, late] = [1, 2].map((amount) =>
      shop.change('payment', 'create', { jobId, amount, method: 'cash' }),
    );
    await engineer.send(
      early,
      shop.change('job', 'update', { serial: ' field-1 ' }, { entityId: jobId }),
      shop.change('partAssignment', 'create', { jobId, partId: 'PUMP', qty: 2, target: 'job' }),
    );
    const booked = [early, late].map(({ entityId, payload }) => ({
      ref: entityId,
      amount: payload.amount,
      method: 'card',
    }));

    await shop.office.import({
      ...BASICS,
      jobs: [{ number: '1', serial: 'OFFICE', payments: booked }],
    });
    expect(verdicts(await engineer.send(late))).toEqual(['accepted']);

    const { job, payments, history } = await shop.office.job('1');
    expect([job.serial, payments.map(({ method }) => method)]).toEqual([
      'field-1',
      ['cash', 'cash'],
    ]);
    expect(history.filter(({ kind }) => kind === 'payment')).toHaveLength(2);
    expect((await engineer.download()).rows.spareParts[0].stockQty).toBe(3);
    await shop.office.import({ spareParts: [{ code: 'PUMP', stockQty: 9 }] });
    expect((await engineer.download()).rows.spareParts[0].stockQty).toBe(9);
  });
});
