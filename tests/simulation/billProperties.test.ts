import {
  applyChange,
  billRecords,
  checkChange,
  EntryRefusal,
  isLive,
  jobBill,
} from '@field-service/domain';
import { mayVoid, RowSet, sumOf, taxedAmount, toChange } from '@field-service/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { balanceOf, partLines, standingIds, stockTaken } from './billModel';

const PEOPLE = [
  { id: 'engineer', role: 'engineer' },
  { id: 'dispatcher', role: 'dispatcher' },
];
const TABLE_OF = { addChargeLine: 'chargeLines', addDiscount: 'discounts' };
const STOCK = 100;
const reason = 'Slip';
const uuid = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;

function openJob(billTo) {
  const rows = new RowSet();
  rows.hold('company', { id: 'shop', currency: 'GBP', discountLimitPercent: null });
  rows.hold('jobs', {
    id: 'job',
    status: 'onSite',
    assigneeId: 'engineer',
    billTo,
    outstandingBalance: 0,
  });
  rows.hold('spareParts', { id: 'pump', code: 'pump', description: 'Pump', stockQty: STOCK });
  return rows;
}

function apply(rows, change, purpose) {
  const actor = PEOPLE.find(({ id }) => id === change.by);
  const context = { actor, companyId: 'shop', now: change.at, purpose };
  const { stockMove } = applyChange(rows, checkChange(toChange(change, change.at)), context);
  const part = rows.get('spareParts', 'pump');
  rows.hold('spareParts', { ...part, stockQty: part.stockQty - (stockMove?.qty ?? 0) });
}

function jobAfter(billTo, changes) {
  const rows = openJob(billTo);
  for (const change of changes) apply(rows, change, 'server');
  return rows;
}

/** Each gives a kind, a payload and perhaps the row that it is about, from what the person sees. */
const EDITS = {
  charge: ({ price }) => ['addChargeLine', { ...price, kind: 'charge', description: 'Work' }],
  percent: ({ percent, billTo }) => ['addDiscount', { percent, billTo, description: 'Secret' }],
  amount: ({ price, billTo }) => [
    'addDiscount',
    { amount: price.unitPrice, billTo, description: 'Secret' },
  ],
  correct: ({ price, line }) =>
    line && [
      'addChargeLine',
      { ...price, kind: line.kind, description: 'Work', replacesId: line.id, reason },
    ],
  void: ({ line }) => line && ['voidChargeLine', { reason }, line.id],
  correctDiscount: ({ percent, billTo, discount }) =>
    discount && [
      'addDiscount',
      { percent, billTo, description: 'Secret', replacesId: discount.id, reason },
    ],
  voidDiscount: ({ discount }) => discount && ['voidDiscount', { reason }, discount.id],
  assign: () => ['assignPart', { partId: 'pump', qty: 2, target: 'job' }],
  fit: ({ price, part }) =>
    part && [
      'fitPart',
      { fitting: { description: 'Pump', charge: price, unitCost: 700 } },
      part.id,
    ],
  remove: ({ part, actor }) =>
    part &&
    (actor.role === 'dispatcher' || part.fittedBy === actor.id) && [
      'removePart',
      { partId: 'pump', reason },
      part.id,
    ],
};

const edits = fc.record({
  who: fc.constantFrom(0, 1),
  name: fc.constantFrom('charge', ...Object.keys(EDITS)),
  place: fc.nat(9),
  percent: fc.constantFrom(10, 12.5, 33.333, 99.9, 100),
  price: fc.record({
    unitPrice: fc.integer({ min: 1, max: 20_000 }),
    quantity: fc.constantFrom(1, 3, 0.25),
    taxable: fc.boolean(),
    taxRate: fc.constantFrom(20, 5, 8.875),
    taxIncluded: fc.boolean(),
  }),
});
const stories = fc.record({
  billTo: fc.constantFrom('customer', 'customer', 'customer', 'warranty'),
  together: fc.array(edits, { minLength: 3, maxLength: 8 }),
  apart: fc.array(edits, { minLength: 6, maxLength: 16 }),
  turns: fc.infiniteStream(fc.constantFrom(0, 1)),
});

/** Two people edit one job, first seeing each other's work and then out of touch. */
function play({ billTo, together, apart }) {
  const phones = PEOPLE.map(() => openJob(billTo));
  let count = 0;
  function save(edit) {
    const [actor, rows] = [PEOPLE[edit.who], phones[edit.who]];
    const pick = (table, isAllowed = (row) => mayVoid(actor, row) && !row.discountId) => {
      const choices = rows.ofJob(table, 'job').filter(isLive).filter(isAllowed);
      return choices[edit.place % choices.length];
    };
    const seen = {
      line: pick('chargeLines'),
      discount: pick('discounts'),
      part: pick('partAssignments', Boolean),
    };
    const [kind, payload, entityId = uuid(++count)] =
      EDITS[edit.name]({ ...edit, ...seen, actor, billTo }) || [];
    if (!kind) return [];
    const at = new Date(++count * 1000).toISOString();
    const change = {
      kind,
      id: uuid(count),
      entityId,
      payload: { jobId: 'job', ...payload },
      at,
      by: actor.id,
    };
    try {
      apply(rows, change, 'entry');
      return [change];
    } catch (error) {
      if (error instanceof EntryRefusal) return [];
      throw error;
    }
  }
  const shared = together.flatMap((edit) => {
    const saved = save(edit);
    for (const change of saved) apply(phones[1 - edit.who], change, 'replay');
    return saved;
  });
  return { shared, unsent: apart.flatMap(save) };
}

function interleave(changes, turns) {
  const queues = PEOPLE.map(({ id }) => changes.filter(({ by }) => by === id));
  return changes.map(() => {
    const turn = turns.next().value;
    return queues[turn].shift() ?? queues[1 - turn].shift();
  });
}

function modelOf(billTo, changes) {
  const entered = changes.flatMap(({ kind, entityId: id, payload, at, by }) =>
    TABLE_OF[kind] ? [{ ...payload, id, at, by, table: TABLE_OF[kind] }] : [],
  );
  const rows = new Map(
    [...entered, ...partLines(changes)].map((row) => [row.id, { billTo, ...row }]),
  );
  const standing = [...standingIds(rows, changes)].map((id) => rows.get(id));
  const [chargeLines, discounts] = Object.values(TABLE_OF).map((name) =>
    standing.filter(({ table }) => table === name),
  );
  return {
    ids: standing.map(({ id }) => id).sort(),
    total: balanceOf([], chargeLines, [], discounts),
    stock: STOCK - sumOf(changes, (change) => stockTaken(change, changes)?.qty ?? 0),
  };
}

const billOf = (rows) => jobBill(billRecords(rows, 'job'));

function always(check) {
  const holds = fc.property(stories, (story) => {
    const { shared, unsent } = play(story);
    const arrived = [...shared, ...interleave(unsent, story.turns)];
    check({ ...story, saved: [...shared, ...unsent], rows: jobAfter(story.billTo, arrived) });
  });
  fc.assert(holds, { seed: 1, numRuns: 300 });
}

describe('a bill that two people edit, in any order of arrival', () => {
  it('has the lines, the total and the stock of what happened', () => {
    always(({ billTo, saved, rows }) => {
      const { lines, discounts, totals } = billOf(rows);
      expect({
        ids: [...lines, ...discounts]
          .filter(isLive)
          .map(({ id }) => id)
          .sort(),
        total: totals.total,
        stock: rows.get('spareParts', 'pump').stockQty,
      }).toEqual(modelOf(billTo, saved));
    });
  });

  it("is one bill: the customer's lines and the stored lines add up alike, as if nothing had been late", () => {
    always(({ billTo, saved, rows }) => {
      const { customer, totals } = billOf(rows);
      const stored = rows
        .ofJob('chargeLines', 'job')
        .filter((line) => isLive(line) && line.kind === 'charge');

      expect(sumOf(customer.lines, ({ gross }) => gross)).toBe(customer.total);
      expect(sumOf(stored, (line) => taxedAmount(line).gross)).toBe(
        customer.total + totals.covered,
      );
      expect(JSON.stringify(customer)).not.toContain('Secret');
      expect(billOf(jobAfter(billTo, saved))).toMatchObject({ customer, totals });
    });
  });

  it('takes off what each label says, and leaves neither net nor tax below zero', () => {
    always(({ rows }) => {
      const { customer, totals, discounts } = billOf(rows);
      const [charge, discount] = ['charge', 'discount'].map((sort) =>
        customer.lines.filter(({ of }) => of === sort),
      );
      const charged = sumOf(charge, ({ gross }) => gross);
      let left = charged;
      for (const { id, percent, gross } of discount) {
        const { amount } = discounts.find((each) => each.id === id);
        if (percent === null) expect(-gross).toBe(Math.min(amount, left));
        else expect(Math.abs(gross + (charged * percent) / 100)).toBeLessThan(0.501);
        left += gross;
      }
      expect(discount.filter(({ percent }) => percent !== null).length).toBeLessThan(2);
      expect(Math.min(totals.net, ...customer.taxes.map(({ tax }) => tax))).toBeGreaterThanOrEqual(
        0,
      );
    });
  });
});
