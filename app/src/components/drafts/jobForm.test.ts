import { readLineForm } from '@/components/charges/readLineForm';
import { draftWords, readDraft } from './jobForm';

jest.mock('@/api/engine', () => ({ newId: () => 'new' }));

const ids = { key: 'line', changeId: 'change', entityId: 'row', replacesId: null, reason: '' };
const FIRST_RELEASE_LINE = {
  ...ids,
  form: 'line',
  mode: 'charge',
  description: 'Door seal',
  price: '30',
  isPercent: false,
  quantity: '2',
  category: 'part',
  taxable: true,
  taxRate: 20,
  taxIncluded: false,
  billTo: 'goodwill',
};
const detail = { job: { id: 'job', billTo: 'warranty' }, chargeLines: [] };
const company = { currency: 'GBP', taxRate: 5, pricesIncludeTax: false };
const savedAs = (body) => readLineForm(readDraft(body), detail, company).ready.payload;

describe('a stored draft', () => {
  it("opens whole when it is the first release's, at today's rate of tax", () => {
    expect(savedAs(FIRST_RELEASE_LINE)).toMatchObject({
      unitPrice: 3000,
      quantity: 2,
      billTo: 'goodwill',
      taxRate: 5,
    });
    expect(readDraft({ ...ids, form: 'note', text: 'Dog', customerVisible: true })).toMatchObject({
      text: 'Dog',
    });
  });

  it("takes today's payer unless one was chosen, and a correction keeps its line's rate", () => {
    expect(savedAs({ ...FIRST_RELEASE_LINE, billTo: null }).billTo).toBe('warranty');
    expect(savedAs({ ...FIRST_RELEASE_LINE, replacesId: 'old' }).taxRate).toBe(20);
  });

  it("keeps choices that were copied from a later server's line", () => {
    const theirs = { category: 'recycling', unit: 'kilo', billTo: 'insurer' };
    expect(savedAs({ ...FIRST_RELEASE_LINE, ...theirs })).toMatchObject(theirs);
  });

  it('that cannot be opened still gives up its words', () => {
    const later = { ...FIRST_RELEASE_LINE, mode: 'voucher' };
    expect([later, null, { form: 'line' }].map(readDraft)).toEqual([null, null, null]);
    expect([later, null].map(draftWords)).toEqual(['Door seal, 30', '']);
  });
});
