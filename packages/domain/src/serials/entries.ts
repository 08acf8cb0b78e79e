import type { OrderLine } from '../records/tables';
import type { SerialStamp, StoredStamp } from './stamp';

/** The latest serial that was entered for a unit. It is kept even while the line lacks that unit. */
export interface Entry {
  serial: string;
  stamp: SerialStamp;
}

/** Its entry is the last clearing of the whole line, which holds for each unit that has none. */
export const EVERY_UNIT = -1;

/** For a serial of unknown age, which any other supersedes. */
export const UNDATED: SerialStamp = { at: '', by: null };

/** The unit whose serial a place on the line shows, and so the one that an edit there must name. */
export function unitAt({ serials, serialStamps }: OrderLine, place: number): number {
  const beyond = serialStamps?.slice(serials.length);
  return beyond?.find((stamp) => stamp?.beyond?.place === place)?.beyond?.unit ?? place;
}

/** By unit. */
export function entriesOf({ serials, serialStamps }: OrderLine): Map<number, Entry> {
  const entries = new Map<number, Entry>();
  const borrowed = new Set<number | null>();
  for (const stored of serialStamps ?? []) {
    if (!stored?.beyond) continue;
    const { at, by, beyond } = stored;
    entries.set(beyond.unit, { serial: beyond.serial, stamp: { at, by } });
    borrowed.add(beyond.place);
  }
  serials.forEach((shown, unit) => {
    const serial = borrowed.has(unit) ? '' : shown;
    const stamp = serialStamps?.[unit];
    if (stamp || serial) entries.set(unit, { serial, stamp: stamp ?? UNDATED });
  });
  return entries;
}

/** One stamp for each of the line's units, and then the other entries whole. `places` is by unit. */
export function storedStamps(
  entries: ReadonlyMap<number, Entry>,
  qty: number,
  places: ReadonlyMap<number, number>,
): (StoredStamp | null)[] | null {
  if (entries.size === 0) return null;
  const own = Array.from({ length: qty }, (_, unit) => entries.get(unit)?.stamp ?? null);
  const others = [...entries]
    .filter(([unit]) => unit === EVERY_UNIT || unit >= qty)
    .sort(([a], [b]) => a - b)
    .map(([unit, { serial, stamp }]) => ({
      ...stamp,
      beyond: { unit, serial, place: places.get(unit) ?? null },
    }));
  return [...own, ...others];
}
