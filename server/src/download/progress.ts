import { CATALOGUE_TABLES } from '@field-service/domain';
import type { Cursor } from './cursor';
import { USUAL_ROWS_PER_JOB, type Filling } from './filling';
import { countJobs } from './placements';
import { countCatalogueRows } from './sharedRows';

/** How far a download with more to come has got. Its whole is counted once, at its first page. */
export async function progressAfter({ move, page }: Filling, before: Cursor) {
  const sent = CATALOGUE_TABLES.reduce(
    (sum, table) => sum + page.countOf(table),
    page.jobCount * USUAL_ROWS_PER_JOB,
  );
  const done = (before.progress?.done ?? 0) + sent;
  const total =
    before.progress?.total ??
    (await countJobs(move)) * USUAL_ROWS_PER_JOB +
      (await countCatalogueRows(move, before.catalogues));
  return { done, total: Math.max(total, done + 1) };
}
