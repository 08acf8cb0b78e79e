import { toColumnTable, type ColumnTable, type Row } from '@field-service/domain';
import type { RecordTable } from '../storage/schema';

export type TableRow = readonly [RecordTable, Row<RecordTable>];

/** The rows of one reply. A customer or order that several jobs share is in it once. */
export class Page {
  size = 0;
  private readonly tables = new Map<RecordTable, Row<RecordTable>[]>();
  private readonly shared = new Set<string>();

  add(table: RecordTable, row: Row<RecordTable>): void {
    if (table === 'customers' || table === 'orders') {
      if (this.shared.has(table + row.id)) return;
      this.shared.add(table + row.id);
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
