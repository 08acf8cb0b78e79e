import { describe, expect, it } from 'vitest';
import { doubtAbout } from './doubts';
import { markedUp, netTerms } from './markup';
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

  it('marks a cost up to the nearest penny', () => {
    expect(markedUp(1099, 37.5)).toBe(1511);
  });

  it('charges a till total on at its net, to the penny', () => {
    const bought = (quantity, unitPrice, tax) =>
      netTerms(line(quantity * unitPrice - tax, { quantity, unitPrice, purchase: { tax } }));

    expect(bought(2, 1800, 600)).toEqual({ quantity: 2, unitPrice: 1500 });
    expect(bought(100, 10, 167)).toEqual({ quantity: 1, unitPrice: 833 });
  });

  it("doubts a repeat of any of the day's lines, and one over five times the dearest price", () => {
    const saved = (description) =>
      line(100, { id: description, description, createdAt: '2027-01-12T09:00:00Z' });
    const doubt = (fresh, day = 12, dearest = 0) =>
      doubtAbout(fresh, [saved('Pump'), saved('Belt')], dearest, Date.UTC(2027, 0, day, 10));

    expect(doubt(line(100, { description: ' pump' }))).toBe('repeat');
    expect(doubt(line(100), 13)).toBeNull();
    expect(doubt(line(100, { replacesId: 'Pump' }))).toBeNull();
    expect([500, 501].map((amount) => doubt(line(amount), 12, 100))).toEqual([null, 'dear']);
  });
});
