import { toColumnTable, type ColumnTable, type StoredValue } from '@field-service/domain';
import type { RecordTable } from '../storage/schema';

/** A row as its stored values, of which the first is its id. */
export type TableRow = readonly [RecordTable, StoredValue[]];

/** The rows of one reply. A customer or order that several jobs share is in it once. */
export class Page {
  size = 0;
  private readonly tables = new Map<RecordTable, StoredValue[][]>();
  private readonly shared = new Set<string>();

  add(table: RecordTable, row: StoredValue[]): void {
    if (table === 'customers' || table === 'orders') {
      if (this.shared.has(table + row[0])) return;
      this.shared.add(table + row[0]);
    }
    const rows = this.tables.get(table);
    if (rows) rows.push(row);
    else this.tables.set(table, [row]);
    this.size += 1;
  }

  /** Other requests get their turn after each table. */
  async records(pause: () => Promise<void>): Promise<Record<string, ColumnTable>> {
    const records: Record<string, ColumnTable> = {};
    for (const [table, rows] of this.tables) {
      records[table] = toColumnTable(table, rows);
      await pause();
    }
    return records;
  }
}
