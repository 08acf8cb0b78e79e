import type { Transaction } from './db';
import type { DeviceState } from './state';

/** A `serverTime`, with what the phone knew before and after the request that brought it. */
export interface TimeReading {
  serverTime: string;
  sentMs: number;
  receivedMs: number;
  /** The `at` of the newest change that had been saved when the request left. */
  lastChangeMs: number;
}

export const toInstant = (ms: number): string => new Date(ms).toISOString();

export function correctedNowMs(state: DeviceState, deviceMs: number): number {
  return deviceMs + state.clockOffsetMs;
}

/** Later than all that the phone has heard from the server, and than its own last change. */
export function nextChangeTime(tx: Transaction, deviceMs: number): string {
  const { state } = tx;
  const floorMs = Math.max(state.lastServerMs, state.lastChangeMs) + 1;
  const lastChangeMs = Math.max(Math.round(correctedNowMs(state, deviceMs)), floorMs);
  tx.setState({ lastChangeMs });
  return toInstant(lastChangeMs);
}

export function measure({ serverTime, receivedMs }: TimeReading) {
  const lastServerMs = Date.parse(serverTime);
  return { lastServerMs, clockOffsetMs: lastServerMs - receivedMs };
}

/**
 * Learns the offset, and lowers the changes that a fast clock put in the future. One that was saved
 * while the request was under way can truly be later than the server's reading, by at most as long
 * as the request took; lowering it further could put it before a change that has already landed.
 */
export async function correctClock(tx: Transaction, reading: TimeReading): Promise<void> {
  const measured = measure(reading);
  const { lastChangeMs } = tx.state;
  tx.setState(measured);
  if (lastChangeMs <= measured.lastServerMs) return;

  const latestMs = measured.lastServerMs + Math.max(0, reading.receivedMs - reading.sentMs);
  const [serverTime, latest] = [toInstant(measured.lastServerMs), toInstant(latestMs)];
  // Times never go back along the queue, so the changes in the future are its last ones.
  await tx.run(
    `UPDATE changes SET at = CASE WHEN at <= ? THEN ? ELSE min(at, ?) END
     WHERE seq > coalesce((SELECT max(seq) FROM changes WHERE at <= ?), 0)`,
    [toInstant(reading.lastChangeMs), serverTime, latest, serverTime],
  );
  const savedSince = lastChangeMs > reading.lastChangeMs;
  tx.setState({
    lastChangeMs: savedSince ? Math.min(lastChangeMs, latestMs) : measured.lastServerMs,
  });
}
