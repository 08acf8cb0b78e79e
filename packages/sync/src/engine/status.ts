import { readSpeech, type Speech } from '@field-service/domain';
import { Emitter } from '../emitter';
import type { DayRange, Progress } from '../db/state';
import type { FailureKind } from '../transport/failure';

/** What the engine is doing. What is waiting to go is in the `queueCounts` query. */
export interface SyncStatus {
  /** The last request got no answer, or the network has been reported lost since. */
  offline: boolean;
  /** Why the last sync failed; null when it did not. */
  failure: { kind: FailureKind; message: string } | null;
  needsSignIn: boolean;
  /** What the server last said it speaks. It is known offline too. */
  server: Speech;
  syncing: boolean;
  /** When a download last finished, by the server's clock. Null until the first one is whole. */
  lastSyncAt: string | null;
  /** Whether the first page, with the jobs nearest today, has arrived since signing in. */
  hasJobs: boolean;
  /** Set while a download has more pages to come. */
  progress: Progress | null;
  /** The days whose jobs have all arrived. */
  heldRange: DayRange | null;
  /** When the worker tries again after a failure, on the device's clock. */
  retryAtMs: number | null;
  /** The changes in the request that is under way. */
  sendingIds: ReadonlySet<string>;
  /** The attachments whose images are on their way. */
  uploadingIds: ReadonlySet<string>;
}

export const NOTHING_SENDING: ReadonlySet<string> = new Set();

export class StatusBoard {
  readonly updates = new Emitter<SyncStatus>();
  /** A new object after each update, and the same one between updates. */
  current: SyncStatus = {
    offline: false,
    failure: null,
    needsSignIn: false,
    server: readSpeech(null),
    syncing: false,
    lastSyncAt: null,
    hasJobs: false,
    progress: null,
    heldRange: null,
    retryAtMs: null,
    sendingIds: NOTHING_SENDING,
    uploadingIds: NOTHING_SENDING,
  };

  update(patch: Partial<SyncStatus>): void {
    const keys = Object.keys(patch) as (keyof SyncStatus)[];
    if (keys.every((key) => patch[key] === this.current[key])) return;
    this.current = { ...this.current, ...patch };
    this.updates.emit(this.current);
  }
}
