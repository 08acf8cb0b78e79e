import { toChargeLine } from '@field-service/domain';
import { partBill } from './partFitting';

const job = { id: 'job', billTo: 'customer' };
const company = { taxRate: 20, pricesIncludeTax: false };
const pump = { id: 'pump', code: 'P1', description: 'Drain pump', price: 2500, cost: 1100 };
const line = (id, kind) =>
  toChargeLine(
    { kind, description: 'Pump', unitPrice: 1500, taxable: true, taxRate: 20, taxIncluded: false },
    job,
    { id, authorId: 'eli', createdAt: '', replacesId: null },
  );
const fittingOver = (...chargeLines) =>
  partBill(
    pump,
    1,
    { payer: null, chargeId: 'billed' },
    { job, chargeLines, partAssignments: [] },
    company,
  ).fitting;

it("adds a charged part's cost, unless its charge came from a purchase", () => {
  const billed = line('billed', 'charge');
  const covered = { description: 'Drain pump', chargeId: 'billed' };

  expect(fittingOver(billed)).toEqual({ ...covered, unitCost: 1100 });
  expect(fittingOver(line('bought', 'cost'), { ...billed, sourceId: 'bought' })).toEqual(covered);
});
