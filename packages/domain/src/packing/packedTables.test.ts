import fc from 'fast-check';
import { expect, it } from 'vitest';
import { derivedId } from '../ids';
import { packTable, unpackTables } from './packedTables';

const ROWS = 40;
const column = (value) => fc.array(value, { minLength: ROWS, maxLength: ROWS });
const words = fc.array(fc.constantFrom('pump', '', 'é', '🔧', '"', '__proto__'), { minLength: 2 });
const overTheWire = (value) => JSON.parse(Buffer.from(JSON.stringify(value)).toString());

it('gives back exactly what was packed, in every form', () => {
  const forms = new Set();
  const jobs = fc.record({
    id: column(fc.uuid()),
    capitals: column(fc.uuid().map((id) => id.toUpperCase())),
    small: column(fc.integer()),
    large: column(fc.maxSafeInteger()),
    fractions: column(fc.nat().map((n) => n / 8)),
    instants: column(
      fc
        .date({ min: new Date(0), max: new Date(4e12), noInvalidDate: true })
        .map((date) => date.toJSON()),
    ),
    codes: column(fc.constantFrom('🔧', '🔨', '1', '').map((end) => `PART-${end}`)),
    phrases: column(words.map((picked) => picked.join(' '))),
    anything: column(fc.option(fc.string({ unit: 'binary' }))),
    lists: column(fc.array(fc.string())),
    nothing: column(fc.constant(null)),
  });
  fc.assert(
    fc.property(jobs, fc.boolean(), (columns, tightly) => {
      const history = {
        id: columns.capitals,
        text: columns.capitals,
        jobId: columns.id.toReversed(),
      };
      const ids = columns.capitals.map((ref) => derivedId('shop', 'customers', ref));
      const customers = { id: ids, ref: columns.capitals };
      const tables = overTheWire({
        history,
        customers,
        jobs: { ...columns, number: columns.codes },
      });
      const pack = (name) => [name, packTable(name, tables, { tightly, companyCode: 'shop' })];
      const packed = overTheWire(Object.fromEntries(Object.keys(tables).map(pack)));
      for (const sent of Object.values(packed).flatMap(Object.values)) {
        if (!Array.isArray(sent)) forms.add(Object.keys(sent)[0]);
      }
      expect(unpackTables(packed)).toEqual(tables);
    }),
    { seed: 1, numRuns: 40 },
  );
  expect([...forms].sort().join()).toBe(
    'all,codes,derivedFrom,instants,like,numbers,of,phrases,uuids',
  );
});

it.each([
  [{ later: 1 }],
  [{ numbers: { least: 0, places: ['AB', 'A'] } }],
  [{ uuids: '!'.repeat(22) }],
])('refuses %o', (price) => {
  expect(() => unpackTables({ parts: { id: ['a', 'b'], price } })).toThrow();
});
