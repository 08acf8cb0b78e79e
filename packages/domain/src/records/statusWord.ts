import type { JobStatus } from './choices';

/** Somebody's word on a job's status. */
export interface StatusWord {
  status: JobStatus;
  /** Null when nobody said when. */
  at: string | null;
  /** A user's id, or null for the office. */
  by: string | null;
}
