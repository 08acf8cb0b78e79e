import { z } from 'zod';
import { Refusal } from '../../errors';
import { entryIds, historyEntry } from '../../history/entries';
import { MAX_QUANTITY } from '../../limits';
import { fields } from '../../records/fields';
import type { SerialFacts } from '../../records/historyFacts';
import type { OrderLine } from '../../records/tables';
import { jobChange, type JobStep } from '../kind';
import { write, type Write } from '../rowSet';

const linePayload = z.object({
  jobId: fields.label,
  serials: z
    .array(z.object({ unit: z.int().min(0), serial: fields.serial }))
    .min(1)
    .max(MAX_QUANTITY)
    .refine(
      (serials) => new Set(serials.map(({ unit }) => unit)).size === serials.length,
      'must name each unit once',
    ),
});
type LineStep = JobStep<z.output<typeof linePayload>>;

/** Serials are the same when they match trimmed and ignoring case. */
export const serialKey = (serial: string): string => serial.trim().toUpperCase();

function serialEntry(step: JobStep<unknown>, detail: SerialFacts): Write {
  const id = entryIds.ofChange(step.id);
  return write(
    'history',
    historyEntry(id, step.entityId, step.occasion, { kind: 'serial', detail }),
  );
}

function lineBeforeAndAfter({ rows, job, entityId, payload }: LineStep): [OrderLine, OrderLine] {
  const line = rows.get('orderLines', entityId);
  if (line?.jobId !== job.id) throw new Refusal('not_found', 'This job has no such order line.');
  const serials = [...line.serials];
  for (const { unit, serial } of payload.serials) {
    if (unit >= line.qty) {
      throw new Refusal('invalid', `serials: ${line.description} has only ${line.qty} unit(s)`);
    }
    serials[unit] = serial;
  }
  return [line, { ...line, serials }];
}

/** Names only the units that it sets, so two phones filling different units both count. */
export const setLineSerials = jobChange({
  entity: 'orderLine',
  op: 'update',
  table: 'orderLines',
  payload: linePayload,
  entryTables: ['orderLines'],
  checkEntry(step) {
    const [, updated] = lineBeforeAndAfter(step);
    const keys = step.rows
      .ofJob('orderLines', step.job.id)
      .flatMap((line) => (line.id === updated.id ? updated : line).serials.map(serialKey));
    const repeated = step.payload.serials.find(
      ({ serial }) => keys.indexOf(serialKey(serial)) !== keys.lastIndexOf(serialKey(serial)),
    );
    return repeated ? { kind: 'duplicateSerial', serial: repeated.serial } : null;
  },
  apply(step) {
    const [line, updated] = lineBeforeAndAfter(step);
    const serials = step.payload.serials.map(({ unit, serial }) => ({
      unit,
      from: line.serials[unit] || null,
      to: serial,
    }));
    const entry = serialEntry(step, { description: line.description, serials });
    return { writes: [write('orderLines', updated), entry] };
  },
});

export const setJobSerial = jobChange({
  entity: 'job',
  op: 'update',
  table: 'jobs',
  payload: z.object({ serial: fields.serial }),
  apply(step) {
    const { job, payload } = step;
    const serials = [{ unit: 0, from: job.serial, to: payload.serial }];
    return {
      writes: [
        write('jobs', { ...job, serial: payload.serial, updatedAt: step.now }),
        serialEntry(step, { description: job.itemDescription, serials }),
      ],
    };
  },
});
