import type { SqlValue } from '../ports';
import type { Reader } from './db';

interface Gathering {
  selects: string[];
  params: SqlValue[];
  answer: Promise<Record<number, string>[]>;
}

const gatherings = new WeakMap<Reader, Gathering>();

function startGathering(db: Reader): Gathering {
  const gathering: Gathering = {
    selects: [],
    params: [],
    answer: Promise.resolve().then(() => {
      gatherings.delete(db);
      const { selects, params } = gathering;
      // expo-sqlite makes one trip for a statement that gives no row, and three for any other.
      const hasAny = selects.map((_, place) => `"${place}" <> '[]'`).join(' OR ');
      const sql = `WITH found AS MATERIALIZED (SELECT ${selects.join()}) SELECT * FROM found WHERE ${hasAny}`;
      return db.all(sql, params);
    }),
  };
  gatherings.set(db, gathering);
  return gathering;
}

/**
 * An expression's value for each row of a query, in the query's order. SQLite packs them into one
 * JSON text, which is several times faster than having the driver build each row. Calls that are
 * made together, as in a `Promise.all`, share one statement: each is a trip to another thread.
 * In Chromium, that takes a job's detail from 17 trips to 3, and two fifths off its time.
 */
export async function packed<Value>(
  db: Reader,
  expression: string,
  query: string,
  params: readonly SqlValue[] = [],
): Promise<Value[]> {
  const gathering = gatherings.get(db) ?? startGathering(db);
  const place = gathering.selects.length;
  gathering.selects.push(`(SELECT json_group_array(${expression}) FROM (${query})) AS "${place}"`);
  gathering.params.push(...params);
  const [answer] = await gathering.answer;
  return JSON.parse(answer?.[place] ?? '[]') as Value[];
}

/** As `packed`, for an object of the named columns. */
export async function packedRows<Row>(
  db: Reader,
  names: readonly (keyof Row & string)[],
  query: string,
  params: readonly SqlValue[] = [],
): Promise<Row[]> {
  const found = await packed<unknown[]>(db, `json_array(${names.join()})`, query, params);
  return found.map((values) => {
    const row: Record<string, unknown> = {};
    names.forEach((name, index) => (row[name] = values[index]));
    return row as Row;
  });
}
