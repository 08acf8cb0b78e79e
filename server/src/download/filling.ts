import type { Bookmark } from './cursor';
import type { Page } from './page';
import type { Move } from './placements';

/** No read is larger, so that other requests get their turn between reads. */
export const ROWS_PER_READ = 1000;
/** For the progress bar and for sizing reads, before a job's rows are known. */
export const USUAL_ROWS_PER_JOB = 15;

/** What each step needs in order to add to a page. */
export interface Filling {
  move: Move;
  page: Page;
  /** The shared tables in which nothing was written since the phone's view. */
  quietTables: readonly string[];
  pause(): Promise<void>;
}

/** How far a step got. It stops when it has no more to add, or when the page is full. */
export interface Reached {
  after: Bookmark | null;
  isDone: boolean;
}
