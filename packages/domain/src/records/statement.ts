import { z } from 'zod';
import { MAX_QUANTITY } from '../limits';
import { sumOf } from '../money/shareOut';
import { fields } from './fields';

const MAX_STATEMENT_ROWS = 5000;
const rowsOf = <Row extends z.ZodType>(row: Row) => z.array(row).max(MAX_STATEMENT_ROWS);

const { label, note, taxRate } = fields;
const anyLine = z.object({ id: label, gross: z.int() });
const described = anyLine.extend({ description: label, quantity: fields.quantity });

/** A line of the customer's bill. */
const statementLine = z.discriminatedUnion('of', [
  described.extend({
    of: z.literal('goods'),
    code: label,
    serials: z.array(label).max(MAX_QUANTITY),
    unitPrice: z.int(),
  }),
  described.extend({
    of: z.literal('charge'),
    unit: label.nullable(),
    unitPrice: z.int(),
    plusTaxRate: taxRate.nullable(),
  }),
  described.extend({ of: z.literal('covered'), by: z.enum(['warranty', 'goodwill']) }),
  anyLine.extend({ of: z.literal('discount'), percent: z.number().nullable() }),
]);
export type StatementLine = z.output<typeof statementLine>;

/**
 * All that a customer is shown of a job at one moment. A signature keeps its own, so that nothing
 * done later can alter what was signed.
 */
export const statement = z
  .object({
    purpose: z.enum(['delivery', 'signOff', 'estimate']),
    item: label,
    serial: fields.blankableLabel.nullable(),
    /** The notes that are marked for the customer. */
    workDone: rowsOf(note),
    lines: rowsOf(statementLine),
    /** The lines that are offered, and not charged yet. */
    estimatedIds: rowsOf(label),
    taxes: rowsOf(z.object({ rate: taxRate, tax: z.int() })),
    total: z.int(),
    terms: note.nullable(),
  })
  .refine(({ lines, total }) => sumOf(lines, ({ gross }) => gross) === total, {
    path: ['total'],
    error: 'must be the sum of the lines',
  });
export type Statement = z.output<typeof statement>;
