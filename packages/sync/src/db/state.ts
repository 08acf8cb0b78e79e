export interface Progress {
  done: number;
  total: number;
}

/** Jobs from a day, as YYYY-MM-DD, to so many days after it. */
export interface DayRange {
  from: string;
  days: number;
}

/** A pass brings the phone's jobs up to one version of the server's, in one page or several. */
export interface Pass {
  /** Begun from nothing: at its end, whatever it did not send is removed. */
  fresh: boolean;
  /** How many batches had been answered when it began. It confirms those, and no later ones. */
  answers: number;
  range?: DayRange;
}

/** The engine's small facts, stored as one row so that they commit along with the records. */
export interface DeviceState {
  /** Marks from the server that no later reply has vouched for. Usually there is one. */
  marks: string[];
  /** How many restores have been healed. A reply to a request from before one is dropped. */
  restores: number;
  /** After a restore, the `seq` of the last kept discard that was told again. Null once all are. */
  discardsRetold: number | null;
  /** What the server last said it speaks; null until it has been heard. */
  serverSpeech: string | null;
  /** How many batches have been answered. */
  answers: number;
  cursor: string | null;
  /** Set while a pass has more pages to come. */
  pass: Pass | null;
  /** Set while any pages are to come, of jobs or of catalogues. */
  progress: Progress | null;
  /** A fresh pass has ended, and the catalogues may still hold rows that the server has lost. */
  cataloguesToSweep: boolean;
  /** The range of the last pass that ended. */
  heldRange: DayRange | null;
  /** Stamped on downloaded rows. A fresh pass starts a new one if rows are held. */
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
  /** When the jobs were last up to date, by the server's clock. Null until all has arrived once. */
  lastSyncAt: string | null;
}

export const NOTHING_DOWNLOADED = {
  cursor: null,
  pass: null,
  progress: null,
  cataloguesToSweep: false,
  heldRange: null,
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
  discardsRetold: null,
  serverSpeech: null,
  answers: 0,
  clockOffsetMs: 0,
  lastServerMs: 0,
  lastChangeMs: 0,
};
