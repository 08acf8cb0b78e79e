import type { ChangesReply } from '@field-service/domain';
import { correctClock } from '../db/correctedClock';
import type { DeviceState } from '../db/state';
import type { Unsent } from '../db/storedChange';
import type { Engine } from '../engine/engine';
import { acceptMark, exchange } from '../engine/exchange';
import { logEvent } from '../engine/log';
import { recordAnswers } from './outcomes';

export interface Question {
  /** Its name in the log. */
  name: 'changes' | 'discards';
  about: readonly Unsent[];
  /** The state that was read together with the changes. */
  state: DeviceState;
  ask(): Promise<ChangesReply>;
}

/** How many had each outcome, or each code of refusal. */
function tally({ results }: ChangesReply): Record<string, number> {
  const counts: Record<string, number> = {};
  for (const result of results) {
    const answer = result.outcome === 'refused' ? result.error.code : result.outcome;
    counts[answer] = (counts[answer] ?? 0) + 1;
  }
  return counts;
}

/** Makes one request about some changes, and stores all that its reply says in one commit. */
export async function askServer(engine: Engine, { name, about, state, ask }: Question) {
  const answered = await exchange(engine, ask, state);
  const { reply, receivedMs, sentMs } = answered;
  const hearing = { nowMs: receivedMs, release: engine.api.speech.release };
  logEvent(engine, name, { sent: about.length, ms: receivedMs - sentMs, ...tally(reply) });
  await engine.database.write(async (tx) => {
    acceptMark(tx, answered);
    await correctClock(tx, { ...answered, serverTime: reply.serverTime });
    await recordAnswers(tx, about, reply, hearing);
  });
  engine.pacer.keptPiece();
}
