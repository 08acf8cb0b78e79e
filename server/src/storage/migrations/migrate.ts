import { sql } from 'kysely';
import { Refusal } from '@field-service/domain';
import type { Database } from '../db';
import { devices } from './devices';
import { bill } from './bill';
import { changeRecords } from './changeRecords';
import { countRefs } from './countRefs';
import { firstRelease } from './firstRelease';
import { placements } from './placements';
import { officeFiles } from './officeFiles';
import { estimates } from './estimates';
import { proof } from './proof';
import { images } from './images';

/** Released entries never change: an upgrade is a new entry at the end. */
const MIGRATIONS = [
  // 0.1.0
  firstRelease,
  // 0.2.0
  devices,
  bill,
  placements,
  changeRecords,
  officeFiles,
  proof,
  estimates,
  images,
  countRefs,
];
const MIGRATION_LOCK = 4_271_903;

/** One transaction under one lock: instances may start together, and a failure changes nothing. */
export async function migrate(database: Database): Promise<void> {
  // Reading first lets a command start while another process holds the write lock.
  // A new database has no such table, and any other failure comes again below.
  const current = await database
    .read(({ query }) => sql`select number from migrations`.execute(query))
    .catch(() => null);
  if (current?.rows.length === MIGRATIONS.length) return;

  await database.write(async (db) => {
    const { query, engine } = db;
    if (engine === 'postgres')
      await sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`.execute(query);
    await sql`create table if not exists migrations (number integer primary key)`.execute(query);
    const done = (await sql`select number from migrations`.execute(query)).rows.length;
    if (done > MIGRATIONS.length) {
      throw new Refusal('invalid', 'This data was written by a newer release. Upgrade to open it.');
    }
    for (const [index, migration] of [...MIGRATIONS.entries()].slice(done)) {
      await migration(db);
      await sql`insert into migrations values (${index + 1})`.execute(query);
    }
  });
}
