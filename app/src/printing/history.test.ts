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
    detail: { description, quantity: 1, amount: 4800, billTo: 'customer', reason: null, ...detail },
  });

test("a printed history holds nothing that is void or is the shop's own business", () => {
  const voidedAt = '2027-01-06T10:00:00.000Z';
  const records = { job: {}, bill: { lines: [{ id: 'old', voidedAt }] }, payments: [], orders: [] };
  const newestFirst = [
    entry('status', { detail: { from: 'onSite', to: 'failed', reason: 'SECRET' } }),
    entry('estimate', { detail: { event: 'declined', amount: 100, reason: 'SECRET' } }),
    charge('fixed', 'SECRET', { amount: -500 }),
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

test("a printed history gives a part's quantity and its order's number", () => {
  const records = {
    job: {},
    bill: { lines: [] },
    payments: [],
    orders: [{ id: 'order', number: 'SO-7' }],
  };
  const detail = {
    code: 'PUMP',
    description: 'Drain pump',
    qty: 2,
    target: 'existingOrder',
    orderId: 'order',
  };
  const newestFirst = [charge('line', 'Drain pump', { quantity: 2 }), entry('part', { detail })];
  expect(history(records, newestFirst, people).html).toMatch(
    /2 × Drain pump.*Order SO-7.*£48\.00.*Quantity 2/s,
  );
});
