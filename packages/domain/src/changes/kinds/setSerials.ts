import { z } from 'zod';
import { Refusal } from '../../errors';
import { MAX_QUANTITY } from '../../limits';
import { fields } from '../../records/fields';
import { LineSerials, repeatedSerials, serialKey } from '../../serials/lineSerials';
import { lineSerialsEffect, serialEntry } from '../../serials/serialWrites';
import { jobChange } from '../kind';
import { write } from '../rowSet';

/** An empty serial clears the one that is there. */
const serialOrNone = z.literal('').or(fields.serial);

/** Names only the units that it sets, so two phones filling different units both count. */
export const setLineSerials = jobChange({
  entity: 'orderLine',
  op: 'update',
  table: 'orderLines',
  payload: z.object({
    jobId: fields.label,
    serials: z
      .array(z.object({ unit: z.int().min(0), serial: serialOrNone }))
      .min(1)
      .max(MAX_QUANTITY)
      .refine(
        (serials) => new Set(serials.map(({ unit }) => unit)).size === serials.length,
        'must name each unit once',
      ),
  }),
  isOrderFree: true,
  // Two lines can swap serials in one save, so only its end has to be free of repeats.
  checkSaved({ rows, job, payload }) {
    const repeated = repeatedSerials(rows.ofJob('orderLines', job.id));
    const own = payload.serials.find(({ serial }) => repeated.has(serialKey(serial)));
    return own ? { kind: 'duplicateSerial', serial: own.serial } : null;
  },
  apply({ id, rows, job, entityId, payload, at, actor, occasion, isEntry, onServer, now }) {
    const line = rows.get('orderLines', entityId);
    if (line?.jobId !== job.id) throw new Refusal('not_found', 'This job has no such order line.');
    const edited = new LineSerials(line);
    // A replay runs at its change's own time, after which a serial can truly have been set.
    if (isEntry || onServer) edited.forgetStampsAfter(now);
    for (const { unit, serial } of payload.serials) edited.set(unit, serial, { at, by: actor.id });
    return lineSerialsEffect(id, edited, occasion);
  },
});

export const setJobSerial = jobChange({
  entity: 'job',
  op: 'update',
  table: 'jobs',
  payload: z.object({ serial: serialOrNone }),
  overwrites: true,
  apply({ id, job, payload: { serial }, occasion, now }) {
    const serials = [{ unit: 0, from: job.serial, to: serial }];
    return {
      writes: [
        write('jobs', { ...job, serial: serial || null, updatedAt: now }),
        serialEntry(id, job.id, occasion, { description: job.itemDescription, serials }),
      ],
    };
  },
});
