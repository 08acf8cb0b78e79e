import type { Pacer } from '../pacing/pacer';
import type { Clock } from '../ports';
import { toFailure, type SyncFailure } from '../transport/failure';
import { waitAfterMs } from '../pacing/schedule';

const LONGEST_RETRY_AFTER_MS = 3_600_000;
const UNPACED = { isHalted: false, piecesKept: 0 };

export interface LaneState {
  running: boolean;
  /** Why the last run failed; null when it did not. */
  failure: SyncFailure | null;
  /** On the device's clock; null unless the lane is waiting after a failure. */
  retryAtMs: number | null;
}

/**
 * Does the work. `hurried` asks it to cut short the waits of single items too.
 * Returns how long until it has more to do, or null when only new work can give it any.
 */
export type LaneWork = (hurried: boolean) => Promise<number | null>;

/** Runs one kind of work, one run at a time. Every run that leaves work behind leaves a timer. */
export class Lane {
  state: LaneState = { running: false, failure: null, retryAtMs: null };
  private current: Promise<void> | null = null;
  private wanted: 'nudged' | 'hurried' | null = null;
  private failures = 0;
  private piecesKeptAtFailure = 0;
  private stopped = false;
  private cancelTimer = () => {};

  constructor(
    private readonly clock: Clock,
    private readonly work: LaneWork,
    private readonly onState: () => void = () => {},
    private readonly pacer: Pick<Pacer, 'isHalted' | 'piecesKept'> = UNPACED,
  ) {}

  get isBusy(): boolean {
    return this.current !== null;
  }

  /** Whether another run is to follow the one under way. */
  get isWanted(): boolean {
    return this.wanted !== null;
  }

  /** There is new work. It does not cut short a wait after a failure. */
  nudge(): void {
    if (this.state.retryAtMs === null) void this.request('nudged');
  }

  /** Runs now. Resolves when the lane has come to rest, whether or not the work succeeded. */
  hurry(): Promise<void> {
    return this.request('hurried');
  }

  /** Resolves when the run under way, if any, has ended. */
  async rest(): Promise<void> {
    await this.current;
  }

  stop(): void {
    this.stopped = true;
    this.cancelTimer();
  }

  private request(urgency: 'nudged' | 'hurried'): Promise<void> {
    if (this.stopped) return Promise.resolve();
    if (this.wanted !== 'hurried') this.wanted = urgency;
    return (this.current ??= this.runWhileWanted());
  }

  private async runWhileWanted(): Promise<void> {
    this.cancelTimer();
    // Triggers that fire together become one run.
    await Promise.resolve();
    let waitMs: number | null;
    let failure: SyncFailure | null;
    do {
      const hurried = this.wanted === 'hurried';
      this.wanted = null;
      this.setState({ ...this.state, running: true, retryAtMs: null });
      [waitMs, failure] = await this.attempt(hurried);
    } while (!this.stopped && this.wanted !== null && (!failure || this.wanted === 'hurried'));
    this.wanted = null;
    this.current = null;
    if (this.stopped) return;
    if (waitMs !== null) {
      this.cancelTimer = this.clock.after(waitMs, () => void this.request('nudged'));
    }
    const retryAtMs = failure && this.clock.now() + (waitMs ?? 0);
    this.setState({ running: false, failure, retryAtMs });
  }

  private async attempt(hurried: boolean): Promise<[number | null, SyncFailure | null]> {
    try {
      const waitMs = await this.work(hurried);
      this.failures = 0;
      return [waitMs, null];
    } catch (error) {
      const { isHalted, piecesKept } = this.pacer;
      if (isHalted) return [waitAfterMs(1), null];
      // A link that has moved the work on is worth trying again soon.
      if (piecesKept !== this.piecesKeptAtFailure) this.failures = 0;
      this.piecesKeptAtFailure = piecesKept;
      const failure = toFailure(error);
      const askedMs = Math.min(failure.retryAfterMs, LONGEST_RETRY_AFTER_MS);
      // Tapping Sync in vain must not put off the next try.
      if (!hurried || this.failures === 0) this.failures += 1;
      return [Math.max(waitAfterMs(this.failures), askedMs), failure];
    }
  }

  private setState(state: LaneState): void {
    this.state = state;
    this.onState();
  }
}
