import { derivedId, type Backlog } from '@field-service/domain';
import { findSignIn } from '../accounts/endings';
import type { Db } from '../storage/db';
import type { Schema } from '../storage/schema';

/** What a request says about the phone that made it. */
export interface DeviceReport {
  deviceId?: string | undefined;
  deviceModel?: string | undefined;
  appVersion: string | null;
  backlog: Backlog | null;
}

export interface Sighting extends DeviceReport {
  refreshHash: string;
  at: string;
  /** A phone sends before it downloads, so a download shows that it is back after a restore. */
  downloaded?: boolean;
}

/** A sign-in stands for a phone of its own until it says which phone it is on. */
const unnamedDeviceId = (signIn: { userId: string; refreshHash: string }): string =>
  derivedId(signIn.userId, signIn.refreshHash);

/** A sign-in names its phone once, or a stolen one could keep ahead of being signed out. */
function deviceIdOf(signIn: Schema['signIns'], { deviceId }: Sighting): string {
  const unnamed = unnamedDeviceId(signIn);
  const known = signIn.deviceId ?? unnamed;
  return deviceId && known === unnamed && !signIn.lost ? derivedId(signIn.userId, deviceId) : known;
}

/** Returns what the named device must take over from the unnamed one. */
async function moveSignIn({ query }: Db, signIn: Schema['signIns'], deviceId: string) {
  await query
    .updateTable('signIns')
    .set({ deviceId })
    .where('refreshHash', '=', signIn.refreshHash)
    .execute();
  return query
    .deleteFrom('devices')
    .where('companyId', '=', signIn.companyId)
    .where('id', '=', unnamedDeviceId(signIn))
    .returning('awaitedSince')
    .executeTakeFirst();
}

/** Returns the device's id, or null when there is no such sign-in. */
export async function storeSighting(
  db: Db,
  sighting: Sighting,
  more: Partial<Schema['devices']> = {},
): Promise<string | null> {
  const signIn = await findSignIn(db, sighting.refreshHash);
  if (!signIn) return null;
  const id = deviceIdOf(signIn, sighting);
  const device = {
    companyId: signIn.companyId,
    id,
    userId: signIn.userId,
    lastHeardAt: sighting.at,
    appVersion: sighting.appVersion,
    ...(id !== signIn.deviceId && (await moveSignIn(db, signIn, id))),
    ...(sighting.deviceModel && { model: sighting.deviceModel }),
    ...(sighting.downloaded && { awaitedSince: null }),
    ...sighting.backlog,
    ...more,
  };
  await db.upsert('devices', [device], { key: ['companyId', 'id'], update: () => true });
  return id;
}
