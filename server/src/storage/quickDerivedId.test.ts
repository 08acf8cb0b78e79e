import { derivedId } from '@field-service/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { quickDerivedId } from './quickDerivedId';

test('the server derives the same ids as a phone', () => {
  const agree = fc.property(fc.array(fc.string({ unit: 'binary' })), (keys) => {
    expect(quickDerivedId(...keys)).toBe(derivedId(...keys));
  });
  fc.assert(agree, { seed: 1, numRuns: 500 });
});
