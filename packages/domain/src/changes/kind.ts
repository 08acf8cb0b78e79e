import type { z } from 'zod';
import { Refusal } from '../errors';
import type { Occasion } from '../history/entries';
import type { AttentionKind } from '../records/choices';
import type { ConflictFacts } from '../records/historyFacts';
import type { Company, Job, JobTable, Row, TableName, User } from '../records/tables';
import type { EntryProblem } from './entryProblem';
import type { RowReader, Write } from './rowSet';

export const CHANGE_OPS = ['create', 'update', 'delete'] as const;
export type ChangeOp = (typeof CHANGE_OPS)[number];
export type Actor = Pick<User, 'id' | 'role'>;

export interface RowRef {
  table: TableName;
  id: string;
}

export interface AttentionDraft {
  kind: AttentionKind;
  jobId: string;
  text: string;
  /** A conflict's facts, from which the server words the item with people's names. */
  conflict?: ConflictFacts;
}

/** One change, with all that its rule may look at. */
export interface Step<Payload> {
  id: string;
  entityId: string;
  at: string;
  payload: Payload;
  actor: Actor;
  company: Company;
  /** Reading a row that the kind has not declared throws. */
  rows: RowReader;
  /** True on the server; false while a phone shows a change that is not confirmed yet. */
  onServer: boolean;
  /** True as the user saves it, with the rows that they are looking at. */
  isEntry: boolean;
  /** It is being sent again after a restore, and clashed with nothing the first time. */
  wasUndisputed: boolean;
  now: string;
}

export interface JobStep<Payload> extends Step<Payload> {
  job: Job;
  occasion: Occasion;
}

export interface Effect {
  writes: Write[];
  attention?: AttentionDraft[];
  /** The change is recorded, but another record stands. */
  conflict?: boolean;
  /** The record to answer with. */
  server?: Row;
  /** Stock travels as a movement, never as a total. */
  stockMove?: { partId: string; qty: number };
}

interface KindBase<Entity, Op, Schema extends z.ZodType, KindStep> {
  entity: Entity;
  op: Op;
  /** The table of the row that `entityId` names. */
  table: TableName;
  payload: Schema;
  /** It replaces a value in its row, and the server lets the one with the latest time stand. */
  overwrites?: boolean;
  /** Its own rule gives the same result in any order of arrival, so it never waits for a rival. */
  isOrderFree?: boolean;
  /** Rows that it reads, beyond its job and the row that `entityId` names. */
  reads?(payload: z.output<Schema>, entityId: string): RowRef[];
  /** Tables that it writes, beyond `table` and the history. Writing any other throws. */
  writes?: readonly TableName[];
  /** Tables from which it reads all of its job's rows. */
  jobTables?: readonly JobTable[];
  /** More such tables, which it needs for some payloads only. */
  jobTablesFor?(payload: z.output<Schema>): readonly JobTable[];
  /** With this payload it writes one line that is no discount, and looks at no other on the server. */
  onlyAddsLine?(payload: z.output<Schema>): boolean;
  /** More such tables, which only `checkEntry` reads. */
  entryTables?: readonly JobTable[];
  checkEntry?(step: KindStep): EntryProblem | null;
  /** Like `checkEntry`, but once all the changes of the same save have been applied. */
  checkSaved?(step: KindStep): EntryProblem | null;
  /** Pure. Throws a `Refusal` when the change cannot be accepted. */
  apply(step: KindStep): Effect;
}

type JobKind<Entity, Op, Schema extends z.ZodType> = KindBase<
  Entity,
  Op,
  Schema,
  JobStep<z.output<Schema>>
>;
type AccountKind<Entity, Op, Schema extends z.ZodType> = KindBase<
  Entity,
  Op,
  Schema,
  Step<z.output<Schema>>
>;
export type ChangeKind = JobKind<string, ChangeOp, z.ZodType> & { onJob: boolean };

/** A change to the job that `payload.jobId` names, or `entityId` when the entity is the job. */
export function jobChange<Entity extends string, Op extends ChangeOp, Schema extends z.ZodType>(
  kind: JobKind<Entity, Op, Schema>,
) {
  return { ...kind, onJob: true };
}

/** A change that belongs to no job. */
export function accountChange<Entity extends string, Op extends ChangeOp, Schema extends z.ZodType>(
  kind: AccountKind<Entity, Op, Schema>,
) {
  return { ...kind, onJob: false };
}

/** A row of this job that a device makes, and that may therefore still be on its way. */
export function dependency<Table extends JobTable>(
  { rows, job }: JobStep<unknown>,
  table: Table,
  id: string,
  noun: string,
): Row<Table> {
  const row = rows.get(table, id);
  if (!row) throw new Refusal('missing_dependency', `The ${noun} has not reached the store yet.`);
  if (row.jobId !== job.id) throw new Refusal('not_found', `This job has no such ${noun}.`);
  return row;
}
