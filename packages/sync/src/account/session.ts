import type { Intent } from '@field-service/domain';
import type { Account } from './account';
import { dismissNotice } from '../notices/notices';
import { storeBorrowedJob } from '../download/borrowJob';
import type { Engine } from '../engine/engine';
import type { ImageRef } from '../files/fetchFiles';
import { keepImage } from '../files/keptImages';
import { recordPing, refreshPositions, type Fix } from '../pings/pings';
import { correctedNowMs } from '../db/correctedClock';
import { markNotesRead } from '../queries/notes';
import { dropDraft, putDraft, type Draft, type DraftKey } from '../queue/drafts';
import { giveUpFile } from '../queue/giveUpFile';
import { discard, dismissLateDiscard, retry } from '../queue/remedies';
import { save, type SaveExtras } from '../queue/save';
import type { DataChange, Query } from '../db/db';
import type { SyncStatus } from '../engine/status';
import type { OfficeApi } from '../transport/officeApi';
import type { Worker } from '../worker/worker';

/** All that the app can do as the signed-in user. */
export class Session {
  constructor(
    readonly account: Account,
    private readonly engine: Engine,
    private readonly worker: Worker,
    readonly office: OfficeApi,
  ) {}

  /** Runs one of this package's queries. Screens read nothing but the device's database. */
  read<Result>(query: Query<Result>): Promise<Result> {
    return this.engine.database.readTogether(query);
  }

  /** Called after each commit, with what to read again. Returns the function that unsubscribes. */
  readonly onData = (listener: (change: DataChange) => void) =>
    this.engine.database.changes.subscribe(listener);

  readonly getStatus = (): SyncStatus => this.engine.status.current;

  readonly onStatus = (listener: (status: SyncStatus) => void) =>
    this.engine.status.updates.subscribe(listener);

  /** The time in ms, corrected to the server's clock. */
  now(): number {
    return correctedNowMs(this.engine.database.state, this.engine.ports.clock.now());
  }

  /**
   * Resolves once one action's changes and their effects are on disk, all together. Saving the same
   * intents again does nothing. It rejects, with nothing saved, with an `EntryRefusal`, a `Refusal`
   * or the storage's own error.
   */
  async save(intents: readonly Intent[], extras: SaveExtras = {}): Promise<void> {
    await save(this.engine, intents, extras);
    this.worker.records.nudge();
  }

  /** The `bytes` and `sha256` of a new attachment's payload. */
  async describeFile(file: Uint8Array): Promise<{ bytes: number; sha256: string }> {
    return { bytes: file.length, sha256: await this.engine.ports.sha256(file) };
  }

  /** Null while another device has yet to upload it. Rejects if it needs a connection and has none. */
  readFile(image: ImageRef): Promise<Uint8Array | null> {
    return this.worker.images.read(image);
  }

  /** Keeps an image for as long as a draft names it. Its attachment then saves with no `files`. */
  keepImage(id: string, bytes: Uint8Array): Promise<void> {
    return this.engine.database.write((tx) => keepImage(tx, id, bytes, this.now()));
  }

  /** `changeId` is the id under which the draft's form will save. */
  saveDraft(draft: Draft, changeId: string): Promise<void> {
    return this.engine.database.write((tx) => putDraft(tx, draft, changeId));
  }

  deleteDraft(key: DraftKey): Promise<void> {
    return this.engine.database.write((tx) => dropDraft(tx, key));
  }

  /** Cuts every wait short. It never rejects: the outcome is in the status and the queue. */
  syncNow(): Promise<void> {
    return this.worker.syncNow();
  }

  /** For a run with a time budget. When `over` resolves it breaks off, keeping all that it has done. */
  syncUntil(over: Promise<void>): Promise<void> {
    return this.worker.syncUntil(over);
  }

  /** Sends a refused change again, or with no id all of them, along with whatever else waits. */
  async retry(changeId: string | null = null): Promise<void> {
    await this.engine.database.write((tx) => retry(tx, changeId));
    await this.syncNow();
  }

  /**
   * Asks for a queue item that `canDiscard` to be taken back, with the changes that `discardPreview`
   * names. It goes once the server agrees, and `reopenAs` then becomes a draft: see `discardOutcome`.
   */
  async discard(changeId: string, reopenAs?: Draft): Promise<void> {
    const wasOnlyItsFile = await giveUpFile(this.engine, changeId);
    if (!wasOnlyItsFile) await this.engine.database.write((tx) => discard(tx, changeId, reopenAs));
    void this.syncNow();
  }

  /** The user has read that a change had applied before its Discard. */
  dismissLateDiscard(changeId: string): Promise<void> {
    return this.engine.database.write((tx) => dismissLateDiscard(tx, changeId));
  }

  markNotesRead(jobId: string, ids: readonly string[]): Promise<void> {
    return this.engine.database.write((tx) => markNotesRead(tx, jobId, ids));
  }

  dismissNotice(id: string): Promise<void> {
    return this.engine.database.write((tx) => dismissNotice(tx, id));
  }

  /** Keeps a job on the phone, whatever the office does, until the returned function is called. */
  holdOpen(jobId: string): () => void {
    const { openJobs } = this.engine;
    openJobs.set(jobId, (openJobs.get(jobId) ?? 0) + 1);
    return () => {
      const screens = (openJobs.get(jobId) ?? 1) - 1;
      if (screens > 0) openJobs.set(jobId, screens);
      else openJobs.delete(jobId);
    };
  }

  /** In the foreground it syncs at once and then every 30 seconds. */
  setForeground(inForeground: boolean): void {
    this.worker.setForeground(inForeground);
  }

  /** Only a hint: it changes the banner and cuts a wait short, but never stops a sync. */
  hintNetwork(isConnected: boolean): void {
    this.engine.pacer.hintSignal(isConnected);
    if (isConnected) void this.syncNow();
    else this.engine.status.update({ offline: true });
  }

  get daysAhead(): number {
    return this.engine.device.daysAhead;
  }

  async setDaysAhead(days: number): Promise<void> {
    await this.engine.device.setDaysAhead(days);
    this.worker.records.nudge();
  }

  async recordPing(fix: Fix): Promise<void> {
    await recordPing(this.engine, fix);
    this.worker.pings.nudge();
  }

  /** Resolves when the pings on their way have gone, or have failed to. */
  pingsSettled(): Promise<void> {
    return this.worker.pings.rest();
  }

  /** For dispatchers, online. It brings a job that is outside the download range, for a while. */
  async borrowJob({ id, number }: { id: string; number: string }): Promise<void> {
    await storeBorrowedJob(this.engine, id, await this.office.job(number));
  }

  /** For dispatchers, online. It updates `cachedPositions`, or rejects with a `SyncFailure`. */
  refreshPositions(): Promise<void> {
    return refreshPositions(this.engine);
  }
}
