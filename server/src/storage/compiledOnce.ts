import type { StoredValue } from '@field-service/domain';
import { CompiledQuery, sql, type Kysely, type RawBuilder } from 'kysely';
import type { Db, Engine } from './db';
import type { Schema } from './schema';

class Slot<Name> {
  constructor(readonly name: Name) {}
}

/**
 * For a statement that every poll runs, which Kysely takes longer to build than the database takes
 * to answer. `slot` stands for a value that each call gives. The result is the first row.
 */
export function compiledOnce<Name extends string, Row>(
  build: (query: Kysely<Schema>, slot: Slots<Name>) => CompiledQuery<Row>,
) {
  const compiled: Partial<Record<Engine, CompiledQuery<Row>>> = {};
  const slot = (name: Name) => sql<never>`${new Slot(name)}`;
  return async ({ query, engine }: Db, given: Record<Name, StoredValue>) => {
    const statement = (compiled[engine] ??= build(query, slot));
    const values = statement.parameters.map((each) =>
      each instanceof Slot ? given[each.name as Name] : each,
    );
    const { rows } = await query.executeQuery<Row>(CompiledQuery.raw(statement.sql, values));
    return rows[0];
  };
}

export type Slots<Name> = (name: Name) => RawBuilder<never>;
