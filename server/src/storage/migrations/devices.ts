import { derivedId } from '@field-service/domain';
import type { Db } from '../db';
import { addColumns, createIndex, createTable, required, type Migration } from './shapes';

const REFRESH_LIFE_MS = 90 * 24 * 3_600_000;

/** A sign-in was renewed about hourly while in use, which tells when its phone was last heard. */
async function addDevicesOfSignIns(db: Db): Promise<void> {
  const signIns = await db.query.selectFrom('signIns').selectAll().execute();
  const named = signIns.map((each) => ({
    ...each,
    deviceId: derivedId(each.userId, each.refreshHash),
  }));
  const devices = named.map(({ companyId, userId, deviceId, expiresAt }) => ({
    companyId,
    id: deviceId,
    userId,
    lastHeardAt: new Date(Date.parse(expiresAt) - REFRESH_LIFE_MS).toISOString(),
  }));
  await db.upsert('devices', devices, { key: ['companyId', 'id'], update: () => false });
  await db.upsert('signIns', named, { key: ['refreshHash'], update: () => true });
}

export const devices: Migration = async (db) => {
  await createTable(db, 'devices', ['companyId', 'id'], {
    companyId: 'text',
    id: 'text',
    userId: required('text'),
    model: 'text',
    appVersion: 'text',
    lastHeardAt: required('text'),
    waiting: 'bigint',
    oldestWaitingAt: 'text',
    leftAt: 'text',
    lostAt: 'text',
    rescuedAt: 'text',
    awaitedSince: 'text',
  });
  await createIndex(db, 'devicesByUser', 'devices', ['companyId', 'userId']);
  await addColumns(db, 'signIns', { deviceId: 'text', lost: 'bigint' });
  await addDevicesOfSignIns(db);
  await addColumns(db, 'attention', { resolvedAt: 'text', resolvedBy: 'text' });
  await createIndex(db, 'jobsByStatus', 'jobs', ['companyId', 'status', 'scheduledEnd']);
};
