import type { DeviceState } from '../db/state';
import type { Engine } from '../engine/engine';
import { acceptMark, exchange, type Exchange } from '../engine/exchange';
import { OutOfTime } from '../pacing/pacer';
import { notOurApi, SyncFailure, toFailure } from '../transport/failure';
import { NoResumableUploads, type Standing } from '../transport/fileApi';
import { fileName } from './fileName';
import { readKeptImage } from './keptImages';
import { updateUpload, type ReadyUpload, type StoredUpload } from './storedUpload';

const NO_TROUBLE = { nextTryMs: null, errorCode: null, error: null, stuck: 0 };

export type PieceSize = (allowedBytes: number) => number;

/** One file on its way to the server, a request at a time. After a failure, open it again. */
export class Upload {
  /** How much the server holds. Null until it has been asked. */
  private offset: number | null;

  private constructor(
    private readonly engine: Engine,
    private readonly row: ReadyUpload,
    private readonly bytes: Uint8Array,
    /** From when the row was read, so that a restore since then is noticed. */
    private readonly state: DeviceState,
  ) {
    this.offset = row.sentBytes === null ? 0 : null;
  }

  static async open(engine: Engine, row: ReadyUpload, state: DeviceState): Promise<Upload> {
    const bytes = await readKeptImage(engine, { id: row.attachmentId, sha256: row.sha256 });
    if (!bytes) {
      throw new SyncFailure('refused', 'The file is no longer on this device.', {
        code: 'fileLost',
      });
    }
    const upload = new Upload(engine, row, bytes, state);
    // Noted before any byte leaves, so that after a kill a question goes rather than the file.
    if (row.sentBytes === null) await upload.note({ sentBytes: 0 });
    return upload;
  }

  get isDone(): boolean {
    return this.offset === this.bytes.length;
  }

  /** Asks where the upload stands, or sends the piece that `size` makes of what the link allows. */
  async step(size: PieceSize): Promise<void> {
    if (this.engine.api.speech.lacks('tus')) return this.sendWhole();
    try {
      await (this.offset === null ? this.ask() : this.sendPiece(this.offset, size));
    } catch (error) {
      if (!(error instanceof NoResumableUploads)) throw error;
      await this.sendWhole();
    }
  }

  /** A question is too small to delay anything, so it does not wait its turn. */
  private async ask(): Promise<void> {
    if (this.engine.pacer.isHalted) throw new OutOfTime();
    const { files } = this.engine.api;
    await this.store(await this.call((marks) => files.askStanding(this.row.attachmentId, marks)));
  }

  private async sendPiece(offset: number, size: PieceSize): Promise<void> {
    const { api, pacer } = this.engine;
    const piece = this.bytes.subarray(offset, offset + size(await this.turn()));
    try {
      const answered = await this.call((marks) =>
        api.files.sendPiece(this.row.attachmentId, offset, piece, marks),
      );
      // Something on the way has emptied the body. Sending it again at once would never end.
      if (answered.reply.offset === offset) throw notOurApi();
      await this.store(answered);
      pacer.keptPiece();
    } catch (error) {
      const nextIsSmaller = pacer.gauge.pieceBytes('up') < piece.length;
      if (toFailure(error).kind !== 'tooLarge' || !nextIsSmaller) throw error;
    }
  }

  private async sendWhole(): Promise<void> {
    const { api, pacer } = this.engine;
    await this.turn();
    await this.store(
      await this.call((marks) => api.files.sendWhole(this.row.attachmentId, this.bytes, marks)),
    );
    pacer.keptPiece();
  }

  private turn(): Promise<number> {
    const cargo = this.row.kind === 'signature' ? 'signatures' : 'photos';
    return this.engine.pacer.nextPiece(cargo, 'up');
  }

  private call(request: (marks: readonly string[]) => Promise<Standing>) {
    return exchange(this.engine, request, this.state);
  }

  private store(answered: Exchange<Standing>): Promise<void> {
    this.offset = answered.reply.offset;
    return this.isDone
      ? this.finish(answered)
      : this.note({ state: 'pending', sentBytes: this.offset, ...NO_TROUBLE });
  }

  private note(patch: Partial<StoredUpload>): Promise<void> {
    return this.engine.database.write((tx) => updateUpload(tx, this.row, patch));
  }

  /** The image stays in the folder, to be shown, and to be sent again after a restore. */
  private async finish(answered: Exchange<Standing>): Promise<void> {
    const { row, engine } = this;
    await engine.files.write(fileName(row.attachmentId), this.bytes);
    await engine.database.write(async (tx) => {
      acceptMark(tx, answered);
      const attempts = row.attempts + 1;
      await updateUpload(tx, row, { state: 'done', sentBytes: 0, attempts, ...NO_TROUBLE });
      await tx.run('DELETE FROM unsentImages WHERE attachmentId = ?', [row.attachmentId]);
    });
  }
}
