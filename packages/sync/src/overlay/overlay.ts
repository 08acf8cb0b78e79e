import { applyChange, hasArrived, loadRows, Refusal } from '@field-service/domain';
import { settleBalances } from '@field-service/domain';
import type { CheckedChange, Row, RowSet, TableName } from '@field-service/domain';
import { ACCOUNT_SCOPE, toWire, WIRE_COLUMNS, type WireColumns } from '../db/storedChange';
import { LIST, list, type Transaction } from '../db/db';
import { insertMany, ownCompany, putRows, rowSource } from '../db/rows';
import { dropCarriedOfLostRows, noteCarried } from './carried';
import { checkOwnChange } from './checkOwnChange';

/*
 * The record tables hold what the screen shows: the server's rows with unconfirmed changes on top.
 * For each row that such a change wrote, `shadows` keeps the server's own (null if it has none).
 * No change writes outside its job, so one job can be rewound and replayed without the others.
 */

interface Shadow {
  tableName: TableName;
  id: string;
  row: string | null;
}

/** Null for rows that no change on a phone writes. */
export function scopeOf(table: TableName, row: Row): string | null {
  if (table === 'jobs') return row.id;
  if (table === 'company' || table === 'users') return ACCOUNT_SCOPE;
  return 'jobId' in row ? row.jobId : null;
}

export function touchScopes(tx: Transaction, scopes: Iterable<string>): void {
  for (const scope of scopes) {
    tx.touch(scope === ACCOUNT_SCOPE ? 'people' : 'jobs');
    if (scope !== ACCOUNT_SCOPE) tx.touchJobs([scope]);
  }
}

export async function writeOverlay(tx: Transaction, rows: RowSet): Promise<void> {
  for (const table of rows.writtenTables()) {
    const written = rows.written(table);
    await insertMany(
      tx,
      (values) => `INSERT OR IGNORE INTO shadows (scope, tableName, id, row) VALUES ${values}`,
      written,
      ({ row, before }) => [scopeOf(table, row), table, row.id, before && JSON.stringify(before)],
    );
    const shown = written.map(({ row }) => row);
    await putRows(tx, table, shown, 'device');
  }
}

async function rewind(tx: Transaction, scopes: string): Promise<void> {
  const shadows = await tx.all<Shadow>(
    `SELECT tableName, id, row FROM shadows WHERE scope IN ${LIST}`,
    [scopes],
  );
  if (shadows.length === 0) return;
  for (const table of new Set(shadows.map(({ tableName }) => tableName))) {
    const own = shadows.filter(({ tableName }) => tableName === table);
    const madeHere = own.flatMap(({ id, row }) => (row === null ? [id] : []));
    const originals = own.flatMap(({ row }) => (row === null ? [] : [JSON.parse(row) as Row]));
    if (madeHere.length > 0) {
      await tx.run(`DELETE FROM ${table} WHERE id IN ${LIST}`, [list(madeHere)]);
    }
    await putRows(tx, table, originals, 'device');
  }
  await tx.run(`DELETE FROM shadows WHERE scope IN ${LIST}`, [scopes]);
}

/** A change that this release's schema rejects stays in the queue, where the server will judge it. */
function readable(change: WireColumns): CheckedChange[] {
  try {
    return [checkOwnChange(toWire(change))];
  } catch (error) {
    if (error instanceof Refusal) return [];
    throw error;
  }
}

async function replay(tx: Transaction, scopes: string): Promise<void> {
  // No download will bring the rows of a job that has left, so its changes stay on top.
  const stored = await tx.all<WireColumns>(
    `SELECT ${WIRE_COLUMNS} FROM changes WHERE scope IN ${LIST}
       AND (confirmed = 0 OR scope IN (SELECT jobId FROM departures)) ORDER BY seq`,
    [scopes],
  );
  const changes = stored.flatMap(readable);
  const last = changes[changes.length - 1];
  if (!last) return;

  const companyRead = ownCompany(tx);
  const [company, rows] = await Promise.all([
    companyRead,
    loadRows(rowSource(tx), companyRead, changes, 'replay'),
  ]);
  noteCarried(rows, changes);
  await dropCarriedOfLostRows(tx, rows);
  // Rights were checked at the save. A role that has changed since must not hide unsent work.
  const actor = { id: tx.owner.userId, role: 'dispatcher' } as const;
  for (const change of changes) {
    if (hasArrived(rows, change)) continue;
    try {
      applyChange(rows, change, {
        actor,
        companyId: company.id,
        now: change.at,
        purpose: 'replay',
      });
    } catch (error) {
      // It no longer fits the server's rows. It stays in the queue, where the server will judge it.
      if (!(error instanceof Refusal)) throw error;
    }
  }
  settleBalances(rows, company.currency, last.at);
  await writeOverlay(tx, rows);
}

/** Lifts this phone's changes off some scopes, lets `alter` work beneath, and lays them back. */
export async function rebase(
  tx: Transaction,
  scopes: ReadonlySet<string>,
  alter: () => Promise<void>,
): Promise<void> {
  if (scopes.size === 0) return alter();
  const listed = list(scopes);
  await rewind(tx, listed);
  await alter();
  await replay(tx, listed);
  touchScopes(tx, scopes);
}
