import { Refusal } from '@field-service/domain';

/** Another write, such as an import, holds the lock. Nothing is wrong, and nothing was written. */
export class Busy extends Refusal {
  readonly retryAfterMs = 5000;

  constructor() {
    super('unavailable', 'The store is busy loading data. Try again shortly.');
  }
}

/** The database or the disk failed, whatever was asked of it. A write may or may not have landed. */
export class Outage extends Refusal {
  constructor(override readonly cause: unknown) {
    super('unavailable', 'The store cannot reach its database or its disk. Try again shortly.');
  }
}

const OUTAGE_CODES = [
  /^SQLITE_(FULL|IOERR|READONLY|CANTOPEN|NOMEM|BUSY|CORRUPT)/,
  // PostgreSQL: the connection, resources, a shutdown, the system, a standby, and a deadlock.
  /^(08...|53...|57P..|58...|25006|40P01)$/,
  /^(ENOSPC|EDQUOT|EFBIG|EROFS|EIO|EMFILE|ENFILE|ESTALE)$/,
];

export const codeOf = (error: unknown): string =>
  String((error as { code?: unknown } | null)?.code);

/** Whether a failure is the server's circumstances, rather than a fault in it or in the request. */
export function isOutage(error: unknown): boolean {
  return error instanceof Outage || OUTAGE_CODES.some((codes) => codes.test(codeOf(error)));
}
