import {
  fields,
  plainCode,
  serialKey,
  unitAt,
  type Intent,
  type OrderLine,
} from '@field-service/domain';
import type { JobDetail } from '@field-service/sync';
import { i18n } from '@/i18n';

/** A line of 500 bricks must not bury the form in fields. */
const OPTIONAL_UNITS_OFFERED = 20;

/** One unit of an order line, or with no line the job's own product. */
export interface SerialSlot {
  key: string;
  line: OrderLine | null;
  unit: number;
  saved: string;
}

/** What has been typed, by slot. A slot that is not here is as it was saved. */
export type Typed = Record<string, string>;

export function slotsOf({ job, orderLines }: JobDetail): SerialSlot[] {
  const own =
    job.type === 'delivery' ? [] : [{ key: job.id, line: null, unit: 0, saved: job.serial ?? '' }];
  const requiredFirst = [...orderLines].sort(
    (a, b) => Number(b.serialRequired) - Number(a.serialRequired),
  );
  const units = requiredFirst.flatMap((line) =>
    line.serials
      .slice(0, line.serialRequired ? line.qty : OPTIONAL_UNITS_OFFERED)
      .map((saved, unit) => ({ key: `${line.id} ${unit}`, line, unit, saved })),
  );
  return [...own, ...units];
}

function valueOf({ key, saved }: SerialSlot, typed: Typed): string {
  const text = typed[key];
  return text === undefined ? saved : plainCode(text);
}

export const changedSlots = (slots: readonly SerialSlot[], typed: Typed): SerialSlot[] =>
  slots.filter((slot) => valueOf(slot, typed) !== slot.saved);

/** By slot, what is wrong with those that were changed. */
export function serialErrors(slots: readonly SerialSlot[], typed: Typed): Record<string, string> {
  const keys = slots.map((slot) => serialKey(valueOf(slot, typed)));
  const errors: Record<string, string> = {};
  for (const slot of changedSlots(slots, typed)) {
    const serial = valueOf(slot, typed);
    if (serial === '') continue;
    if (!fields.serial.safeParse(serial).success)
      errors[slot.key] = i18n.t('fieldwork:serials.format');
    else if (keys.indexOf(serialKey(serial)) !== keys.lastIndexOf(serialKey(serial))) {
      errors[slot.key] = i18n.t('saving:duplicateSerial', { serial });
    }
  }
  return errors;
}

/** One change for each line, naming only the units that were changed. */
export function serialIntents(
  jobId: string,
  slots: readonly SerialSlot[],
  typed: Typed,
  idOf: (name: string) => string,
): Intent[] {
  const changed = changedSlots(slots, typed);
  return [...new Set(changed.map(({ line }) => line))].map((line): Intent => {
    const serials = changed
      .filter((slot) => slot.line === line)
      .map((slot) => ({ unit: line ? unitAt(line, slot.unit) : 0, serial: valueOf(slot, typed) }));
    return line
      ? {
          kind: 'setLineSerials',
          id: idOf(line.id),
          entityId: line.id,
          payload: { jobId, serials },
        }
      : {
          kind: 'setJobSerial',
          id: idOf(jobId),
          entityId: jobId,
          payload: { serial: serials[0]?.serial ?? '' },
        };
  });
}
