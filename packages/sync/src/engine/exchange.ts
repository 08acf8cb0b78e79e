import type { Engine } from './engine';
import type { TimeReading } from '../db/correctedClock';
import type { Transaction } from '../db/db';
import { SyncFailure } from '../transport/failure';

/** A reply that names a point in the server's history, and the request that it answers. */
export interface Exchange<Reply> extends Omit<TimeReading, 'serverTime'> {
  reply: Reply;
  carriedMarks: readonly string[];
  restores: number;
}

/** Queues every kept change, file and discard again, in their first order, and forgets the download. */
async function requeueAll(tx: Transaction): Promise<void> {
  await tx.run(
    `UPDATE changes SET state = 'queued', attempts = 0, faults = 0, hold = NULL, nextTryMs = NULL,
       errorCode = NULL, error = NULL, discardable = 0, outcome = NULL, doneAt = NULL,
       answer = NULL, confirmed = 0`,
  );
  await tx.run(
    `UPDATE uploads SET state = 'pending', attempts = 0, nextTryMs = NULL, errorCode = NULL,
       error = NULL, stuck = 0`,
  );
  tx.setState({
    marks: [],
    cursor: null,
    pass: null,
    discardsRetold: 0,
    restores: tx.state.restores + 1,
  });
  tx.touch('queue');
  tx.touchJobs('all');
}

/**
 * Makes a call that carries the phone's marks. If the server does not know one, it was restored
 * from a backup: the phone's work is queued again before the failure is passed on.
 */
export async function exchange<Reply extends { mark: string }>(
  { database, ports, status }: Engine,
  call: (marks: readonly string[]) => Promise<Reply>,
  /** The state that the request was put together from. */
  { marks, restores, lastChangeMs } = database.state,
): Promise<Exchange<Reply>> {
  const sentMs = ports.clock.now();
  try {
    const reply = await call(marks);
    status.update({ offline: false, needsSignIn: false });
    const receivedMs = ports.clock.now();
    return { reply, carriedMarks: marks, restores, lastChangeMs, sentMs, receivedMs };
  } catch (error) {
    if (error instanceof SyncFailure && error.kind === 'restored') {
      await database.write(async (tx) => {
        if (tx.state.restores === restores) await requeueAll(tx);
      });
    }
    throw error;
  }
}

/**
 * Stores a reply's mark, in the transaction that stores what the reply said. The server knew the
 * marks that the request carried, so the new one stands for them; marks from other requests stay.
 * Throws if a restore was found meanwhile, since the reply may tell of a history that is gone.
 */
export function acceptMark(tx: Transaction, answered: Exchange<{ mark: string }>): void {
  const { state } = tx;
  if (state.restores !== answered.restores) {
    throw new SyncFailure('restored', 'The store was restored from a backup.');
  }
  const others = state.marks.filter((mark) => !answered.carriedMarks.includes(mark));
  tx.setState({ marks: [...new Set([...others, answered.reply.mark])] });
}
