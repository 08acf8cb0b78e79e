import { Emitter } from '../emitter';
import { Gauge, type Direction } from './gauge';

/** The order of importance. Work gives way to any with a lower number. */
const RANKS = { changes: 0, jobs: 1, signatures: 2, photos: 3, catalogues: 4, positions: 4 };
export type Cargo = keyof typeof RANKS;

/** A run's time is used up. It is no failure: all that has been done is kept. */
export class OutOfTime extends Error {
  override readonly name = 'OutOfTime';
}

/** Shares one link among all that is to be sent and fetched, a piece at a time. It uses no timer. */
export class Pacer {
  readonly gauge: Gauge;
  /** How many pieces have moved the work on for good. */
  piecesKept = 0;
  /** No piece starts from this time on. */
  stopAtMs = Infinity;
  private readonly underWay: Cargo[] = [];
  private readonly endings = new Emitter<void>();

  constructor(private readonly now: () => number) {
    this.gauge = new Gauge(now);
  }

  /** While `work` runs, no less important work starts a piece. */
  async carrying<Result>(cargo: Cargo, work: () => Promise<Result>): Promise<Result> {
    this.underWay.push(cargo);
    try {
      return await work();
    } finally {
      this.underWay.splice(this.underWay.indexOf(cargo), 1);
      this.endings.emit();
    }
  }

  /**
   * Waits until nothing more important is under way, and gives the bytes that the next piece may
   * hold. Let its `OutOfTime` pass up to the worker.
   */
  async nextPiece(cargo: Cargo, direction: Direction): Promise<number> {
    while (this.underWay.some((other) => RANKS[other] < RANKS[cargo])) await this.nextEnding();
    if (this.now() >= this.stopAtMs) throw new OutOfTime();
    return this.gauge.pieceBytes(direction);
  }

  /** Call it once a piece's result is stored. Progress starts the schedule of waits afresh. */
  keptPiece(): void {
    this.piecesKept += 1;
  }

  private nextEnding(): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = this.endings.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
  }
}
