import type { JobTable, TableName } from '../records/tables';
import { MONEY_TABLES } from './balances';
import { declaredRows } from './declaredRows';
import type { AttentionDraft } from './kind';
import { isJobTable, rowsBefore, type Edit, type RowSet } from './rowSet';
import type { Cause, JobRule } from './rule';
import { rules } from './rules';

/** A job's open attention item whose cause has gone. */
export type Settled = Omit<AttentionDraft, 'text'>;

const tablesOf = ({ watches, reads = [] }: JobRule) => [...watches, ...reads].filter(isJobTable);
const isIn = (tables: readonly TableName[], table: TableName) => tables.includes(table);

/** Whether a write to this table moves the job's balance or sets off a rule. */
export function isFollowed(table: TableName): boolean {
  return isIn(MONEY_TABLES, table) || rules.some(({ watches }) => isIn(watches, table));
}

/** One rule can set off another, so a followed write needs the job's rows from all of these. */
export function followUpTables(): JobTable[] {
  return [...new Set([...MONEY_TABLES, ...rules.flatMap(tablesOf)])];
}

/** Runs the rules that one cause's edits to one job set off, and puts what they write. */
export function followUp(rows: RowSet, cause: Cause, causeEdits: readonly Edit[]) {
  const { jobId } = cause.occasion;
  const edits: Edit[] = [];
  const attention: AttentionDraft[] = [];
  const settled: Settled[] = [];
  for (const rule of rules) {
    const soFar = [...causeEdits, ...edits];
    const job = rows.get('jobs', jobId);
    if (!job || !soFar.some(({ table }) => isIn(rule.watches, table))) continue;
    const declared = { by: 'A follow-up rule', jobId, tables: tablesOf(rule), refs: [] };
    const effect = rule.follow({
      ...cause,
      job,
      rows: declaredRows(rows, declared),
      before: declaredRows(rowsBefore(rows, soFar), declared),
    });
    edits.push(...(effect.writes ?? []).map((each) => rows.put(each)));
    attention.push(...(effect.attention ?? []));
    settled.push(...(effect.settled ?? []).map((kind) => ({ kind, jobId })));
  }
  return { edits, attention, settled };
}
