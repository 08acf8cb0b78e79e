import type { AttentionKind, Rows, TableName } from '@field-service/domain';
import type { ChangeSchema } from './changeSchema';
import type { PartialFileTables } from './partialFileTables';

type Stored<Row> = {
  [Name in keyof Row]: Row[Name] extends boolean
    ? number
    : Row[Name] extends string | number | null
      ? Row[Name]
      : string | null;
};

/** `version` is the commit that last wrote the row; `arrival` orders rows by first writing. */
interface Versioned {
  companyId: string;
  id: string;
  version: number;
  arrival: number;
}

export type RecordTable = Exclude<TableName, 'company'>;

/** What decided who downloads a job, from one version up to but not including another. */
export interface JobPlacement {
  companyId: string;
  jobId: string;
  fromVersion: number;
  toVersion: number;
  assigneeId: string;
  customerId: string;
  startsAt: string;
  endsAt: string;
  finished: number;
}

type RecordSchema = { [Table in RecordTable]: Stored<Rows[Table]> & Versioned } & ChangeSchema &
  PartialFileTables;

export type Schema = RecordSchema & {
  company: Stored<Rows['company']> & { version: number };
  spareParts: { importedQty: number | null };
  commits: { companyId: string; version: number; token: string };
  jobPlacements: JobPlacement;
  /** The last version at which anything that travels with a job was written. */
  jobTouches: { companyId: string; jobId: string; version: number };
  attention: {
    companyId: string;
    id: string;
    kind: AttentionKind;
    jobId: string | null;
    username: string | null;
    text: string;
    createdAt: string;
    change: string | null;
    resolved: number;
    resolvedAt: string | null;
    resolvedBy: string | null;
    arrival: number;
  };
  /** Those that were replaced, so that an old users file cannot bring one back. */
  pastPasswords: { companyId: string; userId: string; hash: string };
  passwords: { companyId: string; userId: string; hash: string };
  /** One that has ended stays, expired, so that the rescue files made under it can be verified. */
  signIns: {
    refreshHash: string;
    companyId: string;
    userId: string;
    expiresAt: string;
    deviceId: string | null;
    /** 1 once its phone has been signed out as lost. */
    lost: number | null;
  };
  /** One user's use of one phone, as of `lastHeardAt`. */
  devices: {
    companyId: string;
    id: string;
    userId: string;
    model: string | null;
    appVersion: string | null;
    lastHeardAt: string;
    /** Null when the phone has never said. */
    waiting: number | null;
    oldestWaitingAt: string | null;
    /** When its user signed out. */
    leftAt: string | null;
    /** When the office signed it out. */
    lostAt: string | null;
    /** When it saved the last file that the office has applied. */
    rescuedAt: string | null;
    /** The time of a restore, until the phone has synced after it. */
    awaitedSince: string | null;
  };
  accessTokens: { hash: string; refreshHash: string; expiresAt: string };
  signInFailures: { account: string; at: string };
  apiKeys: { hash: string; companyId: string; createdAt: string };
  pings: {
    companyId: string;
    userId: string;
    id: string;
    lat: number;
    lng: number;
    accuracyM: number;
    at: string;
  };
};
