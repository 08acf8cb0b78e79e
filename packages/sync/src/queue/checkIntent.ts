import { CATEGORIES, checkChange, Refusal, toChange, UNITS } from '@field-service/domain';
import type { CheckedChange, Intent } from '@field-service/domain';
import { column, type Reader } from '../db/db';

const isAmong = (known: readonly string[], value: string) => known.includes(value);

/** None of these stand-ins moves an amount. A payer that is left out is the job's own. */
function inKnownValues(payload: object, jobsPayer: string | undefined): object {
  const standIn = (field: string, value: unknown) => {
    if (typeof value !== 'string') return value;
    if (field === 'category' && !isAmong(CATEGORIES, value)) return 'other';
    if (field === 'unit' && !isAmong(UNITS, value)) return 'each';
    return field === 'billTo' && value === jobsPayer ? undefined : value;
  };
  return JSON.parse(JSON.stringify(payload, standIn)) as object;
}

/**
 * A form copies values from the job and the price list, where a later server may have put ones
 * that this release does not know. That must not stop the work from being saved.
 */
export async function checkIntent(db: Reader, intent: Intent, at: string): Promise<CheckedChange> {
  const change = toChange(intent, at);
  try {
    return checkChange(change);
  } catch (error) {
    const isUnknown = error instanceof Refusal && error.code === 'not_understood';
    if (!isUnknown || !('jobId' in intent.payload)) throw error;
    const [payer] = await column(db, 'SELECT billTo FROM jobs WHERE id = ?', [
      intent.payload.jobId,
    ]);
    return checkChange({ ...change, payload: inKnownValues(change.payload, payer) });
  }
}
