import type { SqlDatabase } from '../ports';

/** The table's trigger keeps as many. */
const KEPT_EVENTS = 500;

/** The user may hand the log over, so it holds no tokens, notes or customers' details. */
export interface SyncEvent {
  /** By the device's own clock. */
  at: string;
  name: string;
  facts: Record<string, string | number | boolean | null>;
}

/** The last few hundred sync events. They wait in memory for a commit that is made anyway. */
export class EventLog {
  private waiting: SyncEvent[] = [];

  constructor(private readonly sql: SqlDatabase) {}

  add(event: SyncEvent): void {
    this.waiting = [...this.waiting.slice(1 - KEPT_EVENTS), event];
  }

  /** Call it within a transaction, and the function that it returns once that has committed. */
  async write(): Promise<() => void> {
    const events = new Set(this.waiting);
    if (events.size > 0) {
      await this.sql.run('INSERT INTO syncLog (event) SELECT value FROM json_each(?)', [
        JSON.stringify([...events]),
      ]);
    }
    return () => void (this.waiting = this.waiting.filter((event) => !events.has(event)));
  }

  /** Oldest first. */
  async read(): Promise<SyncEvent[]> {
    const rows = await this.sql.all<{ event: string }>(
      'SELECT event FROM syncLog ORDER BY seq',
      [],
    );
    const stored = rows.map(({ event }) => JSON.parse(event) as SyncEvent);
    return [...stored, ...this.waiting].slice(-KEPT_EVENTS);
  }
}
