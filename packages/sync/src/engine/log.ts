import { Refusal } from '@field-service/domain';
import { ZodError } from 'zod';
import { toInstant } from '../db/correctedClock';
import type { SyncEvent } from '../db/eventLog';
import type { SyncFailure } from '../transport/failure';
import type { Engine } from './engine';

const CAUSE_CHARS = 300;
const STACK_FRAMES = 3;

type Logger = Pick<Engine, 'database' | 'ports'>;

/** Give it counts, codes and ids: never a token, or anything that a person wrote. */
export function logEvent(
  { database, ports }: Logger,
  name: string,
  facts: SyncEvent['facts'] = {},
) {
  database.log.add({ at: toInstant(ports.clock.now()), name, facts });
}

/** Runtimes quote the text that they choke on, and refusals name records, so both are left out. */
function describeCause(cause: unknown): string | null {
  if (cause instanceof ZodError) {
    return cause.issues.map(({ path, code }) => `${path.join('.')}: ${code}`).join('; ');
  }
  if (cause instanceof Refusal) return cause.code;
  if (!(cause instanceof Error)) return null;
  return `${cause.name}: ${cause.message.replace(/"[^]*"/, '"…"')}`;
}

function framesOf(cause: unknown): string | null {
  if (!(cause instanceof Error)) return null;
  const lines = (cause.stack ?? '').replace(cause.message, '').split(/\n\s*/);
  return lines.slice(1, 1 + STACK_FRAMES).join(' ');
}

/** Writes at once, since no commit may follow. If the disk is what failed, it waits in memory. */
export function logFailure(engine: Logger, during: string, failure: SyncFailure): void {
  const { kind, code, cause } = failure;
  logEvent(engine, 'failure', {
    during,
    kind,
    code,
    cause: describeCause(cause)?.slice(0, CAUSE_CHARS) ?? null,
    ...(kind === 'bug' && { frames: framesOf(cause) }),
  });
  engine.database.writeLog().catch(() => undefined);
}
