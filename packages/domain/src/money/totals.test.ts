import { describe, expect, it } from 'vitest';
import { lineAmount } from './line';
import { jobTotals, taxByRate } from './totals';

const line = (amount, taxRate, fields = {}) => ({
  kind: 'charge',
  amount,
  taxable: true,
  taxRate,
  taxIncluded: false,
  billTo: 'customer',
  voidedAt: null,
  ...fields,
});
const included = { taxIncluded: true };
const totalsOf = (chargeLines, payments = []) =>
  jobTotals({ chargeLines, orderLines: [], payments });

describe("a job's totals", () => {
  it.each([
    ['a cost and a charge', [line(1500, 20, { kind: 'cost' }), line(4000, 20)], 4000, 800],
    ['69.99 including 20%', [line(6999, 20, included)], 5832, 1167],
    ['tax line by line', [line(1003, 20), line(1003, 20), line(1003, 20)], 3009, 603],
    [
      'two prices including 10%',
      [line(100_000, 10, included), line(5000, 10, included)],
      95_454,
      9546,
    ],
    ['half a penny', [line(450, 5), line(900, 5)], 1350, 68],
    [
      'a discount among quantities',
      [line(lineAmount(7, 40_000), 25), line(lineAmount(3, -50_000), 25), line(2500, 25)],
      132_500,
      33_125,
    ],
    ['the largest line', [line(1e11 - 1, 99.999)], 1e11 - 1, 99_998_999_999],
  ])('are right for %s', (_, lines, net, tax) => {
    expect(totalsOf(lines)).toMatchObject({ net, tax, charges: net + tax, balance: net + tax });
  });

  it('bill only the customer, and count warranty but not goodwill in the margin', () => {
    const lines = [
      line(1500, 20, { kind: 'cost' }),
      line(4000, 20),
      line(1000, 5),
      line(700, 20, { billTo: 'warranty' }),
      line(300, 20, { billTo: 'goodwill' }),
      line(9999, 20, { voidedAt: '2027-01-01T00:00:00.000Z' }),
    ];

    expect(totalsOf(lines)).toMatchObject({
      costs: 1500,
      covered: 1200,
      balance: 5850,
      margin: 4200,
    });
    expect(taxByRate(lines)).toEqual([
      { rate: 20, tax: 800 },
      { rate: 5, tax: 50 },
    ]);
  });

  it('leave exactly nothing after 50.20 and 49.90 on 100.10', () => {
    const payments = [5020, 4990].map((amount) => ({ amount, voidedAt: null }));

    expect(totalsOf([line(10_010, 0)], payments).balance).toBe(0);
  });
});
