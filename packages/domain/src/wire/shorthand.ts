import type { Change } from '../changes/change';
import { countOf, seriesOf, withCount } from '../ids';
import { fromColumns, toColumns, type ChangeColumns, type LooseChange } from './changeColumns';

/*
 * A batch is mostly ids and times, which zip badly. In shorthand, each `id`, `entityId` and
 * `payload.jobId` may be a number. Above zero, it counts on from the last id that was of a series.
 * Otherwise it repeats an id that was written out: 0 the first, -1 the second, and so on.
 * Each `at` is the milliseconds since the change before, or since 1970 for the first. The changes
 * then travel as columns.
 */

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

/** In the order that both sides must meet them. */
function convertIds(change: LooseChange, convert: (id: unknown) => unknown): void {
  change.id = convert(change.id);
  change.entityId = convert(change.entityId);
  if ('jobId' in change.payload) change.payload.jobId = convert(change.payload.jobId);
}

export function toShorthand(changes: readonly Change[]): ChangeColumns {
  const shorten = idWriter();
  let lastMs = 0;
  const shortened = changes.map((change) => {
    const short = { ...change, at: Date.parse(change.at) - lastMs, payload: { ...change.payload } };
    lastMs += short.at;
    convertIds(short, shorten);
    return short;
  });
  return toColumns(shortened);
}

export function fromShorthand(columns: ChangeColumns): LooseChange[] {
  const writeOut = idReader();
  const changes = fromColumns(columns);
  let lastMs = 0;
  for (const change of changes) {
    if (typeof change.at === 'number') change.at = new Date((lastMs += change.at)).toJSON();
    convertIds(change, writeOut);
  }
  return changes;
}
