import { imageOf, MAX_RESCUE_BYTES, RESCUE_ENTRIES, RESCUE_FORMAT } from '@field-service/domain';
import { rescueSignature, type RescueWork } from '@field-service/domain';
import { strToU8, Zip, ZipPassThrough } from 'fflate';
import { correctedNowMs, toInstant } from '../db/correctedClock';
import { toWire, WIRE_COLUMNS, type WireColumns } from '../db/storedChange';
import { readKeptImage } from '../files/keptImages';
import { storedRefreshHash } from '../transport/credentials';
import { accountKey, type Account } from './account';
import type { AccountData } from './tidyLeft';

/** A zip cannot hold a date before 1980, which a phone's clock may well give. */
const ENTRY_DATE = new Date(2000, 0);
/** More than the two headers that a zip adds to an entry. */
const ENTRY_OVERHEAD_BYTES = 300;

/** Takes the file a piece at a time, so that a month of photos is never in memory at once. */
export type WritePiece = (piece: Uint8Array) => void;

class Archive {
  private room = MAX_RESCUE_BYTES;
  private readonly zip: Zip;

  constructor(write: WritePiece) {
    this.zip = new Zip((error, piece) => {
      if (error) throw error;
      write(piece);
    });
  }

  /** Returns false, and adds nothing, if the server would then refuse the file for its size. */
  add(name: string, bytes: Uint8Array): boolean {
    if (bytes.length + ENTRY_OVERHEAD_BYTES > this.room) return false;
    this.room -= bytes.length + ENTRY_OVERHEAD_BYTES;
    const entry = Object.assign(new ZipPassThrough(name), { mtime: ENTRY_DATE });
    this.zip.add(entry);
    entry.push(bytes, true);
    return true;
  }

  end(): void {
    this.zip.end();
  }
}

/** All but what the user has asked to discard. */
const CHANGES = `SELECT ${WIRE_COLUMNS},
    id IN (SELECT changeId FROM uploads WHERE state <> 'done') AS hasUnsentImage
  FROM changes WHERE discardOf IS NULL ORDER BY seq`;

/** It only reads, and needs no connection. Returns how many unsent images it had to leave out. */
export async function writeRescueFile(data: AccountData, account: Account, write: WritePiece) {
  const { ports, database } = data;
  const stored = await database.read((db) =>
    db.all<WireColumns & { hasUnsentImage: number }>(CHANGES),
  );
  const { state } = database;
  const { companyId, companyCode, lineage, userId, username } = account;
  const work: RescueWork = {
    format: RESCUE_FORMAT,
    companyId,
    companyCode,
    lineage,
    userId,
    username,
    savedAt: toInstant(Math.max(correctedNowMs(state, ports.clock.now()), state.lastChangeMs)),
    changes: stored.map((change) => ({ ...toWire(change) })),
  };
  const workBytes = strToU8(JSON.stringify(work));
  const key = await storedRefreshHash(ports, accountKey(account));
  const signature = key ? rescueSignature(key, await ports.sha256(workBytes)) : '';

  const archive = new Archive(write);
  archive.add(RESCUE_ENTRIES.work, workBytes);
  archive.add(RESCUE_ENTRIES.signature, strToU8(signature));
  archive.add(RESCUE_ENTRIES.log, strToU8(JSON.stringify(await database.readLog(), null, 1)));
  let imagesLeftOut = 0;
  // Unsent images go first, so that any left out for room are ones that the server has had.
  for (const change of stored.sort((a, b) => b.hasUnsentImage - a.hasUnsentImage)) {
    const image = imageOf(toWire(change));
    if (!image) continue;
    const bytes = await readKeptImage(data, image);
    const isAdded = bytes !== null && archive.add(RESCUE_ENTRIES.image(image.id), bytes);
    if (!isAdded) imagesLeftOut += change.hasUnsentImage;
  }
  archive.end();
  return imagesLeftOut;
}
