import { JOB_TABLES, rowSchema, type Totals } from '@field-service/domain';
import { z } from 'zod';
import type { FeedEvent } from '../office/feed';

const amount = z.int();
const record = z.record(z.string(), z.unknown());
const optionalText = z.string().nullable();

const totals = {
  costs: amount,
  net: amount,
  tax: amount,
  charges: amount,
  covered: amount,
  orderLines: amount,
  total: amount,
  paid: amount,
  balance: amount,
  margin: amount,
} satisfies Record<keyof Totals, z.ZodType>;

const billLine: z.ZodType<object> = z.looseObject({
  of: z.enum(['goods', 'charge', 'covered', 'discount']),
  id: z.string(),
  gross: amount,
});

export const officeJobReply = z.object({
  job: rowSchema('jobs'),
  customer: rowSchema('customers').nullable(),
  ...Object.fromEntries(JOB_TABLES.map((table) => [table, rowSchema(table).array()])),
  orders: rowSchema('orders').array(),
  bill: z.looseObject({
    lines: billLine.array(),
    taxes: z.object({ rate: z.number(), tax: amount }).array(),
    total: amount,
    paid: amount,
    balance: amount,
  }) as z.ZodType<object>,
  totals: z.object(totals),
});

const feedEvent = {
  id: z.string(),
  entity: z.string(),
  op: z.enum(['create', 'update', 'delete']),
  jobNumber: optionalText,
  orderNumber: optionalText,
  username: z.string(),
  at: z.iso.datetime(),
  receivedAt: z.iso.datetime(),
  outcome: z.enum(['accepted', 'conflict']),
  record,
  entry: record.nullable(),
  voided: record.nullable(),
  addId: z.string().optional(),
  voidId: optionalText,
  causeId: optionalText,
  rescued: z.boolean(),
} satisfies Record<keyof FeedEvent, z.ZodType>;

export const feedReply = z.object({
  events: z.object(feedEvent).array(),
  cursor: z.string(),
  more: z.boolean(),
});
