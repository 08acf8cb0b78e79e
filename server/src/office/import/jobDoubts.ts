import type { Job } from '@field-service/domain';
import { partId } from './jobParts';
import { lostZeros, paddedSpellings } from './leadingZeros';
import type { Chunk, Entry } from './step';

/**
 * Refuses a spreadsheet's row for a known job where doing just what it says would quietly leave the
 * job wrong. Call it before the job's lines are imported.
 */
export function refuseDoubtfulJob(
  { commit, rows, issues, options }: Chunk<'jobs'>,
  { record, path }: Entry<'jobs'>,
  known: Job,
): void {
  if (record.status === 'cancelled' && !record.statusAt && known.status !== 'cancelled') {
    issues.add(
      [...path, 'status'],
      'cancelling a known job needs a statusAt, the time that it was cancelled',
    );
  }

  const lines = record.lines ?? [];
  const idOf = (ref: string) => partId(commit.company, 'lines', record.number, ref);
  const isKnown = (ref: string) => rows.get('orderLines', idOf(ref)) !== undefined;
  for (const [at, { ref, product }] of lines.entries()) {
    if (options.allowSimilarKeys || ref === product || isKnown(ref)) continue;
    const similar = paddedSpellings(ref).find(isKnown);
    if (similar) issues.add([...path, 'lines', at, 'ref'], lostZeros(ref, similar));
  }

  // A line with no ref is known by its product, so a changed product looks like a second line.
  const ids = lines.map(({ ref }) => idOf(ref));
  const added = lines.findIndex(({ ref, product }) => ref === product && !isKnown(ref));
  const leftOut = rows
    .ofJob('orderLines', known.id)
    .find(({ id, qty }) => qty > 0 && !ids.includes(id));
  if (added >= 0 && leftOut) {
    issues.add(
      [...path, 'lines', added, 'product'],
      `is new to this job, whose line for ${leftOut.productCode} is left out. Give that a row too, with qty 0 to take it off`,
    );
  }
}
