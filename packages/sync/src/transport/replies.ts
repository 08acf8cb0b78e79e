import { ERROR_STATUS, errorReply } from '@field-service/domain';
import { strFromU8 } from 'fflate';
import type { z } from 'zod';
import { notOurApi, SyncFailure, type FailureKind } from './failure';

export interface Reply {
  status: number;
  /** Names are in lower case. */
  headers: Record<string, string | undefined>;
  retryAfterMs: number;
  body: string | Uint8Array;
}

function readJson<Schema extends z.ZodType>({ body }: Reply, schema: Schema) {
  try {
    return schema.parse(JSON.parse(typeof body === 'string' ? body : strFromU8(body)));
  } catch {
    return null;
  }
}

function kindOf(status: number, code: string): FailureKind {
  if (status === 413) return 'tooLarge';
  if (status === 500) return 'fault';
  if (code === 'server_restored') return 'restored';
  const isRefusal = status >= 400 && status < 500 && status !== 408 && status !== 429;
  return isRefusal ? 'refused' : 'busy';
}

/** What a reply that is not a success means. A status counts only with one of our error codes. */
export function failureOf(reply: Reply): SyncFailure {
  const { status, retryAfterMs } = reply;
  const error = readJson(reply, errorReply)?.error;
  if (error && error.code in ERROR_STATUS) {
    return new SyncFailure(kindOf(status, error.code), error.message, { ...error, retryAfterMs });
  }
  // A proxy with a body limit answers in its own words, and a smaller request is still the cure.
  if (status === 413) return new SyncFailure('tooLarge', 'The request was too large.');
  return notOurApi(retryAfterMs);
}

export function expectJson<Schema extends z.ZodType>(
  reply: Reply,
  schema: Schema,
): z.output<Schema> {
  const parsed = reply.status === 200 ? readJson(reply, schema) : null;
  if (parsed === null) throw failureOf(reply);
  return parsed;
}
