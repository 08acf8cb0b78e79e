import { derivedId, type Company } from '@field-service/domain';
import { instantOf, type Services } from '../services';
import type { Db } from '../storage/db';
import { requireCompany, selectRecords } from '../storage/records';
import { awaitedSinceRestore } from './awaited';
import { selectDevices } from './devices';
import { localTime } from './localTime';
import { morningAfter, silences } from './silence';
import { counted, someOf } from './words';

export const DEVICE_ITEM_KINDS = ['phone_silent', 'disabled_with_work', 'restored'] as const;

/**
 * A needs-attention item that is worked out each time it is asked for, and so clears itself. Its id
 * follows from its case, so that resolving it hides that case and no later one.
 */
interface DeviceItem {
  id: string;
  kind: (typeof DEVICE_ITEM_KINDS)[number];
  username: string | null;
  text: string;
  createdAt: string;
}

type Finder = (services: Services, db: Db, company: Company) => Promise<DeviceItem[]>;

const moment = (instant: string, { timeZone }: Company) =>
  localTime(instant, timeZone).format('ddd D MMM [at] HH:mm');

const phoneOf = ({ displayName, model }: { displayName: string; model: string | null }) =>
  `${displayName}'s phone${model ? ` (${model})` : ''}`;

const silentUsers: Finder = async (services, db, company) => {
  const found = await silences(db, company, instantOf(services));
  const values = found.map(({ userId }) => userId);
  const named = await selectRecords(db, company.id, 'users', { by: 'id', values });
  const users = new Map(named.map((user) => [user.id, user]));
  return found.flatMap(({ userId, last, jobs }) => {
    const [user, latest] = [users.get(userId), jobs.at(-1)];
    if (!user || !latest) return [];
    const numbers = someOf(jobs.map(({ number }) => number));
    const silence = last
      ? `no phone of theirs has been heard since ${moment(last.lastHeardAt, company)}. Work may be waiting on it`
      : 'no phone of theirs has ever been heard';
    return {
      id: derivedId('silent', userId, latest.scheduledEnd),
      kind: 'phone_silent',
      username: user.username,
      text: `${user.displayName} had ${counted(jobs.length, 'job')} due (${numbers}), and ${silence}.`,
      createdAt: morningAfter(latest.scheduledStart, company),
    };
  });
};

const disabledWithWork: Finder = async (services, db, company) => {
  const devices = await selectDevices(services, db, company.id)
    .select('displayName')
    .where('active', '=', 0)
    .where('waiting', '>', 0)
    // The phone goes on reporting work that it cannot know has been rescued.
    .where((row) => row('rescuedAt', 'is', null).or('rescuedAt', '<', row.ref('oldestWaitingAt')))
    .execute();
  return devices.map((device) => ({
    id: derivedId('disabled', device.id, device.oldestWaitingAt ?? ''),
    kind: 'disabled_with_work',
    username: device.username,
    text:
      `${phoneOf(device)} had ${counted(device.waiting ?? 0, 'change')} waiting as of ` +
      `${moment(device.lastHeardAt, company)}, and its user is disabled. Enable them again, ` +
      'or save the work to a file from the Sync Queue on that phone.',
    createdAt: device.lastHeardAt,
  }));
};

const notBackSinceRestore: Finder = async (services, db, company) => {
  const awaited = await awaitedSinceRestore(services, db, company.id);
  if (!awaited) return [];
  const { restoredAt, devices, unknownUsers } = awaited;
  const names = [...devices.map(phoneOf), ...unknownUsers.map((name) => `any phone of ${name}`)];
  const text =
    'The store was restored from a backup, and work done since then returns as each phone syncs. ' +
    `Not back yet: ${someOf(names)}.`;
  const id = derivedId('restored', restoredAt);
  return [{ id, kind: 'restored', username: null, text, createdAt: restoredAt }];
};

export async function deviceItems(services: Services, db: Db, companyId: string) {
  const company = await requireCompany(db, companyId);
  const items: DeviceItem[] = [];
  for (const find of [notBackSinceRestore, disabledWithWork, silentUsers]) {
    items.push(...(await find(services, db, company)));
  }
  const resolved = await db.query
    .selectFrom('attention')
    .select('id')
    .where('companyId', '=', companyId)
    .where(
      db.isIn(
        'id',
        items.map(({ id }) => id),
      ),
    )
    .execute();
  const hidden = new Set(resolved.map(({ id }) => id));
  return items.filter(({ id }) => !hidden.has(id));
}
