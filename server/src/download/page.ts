import { toColumnTable } from '@field-service/domain';
import type { ColumnTable, DownloadReply, EarlierVisit, StoredValue } from '@field-service/domain';
import type { RecordTable } from '../storage/schema';
import type { Departure } from './placements';
import { rowBytes, visitsBytes } from './weights';

/** A row as its stored values, of which the first is its id. */
export type TableRow = readonly [RecordTable, StoredValue[]];

/** All that a page says of one job. It is never parted. */
export interface JobParcel {
  jobId: string;
  rows: TableRow[];
  earlierVisits: EarlierVisit[] | undefined;
}

export interface Size {
  rows: number;
  bytes: number;
}

/** One reply as it is filled. However small its limit, it takes one row or job. */
export class Page {
  readonly size: Size = { rows: 0, bytes: 0 };
  jobCount = 0;
  departures: Departure[] = [];
  private readonly tables = new Map<RecordTable, StoredValue[][]>();
  private readonly earlierVisits: [jobId: string, EarlierVisit[]][] = [];
  private readonly shared = new Set<string>();

  constructor(readonly limit: Size) {}

  get roomInRows(): number {
    return this.size.bytes < this.limit.bytes ? Math.max(0, this.limit.rows - this.size.rows) : 0;
  }

  countOf(table: RecordTable): number {
    return this.tables.get(table)?.length ?? 0;
  }

  add(table: RecordTable, row: StoredValue[]): void {
    // Several jobs may bring the same customer or order.
    if (table === 'customers' || table === 'orders') {
      if (this.shared.has(table + row[0])) return;
      this.shared.add(table + row[0]);
    }
    const rows = this.tables.get(table);
    if (rows) rows.push(row);
    else this.tables.set(table, [row]);
    this.size.rows += 1;
    this.size.bytes += rowBytes(row);
  }

  /** Returns false, and adds nothing, if the job does not fit. */
  addJob({ jobId, rows, earlierVisits }: JobParcel, mostRows: number): boolean {
    const bytes = rows.reduce((sum, [, row]) => sum + rowBytes(row), visitsBytes(earlierVisits));
    const fits =
      this.size.rows + rows.length <= mostRows && this.size.bytes + bytes <= this.limit.bytes;
    if (!fits && this.jobCount > 0) return false;
    for (const [table, row] of rows) this.add(table, row);
    if (earlierVisits) this.earlierVisits.push([jobId, earlierVisits]);
    this.size.bytes += visitsBytes(earlierVisits);
    this.jobCount += 1;
    return true;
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

  /** What the reply says of jobs besides their rows. */
  jobNews(): Partial<DownloadReply> {
    return {
      ...(this.earlierVisits.length > 0 && {
        earlierVisits: Object.fromEntries(this.earlierVisits),
      }),
      ...(this.departures.length > 0 && listDepartures(this.departures)),
    };
  }
}

function listDepartures(departures: readonly Departure[]) {
  const outOfRange = departures.filter(({ reassigned }) => !reassigned);
  return {
    removedJobIds: departures.map(({ jobId }) => jobId),
    reassignedJobIds: departures.filter(({ reassigned }) => reassigned).map(({ jobId }) => jobId),
    removedJobStarts: Object.fromEntries(
      outOfRange.flatMap(({ jobId, movedTo }) => (movedTo ? [[jobId, movedTo]] : [])),
    ),
  };
}
