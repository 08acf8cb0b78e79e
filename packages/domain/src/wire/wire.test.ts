import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import * as domain from '..';
import { kinds } from '../changes/kinds';

/*
 * Phones in the field keep sending and reading these for months, so a change must be a decision.
 * Record one with `npx vitest run -u packages/domain/src/wire`.
 */

/** JSON Schema has no word for a refinement, so each is recorded by the error that it gives. */
function refinementsOf({ _zod }: z.core.$ZodType): unknown[] {
  return (_zod.def.checks ?? [])
    .map((check) => check._zod.def)
    .filter(({ check }) => check === 'custom')
    .map(({ error }) => error?.({ code: 'custom', input: undefined } as never));
}

function asText(schema: z.ZodType, title: string): string {
  const json = z.toJSONSchema(schema, {
    io: 'input',
    unrepresentable: 'any',
    override({ zodSchema, jsonSchema }) {
      const refinements = refinementsOf(zodSchema);
      if (refinements.length > 0) jsonSchema.refinements = refinements;
    },
  });
  return `${JSON.stringify({ title, ...json, $schema: undefined }, null, 1)}\n`;
}

const matchesRecord = (file: string, schema: z.ZodType, title: string) =>
  expect(asText(schema, title)).toMatchFileSnapshot(`__snapshots__/${file}.snap`);

const messages = Object.entries<unknown>(domain).filter(
  (entry): entry is [string, z.ZodType] =>
    entry[1] instanceof z.ZodType && /(Request|Reply|Query|Schema)$/.test(entry[0]),
);

describe('the wire keeps the schema of', () => {
  it.each(Object.entries(kinds))('the change %s', (name, { entity, op, payload }) =>
    matchesRecord(`changes/${name}`, payload, `${entity} ${op}`),
  );

  it.each(domain.TABLE_NAMES)('the table %s', (table) =>
    matchesRecord(`tables/${table}`, domain.rowSchema(table), table),
  );

  it.each(messages)('the message %s', (name, schema) =>
    matchesRecord(`messages/${name}`, schema, name),
  );
});
