import type { DeviceState } from '../db/state';
import type { Engine } from '../engine/engine';
import { NOTHING_SENDING } from '../engine/status';
import { msUntil, soonest, waitAfterMs } from '../pacing/schedule';
import { toFailure } from '../transport/failure';
import { dropUpload, readyUploads, updateUpload, type ReadyUpload } from './storedUpload';
import { Upload, type PieceSize } from './upload';

/** A file's pieces go one after another, so a second file fills the link while a reply travels. */
const FILES_AT_ONCE = 2;

/** One run of the lane. It chooses afresh after each request, so a signature waits for one piece. */
class UploadRun {
  private readonly opened = new Map<string, Upload>();
  /** Each resolves with its own key. */
  private readonly steps = new Map<string, Promise<string>>();
  private readonly failed = new Set<string>();
  private piecesBegun = 0;
  private filesFinished = 0;

  constructor(
    private readonly engine: Engine,
    private readonly hurried: boolean,
    private readonly onUploaded: () => void,
  ) {}

  async run(): Promise<number | null> {
    const { database, status } = this.engine;
    try {
      for (;;) {
        const [ready, state] = await database.read(
          async (db) => [await readyUploads(db), db.state] as const,
        );
        for (const row of this.choose(ready)) this.start(row, state);
        if (this.steps.size === 0) return soonest(ready.map((row) => this.waitMs(row)));
        status.update({ uploadingIds: new Set(this.steps.keys()) });
        this.steps.delete(await Promise.race(this.steps.values()));
      }
    } finally {
      await Promise.allSettled(this.steps.values());
      status.update({ uploadingIds: NOTHING_SENDING });
      // Once for all of them, since the download that it sets off holds back the next pieces.
      if (this.filesFinished > 0) this.onUploaded();
    }
  }

  private waitMs({ nextTryMs, isVoid }: ReadyUpload): number {
    return isVoid ? 0 : msUntil(nextTryMs, this.engine.ports.clock.now());
  }

  /** No photo starts a piece while a signature is due. */
  private choose(ready: readonly ReadyUpload[]): ReadyUpload[] {
    const due = ready
      .filter((row) => this.hurried || this.waitMs(row) === 0)
      .filter(({ attachmentId }) => !this.failed.has(attachmentId));
    const signatures = due.filter(({ kind }) => kind === 'signature');
    return (signatures.length > 0 ? signatures : due)
      .filter(({ attachmentId }) => !this.steps.has(attachmentId))
      .slice(0, FILES_AT_ONCE - this.steps.size);
  }

  private start(row: ReadyUpload, state: DeviceState): void {
    const step = this.step(row, state).catch((error: unknown) => this.setAside(row, error));
    this.steps.set(
      row.attachmentId,
      step.then(() => row.attachmentId),
    );
  }

  private async step(row: ReadyUpload, state: DeviceState): Promise<void> {
    const { engine, opened } = this;
    if (row.isVoid) return engine.database.write((tx) => dropUpload(tx, row));
    const upload = opened.get(row.attachmentId) ?? (await Upload.open(engine, row, state));
    opened.set(row.attachmentId, upload);
    await upload.step(this.pieceSize);
    if (!upload.isDone) return;
    opened.delete(row.attachmentId);
    this.filesFinished += 1;
  }

  /** Equal pieces would end together and leave the link idle, so the first is cut short. */
  private readonly pieceSize: PieceSize = (allowed) =>
    this.piecesBegun++ === 0 && this.steps.size > 1 ? Math.ceil(allowed / 2) : allowed;

  /** A failure that is down to the file gives it a wait of its own. Any other ends the run. */
  private async setAside(row: ReadyUpload, error: unknown): Promise<void> {
    const { kind, code, message } = toFailure(error);
    const isStuck = kind === 'refused' || kind === 'tooLarge';
    if (!isStuck && kind !== 'fault') throw error;
    this.failed.add(row.attachmentId);
    this.opened.delete(row.attachmentId);
    const attempts = row.attempts + 1;
    const nextTryMs = this.engine.ports.clock.now() + waitAfterMs(attempts);
    const trouble = {
      attempts,
      nextTryMs,
      errorCode: code,
      error: message,
      stuck: Number(isStuck),
    };
    await this.engine.database.write((tx) =>
      updateUpload(tx, row, { state: 'failed', ...trouble }),
    );
  }
}

/** Uploads each file whose record is at the server. Returns how long until one is due again. */
export function uploadFiles(engine: Engine, hurried: boolean, onUploaded: () => void) {
  return new UploadRun(engine, hurried, onUploaded).run();
}
