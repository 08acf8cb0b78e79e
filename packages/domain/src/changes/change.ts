import { z } from 'zod';
import { Refusal } from '../errors';
import { fields } from '../records/fields';
import type { TableName } from '../records/tables';
import { earlierAnswer, type EarlierAnswer } from './earlierAnswer';
import { CHANGE_OPS, type ChangeKind, type RowRef } from './kind';
import { kinds } from './kinds';
import { notUnderstood, parseWhole } from './understanding';

type Kinds = typeof kinds;
export type ChangeName = keyof Kinds;
export type PayloadOf<Name extends ChangeName> = z.input<Kinds[Name]['payload']>;

/** What a user meant to do, by the name of its kind. The phone adds the time as it saves. */
export type Intent<Name extends ChangeName = ChangeName> = {
  [Each in Name]: { kind: Each; id: string; entityId: string; payload: PayloadOf<Each> };
}[Name];

/** A change as it travels. */
const changeSchema = z.object({
  id: fields.uuid,
  entity: z.string(),
  entityId: fields.label,
  op: z.enum(CHANGE_OPS),
  at: fields.instant,
  payload: z.custom<object>(
    (payload) => typeof payload === 'object' && payload !== null,
    'must be an object',
  ),
  earlier: earlierAnswer.nullish(),
});
export type Change = Omit<z.output<typeof changeSchema>, 'earlier'>;

/** A change of a known kind whose payload has passed that kind's schema. */
export interface CheckedChange extends Omit<Change, 'payload'> {
  earlier?: EarlierAnswer | null | undefined;
  name: ChangeName;
  kind: ChangeKind;
  payload: unknown;
  jobId: string | null;
}

/** A caller may send a queued change whole, with the queue's own bookkeeping. */
const QUEUE_FIELDS = ['state', 'attempts', 'error'];

const namesByWireName = new Map<string, ChangeName>();
for (const [name, { entity, op }] of Object.entries(kinds)) {
  if (name === 'setJobSerial') continue;
  if (namesByWireName.has(`${entity} ${op}`))
    throw new Error(`${name} needs an entity and op of its own`);
  namesByWireName.set(`${entity} ${op}`, name as ChangeName);
}

export function toChange({ kind, id, entityId, payload }: Intent, at: string): Change {
  return { id, entity: kinds[kind].entity, entityId, op: kinds[kind].op, at, payload };
}

function kindOf({ entity, op, payload }: Change): [ChangeName, ChangeKind] {
  // Phones in the field send a job's status and its serial under the same entity and op.
  const isJobSerial =
    entity === 'job' && op === 'update' && 'serial' in payload && !('status' in payload);
  const name = isJobSerial ? 'setJobSerial' : namesByWireName.get(`${entity} ${op}`);
  if (!name) throw notUnderstood(`${entity} ${op}`);
  return [name, kinds[name] as ChangeKind];
}

/** Throws a refusal that names what is `invalid` or `not_understood`. */
export function checkChange(input: unknown): CheckedChange {
  const change = parseWhole(changeSchema, input, QUEUE_FIELDS);
  const { id, entity, entityId, op, at, earlier } = change;
  const [name, kind] = kindOf(change);
  if (op === 'create' && !z.regexes.guid.test(entityId)) {
    throw new Refusal('invalid', 'entityId: must be a UUID');
  }
  const repeats = ['id', 'jobId'].filter((key) => Reflect.get(change.payload, key) === entityId);
  const payload = parseWhole(kind.payload, change.payload, repeats) as { jobId?: string };
  const jobId = kind.onJob ? (payload.jobId ?? entityId) : null;
  return { id, entity, entityId, op, at, earlier, name, kind, payload, jobId };
}

const ALL_KINDS = Object.values(kinds);

/** What the wire calls a row of this table. */
export function entityOf(table: TableName): string {
  return ALL_KINDS.find((kind) => kind.table === table)?.entity ?? table;
}

/** The row that a change makes or alters. */
export function targetOf({ kind, entityId }: CheckedChange): RowRef {
  return { table: kind.table, id: entityId };
}

/** The rows that a change needs to exist, apart from its job. */
export function needsOf(change: CheckedChange): RowRef[] {
  const reads = change.kind.reads?.(change.payload, change.entityId) ?? [];
  return change.op === 'create' ? reads : [targetOf(change), ...reads];
}
