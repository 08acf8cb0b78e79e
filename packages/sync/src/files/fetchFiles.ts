import type { Attachment } from '@field-service/domain';
import dayjs from 'dayjs';
import type { Engine } from '../engine/engine';
import { overlapping } from '../db/overlapping';
import { correctedNowMs } from '../db/correctedClock';
import { selectRows } from '../db/rows';
import { notOurApi, toFailure, type SyncFailure } from '../transport/failure';
import { fileName } from './fileName';

/** The file from the device, or else from the server. Null while it has reached neither. */
export async function readFile(
  { api, files, ports }: Engine,
  { id, remoteKey, sha256 }: Attachment,
): Promise<Uint8Array | null> {
  const kept = await files.read(fileName(id));
  if (kept || remoteKey === null) return kept;
  const bytes = await api.fetchFile(remoteKey);
  if ((await ports.sha256(bytes)) !== sha256) throw notOurApi();
  await files.write(fileName(id), bytes);
  return bytes;
}

/** Fetches the files of the user's own jobs for today and tomorrow while there is a signal. */
export async function fetchAhead(engine: Engine): Promise<null> {
  const { database, files, ports } = engine;
  const today = dayjs(correctedNowMs(database.state, ports.clock.now())).startOf('day');
  const wanted = await database.read((db) => {
    const [where, params] = overlapping(db, today.toISOString(), today.add(2, 'day').toISOString());
    return selectRows(
      db,
      'attachments',
      `WHERE remoteKey IS NOT NULL
         AND jobId IN (SELECT id FROM jobs WHERE ${where} AND assigneeId = ?)`,
      [...params, db.owner.userId],
    );
  });
  const kept = new Set(wanted.length > 0 ? await files.list() : []);
  let lastFailure: SyncFailure | null = null;
  for (const attachment of wanted.filter(({ id }) => !kept.has(fileName(id)))) {
    try {
      await readFile(engine, attachment);
    } catch (error) {
      // One file that the server cannot serve is no reason to go without the others.
      lastFailure = toFailure(error);
      if (lastFailure.kind !== 'refused' && lastFailure.kind !== 'fault') break;
    }
  }
  if (lastFailure) throw lastFailure;
  return null;
}
