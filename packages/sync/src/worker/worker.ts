import { showDownloadState } from '../download/download';
import type { Engine } from '../engine/engine';
import { ImageFetcher } from '../files/fetchFiles';
import { followSpeech } from '../engine/followSpeech';
import { logFailure } from '../engine/log';
import { uploadFiles } from '../files/uploads';
import { sendPings } from '../pings/pings';
import { Sender } from '../queue/sender';
import { toFailure, type SyncFailure } from '../transport/failure';
import { BatchSize } from '../pacing/batchSize';
import { Downloader } from './downloader';
import { forgetOldWork } from './housekeeping';
import { Lane, type LaneWork } from './lane';
import { soonest } from '../pacing/schedule';

const POLL_MS = 30_000;
const HOUSEKEEPING_EVERY_MS = 24 * 3_600_000;

/** A send has failed, as it does during an import, but the server is there and may be asked. */
const leavesDownloadsOpen = ({ kind, code }: SyncFailure) =>
  ['fault', 'busy', 'unreadable', 'bug'].includes(kind) && code !== 'rate_limited';

const isSilence = (failure: SyncFailure | null) =>
  failure?.kind === 'unreachable' || failure?.kind === 'timeout';

/** Decides what runs when. Each kind of work has a lane, and the pacer shares the link among them. */
export class Worker {
  readonly records: Lane;
  readonly pings: Lane;
  readonly images: ImageFetcher;
  private readonly uploads: Lane;
  private readonly fetches: Lane;
  /** Keeps the news coming while `records` waits to send again. */
  private readonly polls: Lane;
  private readonly sender: Sender;
  private readonly downloader: Downloader;
  private inForeground = true;
  private hasUploaded = false;
  private tidiedAtMs = 0;

  constructor(private readonly engine: Engine) {
    const pingBatch = new BatchSize();
    this.images = new ImageFetcher(engine);
    this.sender = new Sender(engine);
    this.downloader = new Downloader(engine, {
      hasNewWork: () => this.records.isWanted,
      areFilesMoving: () => this.uploads.isBusy || this.fetches.isBusy,
      onJobsDone: () => this.startLesserWork(),
    });
    const syncRecords = this.healing((hurried) => this.syncRecords(hurried));
    this.records = this.lane('records', syncRecords, () => this.showState());
    this.polls = this.lane(
      'download',
      this.healing((hurried) => this.poll(hurried)),
    );
    this.uploads = this.fileLane('uploads', (hurried) =>
      uploadFiles(engine, hurried, () => (this.hasUploaded = true)),
    );
    this.fetches = this.fileLane('fetches', () => this.images.fetchAhead());
    this.pings = this.lane('positions', () => sendPings(engine, pingBatch));
    this.sendAfterEachRestore();
    showDownloadState(engine);
    followSpeech(engine, () => void this.records.hurry());
  }

  /** Cuts every wait short. Resolves when all lanes have come to rest. */
  async syncNow(): Promise<void> {
    await Promise.all(this.lanes().map((lane) => lane.hurry()));
    // Records set the files going, and a stored file sets off one more download.
    while (this.lanes().some((lane) => lane.isBusy)) {
      await Promise.all(this.lanes().map((lane) => lane.rest()));
    }
  }

  /** Syncs until `over` resolves, and then breaks off. What is left goes on after the first wait. */
  async syncUntil(over: Promise<void>): Promise<void> {
    const { pacer } = this.engine;
    const synced = this.syncNow();
    const isOver = await Promise.race([synced.then(() => false), over.then(() => true)]);
    if (!isOver) return;
    pacer.halt();
    await synced;
    pacer.resume();
  }

  setForeground(inForeground: boolean): void {
    this.inForeground = inForeground;
    if (inForeground) void this.syncNow();
  }

  stop(): void {
    for (const lane of [...this.lanes(), this.polls]) lane.stop();
    this.engine.pacer.halt();
  }

  private lanes(): Lane[] {
    return [this.records, this.uploads, this.fetches, this.pings];
  }

  /** Any lane can find a restore and queue the work again, however its own run then ends. */
  private sendAfterEachRestore(): void {
    const { database } = this.engine;
    let { restores } = database.state;
    database.changes.subscribe(() => {
      if (database.state.restores === restores) return;
      ({ restores } = database.state);
      this.records.nudge();
    });
  }

  /** A restore is no failure: the work is queued again by now, so the run starts over, once. */
  private healing(work: LaneWork): LaneWork {
    return (hurried) =>
      work(hurried).catch((error: unknown) => {
        if (toFailure(error).kind !== 'restored') throw error;
        return work(hurried);
      });
  }

  private lane(name: string, work: LaneWork, onState?: () => void): Lane {
    const { engine } = this;
    const logged: LaneWork = (hurried) =>
      work(hurried).catch((error: unknown) => {
        if (!engine.pacer.isHalted) logFailure(engine, name, toFailure(error));
        throw error;
      });
    return new Lane(engine.ports.clock, logged, onState, engine.pacer);
  }

  private fileLane(name: string, work: LaneWork): Lane {
    const { pacer, status } = this.engine;
    const carry = this.healing((hurried) => pacer.carrying('photos', () => work(hurried)));
    const lane = this.lane(name, carry, () => {
      if (lane.state.running) return;
      // With only a file left to send, no other lane may find out that the sign-in has ended.
      if (lane.state.failure?.kind === 'signIn') status.update({ needsSignIn: true });
      if (this.hasUploaded || this.downloader.isDue) this.records.nudge();
      this.hasUploaded = false;
    });
    return lane;
  }

  private async syncRecords(hurried: boolean): Promise<number | null> {
    const { pacer } = this.engine;
    // Claimed from the start, so that no file slips in between the changes and the jobs.
    const release = pacer.claim('jobs');
    const send = () => this.sender.drain(hurried, new Set());
    const [sent] = await Promise.allSettled([pacer.carrying('changes', send)]);
    this.uploads.nudge();
    if (sent.status === 'fulfilled') {
      await this.downloader.run(release);
      await this.keepHouse();
      return soonest([sent.value, this.inForeground ? POLL_MS : null]);
    }
    release();
    if (leavesDownloadsOpen(toFailure(sent.reason))) await this.polls.hurry();
    throw sent.reason;
  }

  private async poll(isFirst: boolean): Promise<number | null> {
    const { failure, running } = this.records.state;
    const isNeeded = !running && failure !== null && leavesDownloadsOpen(failure);
    if (!isFirst && !isNeeded) return null;
    await this.downloader.run();
    return this.inForeground ? POLL_MS : null;
  }

  /** A link that has come back for the jobs has come back for everything. */
  private startLesserWork(): void {
    this.fetches.nudge();
    if (!isSilence(this.records.state.failure)) return;
    for (const lane of [this.uploads, this.fetches, this.pings]) {
      if (!lane.isBusy && isSilence(lane.state.failure)) void lane.hurry();
    }
  }

  private async keepHouse(): Promise<void> {
    const { lastServerMs } = this.engine.database.state;
    if (lastServerMs - this.tidiedAtMs < HOUSEKEEPING_EVERY_MS) return;
    this.tidiedAtMs = lastServerMs;
    await forgetOldWork(this.engine);
  }

  private showState(): void {
    const { status } = this.engine;
    const { running, failure, retryAtMs } = this.records.state;
    if (running) return status.update({ syncing: true, retryAtMs });
    status.update({
      syncing: false,
      retryAtMs,
      failure: failure && { kind: failure.kind, message: failure.message },
      offline: isSilence(failure),
      needsSignIn: failure?.kind === 'signIn' || (failure !== null && status.current.needsSignIn),
    });
  }
}
