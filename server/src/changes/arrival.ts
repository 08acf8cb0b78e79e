import { checkChange, fields, Refusal, type CheckedChange } from '@field-service/domain';
import type { UserCaller } from '../accounts/callers';
import type { RefusedChange } from '../office/attention';
import { sha256 } from '../services';

/** No payload nests more than three deep; anything far deeper could overflow the stack. */
const MAX_DEPTH = 16;
const HASH_CHARS = 32;

export type Author = Pick<UserCaller, 'companyId' | 'userId' | 'username' | 'role'>;
export type RawChange = Record<string, unknown> & { id: string };

/** A change as it arrived, looked over before the company is locked. */
export interface Arrival {
  raw: RawChange;
  /** Of the author and the content. `at` is left out, because a phone may lower it. */
  hash: string;
  checked: CheckedChange | Refusal;
}

/** The same value with its keys in order, and cut off below a depth. */
function canonical(value: unknown, depth = 0): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if (depth === MAX_DEPTH) return null;
  if (Array.isArray(value)) return value.map((item) => canonical(item, depth + 1));
  const sorted: Record<string, unknown> = {};
  for (const key of Object.keys(value).sort()) {
    sorted[key] = canonical(value[key as keyof object], depth + 1);
  }
  return sorted;
}

export function orRefusal<Result>(work: () => Result): Result | Refusal {
  try {
    return work();
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}

export function receive(raw: RawChange, userId: string): Arrival {
  const hash = sha256(
    JSON.stringify(canonical([userId, raw.entity, raw.entityId, raw.op, raw.payload])),
  ).slice(0, HASH_CHARS);
  return { raw, hash, checked: orRefusal(() => checkChange(raw)) };
}

export function refusedCopy({ raw }: Arrival, { message }: Refusal): RefusedChange {
  const named =
    raw.entity === 'job' ? raw.entityId : (raw.payload as { jobId?: unknown } | null)?.jobId;
  return {
    id: raw.id,
    jobId: fields.label.safeParse(named).data ?? null,
    text: `A change was refused: ${message}`,
    change: JSON.stringify(canonical(raw)),
  };
}
