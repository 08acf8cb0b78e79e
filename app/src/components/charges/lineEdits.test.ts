import { checkChange, toChange } from '@field-service/domain';
import { pickListed, retype } from './lineEdits';
import { blankLine, discountToCorrect } from './lineForm';
import { readLineForm } from './readLineForm';

jest.mock('@/api/engine', () => ({ newId: () => 'new' }));

const company = { currency: 'GBP', taxRate: 20, pricesIncludeTax: false };
const detail = { job: { id: 'job', billTo: 'customer' }, chargeLines: [] };
const listed = (description, unitPrice, more) => ({
  description,
  unitPrice,
  category: 'other',
  taxable: true,
  unit: null,
  minimumQuantity: null,
  cost: null,
  ...more,
});
const LABOUR = listed('Labour', 4800, { category: 'labour', cost: 2000 });

const pick = (form, item) => ({ ...form, ...pickListed(item, [], company) });
const type = (form, ...edits) =>
  edits.reduce((now, typed) => ({ ...now, ...retype(now, typed) }), form);
const netOf = (form) => readLineForm(form, detail, company).ready?.line.amount;
const clockLabour = () => ({ ...pick(blankLine(), LABOUR), quantity: '0.25' });

describe('the line form', () => {
  it('carries no quantity or cost over to what replaces a pick', () => {
    const callOut = [{ description: 'Call-out' }, { price: '75' }];
    const replaced = [
      pick(type(clockLabour(), { price: '' }), listed('Call-out', 7500)),
      type(clockLabour(), { description: '' }, ...callOut),
      type(clockLabour(), ...callOut),
    ];

    expect(replaced.map(netOf)).toEqual([7500, 7500, 7500]);
    expect(replaced.some(({ picked }) => picked?.unitCost)).toBe(false);
  });

  it('keeps the hours when only the words or only the rate change', () => {
    expect(netOf(type(clockLabour(), { description: 'Fitting the pump' }))).toBe(1200);
    expect(netOf(type(clockLabour(), { price: '' }, { price: '40' }))).toBe(1000);
  });

  it('asks for miles, bills at least the minimum, and takes a fixed price once', () => {
    const mileage = pick(blankLine(), listed('Mileage', 50, { unit: 'mile', minimumQuantity: 5 }));

    expect(['', '2', '14'].map((quantity) => netOf({ ...mileage, quantity }))).toEqual([
      undefined,
      250,
      700,
    ]);
    expect(mileage.quantity).toBe('');
    expect(netOf(pick(blankLine(), { ...LABOUR, unit: 'each' }))).toBe(4800);
  });

  it("changes an estimate's line with nothing that its kind does not know", () => {
    const form = { ...clockLabour(), onEstimate: true, replacesId: 'quoted' };
    const { payload } = readLineForm(form, detail, company).ready;
    const id = '00000000-0000-4000-8000-000000000001';
    const change = toChange(
      { kind: 'addEstimateLine', id, entityId: id, payload },
      '2027-01-12T09:00:00Z',
    );

    expect(checkChange(change).payload).toEqual(payload);
  });

  it('sends a unit only when the price list states one', () => {
    const unitSent = (unit) =>
      readLineForm({ ...pick(blankLine(), { ...LABOUR, unit }), quantity: '1' }, detail, company)
        .ready.payload.unit;

    expect(['hour', null].map(unitSent)).toEqual(['hour', undefined]);
  });

  it('reopens a percentage as that percentage', () => {
    const discount = { id: 'given', percent: 10, amount: null, reason: 'Late', billTo: 'customer' };
    expect(discountToCorrect(discount, company, false)).toMatchObject({
      isPercent: true,
      price: '10',
      replacesId: 'given',
    });
  });
});
