import { Turns } from '../turns';
import type { Query, Reader } from './db';

/** Reads that take one turn at the database together, where `packed` makes them one statement. */
export class SharedTurn {
  private readonly reads: Promise<unknown>[] = [];
  private readonly reader: Promise<Reader>;
  /** False once the turn has begun. */
  isOpen = true;

  constructor(takeTurn: (work: Query<unknown>) => Promise<unknown>) {
    this.reader = new Promise((resolve, reject) => {
      takeTurn((db) => {
        this.isOpen = false;
        const statements = new Turns();
        resolve({ ...db, all: (sql, params) => statements.take(() => db.all(sql, params)) });
        return Promise.allSettled(this.reads);
      }).catch((error: unknown) => {
        this.isOpen = false;
        reject(error);
      });
    });
  }

  join<Result>(query: Query<Result>): Promise<Result> {
    const read = this.reader.then(query);
    this.reads.push(read);
    return read;
  }
}
