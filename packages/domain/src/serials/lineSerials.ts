import type { SerialChange } from '../records/historyFacts';
import type { OrderLine } from '../records/tables';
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

interface Spare {
  serial: string;
  stamp: SerialStamp;
}

/** For a serial of unknown age, which any other supersedes. */
const UNDATED: SerialStamp = { at: '', by: null };

/** Edits the serials of one order line, and keeps an account of it for the history. */
export class LineSerials {
  readonly changes: SerialChange[] = [];
  private serials: string[];
  private stamps: (SerialStamp | null)[];
  /** The serials that are left over, by the unit that each was entered for. */
  private spares = new Map<number, Spare>();

  constructor(private readonly original: OrderLine) {
    this.serials = [...original.serials];
    this.stamps = original.serials.map((_, unit) => original.serialStamps?.[unit] ?? null);
    for (const stored of original.serialStamps ?? []) {
      if (!stored?.spare) continue;
      const { at, by, spare } = stored;
      this.spares.set(spare.unit, { serial: spare.serial, stamp: { at, by } });
    }
  }

  get line(): OrderLine {
    const stamps = [...this.stamps];
    for (const [unit, { serial, stamp }] of this.spares)
      stamps.push({ ...stamp, spare: { unit, serial } });
    const serialStamps = stamps.some(Boolean) ? stamps : null;
    return { ...this.original, serials: [...this.serials], serialStamps };
  }

  /** A time in the future was left by a fast clock, and would overrule everything until then. */
  forgetStampsAfter(now: string): void {
    this.stamps = this.stamps.map((stamp) => (stamp && stamp.at <= now ? stamp : null));
    for (const spare of this.spares.values()) if (spare.stamp.at > now) spare.stamp = UNDATED;
  }

  /** An empty serial clears the unit. */
  set(unit: number, serial: string, stamp: SerialStamp): void {
    if (!supersedes(stamp, this.stamps[unit] ?? this.spares.get(unit)?.stamp ?? null)) {
      this.changes.push({ unit, from: null, to: serial, unused: 'superseded' });
    } else if (unit < this.serials.length) this.put(unit, serial, stamp);
    else this.rehouse(unit, serial, stamp);
  }

  /** Clears all that was entered up to a time, whether it is here already or still on a phone. */
  clearUpTo(at: string): void {
    this.stamps.forEach((stamp, unit) => {
      if (stamp === null || stamp.at <= at) this.put(unit, '', { at, by: null });
    });
    for (const [unit, { stamp }] of this.spares) if (stamp.at <= at) this.spares.delete(unit);
  }

  /** Makes one place for each unit, after the office has changed the quantity. */
  fitQuantity(): void {
    const { serials, stamps } = this;
    const { qty } = this.original;
    this.serials = Array.from({ length: qty }, (_, unit) => serials[unit] ?? '');
    this.stamps = this.serials.map((_, unit) => stamps[unit] ?? null);
    serials.forEach((serial, unit) => {
      if (unit >= qty) this.rehouse(unit, serial, stamps[unit] ?? null);
    });
    this.takeBackSpares();
  }

  private has(serial: string): boolean {
    return this.serials.some((each) => serialKey(each) === serialKey(serial));
  }

  /** Each left-over serial takes its own unit if that has come back, or else any free place. */
  private takeBackSpares(): void {
    for (const [unit, { serial, stamp }] of [...this.spares].sort(([a], [b]) => a - b)) {
      if (unit >= this.serials.length && !this.serials.includes('')) return;
      this.spares.delete(unit);
      if (!this.has(serial)) this.set(unit, serial, stamp);
    }
  }

  private put(unit: number, serial: string, stamp: SerialStamp | null): void {
    const from = this.serials[unit] || null;
    if (from !== null || serial !== '') this.changes.push({ unit, from, to: serial });
    this.serials[unit] = serial;
    this.stamps[unit] = stamp;
  }

  /** The serial of a unit that has gone takes a free place, so that the empty ones go first. */
  private rehouse(unit: number, serial: string, stamp: SerialStamp | null): void {
    this.spares.delete(unit);
    if (serial === '' || this.has(serial)) return;
    const free = this.serials.indexOf('');
    if (free < 0) {
      this.spares.set(unit, { serial, stamp: stamp ?? UNDATED });
      this.changes.push({ unit, from: null, to: serial, unused: 'noUnit' });
    } else if (stamp === null) this.put(free, serial, null);
    else this.set(free, serial, stamp);
  }
}
