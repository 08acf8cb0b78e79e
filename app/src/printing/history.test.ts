import { history } from './history';

const people = { company: { currency: 'GBP' }, colleagues: {} };
const entry = (kind, fields) => ({
  kind,
  detail: null,
  customerVisible: true,
  authorId: null,
  subjectId: null,
  createdAt: '2027-01-06T09:00:00.000Z',
  voidedAt: null,
  ...fields,
});
const charge = (subjectId, description, detail = {}) =>
  entry('charge', {
    subjectId,
    detail: { description, amount: 4800, billTo: 'customer', reason: null, ...detail },
  });

test("a printed history holds nothing that is void or is the shop's own business", () => {
  const voidedAt = '2027-01-06T10:00:00.000Z';
  const records = { job: {}, chargeLines: [{ id: 'old', voidedAt }], payments: [] };
  const newestFirst = [
    entry('status', { detail: { from: 'onSite', to: 'failed', reason: 'SECRET' } }),
    entry('photo', { detail: { caption: 'SECRET' } }),
    charge('claim', 'SECRET', { billTo: 'warranty', amount: -500 }),
    entry('void', {
      customerVisible: false,
      detail: { of: 'charge', description: 'SECRET', amount: 1, reason: 'SECRET' },
    }),
    entry('note', { text: 'SECRET', customerVisible: true, voidedAt }),
    charge('covered', 'Drum', { billTo: 'warranty', amount: 99900 }),
    charge('new', 'Labour', { reason: 'SECRET' }),
    charge('old', 'SECRET'),
  ];
  const { html } = history(records, newestFirst, people);
  expect(html).toMatch(/Labour · £48\.00.*Drum · Under warranty/s);
  expect(html).not.toMatch(/SECRET|999/);
});
