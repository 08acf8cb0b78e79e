import type { JobTable, TableName } from '../records/tables';
import { MONEY_TABLES } from './balances';
import { declaredRows } from './declaredRows';
import type { AttentionDraft } from './kind';
import { isJobTable, rowsBefore, type Edit, type RowSet } from './rowSet';
import type { Cause } from './rule';
import { rules } from './rules';

/** A job's open attention item whose cause has gone. */
export type Settled = Omit<AttentionDraft, 'text'>;

const readers = rules.map((rule) => ({
  rule,
  tables: [...rule.watches, ...(rule.reads ?? [])].filter(isJobTable),
}));
const followed = new Set<TableName>([...MONEY_TABLES, ...rules.flatMap(({ watches }) => watches)]);

/** Whether a write to this table moves the job's balance or sets off a rule. */
export const isFollowed = (table: TableName): boolean => followed.has(table);

/** One rule can set off another, so a followed write needs the job's rows from all of these. */
export const FOLLOW_UP_TABLES: readonly JobTable[] = [
  ...new Set([...MONEY_TABLES, ...readers.flatMap(({ tables }) => tables)]),
];

/** Runs the rules that one cause's edits to one job set off, and puts what they write. */
export function followUp(rows: RowSet, cause: Cause, causeEdits: readonly Edit[]) {
  if (!causeEdits.some(({ table }) => isFollowed(table)))
    return { edits: [], attention: [], settled: [] };
  const { id, occasion, company, onServer, now } = cause;
  const { jobId } = occasion;
  const soFar = [...causeEdits];
  const before = rowsBefore(rows, soFar);
  const attention: AttentionDraft[] = [];
  const settled: Settled[] = [];
  for (const { rule, tables } of readers) {
    const watched: readonly TableName[] = rule.watches;
    const job = soFar.some(({ table }) => watched.includes(table)) && rows.get('jobs', jobId);
    if (!job || rule.concerns?.(job, rows) === false) continue;
    const declared = { by: 'A follow-up rule', jobId, tables, refs: [] };
    const effect = rule.follow({
      id,
      occasion,
      company,
      onServer,
      now,
      job,
      rows: declaredRows(rows, declared),
      before: declaredRows(before, declared),
    });
    for (const each of effect.writes ?? []) soFar.push(rows.put(each));
    for (const each of effect.attention ?? []) attention.push(each);
    for (const kind of effect.settled ?? []) settled.push({ kind, jobId });
  }
  return { edits: soFar.slice(causeEdits.length), attention, settled };
}
