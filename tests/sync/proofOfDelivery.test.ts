import { deliveryGaps, unitAt } from '@field-service/domain';
import { delivery, serviceJob, slot } from '@field-service/server/testing';
import { describe, expect, test } from 'vitest';
import { officeId } from '../harness';
import { atTheDoor } from './doorstep';

const line = (ref, qty = 1) => ({ ref, product: 'WM1', qty, serialRequired: true });
const serialsOf = ({ orderLines }) => orderLines.map(({ serials }) => serials);
const textsOf = ({ history }) => history.map(({ text }) => text).join('\n');
const BOTH_ORDERS = ['phone', 'office'];

async function openDelivery(...lines) {
  const door = await atTheDoor(delivery('D', { lines: lines.length > 0 ? lines : [line('1')] }));
  const { make, jobId } = door;
  const serials = (ref, byUnit) =>
    make.of('setLineSerials', officeId('orderLines', 'D', ref), {
      jobId,
      serials: Object.entries(byUnit).map(([unit, serial]) => ({ unit: Number(unit), serial })),
    });
  return { ...door, serials };
}

describe('serials', () => {
  test('two lines can swap theirs in one save, but cannot share one', async () => {
    const { field, serials, meet, items } = await openDelivery(line('1'), line('2'));
    await field(serials('1', ['AAA']), serials('2', ['BBB']));
    await expect(field(serials('1', [' bbb ']))).rejects.toThrow('duplicateSerial');
    await field(serials('1', ['BBB']), serials('2', ['AAA']));

    expect(serialsOf(await meet())).toEqual([['BBB'], ['AAA']]);
    expect(await items()).toEqual([]);
  });

  test('a stray one is cleared, and kept in the history', async () => {
    const { field, serials, meet } = await openDelivery();
    await field(serials('1', ['STRAY']));
    await field(serials('1', ['']));

    const copy = await meet();
    expect(serialsOf(copy)).toEqual([['']]);
    expect(textsOf(copy)).toContain('cleared (was STRAY)');
  });

  test("a service job's own can be cleared too", async () => {
    const { field, make, jobId, meet } = await atTheDoor(serviceJob('A', { serial: 'STRAY' }));
    await field(make.of('setJobSerial', jobId, { serial: '' }));
    expect((await meet()).job.serial).toBeNull();
  });

  test('the later one stands, unit by unit, though it arrived first', async () => {
    const { field, dispatch, serials, meet } = await openDelivery(line('1', 2));
    await field(serials('1', ['TYPO-111', 'SECOND']));
    await dispatch(serials('1', ['RIGHT-222']));

    const copy = await meet();
    expect(serialsOf(copy)).toEqual([['RIGHT-222', 'SECOND']]);
    expect(textsOf(copy)).toContain('TYPO-111 (a later entry stands)');
  });

  test.each(BOTH_ORDERS)(
    'a lowered quantity keeps two of three and flags one, %s first',
    async (first) => {
      const { field, serials, amend, meet, items } = await openDelivery(line('1', 3));
      await field(serials('1', ['AAA', 'BBB', 'CCC']));
      if (first === 'phone') await meet();
      await amend({ lines: [line('1', 2)] });

      expect(serialsOf(await meet())).toEqual([['AAA', 'BBB']]);
      expect(await items()).toEqual([expect.stringMatching(/^serial_without_unit.*CCC/)]);
    },
  );

  test.each([
    ['the same product', 'WM1', ['AAA', 'BBB']],
    ['another product', 'WM2', ['', '']],
  ])('one that was left over is back with its unit only for %s', async (_, product, expected) => {
    const { field, serials, amend, meet, office } = await openDelivery(line('1', 2));
    await office.import({ products: [{ code: 'WM2', description: 'Washer', price: 100 }] });
    await field(serials('1', ['AAA', 'BBB']));
    await meet();
    await amend({ lines: [line('1', 1)] });
    await amend({ lines: [{ ...line('1', 2), product }] });

    expect(serialsOf(await meet())).toEqual([expected]);
  });

  test.each(BOTH_ORDERS)('a lowered quantity takes the empty units, %s first', async (first) => {
    const { field, serials, amend, meet, items } = await openDelivery(line('1', 3));
    await field(serials('1', { 1: 'BBB', 2: 'CCC' }));
    if (first === 'phone') await meet();
    await amend({ lines: [line('1', 2)] });

    expect(serialsOf(await meet())).toEqual([['CCC', 'BBB']]);
    expect(await items()).toEqual([]);
  });

  test.each(BOTH_ORDERS)('a quantity that falls and rises moves none, %s first', async (first) => {
    const { field, serials, amend, meet } = await openDelivery(line('1', 2));
    await field(serials('1', { 1: 'BBB' }));
    if (first === 'phone') await meet();
    for (const qty of [1, 2]) await amend({ lines: [line('1', qty)] });

    expect(serialsOf(await meet())).toEqual([['', 'BBB']]);
  });

  test('one that has borrowed a place gives way to its owner, and can be put right', async () => {
    const { field, serials, amend, meet } = await openDelivery(line('1', 3));
    await field(serials('1', { 2: 'TYPO' }));
    await field(serials('1', { 0: 'AAA' }));
    await amend({ lines: [line('1', 2)] });
    const [shown] = (await meet()).orderLines;
    expect(shown.serials).toEqual(['AAA', 'TYPO']);

    await field(serials('1', { [unitAt(shown, 1)]: 'CCC' }));
    await meet();
    await amend({ lines: [line('1', 3)] });
    expect(serialsOf(await meet())).toEqual([['AAA', '', 'CCC']]);
  });

  test.each(['synced', 'entered', 'not yet entered'])(
    'one that is %s does not count for a new product',
    async (when) => {
      const { office, field, serials, amend, sign, meet } = await openDelivery();
      await office.import({ products: [{ code: 'WM2', description: 'Dryer', price: 10_000 }] });
      const swap = () => amend({ lines: [{ ref: '1', product: 'WM2' }] });
      if (when === 'not yet entered') await swap();
      await field(serials('1', ['OLD-1']));
      if (when === 'synced') await meet();
      await (when === 'not yet entered' ? sign() : swap());

      const copy = await meet();
      expect(serialsOf(copy)).toEqual([['']]);
      expect(textsOf(copy)).toContain('OLD-1');
      await field(serials('1', ['NEW-1']));
      expect(serialsOf(await meet())).toEqual([['NEW-1']]);
    },
  );

  test('a delivered job that is short of one needs attention until it is filled in', async () => {
    const { field, serials, amend, sign, move, meet, items } = await openDelivery({
      ...line('1'),
      serialRequired: false,
    });
    await amend({ lines: [line('1')] });
    await sign();
    await move('enRoute', 'onSite', 'delivered');
    await meet();
    expect(await items()).toEqual([
      'serial_missing: Delivered without the serial of 1 × WM1 Washing machine.',
    ]);

    await field(serials('1', ['LATE-1']));
    await meet();
    expect(await items()).toEqual([]);
  });

  test('two phones that give two units the same one need attention', async () => {
    const { field, dispatch, serials, meet, items } = await openDelivery(line('1', 2));
    await field(serials('1', { 0: 'same-1' }));
    await dispatch(serials('1', { 1: 'SAME-1' }));
    await meet();
    expect(await items()).toEqual(['serial_repeated: More than one unit has the serial SAME-1.']);
  });
});

describe('a failed delivery', () => {
  const reopenings = {
    status: (door) => door.setFromOffice('scheduled'),
    slot: (door) => door.amend(slot(2)),
  };
  const cases = Object.keys(reopenings).flatMap((by) => BOTH_ORDERS.map((first) => [by, first]));

  test.each(cases)(
    'that is reopened by its %s asks again for signature and serial, %s first',
    async (by, first) => {
      const door = await openDelivery();
      const { field, serials, sign, move, meet } = door;
      await field(serials('1', ['DAMAGED-1']));
      await sign();
      await move('enRoute', 'onSite', 'failed');
      if (first === 'phone') await meet();
      await reopenings[by](door);

      const { job, orderLines, signatures, history } = await meet();
      expect(job.status).toBe('scheduled');
      expect(deliveryGaps(job, orderLines, signatures)).toMatchObject({
        signature: true,
        serials: [{ count: 1 }],
      });
      expect(textsOf({ history })).toContain('cleared (was DAMAGED-1)');
      expect(await door.items()).not.toContainEqual(expect.stringContaining('job_failed'));
      await expect(move('enRoute', 'onSite', 'delivered')).rejects.toThrow('deliveryIncomplete');

      await field(serials('1', ['SOUND-2']));
      await sign();
      await move('delivered');
      expect(await meet()).toMatchObject({ job: { status: 'delivered' }, signatures: [{}, {}] });
    },
  );

  test('stays failed, with its reason at the office, under an unchanged or earlier slot', async () => {
    const { move, amend, meet, items } = await openDelivery();
    await move('enRoute', 'onSite', 'failed');
    await meet();
    await amend(slot());
    await amend(slot(-1));

    expect((await meet()).job.status).toBe('failed');
    expect(await items()).toEqual(['job_failed: The job failed: Nobody home']);
  });

  test.each(['payment', 'signature'])('that then takes a %s tells the office', async (what) => {
    const { field, make, jobId, sign, move, meet, items } = await openDelivery();
    await move('enRoute', 'onSite', 'failed');
    await (what === 'payment' ? field(make.payment(jobId, 2400)) : sign());
    await meet();
    expect(await items()).toContainEqual(expect.stringContaining(`work_after_failure: A ${what}`));
  });

  test('still tells of the payment when a signature follows it', async () => {
    const { field, make, jobId, sign, move, meet, items } = await openDelivery();
    await move('enRoute', 'onSite', 'failed');
    await field(make.payment(jobId, 2400));
    await meet();
    await sign();
    await meet();
    expect(await items()).toContainEqual(expect.stringMatching(/£24\.00.*signature/));
  });
});
