export type FailureKind =
  /** No answer, or one that is not our API's: a Wi-Fi login page, a proxy, cut-off JSON. */
  | 'unreachable'
  | 'timeout'
  /** Our API is there but cannot take the request now. */
  | 'busy'
  /** Our API answered 500, which may be down to one change in the request. */
  | 'fault'
  | 'tooLarge'
  | 'restored'
  /** Our API refused to renew the sign-in. */
  | 'signIn'
  /** Any other 4xx of our API. */
  | 'refused'
  /** Our API answered with whole JSON that this release cannot read. */
  | 'unreadable'
  /** The phone's own storage failed. */
  | 'device'
  /** Anything else that was thrown: a mistake in the app. */
  | 'bug';

export class SyncFailure extends Error {
  override readonly name = 'SyncFailure';
  /** The API's error code where it gave one, and otherwise the kind. */
  readonly code: string;
  readonly retryAfterMs: number;

  constructor(
    readonly kind: FailureKind,
    message: string,
    details: { code?: string; retryAfterMs?: number; cause?: unknown } = {},
  ) {
    super(message, { cause: details.cause });
    this.code = details.code ?? kind;
    this.retryAfterMs = details.retryAfterMs ?? 0;
  }
}

export function toFailure(error: unknown): SyncFailure {
  if (error instanceof SyncFailure) return error;
  const message = error instanceof Error ? error.message : String(error);
  return new SyncFailure('bug', message, { cause: error });
}

export const notOurApi = (retryAfterMs = 0, cause?: unknown) =>
  new SyncFailure('unreachable', 'Something other than the store answered.', {
    retryAfterMs,
    cause,
  });

export const unreadableReply = (cause: unknown) =>
  new SyncFailure('unreadable', "The store's answer could not be read.", { cause });
