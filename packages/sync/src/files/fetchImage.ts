import { column } from '../db/db';
import type { Engine } from '../engine/engine';
import { joinBytes } from '../joinBytes';
import { SyncFailure } from '../transport/failure';
import { fileName } from './fileName';
import type { KeptImage } from './keptImages';

async function fetchPieces({ api, database, pacer }: Engine, id: string, remoteKey: string) {
  const kept = 'SELECT bytes FROM fetchedPieces WHERE attachmentId = ? ORDER BY start';
  const pieces = await database.read((db) => column<Uint8Array>(db, kept, [id]));
  for (;;) {
    const held = pieces.reduce((sum, { length }) => sum + length, 0);
    const allowed = await pacer.nextPiece('photos', 'down');
    const { start, bytes, isLast } = await api.files.fetchPiece(remoteKey, held, allowed);
    if (isLast) return start === 0 ? bytes : joinBytes([...pieces, bytes]);
    await database.write((tx) =>
      tx.run('INSERT INTO fetchedPieces VALUES (?, ?, ?)', [id, start, bytes]),
    );
    pieces.push(bytes);
    pacer.keptPiece();
  }
}

/** Brings an image into the folder, carrying on from the pieces that earlier tries have kept. */
export async function fetchImage(engine: Engine, { id, sha256 }: KeptImage, remoteKey: string) {
  const { database, files, ports } = engine;
  const bytes = await fetchPieces(engine, id, remoteKey);
  const isIntact = (await ports.sha256(bytes)) === sha256;
  // Under the database's lock, so that no image is written after a sign-out has emptied the folder.
  await database.write(async (tx) => {
    if (isIntact) await files.write(fileName(id), bytes);
    await tx.run('DELETE FROM fetchedPieces WHERE attachmentId = ?', [id]);
  });
  if (isIntact) return bytes;
  throw new SyncFailure('refused', "The store's copy of the image is damaged.", {
    code: 'fileDamaged',
  });
}
