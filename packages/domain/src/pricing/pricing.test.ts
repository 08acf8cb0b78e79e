import { describe, expect, it } from 'vitest';
import { jobTotals } from '../money/totals';
import { percentageDiscounts } from './discount';
import { doubtAbout } from './doubts';
import { markedUp } from './markup';
import { parsePercent, parseQuantity } from './parseQuantity';

const line = (amount, fields = {}) => ({
  id: 'line',
  kind: 'charge',
  description: 'Pump',
  amount,
  taxable: true,
  taxRate: 20,
  taxIncluded: false,
  billTo: 'customer',
  voidedAt: null,
  ...fields,
});

describe('pricing', () => {
  it('reads quantities and percentages as they are typed', () => {
    expect(['2', '1,5', '0.125', '3/4', '1 1/2', '1½', '1/3'].map(parseQuantity)).toEqual([
      2, 1.5, 0.125, 0.75, 1.5, 1.5, 0.333,
    ]);
    expect(['', '0', '1,250', '1/0', '1.2345', '10000', '-1', '1e2'].map(parseQuantity)).toEqual(
      Array(8).fill(null),
    );
    expect(['12,5 %', '100', '101'].map(parsePercent)).toEqual([12.5, 100, null]);
  });

  it('takes a percentage off each tax treatment of one payer', () => {
    const lines = [
      line(4000),
      line(1000),
      line(500, { taxable: false }),
      line(9000, { billTo: 'warranty' }),
      line(700, { kind: 'cost' }),
    ];

    expect(percentageDiscounts(lines, 'customer', 10)).toMatchObject([
      { unitPrice: -500, taxable: true },
      { unitPrice: -50, taxable: false },
    ]);
  });

  it('leaves exactly nothing to pay at 100%, whichever way the tax was rounded', () => {
    for (const amount of [1002, 1003]) {
      const lines = [line(amount), line(amount), line(amount)];
      const discounts = percentageDiscounts(lines, 'customer', 100).map((price) =>
        line(price.unitPrice, price),
      );
      expect(
        jobTotals({ chargeLines: [...lines, ...discounts], orderLines: [], payments: [] }).balance,
      ).toBe(0);
    }
  });

  it('marks a cost up to the nearest penny', () => {
    expect(markedUp(1099, 37.5)).toBe(1511);
  });

  it('doubts a repeat of the last line, and one over five times the dearest price', () => {
    expect(doubtAbout(line(100, { description: ' pump' }), [line(100)], 0)).toBe('repeat');
    expect(doubtAbout(line(100, { replacesId: 'line' }), [line(100)], 0)).toBeNull();
    expect([500, 501].map((amount) => doubtAbout(line(amount), [], 100))).toEqual([null, 'dear']);
  });
});
