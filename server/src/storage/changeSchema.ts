/** What the server keeps about changes and its own state, beside the records. */
export interface ChangeSchema {
  counters: {
    companyId: string;
    /** The company's newest version. Advancing it is also the lock on the company's data. */
    version: number;
    /** How many restores have been noticed, and when the last was. */
    restores: number | null;
    restoredAt: string | null;
  };
  appliedChanges: {
    companyId: string;
    id: string;
    hash: string;
    userId: string;
    /** JSON of the answer without its id; null for a plain "accepted". */
    result: string | null;
    /** The line, payment or note that it made, which an export gives this change's id. */
    recordId: string | null;
  };
  discardedChanges: { companyId: string; userId: string; id: string };
  /** Whose each series of ids is. */
  idSeries: { companyId: string; series: string; userId: string };
  /** Changes that wait for a dispatcher, under the attention item `itemId`. */
  heldChanges: {
    companyId: string;
    userId: string;
    id: string;
    hash: string;
    itemId: string;
    jobId: string | null;
    reason: string;
    change: string;
    arrival: number;
  };
  /** When each value that a change overwrites was last set. */
  lastSet: { companyId: string; key: string; at: string };
  /** The office's reference for its `importedQty`, and when either last differed. */
  spareParts: { countRef: string | null; countedAt: string | null };
  /** Stock that was taken after a count which a restore lost, and comes off it when it returns. */
  lostCounts: { companyId: string; changeId: string; partId: string; memo: string; qty: number };
  /** Some events of one commit, packed. They have the arrival numbers just below `endArrival`. */
  feedRuns: { companyId: string; endArrival: number; count: number; events: Buffer };
  healthProbe: { id: number; filler: string };
}
