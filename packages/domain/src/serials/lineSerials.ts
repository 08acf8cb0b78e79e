import type { SerialChange } from '../records/historyFacts';
import type { OrderLine } from '../records/tables';
import { entriesOf, EVERY_UNIT, storedStamps, UNDATED, type Entry } from './entries';
import { supersedes, type SerialStamp } from './stamp';

/** Serials are the same when they match trimmed and ignoring case. */
export const serialKey = (serial: string): string => serial.trim().toUpperCase();

/** The keys of the serials that more than one unit has. */
export function repeatedSerials(lines: readonly OrderLine[]): Set<string> {
  const seen = new Set<string>();
  const repeated = new Set<string>();
  for (const key of lines.flatMap(({ serials }) => serials.filter(Boolean).map(serialKey))) {
    (seen.has(key) ? repeated : seen).add(key);
  }
  return repeated;
}

/**
 * Edits the serials of one order line, and keeps an account of it for the history. What the line
 * shows follows from its quantity and each unit's latest entry, so no order of edits can alter it.
 */
export class LineSerials {
  private readonly entries: Map<number, Entry>;
  private readonly setUnits = new Set<number>();
  private readonly superseded: SerialChange[] = [];

  constructor(private readonly original: OrderLine) {
    this.entries = entriesOf(original);
  }

  /** A time in the future was left by a fast clock, and would overrule everything until then. */
  forgetStampsAfter(now: string): void {
    for (const entry of this.entries.values()) if (entry.stamp.at > now) entry.stamp = UNDATED;
  }

  /** An empty serial clears the unit. */
  set(unit: number, serial: string, stamp: SerialStamp): void {
    if (supersedes(stamp, this.stampOf(unit))) {
      this.entries.set(unit, { serial, stamp });
      this.setUnits.add(unit);
    } else this.superseded.push({ unit, from: null, to: serial, unused: 'superseded' });
  }

  /** Clears all that was entered up to a time, whether it is here already or still on a phone. */
  clearUpTo(at: string): void {
    for (const [unit, { stamp }] of this.entries) if (stamp.at <= at) this.entries.delete(unit);
    if (this.entries.has(EVERY_UNIT)) return;
    this.entries.set(EVERY_UNIT, { serial: '', stamp: { at, by: null } });
  }

  /** The line with one place for each unit of its quantity, and how that differs from before. */
  result(): { line: OrderLine; changes: SerialChange[] } {
    const { original, entries } = this;
    const { serials, places, leftOver } = this.layOut();
    const placed = serials.flatMap((to, unit) => {
      const from = original.serials[unit] ?? '';
      const isNews = from !== to || (to !== '' && this.setUnits.has(unit));
      return isNews ? { unit, from: from || null, to } : [];
    });
    const unplaced = leftOver.filter(
      ({ unit, to }) => this.setUnits.has(unit) || original.serials.includes(to),
    );
    return {
      line: { ...original, serials, serialStamps: storedStamps(entries, original.qty, places) },
      changes: [...placed, ...this.superseded, ...unplaced],
    };
  }

  private stampOf(unit: number): SerialStamp | null {
    return (this.entries.get(unit) ?? this.entries.get(EVERY_UNIT))?.stamp ?? null;
  }

  /** The serial of a unit that has gone borrows a free place, so that the empty ones go first. */
  private layOut() {
    const { qty } = this.original;
    const serials = Array.from({ length: qty }, (_, unit) => this.entries.get(unit)?.serial ?? '');
    const places = new Map<number, number>();
    const leftOver: SerialChange[] = [];
    const gone = [...this.entries].filter(([unit]) => unit >= qty).sort(([a], [b]) => a - b);
    for (const [unit, { serial, stamp }] of gone) {
      if (serial === '' || serials.some((each) => serialKey(each) === serialKey(serial))) continue;
      const free = serials.findIndex(
        (each, place) => each === '' && supersedes(stamp, this.stampOf(place)),
      );
      if (free < 0) leftOver.push({ unit, from: null, to: serial, unused: 'noUnit' });
      else {
        serials[free] = serial;
        places.set(unit, free);
      }
    }
    return { serials, places, leftOver };
  }
}
