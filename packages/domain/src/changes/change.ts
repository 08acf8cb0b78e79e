import { z } from 'zod';
import { Refusal } from '../errors';
import { describeIssues, fields } from '../records/fields';
import { CHANGE_OPS, type ChangeKind, type RowRef } from './kind';
import { kinds } from './kinds';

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
});
export type Change = z.output<typeof changeSchema>;

/** A change of a known kind whose payload has passed that kind's schema. */
export interface CheckedChange extends Omit<Change, 'payload'> {
  name: ChangeName;
  kind: ChangeKind;
  payload: unknown;
  jobId: string | null;
}

const namedKinds = Object.entries(kinds) as [ChangeName, ChangeKind][];

export function toChange({ kind, id, entityId, payload }: Intent, at: string): Change {
  return { id, entity: kinds[kind].entity, entityId, op: kinds[kind].op, at, payload };
}

function parse<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const parsed = schema.safeParse(input);
  if (!parsed.success) throw new Refusal('invalid', describeIssues(parsed.error));
  return parsed.data;
}

/** Throws an `invalid` refusal that names what is wrong. */
export function checkChange(input: unknown): CheckedChange {
  const change = parse(changeSchema, input);
  const found = namedKinds.find(
    ([, kind]) =>
      kind.entity === change.entity &&
      kind.op === change.op &&
      (kind.matches?.(change.payload) ?? true),
  );
  if (!found) {
    throw new Refusal('invalid', `entity, op: the store knows no such ${change.op}`);
  }
  if (change.op === 'create' && !fields.uuid.safeParse(change.entityId).success) {
    throw new Refusal('invalid', 'entityId: must be a UUID');
  }
  const [name, kind] = found;
  const payload = parse(kind.payload, change.payload) as { jobId?: string };
  const jobId = kind.onJob ? (payload.jobId ?? change.entityId) : null;
  const { id, entity, entityId, op, at } = change;
  return { id, entity, entityId, op, at, name, kind, payload, jobId };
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
