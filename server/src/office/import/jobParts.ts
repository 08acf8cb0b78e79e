import {
  chargeLineEntry,
  MAX_AMOUNT_MINOR,
  orderLineTotal,
  paymentEntry,
} from '@field-service/domain';
import { Refusal, taxedAmount, toChargeLine, usualTax } from '@field-service/domain';
import type { Company, Job, Row, RowSet } from '@field-service/domain';
import { z } from 'zod';
import { officeIds } from '../../storage/records';
import type { Issues, Path } from './issues';
import type { ImportRecord } from './schemas';
import { given, putIfChanged } from './step';

/** The lists inside an imported job, and the tables that they go to. */
export const JOB_PARTS = {
  lines: 'orderLines',
  charges: 'chargeLines',
  payments: 'payments',
  notes: 'history',
} as const;
export type PartKey = keyof typeof JOB_PARTS;
type PartRecord<Key extends PartKey> = NonNullable<ImportRecord<'jobs'>[Key]>[number];
type PartRow<Key extends PartKey> = Row<(typeof JOB_PARTS)[Key]>;

export interface JobContext {
  job: Job;
  company: Company;
  now: string;
  rows: RowSet;
  issues: Issues;
}

type Builder<Key extends PartKey> = (
  context: JobContext & { id: string; path: Path },
  record: PartRecord<Key>,
  known: PartRow<Key> | undefined,
) => PartRow<Key> | null;

export function partId(company: Company, key: PartKey, jobNumber: string, ref: string): string {
  return z.regexes.guid.test(ref) ? ref : officeIds.record(company, JOB_PARTS[key], jobNumber, ref);
}

const voidOf = (known?: { voidedAt: string | null; voidReason: string | null }) => ({
  voidedAt: known?.voidedAt ?? null,
  voidReason: known?.voidReason ?? null,
});

const buildLine: Builder<'lines'> = ({ id, path, job, company, rows, issues }, record, known) => {
  const needed = issues.complete(path, {
    product: record.product ?? known?.productCode,
    qty: record.qty ?? known?.qty,
  });
  if (!needed) return null;
  if (needed.qty === 0 && !known) issues.add([...path, 'qty'], 'must be 1 or more for a new line');
  const product = rows.get('products', needed.product);
  if (!product) {
    issues.add([...path, 'product'], `there is no product ${needed.product}`);
    return null;
  }
  const same = known?.productId === product.id ? known : undefined;
  const terms = {
    kind: 'charge',
    ...usualTax(company),
  } as const;
  const line = {
    id,
    jobId: job.id,
    productId: product.id,
    productCode: product.code,
    description: record.description ?? same?.description ?? product.description,
    qty: needed.qty,
    unitPrice:
      record.unitPrice ?? same?.unitPrice ?? taxedAmount({ ...terms, amount: product.price }).gross,
    serialRequired: record.serialRequired ?? known?.serialRequired ?? false,
    // A follow-up rule fits a known line's serials to its new quantity or product.
    serials: known?.serials ?? Array<string>(needed.qty).fill(''),
    serialStamps: known?.serialStamps ?? null,
  };
  if (orderLineTotal(line) > MAX_AMOUNT_MINOR)
    issues.add([...path, 'qty'], 'makes the line too large');
  return line;
};

const buildCharge: Builder<'charges'> = (
  { id, path, job, company, now, issues },
  record,
  known,
) => {
  const merged = { ...usualTax(company), ...known, ...record };
  const { kind, description, unitPrice } = merged;
  const needed = issues.complete(path, { kind, description, unitPrice });
  if (!needed) return null;
  const origin = { id, authorId: null, createdAt: known?.createdAt ?? now, replacesId: null };
  try {
    return { ...toChargeLine({ ...merged, ...needed }, job, origin), ...voidOf(known) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    issues.add(path, error.message);
    return null;
  }
};

const buildPayment: Builder<'payments'> = ({ id, path, job, now, issues }, record, known) => {
  const needed = issues.complete(path, {
    amount: record.amount ?? known?.amount,
    method: record.method ?? known?.method,
  });
  const reference = given(record.reference, known?.reference) || null;
  const takenAt = record.takenAt ?? known?.takenAt ?? now;
  return (
    needed && {
      id,
      jobId: job.id,
      ...needed,
      reference,
      takenAt,
      takenBy: null,
      settledTotal: null,
      ...voidOf(known),
    }
  );
};

const buildNote: Builder<'notes'> = ({ id, path, job, now, issues }, record, known) => {
  const needed = issues.complete(path, { text: record.text ?? known?.text });
  return (
    needed && {
      id,
      jobId: job.id,
      kind: 'note',
      ...needed,
      authorId: null,
      createdAt: record.createdAt ?? known?.createdAt ?? now,
      subjectId: null,
      detail: null,
      customerVisible: record.customerVisible ?? known?.customerVisible ?? false,
      replacesId: null,
      ...voidOf(known),
    }
  );
};

const BUILDERS: { [Key in PartKey]: Builder<Key> } = {
  lines: buildLine,
  charges: buildCharge,
  payments: buildPayment,
  notes: buildNote,
};

const isFromField = (row: PartRow<PartKey>) =>
  ('takenBy' in row ? row.takenBy : 'authorId' in row ? row.authorId : null) !== null;

/** Returns whether anything changed. A row that the field made is left alone. */
export function importParts<Key extends PartKey>(
  context: JobContext,
  key: Key,
  records: readonly PartRecord<Key>[],
  jobPath: Path,
): boolean {
  const { job, company, rows, issues } = context;
  const table = JOB_PARTS[key];
  const isFirst = issues.onceEach();
  let changed = false;
  for (const [index, record] of records.entries()) {
    const path = [...jobPath, key, index];
    const id = partId(company, key, job.number, record.ref);
    const known = rows.get(table, id) as PartRow<Key> | undefined;
    if (!isFirst(record.ref, [...path, 'ref']) || (known && isFromField(known))) continue;
    if (known && known.jobId !== job.id) {
      issues.add([...path, 'ref'], `${record.ref} is on another job`);
      continue;
    }
    const row: PartRow<PartKey> | null = BUILDERS[key]({ id, path, ...context }, record, known);
    if (!row || putIfChanged<typeof table>(rows, table, row as never) === 'unchanged') continue;
    changed = true;
    if ('method' in row) putIfChanged(rows, 'history', paymentEntry(row, company.currency));
    if ('billTo' in row) putIfChanged(rows, 'history', chargeLineEntry(row, company.currency));
  }
  return changed;
}
