import { checkChange, Refusal, type Change, type CheckedChange } from '@field-service/domain';

/**
 * The choices that a form copies from a job, a line or the price list, each with a value that
 * passes this release's schemas.
 */
const STAND_INS = new Map([
  ['category', 'other'],
  ['unit', 'each'],
  ['billTo', 'warranty'],
  ['by', 'warranty'],
  ['paidBy', 'shop'],
]);

type Fields = Record<string, unknown>;
const hasFields = (value: unknown): value is Fields => typeof value === 'object' && value !== null;
const isCopied = (field: string, value: unknown) =>
  STAND_INS.has(field) && typeof value === 'string';

function withStandIns(payload: object): object {
  const standIn = (field: string, value: unknown) =>
    isCopied(field, value) ? STAND_INS.get(field) : value;
  return JSON.parse(JSON.stringify(payload, standIn)) as object;
}

function putBack(original: unknown, checked: unknown): void {
  if (!hasFields(original) || !hasFields(checked)) return;
  for (const field of Object.keys(checked)) {
    if (isCopied(field, original[field])) checked[field] = original[field];
    else putBack(original[field], checked[field]);
  }
}

/**
 * Checks a change that was made on this phone. A later server may have sent choices that this
 * release does not know. They go back as they came, for the server to judge.
 */
export function checkOwnChange(change: Change): CheckedChange {
  try {
    return checkChange(change);
  } catch (error) {
    if (!(error instanceof Refusal && error.code === 'not_understood')) throw error;
    const checked = checkChange({ ...change, payload: withStandIns(change.payload) });
    putBack(change.payload, checked.payload);
    return checked;
  }
}
