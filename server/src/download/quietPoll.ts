import { CATALOGUE_TABLES } from '@field-service/domain';
import { sql } from 'kysely';
import type { UserCaller } from '../accounts/callers';
import { compiledOnce, type Slots } from '../storage/compiledOnce';
import type { Db } from '../storage/db';
import type { Mark } from '../storage/marks';
import type { Cursor } from './cursor';
import { wasEverTheirs } from './placements';

const quietStatement = (seesAll: boolean) =>
  compiledOnce((query, slot: Slots<'companyId' | 'userId' | 'version' | 'token'>) => {
    const [companyId, version] = [slot('companyId'), slot('version')];
    const newsIn = (table: string) => sql`select 1 from ${sql.id(table)} t
    where t."companyId" = ${companyId} and t.version > ${version}`;
    const wasTheirs = sql`and ${wasEverTheirs(slot('userId'))}`;
    const news = [
      ...['users', ...CATALOGUE_TABLES].map(newsIn),
      sql`${newsIn('jobTouches')} ${seesAll ? sql`` : wasTheirs}`,
    ];
    // The order keeps each search on its index by version, even where news looks likely.
    const isQuiet = sql.join(
      news.map((each) => sql`(${each} order by t.version limit 1) is null`),
      sql` and `,
    );
    return sql<Mark & { timeZone: string }>`
    select newest.version, newest.token, company."timeZone"
    from company, (select * from commits where "companyId" = ${companyId} order by version desc limit 1) newest
    where company.id = ${companyId} and company.version <= ${version} and ${isQuiet}
      and ${slot('token')} = (select token from commits where "companyId" = ${companyId} and version = ${version})`.compile(
      query,
    );
  });
const [ofAllJobs, ofOwnJobs] = [quietStatement(true), quietStatement(false)];

/**
 * The server's newest mark, if the cursor is part of its history and nothing written since can
 * concern this phone. Most polls of a busy company end here, so it is one statement.
 */
export function newestIfQuiet(
  db: Db,
  { companyId, userId }: UserCaller,
  { version, token, window }: Cursor,
) {
  return (window.all ? ofAllJobs : ofOwnJobs)(db, { companyId, userId, version, token });
}
