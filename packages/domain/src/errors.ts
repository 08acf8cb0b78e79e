/** Every error code of the API, with its HTTP status. */
export const ERROR_STATUS = {
  invalid: 400,
  bad_credentials: 401,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  server_restored: 409,
  id_reused: 409,
  missing_dependency: 409,
  held: 409,
  discarded: 410,
  too_large: 413,
  not_understood: 422,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

/** A deliberate "no", with a stable code and a message that a person can act on. */
export class Refusal extends Error {
  override readonly name = 'Refusal';

  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }
}
