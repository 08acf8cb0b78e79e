import { expect, it } from 'vitest';
import { kinds } from '../changes/kinds';
import { columnsOf } from '../records/stored';
import { TABLE_NAMES } from '../records/tables';

/** Phones in the field keep sending and reading these for months, so a change must be a decision. */
it('keeps the fields of each record and each change', () => {
  const records = TABLE_NAMES.map(
    (table) =>
      `${table}: ${columnsOf(table)
        .map(({ name }) => name)
        .join(' ')}`,
  );
  const changes = Object.values(kinds).map(
    ({ entity, op, payload }) => `${entity} ${op}: ${Object.keys(payload.shape).join(' ')}`,
  );

  expect({ records, changes }).toMatchSnapshot();
});
