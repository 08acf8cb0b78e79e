import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { expect, it, onTestFinished } from 'vitest';
import { Answers } from '../../changes/answers';
import { readFeed } from '../../office/feed';
import { exported } from '../../testing/books';
import { ENGINES, freshPostgres } from '../../testing/shop';
import { ARRIVALS_PER_COMMIT } from '../commit';
import { openPostgres } from '../postgres';
import { openSqliteMemory } from '../sqlite';
import { firstRelease } from './firstRelease';
import { migrate } from './migrate';

const payment = { id: randomUUID(), amount: 5000, method: 'cash', reference: null, voidedAt: null };
const voided = { ...payment, voidedAt: '2027-01-12T09:00:00.000Z', voidReason: 'Twice' };
const told = { entity: 'payment', username: 'sam', outcome: 'accepted' };
const EVENTS = [
  { id: randomUUID(), ...told, op: 'create', record: payment, voided: null },
  { id: randomUUID(), ...told, op: 'delete', record: voided, voided },
];

async function writeAsFirstRelease(db) {
  const insert = (table, row) => db.query.insertInto(table).values(row).execute();
  await firstRelease(db);
  await sql`create table migrations (number integer primary key)`.execute(db.query);
  await insert('migrations', { number: 1 });
  await insert('company', { id: 'shop', code: 'shop', version: 1 });
  await insert('commits', { companyId: 'shop', version: 1, token: 'token' });
  await insert('users', { companyId: 'shop', id: 'u', username: 'sam', version: 1, arrival: 0 });
  for (const [index, event] of EVENTS.entries()) {
    const { id, outcome } = event;
    const answer = { id, hash: 'a'.repeat(64), result: JSON.stringify({ id, outcome }) };
    await insert('appliedChanges', {
      companyId: 'shop',
      ...answer,
      arrival: ARRIVALS_PER_COMMIT + index,
      event: JSON.stringify(event),
    });
  }
}

it.each(ENGINES)(
  "keeps the first release's events, cursors, export ids and answers on %s",
  async (engine) => {
    const storage = engine === 'sqlite' ? openSqliteMemory() : openPostgres(await freshPostgres());
    onTestFinished(() => storage.close());
    await storage.write(writeAsFirstRelease);

    await migrate(storage);

    const ids = EVENTS.map(({ id }) => id);
    expect(await readFeed({ storage }, 'shop')).toMatchObject({
      events: EVENTS,
      cursor: '1.token.2',
    });
    expect((await readFeed({ storage }, 'shop', '1.token.1')).events).toMatchObject(
      EVENTS.slice(1),
    );
    const { rows } = await exported({ storage }, { id: 'shop', currency: 'GBP' }, 'payments');
    expect(rows).toMatchObject([
      { id: ids[0], amount: '50.00' },
      { id: ids[1], amount: '-50.00' },
    ]);
    const answers = await storage.read((db) =>
      Answers.load(db, { companyId: 'shop', userId: 'u' }, ids),
    );
    const repeat = answers.toRepeat({ raw: { id: ids[0] }, hash: 'a'.repeat(32) });
    expect([repeat, answers.toOwn(ids[1])]).toEqual(ids.map((id) => ({ id, outcome: 'accepted' })));
  },
);
