import { jobBill } from '@field-service/domain';
import { presentStatement } from '@/utils/statements';
import { contentsOf } from './documents';

const AT = '2027-01-06T09:00:00.000Z';
const company = { currency: 'GBP', terms: 'Check the goods before signing.' };
const washer = (qty, unitPrice, serials = []) => ({
  id: 'line',
  productCode: 'WM',
  description: 'Washer',
  qty,
  unitPrice,
  serials,
});
const charge = (description, amount, more = {}) => ({
  id: description,
  kind: 'charge',
  description,
  quantity: 1,
  unitPrice: amount,
  amount,
  taxable: false,
  billTo: 'customer',
  createdAt: AT,
  voidedAt: null,
  ...more,
});
const payments = [{ amount: 10_000, method: 'cash', takenAt: AT, reference: null, voidedAt: null }];

function jobWith({ job, ...rows }) {
  const records = {
    orderLines: [],
    chargeLines: [],
    discounts: [],
    payments: [],
    signatures: [],
    ...rows,
  };
  const usual = {
    type: 'delivery',
    status: 'delivered',
    itemDescription: 'Washer',
    serial: null,
    reopenedAt: null,
  };
  return { ...records, job: { ...usual, ...job }, bill: jobBill(records) };
}
const signed = (detail, id = 'first') => ({
  id,
  signerName: 'Ada',
  signedAt: AT,
  statement: detail && presentStatement(detail, [], company),
});

function printed(detail, { entries = [], wanted = { document: 'receipt' } } = {}) {
  const people = { company: { ...company, terms: 'Newer terms.' } };
  const { body } = contentsOf(wanted, { detail, entries, people, imageUri: null });
  return body.html.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' ');
}

test('a receipt has what was signed, the signature, the changes, and then the balance', () => {
  const signatures = [signed(jobWith({ orderLines: [washer(1, 30_000)] }))];
  const text = printed(jobWith({ orderLines: [washer(2, 35_000)], signatures, payments }));
  const [above, below] = text.split('Signed by Ada');

  expect(above).toMatch(/1 × £300.00 £300.00 Total £300.00.*Check the goods/);
  expect(above).not.toMatch(/700|350|Newer/);
  expect(below).toMatch(
    /Changed after signing Was: Washer.*Now: Washer.*2 × £350.00.*Total now £700.00.*Paid £100.00 Balance due £600.00/,
  );
});

test('a later payment or serial is no change to what was signed', () => {
  const signatures = [signed(jobWith({ orderLines: [washer(1, 30_000)] }))];
  const text = printed(
    jobWith({ orderLines: [washer(1, 30_000, ['SN-1'])], signatures, payments }),
  );

  expect(text).toMatch(/Signed by Ada.*Serials recorded later Washer SN-1/);
  expect(text).not.toContain('Changed after signing');
});

test('an earlier signature still opens under its own statement', () => {
  const [first, second] = [30_000, 35_000].map((price) =>
    jobWith({ orderLines: [washer(1, price)] }),
  );
  const detail = { ...second, signatures: [signed(first), signed(second, 'second')] };

  expect(printed(detail)).not.toMatch(/300|Changed/);
  expect(printed(detail, { wanted: { document: 'signature', rowId: 'first' } })).toMatch(
    /Total £300.00.*Signed by/,
  );
});

test('a signature with no statement stands under no amount', () => {
  const text = printed(jobWith({ orderLines: [washer(2, 35_000)], signatures: [signed(null)] }));

  expect(text).toMatch(/^[^£]*Received by Ada.*£700.00/);
  expect(text).not.toContain('Signed by');
});

test.each(['failed', 'cancelled'])(
  'a %s delivery says that nothing was delivered, and asks for nothing',
  (status) => {
    const text = printed(
      jobWith({
        job: { status },
        orderLines: [washer(1, 30_000)],
        payments,
        signatures: [signed(null)],
      }),
    );

    expect(text).toMatch(/Nothing was delivered.*1 × Washer.*Paid £100.00/);
    expect(text).not.toMatch(/Balance|£300|£200|Received/);
  },
);

test("a receipt has the work done, and nothing that is the shop's own business", () => {
  const note = (text, more) => ({
    id: text,
    kind: 'note',
    text,
    customerVisible: true,
    createdAt: AT,
    voidedAt: null,
    ...more,
  });
  const entries = [
    note('Pump replaced'),
    note('SECRET', { customerVisible: false }),
    note('SECRET too', { voidedAt: AT }),
  ];
  const chargeLines = [
    charge('Repair', 5000),
    charge('SECRET cost', 100, { kind: 'cost' }),
    charge('SECRET reason', -500, { category: 'discount' }),
    charge('Drum', 99_900, { billTo: 'warranty' }),
  ];
  const text = printed(jobWith({ job: { type: 'serviceJob' }, chargeLines }), { entries });

  expect(text).toMatch(/Work done Pump replaced.*Under warranty.*Discount -£5.00 Total £45.00/);
  expect(text).not.toMatch(/SECRET|999/);
});
