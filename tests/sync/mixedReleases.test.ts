import { FEATURES, OWN_SPEECH } from '@field-service/domain';
import { jpeg, serviceJob } from '@field-service/server/testing';
import { queueCounts } from '@field-service/sync';
import { describe, expect, test } from 'vitest';
import { apiError, MINUTE_MS, OFFLINE } from '../harness';
import { billOf, signatureUnder } from '../harness/signing';
import { A, appliedIds, B, idsOf, jobNumbers, setUp } from './setUp';
import { editChanges, spoil } from './spoil';

const LATER = ['9.0.0', ...FEATURES, 'teleport'].join(' ');
const saying = (speaks) => (reply) => {
  const headers = { ...reply.headers, speaks };
  if (speaks === null) delete headers.speaks;
  return { ...reply, headers };
};

/** Makes a queued change into one that another release of the app would have saved. */
const rewrite = ({ disk }, { id }, assignments) =>
  [...disk.databases.values()][0].run(`UPDATE changes SET ${assignments} WHERE id = ?`, [id]);

test('each side says what it speaks', async () => {
  const { phone, link } = await setUp();
  await phone.sync();
  const [{ headers, reply }] = link.requests;
  expect([headers.speaks, reply.headers.speaks]).toEqual([OWN_SPEECH, OWN_SPEECH]);
  link.fault = () => OFFLINE;
  await phone.restart();
  expect(phone.status.server.has('strict')).toBe(true);
});

describe('this app with a later server', () => {
  const LEVY = 500;
  /** It has a table, a column, a status and a type of its own, and adds a levy to each balance. */
  function laterPage(reply) {
    const page = JSON.parse(reply.body);
    const { jobs } = page.records;
    if (jobs) {
      const each = (value) => jobs.number.map(() => value);
      Object.assign(jobs, { urgency: each(2), status: each('onHold'), type: each('survey') });
      jobs.outstandingBalance = jobs.outstandingBalance.map((balance) => balance + LEVY);
      page.records.levies = { id: each('levy'), amount: each(LEVY) };
    }
    return saying(LATER)({ ...reply, body: JSON.stringify({ ...page, weather: 'fine' }) });
  }
  const laterServer = ({ path }) => ({
    alter: path === '/sync/download' ? laterPage : saying(LATER),
  });

  test("works on a job that it only half knows, and keeps the server's balance throughout", async () => {
    const { phone, link, make, office } = await setUp();
    const shown = async () => {
      const { totals, job, carried } = await phone.job(A);
      expect([job.outstandingBalance, carried]).toEqual([totals.balance, LEVY]);
      return totals.balance;
    };
    const touchJob = (itemDescription) =>
      office.import({ jobs: [{ number: 'A', itemDescription }] });
    link.fault = laterServer;
    await touchJob('Dryer');
    await phone.sync();
    expect((await phone.job(A)).job).toMatchObject({ status: 'onHold', type: 'survey' });
    expect(await shown()).toBe(LEVY);

    link.fault = (request) =>
      request.changes.length > 0 ? apiError('unavailable') : laterServer(request);
    await phone.save(make.charge(A, 1000));
    expect(await shown()).toBe(1200 + LEVY);
    await touchJob('Washer');
    await phone.sync();
    expect((await phone.job(A)).job.itemDescription).toBe('Washer');
    expect(await shown()).toBe(1200 + LEVY);
    await expect(phone.save(make.payment(A, 1201 + LEVY))).rejects.toThrow();
    await phone.save(make.payment(A, 1200 + LEVY));
    expect(await shown()).toBe(0);

    link.fault = laterServer;
    await phone.sync();
    expect([await phone.queue(), await shown()]).toEqual([[], 0]);
    expect((await phone.job(B)).carried).toBe(0);
  });

  test('keeps its values in a line and a signed bill, through a download and on the wire', async () => {
    const { phone, link, make, office } = await setUp();
    const theirs = { category: 'recycling', unit: 'kilo', billTo: 'insurer' };
    const download = async (itemDescription) => {
      await office.import({ jobs: [{ number: 'A', itemDescription }] });
      await phone.sync();
    };
    link.fault = (request) =>
      request.changes.length > 0 ? apiError('unavailable') : laterServer(request);
    await download('Dryer');
    await phone.save(make.charge(A, 900, theirs));
    await phone.save(...signatureUnder(make, A, billOf(await phone.job(A)), jpeg('signed')));
    await download('Washer');

    const { job, chargeLines, signatures } = await phone.job(A);
    expect(job.itemDescription).toBe('Washer');
    expect(chargeLines).toMatchObject([{ amount: 900, ...theirs }]);
    const [{ statement }] = signatures;
    expect([statement.lines[0].by, statement.total]).toEqual(['insurer', LEVY]);
    const sent = link.requests.findLast(({ changes }) => changes.length > 0).changes;
    expect(sent.map(({ payload }) => payload)).toMatchObject([theirs, {}, { statement }]);
  });

  test('shows an error code that it does not know as a refusal', async () => {
    const { phone, link, make } = await setUp();
    link.once(
      '/sync/changes',
      apiError('quota_spent', { status: 402, headers: { speaks: LATER } }),
    );
    await phone.save(make.note(A, 'Hello'));
    await phone.timeline.pass(100);
    expect(await phone.queue()).toMatchObject([
      { state: 'failed', error: { code: 'quota_spent' } },
    ]);
  });

  test('sends again by itself what the release before found invalid', async () => {
    const { phone, link, make, office } = await setUp();
    const note = make.note(A, 'Too long until now');
    link.fault = spoil(note);
    await phone.save(note);
    await phone.sync();
    link.fault = laterServer;
    await phone.sync();
    expect(await appliedIds(office)).toEqual([note.id]);
  });
});

describe('a later app with this server', () => {
  test.each([
    ['field', "payload = json_set(payload, '$.urgent', 1)"],
    ['kind', "entity = 'rushOrder'"],
  ])('a change with a new %s waits with its dependents, and goes by itself', async (_, novelty) => {
    const { phone, link, make, office, timeline } = await setUp();
    const [order, note] = [make.order(A), make.note(A, 'Ordinary')];
    const part = make.part(A, 'PUMP', 1, order.entityId);
    link.fault = () => OFFLINE;
    await phone.save(order, part, note);
    await phone.sync();
    await rewrite(phone, order, novelty);
    link.mend();
    await timeline.pass(60 * MINUTE_MS);
    expect([await appliedIds(office), await office.attention()]).toEqual([[note.id], []]);
    expect(await phone.session.read(queueCounts)).toEqual({
      waiting: 2,
      needAttention: 0,
      outdated: 2,
    });

    const understood = { entity: 'order', payload: order.payload };
    link.fault = (request) => ({
      ...editChanges(request, (change) =>
        change.id === order.id ? { ...change, ...understood } : change,
      ),
      alter: saying(LATER),
    });
    await timeline.pass(11 * MINUTE_MS);
    expect(await appliedIds(office)).toEqual(idsOf([note, order, part]));
  });

  test('a queued payload that its stricter schema rejects stops nothing', async () => {
    const { phone, link, make, office } = await setUp();
    const [odd, fine] = [make.note(A, 'Odd'), make.note(A, 'Fine')];
    link.fault = () => OFFLINE;
    await phone.save(odd, fine);
    await phone.sync();
    await rewrite(phone, odd, "payload = json_set(payload, '$.text', 7)");
    await office.import({ jobs: [{ number: 'A', itemDescription: 'Dryer' }, serviceJob('F')] });
    link.mend();
    await phone.sync();
    expect(await jobNumbers(phone)).toContain('F');
    expect(await appliedIds(office)).toEqual([fine.id]);
    expect(await phone.queue()).toMatchObject([{ intent: { id: odd.id }, canDiscard: true }]);
  });
});

describe('this app with a server that says nothing', () => {
  /** It knows no shorthand, and would drop a field that it does not know. */
  const silentServer = ({ body }) =>
    String(body).includes('"shortChanges"')
      ? apiError('invalid', { headers: { 'content-type': 'application/json' } })
      : { alter: saying(null) };

  test.each([
    ['knows that', true],
    ['has yet to find that out', false],
  ])('holds back only what is new when it %s', async (_, hasHeard) => {
    const { phone, link, make, office, timeline } = await setUp();
    link.fault = silentServer;
    if (hasHeard) await phone.sync();
    const [hourly, note] = [make.charge(A, 4000, { unit: 'hour' }), make.note(A, 'Ordinary')];
    await phone.save(hourly, note);
    await timeline.pass(30 * MINUTE_MS);
    expect(await appliedIds(office)).toEqual([note.id]);
    expect(await phone.queue()).toMatchObject([
      { needsAttention: false, error: { code: 'not_understood' } },
    ]);
    expect(phone.status).toMatchObject({ offline: false, failure: null });
    expect((await phone.job(A)).totals.balance).toBe(4800);

    link.mend();
    await timeline.pass(11 * MINUTE_MS);
    expect(await office.rows('chargeLines')).toMatchObject([{ unit: 'hour' }]);
  });
});
