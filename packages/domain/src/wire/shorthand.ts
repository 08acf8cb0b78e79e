import type { Change } from '../changes/change';
import { countOf, seriesOf, withCount } from '../ids';

/*
 * A batch is mostly ids and times, which zip badly. In shorthand, each `id`, `entityId` and
 * `payload.jobId` may be a number. Above zero, it counts on from the last id that was of a series.
 * Otherwise it repeats an id that was written out: 0 the first, -1 the second, and so on.
 * Each `at` is the milliseconds since the change before, or since 1970 for the first.
 */

type Loose = Record<string, unknown>;
/** Only a UUID can be repeated, so a small request cannot stand for a huge one. */
const UUID_CHARS = 36;

function idWriter() {
  const places = new Map<string, number>();
  const last = { series: null as string | null, count: 0 };
  return (id: unknown): unknown => {
    if (typeof id !== 'string' || id.length !== UUID_CHARS) return id;
    const place = places.get(id);
    if (place !== undefined) return -place;
    const series = seriesOf(id);
    if (series !== null) {
      const step = series === last.series ? countOf(id) - last.count : 0;
      Object.assign(last, { series, count: countOf(id) });
      if (step > 0 && withCount(series, last.count) === id) return step;
    }
    places.set(id, places.size);
    return id;
  };
}

/** A number that stands for nothing is left as it is, for the change's own check to refuse. */
function idReader() {
  const writtenOut: string[] = [];
  const last = { series: null as string | null, count: 0 };
  return (short: unknown): unknown => {
    if (typeof short === 'number') {
      if (short <= 0) return writtenOut[-short] ?? short;
      return last.series === null ? short : withCount(last.series, (last.count += short));
    }
    if (typeof short !== 'string' || short.length !== UUID_CHARS) return short;
    const series = seriesOf(short);
    if (series !== null) Object.assign(last, { series, count: countOf(short) });
    writtenOut.push(short);
    return short;
  };
}

function withIds(change: Loose, convert: (id: unknown) => unknown, at: unknown): Loose {
  const converted: Loose = {
    ...change,
    id: convert(change.id),
    entityId: convert(change.entityId),
    at,
  };
  const payload = change.payload as Loose | null | undefined;
  if (payload?.jobId !== undefined) {
    converted.payload = { ...payload, jobId: convert(payload.jobId) };
  }
  return converted;
}

export function toShorthand(changes: readonly Change[]): Loose[] {
  const shorten = idWriter();
  let lastMs = 0;
  return changes.map((change) => {
    const sinceMs = Date.parse(change.at) - lastMs;
    lastMs += sinceMs;
    return withIds(change, shorten, sinceMs);
  });
}

export function fromShorthand(changes: readonly Loose[]): Loose[] {
  const writeOut = idReader();
  let lastMs = 0;
  return changes.map((change) => {
    const { at } = change;
    return withIds(
      change,
      writeOut,
      typeof at === 'number' ? new Date((lastMs += at)).toJSON() : at,
    );
  });
}
