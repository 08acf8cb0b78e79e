import type { Ping, PositionsReply } from '@field-service/domain';
import type { Engine } from '../engine/engine';
import { correctedNowMs, toInstant } from '../db/correctedClock';
import { LIST, list, readFact, writeFact, type Query } from '../db/db';
import { toFailure } from '../transport/failure';
import type { BatchSize } from '../pacing/batchSize';

const LAST_FIX_KEY = 'lastFix';
const POSITIONS_KEY = 'positions';
/** About what one weighs in a zipped batch. */
const PING_BYTES = 35;

/** A position as the device reports it, timed by the device's clock. */
export interface Fix {
  lat: number;
  lng: number;
  accuracyM: number;
  deviceMs: number;
}

export function recordPing({ database, ports }: Engine, fix: Fix): Promise<void> {
  return database.write(async (tx) => {
    const at = toInstant(correctedNowMs(tx.state, fix.deviceMs));
    const ping = [ports.newId(), fix.lat, fix.lng, fix.accuracyM, at];
    await tx.run('INSERT INTO pings (id, lat, lng, accuracyM, at) VALUES (?, ?, ?, ?, ?)', ping);
    await writeFact(tx, LAST_FIX_KEY, fix);
  });
}

export async function sendPings({ database, api, pacer }: Engine, size: BatchSize): Promise<null> {
  for (;;) {
    const fits = Math.ceil((await pacer.nextPiece('positions', 'up')) / PING_BYTES);
    // Newest first: where someone is now matters more than the trail behind them.
    const pings = await database.read((db) =>
      db.all<Ping>('SELECT * FROM pings ORDER BY rowid DESC LIMIT ?', [Math.min(size.limit, fits)]),
    );
    if (pings.length === 0) return null;
    try {
      await api.sendPings(pings);
    } catch (error) {
      const { kind } = toFailure(error);
      if (kind === 'tooLarge') size.halve(pings.length);
      if (kind === 'tooLarge' && pings.length > 1) continue;
      throw error;
    }
    size.grow();
    const ids = list(pings.map(({ id }) => id));
    await database.write((tx) => tx.run(`DELETE FROM pings WHERE id IN ${LIST}`, [ids]));
    pacer.keptPiece();
  }
}

export async function refreshPositions({ database, api }: Engine): Promise<void> {
  const positions = await api.latestPositions();
  await database.write((tx) => {
    tx.touch('positions');
    return writeFact(tx, POSITIONS_KEY, positions);
  });
}

/** The fix of the last ping recorded, for deciding whether the next is due. */
export const lastFix: Query<Fix | null> = (db) => readFact(db, LAST_FIX_KEY);

/** Field staff's positions as of its `serverTime`; null before any. Topic: `positions`. */
export const cachedPositions: Query<PositionsReply | null> = (db) => readFact(db, POSITIONS_KEY);
