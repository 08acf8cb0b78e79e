import type { SqlDatabase } from '../../ports';
import { BILL } from './bill';
import { DOWNLOADS } from './downloads';
import { FIRST_RELEASE } from './firstRelease';
import { fromNothing } from './fromNothing';
import { QUEUE_STATES } from './queueStates';
import { SEARCH_AND_NOTES } from './searchAndNotes';
import { ESTIMATES } from './estimates';
import { PROOF } from './proof';
import { STATUS_ASIDE } from './statusAside';
import { IMAGES } from './images';
import { KEPT_DISCARDS } from './keptDiscards';

/** The data was written by a newer release. It is left untouched, for that release to open. */
export class NewerDataError extends Error {
  override readonly name = 'NewerDataError';

  constructor() {
    super('This data was saved by a newer version of the app. Update the app to open it.');
  }
}

/** Released entries never change: an upgrade is a new entry at the end. */
export const MIGRATIONS: readonly string[] = [
  // 0.1.0
  FIRST_RELEASE,
  // 0.2.0
  QUEUE_STATES,
  BILL,
  SEARCH_AND_NOTES,
  PROOF,
  ESTIMATES,
  STATUS_ASIDE,
  IMAGES,
  DOWNLOADS,
  KEPT_DISCARDS,
];

/** Runs inside one transaction, version number included, so a failure leaves the data as it was. */
export async function migrate(sql: SqlDatabase, migrations: readonly string[]): Promise<void> {
  const [found] = await sql.all<{ user_version: number }>('PRAGMA user_version', []);
  const version = found?.user_version ?? 0;
  if (version > migrations.length) throw new NewerDataError();
  if (version === migrations.length) return;
  const scripts = version === 0 ? [fromNothing(migrations)] : migrations.slice(version);
  for (const script of scripts) await sql.exec(script);
  await sql.exec(`PRAGMA user_version = ${migrations.length}`);
}
