import type { Attachment } from '@field-service/domain';
import dayjs from 'dayjs';
import { correctedNowMs } from '../db/correctedClock';
import { overlapping } from '../db/overlapping';
import { selectRows } from '../db/rows';
import type { Engine } from '../engine/engine';
import { msUntil, waitAfterMs } from '../pacing/schedule';
import { toFailure } from '../transport/failure';
import { fetchImage } from './fetchImage';
import { fileName } from './fileName';
import { readKeptImage } from './keptImages';

export type ImageRef = Pick<Attachment, 'id' | 'sha256' | 'remoteKey'>;

/** The server is there, and cannot serve this one file. */
const isDownToTheFile = (error: unknown) => ['refused', 'fault'].includes(toFailure(error).kind);

/** Gets images for the screens, and ahead of need. */
export class ImageFetcher {
  /** A screen that wants an image which is being fetched ahead shares that fetch. */
  private readonly underWay = new Map<string, Promise<Uint8Array>>();
  private readonly missed = new Map<string, { tries: number; nextTryMs: number }>();

  constructor(private readonly engine: Engine) {}

  /** The image from the device, or else from the server. Null while it has reached neither. */
  async read(image: ImageRef): Promise<Uint8Array | null> {
    const { id, remoteKey } = image;
    const kept = await readKeptImage(this.engine, image);
    if (kept || remoteKey === null) return kept;
    const fetching =
      this.underWay.get(id) ??
      fetchImage(this.engine, image, remoteKey).finally(() => this.underWay.delete(id));
    this.underWay.set(id, fetching);
    return fetching;
  }

  /** Fetches the images of the user's own jobs for today and tomorrow while there is a signal. */
  async fetchAhead(): Promise<null> {
    const { clock } = this.engine.ports;
    for (const image of await this.wanted()) {
      const { tries = 0, nextTryMs = null } = this.missed.get(image.id) ?? {};
      if (msUntil(nextTryMs, clock.now()) > 0) continue;
      try {
        await this.read(image);
      } catch (error) {
        if (!isDownToTheFile(error)) throw error;
        const miss = { tries: tries + 1, nextTryMs: clock.now() + waitAfterMs(tries + 1) };
        this.missed.set(image.id, miss);
      }
    }
    return null;
  }

  private async wanted(): Promise<Attachment[]> {
    const { database, files, ports } = this.engine;
    const today = dayjs(correctedNowMs(database.state, ports.clock.now())).startOf('day');
    const images = await database.read((db) => {
      const [where, params] = overlapping(
        db,
        today.toISOString(),
        today.add(2, 'day').toISOString(),
      );
      return selectRows(
        db,
        'attachments',
        `WHERE remoteKey IS NOT NULL AND voidedAt IS NULL
           AND jobId IN (SELECT id FROM jobs WHERE ${where} AND assigneeId = ?)
         ORDER BY kind <> 'signature', createdAt`,
        [...params, db.owner.userId],
      );
    });
    const kept = new Set(images.length > 0 ? await files.list() : []);
    return images.filter(({ id }) => !kept.has(fileName(id)));
  }
}
