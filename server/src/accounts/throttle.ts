import { Refusal } from '@field-service/domain';
import { sql } from 'kysely';
import { instantOf, type Services } from '../services';
import type { Db } from '../storage/db';

const MAX_FAILURES = 10;
const WINDOW_MS = 15 * 60_000;

export class RateLimited extends Refusal {
  constructor(readonly retryAfterMs: number) {
    super(
      'rate_limited',
      `Too many failed sign-ins. Try again in ${Math.ceil(retryAfterMs / 60_000)} min.`,
    );
  }
}

/** Failures are in the database, so that all instances count them together. */
export async function requireAttemptsLeft(
  services: Services,
  db: Db,
  account: string,
): Promise<void> {
  const oldest = await db.query
    .selectFrom('signInFailures')
    .select('at')
    .where('account', '=', account)
    .where('at', '>', instantOf(services, -WINDOW_MS))
    .orderBy('at', 'desc')
    .limit(1)
    .offset(MAX_FAILURES - 1)
    .executeTakeFirst();
  if (oldest) throw new RateLimited(Date.parse(oldest.at) + WINDOW_MS - services.now());
}

/** Makes attempts on one account take turns until the transaction ends. SQLite's writers do already. */
export async function lockAccount({ query, engine }: Db, account: string): Promise<void> {
  if (engine === 'postgres')
    await sql`select pg_advisory_xact_lock(hashtext(${account}))`.execute(query);
}

export async function recordFailure(
  services: Services,
  { query }: Db,
  account: string,
): Promise<void> {
  await query
    .deleteFrom('signInFailures')
    .where('at', '<=', instantOf(services, -WINDOW_MS))
    .execute();
  await query
    .insertInto('signInFailures')
    .values({ account, at: instantOf(services) })
    .execute();
}

/** Guesses at an old password say nothing about a new one. */
export async function liftLockout({ query }: Db, account: string): Promise<void> {
  await query.deleteFrom('signInFailures').where('account', '=', account).execute();
}
