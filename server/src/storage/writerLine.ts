import { Busy } from './outages';

/** A send is told to come back once the lock has stayed in one writer's hands for this long. */
export const SEND_PATIENCE_MS = 1200;

/** Writers that need one lock wait here, in order, and hold no connection while they do. */
export class WriterLine {
  private readonly waiting = new Set<() => void>();
  private isTaken = false;
  /** When a write last succeeded. A line that is long but moving makes nobody give up. */
  private movedMs = 0;

  /** `work` is told how much patience is left, for a lock that another process holds. */
  async join<Result>(patienceMs: number, work: (leftMs: number) => Promise<Result>) {
    const joinedMs = performance.now();
    const leftMs = () => Math.max(joinedMs, this.movedMs) + patienceMs - performance.now();
    if (this.isTaken) await this.turn(leftMs);
    this.isTaken = true;
    try {
      const result = await work(leftMs());
      this.movedMs = performance.now();
      return result;
    } finally {
      const [next] = this.waiting;
      if (next) next();
      else this.isTaken = false;
    }
  }

  private turn(leftMs: () => number): Promise<void> {
    return new Promise((resolve, reject) => {
      let timer: NodeJS.Timeout | undefined;
      const start = () => {
        this.waiting.delete(start);
        clearTimeout(timer);
        resolve();
      };
      const waitOrGiveUp = () => {
        if (leftMs() > 0) return void (timer = setTimeout(waitOrGiveUp, leftMs()));
        this.waiting.delete(start);
        reject(new Busy());
      };
      this.waiting.add(start);
      if (Number.isFinite(leftMs())) waitOrGiveUp();
    });
  }
}
