import { download, showDownloadState } from '../download/download';
import type { Engine } from '../engine/engine';
import { ImageFetcher } from '../files/fetchFiles';
import { followSpeech } from '../engine/followSpeech';
import { uploadFiles } from '../files/uploads';
import { sendPings } from '../pings/pings';
import { Sender } from '../queue/sender';
import { toFailure, type SyncFailure } from '../transport/failure';
import { BatchSize } from '../pacing/batchSize';
import { forgetOldWork } from './housekeeping';
import { Lane, type LaneWork } from './lane';
import { soonest } from '../pacing/schedule';

const POLL_MS = 30_000;
const HOUSEKEEPING_EVERY_MS = 24 * 3_600_000;

/** After these the server is still there, and has not asked to be left alone. */
const leavesDownloadsOpen = ({ kind, retryAfterMs }: SyncFailure) =>
  (kind === 'fault' || kind === 'busy') && retryAfterMs === 0;

/** Decides what runs when. Files and pings have lanes of their own, so they delay no record. */
export class Worker {
  readonly records: Lane;
  readonly pings: Lane;
  readonly images: ImageFetcher;
  private readonly uploads: Lane;
  private readonly fetches: Lane;
  private readonly sender: Sender;
  private inForeground = true;
  private tidiedAtMs = 0;

  constructor(private readonly engine: Engine) {
    const { clock } = engine.ports;
    const { pacer } = engine;
    const pingBatch = new BatchSize();
    this.images = new ImageFetcher(engine);
    this.sender = new Sender(engine);
    const syncRecords = this.healing((hurried) =>
      pacer.carrying('jobs', () => this.syncRecords(hurried)),
    );
    this.records = new Lane(clock, syncRecords, () => this.showState());
    const upload = (hurried: boolean) => uploadFiles(engine, hurried, () => this.records.nudge());
    this.uploads = new Lane(clock, this.healing(upload), () => {
      // With only a file left to send, no other lane may find out that the sign-in has ended.
      const { running, failure } = this.uploads.state;
      if (!running && failure?.kind === 'signIn') engine.status.update({ needsSignIn: true });
    });
    this.fetches = new Lane(clock, () => this.images.fetchAhead());
    this.pings = new Lane(clock, () => sendPings(engine, pingBatch));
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

  setForeground(inForeground: boolean): void {
    this.inForeground = inForeground;
    if (inForeground) void this.syncNow();
  }

  stop(): void {
    for (const lane of this.lanes()) lane.stop();
  }

  private lanes(): Lane[] {
    return [this.records, this.uploads, this.fetches, this.pings];
  }

  /** A restore is no failure: the work is queued again by now, so the run starts over, once. */
  private healing(work: LaneWork): LaneWork {
    return (hurried) =>
      work(hurried).catch((error: unknown) => {
        if (toFailure(error).kind !== 'restored') throw error;
        this.records.nudge();
        return work(hurried);
      });
  }

  private async syncRecords(hurried: boolean): Promise<number | null> {
    const tried = new Set<string>();
    const sent = { waitMs: null as number | null, failure: null as SyncFailure | null };
    const send = async () => {
      if (sent.failure) return;
      try {
        sent.waitMs = await this.sender.drain(hurried, tried);
      } catch (error) {
        sent.failure = toFailure(error);
        if (!leavesDownloadsOpen(sent.failure)) throw error;
      } finally {
        this.uploads.nudge();
      }
    };
    await send();
    await download(this.engine, send);
    this.fetches.nudge();
    if (sent.failure) throw sent.failure;
    await this.keepHouse();
    return soonest([sent.waitMs, this.inForeground ? POLL_MS : null]);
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
      offline: failure?.kind === 'unreachable' || failure?.kind === 'timeout',
      needsSignIn: failure?.kind === 'signIn' || (failure !== null && status.current.needsSignIn),
    });
  }
}
