import { addColumns, createJobTable, type Migration } from './shapes';

export const bill: Migration = async (db) => {
  await addColumns(db, 'company', { discountLimitPercent: 'float8' });
  await addColumns(db, 'priceList', { unit: 'text', minimumQuantity: 'float8', cost: 'bigint' });
  await addColumns(db, 'chargeLines', {
    unit: 'text',
    partId: 'text',
    sourceId: 'text',
    discountId: 'text',
    purchase: 'text',
  });
  await addColumns(db, 'payments', { settledTotal: 'bigint' });
  await addColumns(db, 'partAssignments', {
    fittedAt: 'text',
    fittedBy: 'text',
    chargeId: 'text',
    voidedAt: 'text',
    voidReason: 'text',
  });
  await createJobTable(db, 'discounts', {
    billTo: 'text',
    percent: 'float8',
    amount: 'bigint',
    reason: 'text',
    authorId: 'text',
    createdAt: 'text',
    replacesId: 'text',
    voidedAt: 'text',
    voidReason: 'text',
  });
  await createJobTable(db, 'visitTimes', {
    visitId: 'text',
    userId: 'text',
    startedAt: 'text',
    endedAt: 'text',
    removed: 'bigint',
    authorId: 'text',
    createdAt: 'text',
    replacesId: 'text',
  });
};
