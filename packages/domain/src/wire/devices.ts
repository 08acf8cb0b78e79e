import { z } from 'zod';
import { fields } from '../records/fields';

/** On a phone's calls: how many changes it still has to send, then the time of the oldest. */
export const BACKLOG_HEADER = 'waiting';

export interface Backlog {
  waiting: number;
  oldestWaitingAt: string | null;
}

export const writeBacklog = ({ waiting, oldestWaitingAt }: Backlog): string =>
  `${waiting} ${oldestWaitingAt ?? ''}`.trim();

/** Null for a caller that does not say. */
export function readBacklog(header: unknown): Backlog | null {
  const [count = '', oldest] = typeof header === 'string' ? header.split(' ') : [];
  if (!/^\d{1,9}$/.test(count)) return null;
  const oldestWaitingAt = (oldest && fields.instant.safeParse(oldest).data) || null;
  return { waiting: Number(count), oldestWaitingAt };
}

/** One user's use of one phone. All of it is as of `lastHeardAt`. */
export const listedDevice = z.object({
  id: z.string(),
  username: z.string(),
  model: z.string().nullable(),
  appVersion: z.string().nullable(),
  lastHeardAt: z.iso.datetime(),
  /** Null when its app does not say. */
  waiting: z.int().nullable(),
  oldestWaitingAt: z.iso.datetime().nullable(),
  signedIn: z.boolean(),
  /** When the office signed it out. */
  lostAt: z.iso.datetime().nullable(),
});
export const devicesReply = z.object({ devices: z.array(listedDevice) });

export type ListedDevice = z.output<typeof listedDevice>;
