/** What the server keeps about changes and its own state, beside the records. */
export interface ChangeSchema {
  /** The company's newest version. Advancing it is also the lock on the company's data. */
  counters: { companyId: string; version: number };
  appliedChanges: {
    companyId: string;
    id: string;
    hash: string;
    result: string;
    arrival: number;
    event: string;
  };
  healthProbe: { id: number; filler: string };
}
