import { pingSchema, type PositionsReply } from '@field-service/domain';
import { sql } from 'kysely';
import { instantOf, type Services } from '../services';

const KEPT_MS = 30 * 24 * 3_600_000;
const FUTURE_SLACK_MS = 5 * 60_000;

/** Repeating a batch is harmless. Each batch also clears the pings that have aged out. */
export async function storePings(
  services: Services,
  { companyId, userId }: { companyId: string; userId: string },
  pings: readonly unknown[],
): Promise<{ accepted: number; skipped: number }> {
  const latest = instantOf(services, FUTURE_SLACK_MS);
  const rows = pings.flatMap((raw) => {
    const { data: ping } = pingSchema.safeParse(raw);
    return ping && ping.at <= latest ? [{ companyId, userId, ...ping }] : [];
  });
  await services.storage.write(
    async (db) => {
      await db.upsert('pings', rows, { key: ['companyId', 'userId', 'id'], update: () => false });
      await db.query.deleteFrom('pings').where('at', '<', instantOf(services, -KEPT_MS)).execute();
    },
    { kind: 'send' },
  );
  return { accepted: rows.length, skipped: pings.length - rows.length };
}

export function latestPositions(services: Services, companyId: string): Promise<PositionsReply> {
  return services.storage.read(async ({ query }) => {
    const { rows } = await sql<PositionsReply['positions'][number]>`
      select u.id as "userId", u."displayName", p.lat, p.lng, p."accuracyM", p.at
      from users u cross join pings p
      where u."companyId" = ${companyId} and u.active = 1 and p."companyId" = u."companyId"
        and p."userId" = u.id and p.at >= ${instantOf(services, -KEPT_MS)}
        and p.id = (select id from pings where "companyId" = u."companyId" and "userId" = u.id
          order by at desc limit 1)
      order by u."displayName"`.execute(query);
    return { serverTime: instantOf(services), positions: rows };
  });
}
