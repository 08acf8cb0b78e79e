export interface Progress {
  done: number;
  total: number;
}

/** A download that has more pages to come. */
export interface Pass {
  /** Begun without a cursor: at its end, whatever it did not send is removed. */
  fresh: boolean;
  /** How many batches had been answered when it began. It confirms those, and no later ones. */
  answers: number;
  progress: Progress | null;
}

/** The engine's small facts, stored as one row so that they commit along with the records. */
export interface DeviceState {
  /** Marks from the server that no later reply has vouched for. Usually there is one. */
  marks: string[];
  /** How many restores have been healed. A reply to a request from before one is dropped. */
  restores: number;
  /** What the server last said it speaks; null until it has been heard. */
  serverSpeech: string | null;
  /** How many batches have been answered. */
  answers: number;
  cursor: string | null;
  pass: Pass | null;
  /** Stamped on downloaded rows. A download from nothing starts a new one if rows are held. */
  generation: number;
  holdsRecords: boolean;
  /** Whether customers or orders may be held that no job needs any more. */
  mayHoldOrphans: boolean;
  /** Bounds how far back the calendar looks for jobs that run into a day. */
  longestJobMs: number;
  clockOffsetMs: number;
  lastServerMs: number;
  /** The `at` of the newest change. */
  lastChangeMs: number;
  /** When a download last finished, by the server's clock. */
  lastSyncAt: string | null;
}

export const NOTHING_DOWNLOADED = {
  cursor: null,
  pass: null,
  generation: 0,
  holdsRecords: false,
  mayHoldOrphans: false,
  longestJobMs: 0,
  lastSyncAt: null,
} satisfies Partial<DeviceState>;

export const INITIAL_STATE: DeviceState = {
  ...NOTHING_DOWNLOADED,
  marks: [],
  restores: 0,
  serverSpeech: null,
  answers: 0,
  clockOffsetMs: 0,
  lastServerMs: 0,
  lastChangeMs: 0,
};
