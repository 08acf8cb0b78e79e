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
  isHalted = false;
  private isSignalLost = false;
  private readonly claims = new Set<{ cargo: Cargo }>();
  private readonly endings = new Emitter<void>();

  constructor(
    now: () => number,
    private readonly abortRequests: () => void,
  ) {
    this.gauge = new Gauge(now);
  }

  /** Until the returned function is called, no less important work starts a piece. */
  claim(cargo: Cargo): () => void {
    const claim = { cargo };
    this.claims.add(claim);
    return () => {
      if (this.claims.delete(claim)) this.endings.emit();
    };
  }

  /** Claims the link for as long as `work` runs. */
  carrying<Result>(cargo: Cargo, work: () => Promise<Result>): Promise<Result> {
    const release = this.claim(cargo);
    return work().finally(release);
  }

  /**
   * Waits until nothing more important is under way, and gives the bytes that the next piece may
   * hold. Let its `OutOfTime` pass up to the worker.
   */
  async nextPiece(cargo: Cargo, direction: Direction): Promise<number> {
    while ([...this.claims].some((claim) => RANKS[claim.cargo] < RANKS[cargo]))
      await this.nextEnding();
    if (this.isHalted) throw new OutOfTime();
    return this.gauge.pieceBytes(direction);
  }

  /** Call it once a piece's result is stored. Progress starts the schedule of waits afresh. */
  keptPiece(): void {
    this.piecesKept += 1;
  }

  /** Breaks off the requests under way. No piece starts until `resume`. */
  halt(): void {
    this.isHalted = true;
    this.abortRequests();
  }

  resume(): void {
    this.isHalted = false;
  }

  /** A request from before the signal came back would hold the new spell up until it timed out. */
  hintSignal(isConnected: boolean): void {
    if (!isConnected) this.gauge.lost();
    else if (this.isSignalLost) this.abortRequests();
    this.isSignalLost = !isConnected;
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
