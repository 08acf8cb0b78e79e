import { z } from 'zod';
import { MAX_BATCH_ITEMS } from '../limits';

type Fields = Record<string, unknown>;
type Columns = Record<string, unknown[]>;
export type LooseChange = Fields & { payload: Fields };

const columns = z.record(z.string(), z.array(z.unknown()));

/** Changes with the same fields form a group, with one array for each field. Like values zip well. */
export const changeColumns = z
  .object({
    groups: z.array(z.object({ envelope: columns, payload: columns })).max(MAX_BATCH_ITEMS),
    /** For each change in turn, the group whose next values are its own. */
    order: z.array(z.int().min(0)).max(MAX_BATCH_ITEMS),
  })
  .refine(isWhole, {
    error: 'must have one value in each column for each change of its group',
    when: ({ issues }) => issues.length === 0,
  });

export interface ChangeColumns {
  groups: { envelope: Columns; payload: Columns }[];
  order: number[];
}

function isWhole({ groups, order }: ChangeColumns): boolean {
  const sizes = new Map<number, number>();
  for (const place of order) sizes.set(place, (sizes.get(place) ?? 0) + 1);
  const fits = (each: Columns, place: number) =>
    Object.values(each).every(({ length }) => length === sizes.get(place));
  return (
    order.every((place) => place < groups.length) &&
    groups.every(({ envelope, payload }, place) => fits(envelope, place) && fits(payload, place))
  );
}

function append(into: Columns, fields: Fields): void {
  for (const name in fields) (into[name] ??= []).push(fields[name]);
}

function fieldsAt(from: Columns, index: number): Fields {
  const fields: Fields = {};
  for (const name in from) fields[name] = from[name]?.[index];
  return fields;
}

export function toColumns(changes: readonly LooseChange[]): ChangeColumns {
  const groups = new Map<string, { place: number; envelope: Columns; payload: Columns }>();
  const order = changes.map(({ payload, ...envelope }) => {
    const shape = `${Object.keys(envelope).join()} ${Object.keys(payload).join()}`;
    const group = groups.get(shape) ?? { place: groups.size, envelope: {}, payload: {} };
    groups.set(shape, group);
    append(group.envelope, envelope);
    append(group.payload, payload);
    return group.place;
  });
  return {
    groups: Array.from(groups.values(), ({ envelope, payload }) => ({ envelope, payload })),
    order,
  };
}

export function fromColumns({ groups, order }: ChangeColumns): LooseChange[] {
  const taken = new Map<number, number>();
  return order.map((place) => {
    const { envelope = {}, payload = {} } = groups[place] ?? {};
    const index = taken.get(place) ?? 0;
    taken.set(place, index + 1);
    return Object.assign(fieldsAt(envelope, index), { payload: fieldsAt(payload, index) });
  });
}
