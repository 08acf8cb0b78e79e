import { Refusal, type AttentionItem } from '@field-service/domain';
import { DEVICE_ITEM_KINDS, deviceItems } from '../devices/deviceItems';
import { instantOf, type Services } from '../services';
import type { Db } from '../storage/db';
import type { Schema } from '../storage/schema';
import { openAttention } from './attention';

/* What a dispatcher sees and does. An item about phones has a row only while it is resolved. */

export interface ItemKey {
  companyId: string;
  id: string;
}

const noSuchItem = () => new Refusal('not_found', 'There is no such item.');

async function updateItem({ query }: Db, key: ItemKey, patch: Partial<Schema['attention']>) {
  const { numUpdatedRows } = await query
    .updateTable('attention')
    .set(patch)
    .where(({ and }) => and(key))
    .executeTakeFirst();
  return numUpdatedRows > 0n;
}

export async function allOpenItems(
  services: Services,
  companyId: string,
): Promise<AttentionItem[]> {
  const ofPhones = await services.storage.read((db) => deviceItems(services, db, companyId));
  return [
    ...(await openAttention(services, companyId)),
    ...ofPhones.map((item) => ({ ...item, jobId: null, jobNumber: null, change: null })),
  ];
}

export function resolveItem(services: Services, key: ItemKey, resolvedBy: string | null) {
  const resolution = { resolved: 1, resolvedAt: instantOf(services), resolvedBy };
  return services.storage.write(async (db) => {
    if (await updateItem(db, key, resolution)) return;
    const item = (await deviceItems(services, db, key.companyId)).find(({ id }) => id === key.id);
    if (!item) throw noSuchItem();
    const row = { ...item, ...key, ...resolution };
    await db.upsert('attention', [row], { key: ['companyId', 'id'], update: () => false });
  });
}

export function reopenItem({ storage }: Services, key: ItemKey) {
  return storage.write(async (db) => {
    const open = { resolved: 0, resolvedAt: null, resolvedBy: null };
    if (!(await updateItem(db, key, open))) throw noSuchItem();
    await db.query
      .deleteFrom('attention')
      .where(({ and }) => and(key))
      .where('kind', 'in', DEVICE_ITEM_KINDS)
      .execute();
  });
}
