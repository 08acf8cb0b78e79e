import { ERROR_STATUS, errorReply, SPEECH_HEADER } from '@field-service/domain';
import { strFromU8 } from 'fflate';
import type { z } from 'zod';
import { notOurApi, SyncFailure, unreadableReply, type FailureKind } from './failure';

export interface Reply {
  status: number;
  /** Names are in lower case. */
  headers: Record<string, string | undefined>;
  retryAfterMs: number;
  body: string | Uint8Array;
}

/** Null unless the body is a whole JSON object. */
function jsonOf({ body }: Reply): object | null {
  try {
    const json: unknown = JSON.parse(typeof body === 'string' ? body : strFromU8(body));
    return typeof json === 'object' ? json : null;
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

/** What a reply that is not a success means. A status counts only with an error of our API's. */
export function failureOf(reply: Reply): SyncFailure {
  const { status, retryAfterMs } = reply;
  const error = errorReply.safeParse(jsonOf(reply)).data?.error;
  if (error && (error.code in ERROR_STATUS || SPEECH_HEADER in reply.headers)) {
    return new SyncFailure(kindOf(status, error.code), error.message, { ...error, retryAfterMs });
  }
  // A proxy with a body limit answers in its own words, and a smaller request is still the cure.
  if (status === 413) return new SyncFailure('tooLarge', 'The request was too large.');
  const type = reply.headers['content-type'] ?? 'no type';
  return notOurApi(retryAfterMs, new Error(`Status ${status}, ${type}`));
}

export function expectJson<Schema extends z.ZodType>(
  reply: Reply,
  schema: Schema,
): z.output<Schema> {
  const json = reply.status === 200 ? jsonOf(reply) : null;
  if (json === null) throw failureOf(reply);
  const parsed = schema.safeParse(json);
  if (parsed.success) return parsed.data;
  const isOurs = SPEECH_HEADER in reply.headers || 'serverTime' in json;
  throw isOurs ? unreadableReply(parsed.error) : failureOf(reply);
}
