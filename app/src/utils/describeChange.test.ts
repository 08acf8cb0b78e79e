import { describeChange } from './describeChange';

const titleOf = (kind, payload, facts = null, jobNumber = '1042') =>
  describeChange({ intent: { kind, payload }, facts, jobNumber }, 'GBP').title;
const line = { kind: 'charge', unitPrice: 4000, taxable: true, taxRate: 20, taxIncluded: false };

test('a line is named with what the customer pays, and a cost without tax', () => {
  expect(titleOf('addChargeLine', line)).toBe('Charge £48.00, job 1042');
  expect(titleOf('addChargeLine', { ...line, kind: 'cost', quantity: 1.5 })).toBe(
    'Cost £60.00, job 1042',
  );
  expect(titleOf('addChargeLine', { ...line, unitPrice: -500 })).toBe('Discount £6.00, job 1042');
  expect(titleOf('addChargeLine', { ...line, replacesId: 'a' })).toBe(
    'Charge £48.00 (corrected), job 1042',
  );
});

test('a void names what it took back', () => {
  const facts = { kind: 'void', detail: { of: 'payment', amount: 12000 } };
  expect(titleOf('voidPayment', { reason: 'Wrong job' }, facts)).toBe(
    'Payment £120.00 voided, job 1042',
  );
});

test('a change that belongs to no job names none', () => {
  expect(titleOf('setTracking', { trackingEnabled: false }, null, null)).toBe(
    'Tracking switched off',
  );
});
