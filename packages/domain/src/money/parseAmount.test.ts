import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatMoney, formatPlainAmount } from './currency';
import { parseAmount } from './parseAmount';

describe('a typed amount', () => {
  it.each([
    ['12.50', 1250],
    ['12,50', 1250],
    [' £12.5 ', 1250],
    ['12.50 gbp', 1250],
    ['.5', 50],
    ['12.', 1200],
    ['1,250.00', 125_000],
    ['1.250,00', 125_000],
    ['1 250,00', 125_000],
    ['1\u202f250', 125_000],
    ["1'250.00", 125_000],
    ['1,250,000', 125_000_000],
    ['-£5', -500],
    ['(5.00)', -500],
    ['١٢٫٥٠', 1250],
    ['\u200f۱٬۲۵۰', 125_000],
    ['１２.５０', 1250],
    ['￡１２．５０', 1250],
    ['१२.५', 1250],
  ])('reads %j', (typed, minor) => {
    expect(parseAmount(typed, 'GBP')).toEqual({ ok: true, minor });
  });

  it.each([
    ['', 'empty'],
    ['1,250', 'ambiguous'],
    ['1.250', 'ambiguous'],
    ['0.125', 'tooManyDecimals'],
    ['12.5055', 'tooManyDecimals'],
    ['1e3', 'notAnAmount'],
    ['12 50', 'notAnAmount'],
    ['1.2.3', 'notAnAmount'],
    ['50p', 'notAnAmount'],
    ['12,-', 'notAnAmount'],
    ['€12.50', 'otherCurrency'],
    ['1000000000.01', 'tooLarge'],
  ])('refuses %j as %s', (typed, problem) => {
    expect(parseAmount(typed, 'GBP')).toEqual({ ok: false, problem });
  });

  it.each([
    ['$5', 'CAD'],
    ['5 ZŁ', 'PLN'],
    ['kr. 5', 'DKK'],
    ['Rs.5', 'PKR'],
    ['Cg 5', 'XCG'],
  ])('reads %j in %s, where that is the local sign', (typed, currency) => {
    expect(parseAmount(typed, currency)).toEqual({ ok: true, minor: 500 });
  });

  it("takes a currency's digits from ISO 4217", () => {
    expect(['HUF', 'IQD', 'JPY'].map((currency) => parseAmount('7', currency).minor)).toEqual([
      700, 7000, 7,
    ]);
  });

  it.each(['JPY', 'XOF', 'GBP', 'CAD', 'HUF', 'KWD', 'IQD'])(
    'comes back from its own formatting in %s',
    (currency) => {
      const amounts = fc.oneof(
        fc.integer({ min: -2e6, max: 2e6 }),
        fc.integer({ min: -1e11, max: 1e11 }),
      );
      const roundTrips = fc.property(amounts, (minor) => {
        for (const format of [formatMoney, formatPlainAmount]) {
          expect(parseAmount(format(minor, currency), currency)).toEqual({ ok: true, minor });
        }
      });
      fc.assert(roundTrips, { seed: 1, numRuns: 300 });
    },
  );
});
