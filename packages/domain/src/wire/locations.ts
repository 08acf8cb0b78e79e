import { z } from 'zod';
import { fields } from '../records/fields';
import { serverTime } from './common';

const place = {
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  accuracyM: z.number().min(0),
};

export const pingSchema = z.object({ id: fields.uuid, ...place, at: fields.instant });
/** Each ping is checked on its own against `pingSchema`, so that a bad one is only skipped. */
export const pingsRequest = z.object({ pings: z.array(z.unknown()) });
export const pingsReply = z.object({ accepted: z.int(), skipped: z.int() });

export const positionsReply = z.object({
  serverTime,
  positions: z.array(
    z.object({ userId: z.string(), displayName: z.string(), ...place, at: z.iso.datetime() }),
  ),
});

export type Ping = z.output<typeof pingSchema>;
export type PositionsReply = z.output<typeof positionsReply>;
export type Position = PositionsReply['positions'][number];
