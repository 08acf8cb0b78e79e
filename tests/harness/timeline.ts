import { setImmediate as nextTurn } from 'node:timers/promises';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
const PATIENCE_MS = 2 * HOUR_MS;

/**
 * Virtual time. An event runs to its end, and so does all that it sets off on the phones, before
 * the next begins. A phone's ports never wait for real time, so one turn of the loop is enough.
 */
export class Timeline {
  /** Latest first. Of two at the same time, the one added first runs first. */
  #events = [];

  constructor(startMs) {
    this.nowMs = startMs;
  }

  /** Returns the function that cancels it. A promise from `run` holds up all later events. */
  after(delayMs, run) {
    const event = { atMs: this.nowMs + Math.max(0, delayMs), run };
    this.#events.splice(this.#events.findLastIndex(({ atMs }) => atMs > event.atMs) + 1, 0, event);
    return () => void (this.#events = this.#events.filter((other) => other !== event));
  }

  /** Lets time pass, stopping early once `isDone`. Returns whether it did stop early. */
  async pass(durationMs, isDone = () => false) {
    const endMs = this.nowMs + durationMs;
    for (;;) {
      await nextTurn();
      if (isDone()) return true;
      if (!(this.#events.at(-1)?.atMs <= endMs)) break;
      const event = this.#events.pop();
      this.nowMs = event.atMs;
      await event.run();
    }
    this.nowMs = endMs;
    return false;
  }

  /** Lets just enough time pass for a promise to settle, and settles as it did. */
  async finish(promise) {
    let isSettled = false;
    const note = () => (isSettled = true);
    promise.then(note, note);
    if (await this.pass(PATIENCE_MS, () => isSettled)) return promise;
    throw new Error('Two hours passed and the work had not finished');
  }
}
