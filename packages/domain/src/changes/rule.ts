import type { Occasion } from '../history/entries';
import type { AttentionKind } from '../records/choices';
import type { Company, Job, JobTable } from '../records/tables';
import type { AttentionDraft } from './kind';
import type { RowReader, Write } from './rowSet';

/** The change, or the office's import of one job, that rules follow. */
export interface Cause {
  /** Unique to the cause. A change's id is the same on the phone and the server. */
  id: string;
  /** Its `authorId` is null for an import. */
  occasion: Occasion;
  company: Company;
  onServer: boolean;
  now: string;
}

export interface RuleStep extends Cause {
  job: Job;
  /** The job and its rows, as the cause and the earlier rules left them. */
  rows: RowReader;
  /** The same, as they were before the cause. */
  before: RowReader;
}

export interface RuleEffect {
  writes?: Write[];
  attention?: AttentionDraft[];
  /** Closes the job's open items of these kinds. */
  settled?: AttentionKind[];
}

/** What must follow whenever some of a job's rows are written, whoever wrote them. */
export interface JobRule {
  /** A write to any of these sets it off. It may read all of the job's rows in them. */
  watches: readonly (JobTable | 'jobs')[];
  /** More tables from which it reads the job's rows. */
  reads?: readonly JobTable[];
  /**
   * False for a job that it has nothing to say about, whatever was written. Of the job's lines it
   * may look only for discounts, so that the server need not read the rest: see `openBills.ts`.
   */
  concerns?(job: Job, rows: RowReader): boolean;
  /** Pure, and never refuses. It writes only rows of its own job, and only those that differ. */
  follow(step: RuleStep): RuleEffect;
}
