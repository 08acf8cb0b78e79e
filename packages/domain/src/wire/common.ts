import { z } from 'zod';
import type { ColumnType } from '../records/column';
import { columnsOf } from '../records/stored';
import type { Row, TableName } from '../records/tables';

const VALUE_SCHEMAS: Record<ColumnType, z.ZodType> = {
  text: z.string(),
  integer: z.int(),
  real: z.number(),
  boolean: z.boolean(),
  json: z.union([z.array(z.string()), z.record(z.string(), z.unknown())]),
};

/** A record as a plain object, from its table's description. An older server sends fewer columns. */
export function rowSchema<Table extends TableName>(table: Table) {
  const shape = columnsOf(table).map(({ name, type, nullable }) => [
    name,
    nullable ? VALUE_SCHEMAS[type].nullable().default(null) : VALUE_SCHEMAS[type],
  ]);
  return z.object(Object.fromEntries(shape)) as unknown as z.ZodType<Row<Table>, Row<Table>>;
}

export const serverTime = z.iso.datetime();

/**
 * A phone whose requests overlap holds a mark from each reply, and cannot tell which is newer.
 * It sends them all, joined by this, and the server must know every one.
 */
export const MARK_SEPARATOR = '~';
export const opaqueToken = z.string().min(1).max(2000);

/** The code is any string, so that an older app can show the errors of a newer server. */
export const apiError = z.object({ code: z.string(), message: z.string() });
export const errorReply = z.object({ error: apiError });
export type ApiError = z.output<typeof apiError>;

export const healthReply = z.object({
  status: z.literal('ok'),
  /** Set only on a demo server. The password is null when the operator chose their own. */
  demo: z
    .object({
      companyCode: z.string(),
      usernames: z.array(z.string()),
      password: z.string().nullable(),
    })
    .nullable(),
});
export type HealthReply = z.output<typeof healthReply>;
