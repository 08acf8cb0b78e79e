import {
  createIndex,
  createJobTable,
  createRecordTable,
  createSharedTable,
  createTable,
  required,
  type Migration,
} from './shapes';

const VOID = { voidedAt: 'text', voidReason: 'text' } as const;
const STOCK = {
  code: 'text',
  description: 'text',
  price: 'bigint',
  stockQty: 'bigint',
  active: 'bigint',
} as const;

export const firstRelease: Migration = async (db) => {
  await createTable(db, 'company', ['id'], {
    id: 'text',
    code: required('text'),
    name: 'text',
    paymentsEnabled: 'bigint',
    currency: 'text',
    taxRate: 'float8',
    timeZone: 'text',
    pricesIncludeTax: 'bigint',
    markupPercent: 'float8',
    addressLines: 'text',
    taxNumber: 'text',
    notePhrases: 'text',
    version: required('bigint'),
  });
  await db.query.schema
    .createIndex('company_code_key')
    .unique()
    .on('company')
    .column('code')
    .execute();
  await createTable(db, 'counters', ['companyId'], {
    companyId: 'text',
    version: required('bigint'),
  });
  await createTable(db, 'commits', ['companyId', 'version'], {
    companyId: 'text',
    version: 'bigint',
    token: required('text'),
  });
  await createSharedTable(db, 'users', {
    username: 'text',
    displayName: 'text',
    role: 'text',
    trackingEnabled: 'bigint',
    active: 'bigint',
  });
  await createSharedTable(db, 'products', STOCK);
  await createSharedTable(db, 'spareParts', { ...STOCK, cost: 'bigint', importedQty: 'bigint' });
  await createSharedTable(db, 'priceList', {
    code: 'text',
    description: 'text',
    category: 'text',
    unitPrice: 'bigint',
    taxable: 'bigint',
    active: 'bigint',
  });
  await createRecordTable(db, 'customers', {
    ref: 'text',
    name: 'text',
    addressLines: 'text',
    postcode: 'text',
    lat: 'float8',
    lng: 'float8',
    phoneNote: 'text',
  });
  await createRecordTable(db, 'orders', {
    number: 'text',
    customerId: 'text',
    jobId: 'text',
    status: 'text',
    createdAt: 'text',
  });
  await createIndex(db, 'ordersByCustomer', 'orders', ['companyId', 'customerId', 'version']);
  await createIndex(db, 'ordersByJob', 'orders', ['companyId', 'jobId', 'version']);
  await createIndex(db, 'ordersByNumber', 'orders', ['companyId', 'number']);
  await createRecordTable(db, 'jobs', {
    number: 'text',
    type: 'text',
    customerId: 'text',
    assigneeId: 'text',
    scheduledStart: 'text',
    scheduledEnd: 'text',
    status: 'text',
    statusAt: 'text',
    statusBy: 'text',
    itemDescription: 'text',
    productId: 'text',
    serial: 'text',
    faultDescription: 'text',
    billTo: 'text',
    outstandingBalance: 'bigint',
    updatedAt: 'text',
  });
  await createIndex(db, 'jobsByCustomer', 'jobs', ['companyId', 'customerId']);
  await createJobTable(db, 'orderLines', {
    productId: 'text',
    productCode: 'text',
    description: 'text',
    qty: 'bigint',
    unitPrice: 'bigint',
    serialRequired: 'bigint',
    serials: 'text',
  });
  await createJobTable(db, 'chargeLines', {
    kind: 'text',
    description: 'text',
    quantity: 'float8',
    unitPrice: 'bigint',
    amount: 'bigint',
    taxable: 'bigint',
    taxRate: 'float8',
    taxIncluded: 'bigint',
    category: 'text',
    billTo: 'text',
    authorId: 'text',
    createdAt: 'text',
    replacesId: 'text',
    ...VOID,
  });
  await createJobTable(db, 'payments', {
    amount: 'bigint',
    method: 'text',
    reference: 'text',
    takenAt: 'text',
    takenBy: 'text',
    ...VOID,
  });
  await createJobTable(db, 'history', {
    kind: 'text',
    text: 'text',
    authorId: 'text',
    createdAt: 'text',
    subjectId: 'text',
    detail: 'text',
    customerVisible: 'bigint',
    replacesId: 'text',
    ...VOID,
  });
  await createJobTable(db, 'attachments', {
    kind: 'text',
    remoteKey: 'text',
    caption: 'text',
    bytes: 'bigint',
    sha256: 'text',
    authorId: 'text',
    createdAt: 'text',
  });
  await createJobTable(db, 'signatures', {
    signerName: 'text',
    attachmentId: 'text',
    signedAt: 'text',
  });
  await createJobTable(db, 'partAssignments', {
    partId: 'text',
    qty: 'bigint',
    target: 'text',
    orderId: 'text',
    createdAt: 'text',
  });
  await createTable(db, 'jobScopes', ['companyId', 'jobId', 'fromVersion'], {
    companyId: 'text',
    jobId: 'text',
    fromVersion: 'bigint',
    toVersion: 'bigint',
    assigneeId: 'text',
    customerId: 'text',
    startsAt: 'text',
    endsAt: 'text',
    finished: 'bigint',
  });
  await createIndex(db, 'jobScopesByEnd', 'jobScopes', ['companyId', 'endsAt', 'jobId']);
  await createIndex(db, 'jobScopesByAssignee', 'jobScopes', [
    'companyId',
    'assigneeId',
    'endsAt',
    'jobId',
  ]);
  await createTable(db, 'jobTouches', ['companyId', 'jobId'], {
    companyId: 'text',
    jobId: 'text',
    version: 'bigint',
  });
  await createIndex(db, 'jobTouchesByVersion', 'jobTouches', ['companyId', 'version', 'jobId']);
  await createTable(db, 'appliedChanges', ['companyId', 'id'], {
    companyId: 'text',
    id: 'text',
    hash: 'text',
    result: 'text',
    arrival: 'bigint',
    event: 'text',
  });
  await createIndex(db, 'appliedChangesInOrder', 'appliedChanges', ['companyId', 'arrival']);
  await createTable(db, 'attention', ['companyId', 'id'], {
    companyId: 'text',
    id: 'text',
    kind: 'text',
    jobId: 'text',
    username: 'text',
    text: 'text',
    createdAt: 'text',
    change: 'text',
    resolved: 'bigint',
    arrival: 'bigint',
  });
  await createIndex(db, 'attentionOpen', 'attention', ['companyId', 'resolved', 'jobId']);
  await createTable(db, 'passwords', ['companyId', 'userId'], {
    companyId: 'text',
    userId: 'text',
    hash: 'text',
  });
  await createTable(db, 'signIns', ['refreshHash'], {
    refreshHash: 'text',
    companyId: 'text',
    userId: 'text',
    expiresAt: 'text',
  });
  await createIndex(db, 'signInsByUser', 'signIns', ['companyId', 'userId']);
  await createTable(db, 'accessTokens', ['hash'], {
    hash: 'text',
    refreshHash: 'text',
    expiresAt: 'text',
  });
  await createIndex(db, 'accessTokensByExpiry', 'accessTokens', ['expiresAt']);
  await createTable(db, 'signInFailures', [], { account: 'text', at: 'text' });
  await createIndex(db, 'signInFailuresByAccount', 'signInFailures', ['account', 'at']);
  await createIndex(db, 'signInFailuresByTime', 'signInFailures', ['at']);
  await createTable(db, 'apiKeys', ['hash'], {
    hash: 'text',
    companyId: 'text',
    createdAt: 'text',
  });
  await createTable(db, 'pings', ['companyId', 'userId', 'id'], {
    companyId: 'text',
    userId: 'text',
    id: 'text',
    lat: 'float8',
    lng: 'float8',
    accuracyM: 'float8',
    at: 'text',
  });
  await createIndex(db, 'pingsByUser', 'pings', ['companyId', 'userId', 'at']);
  await createIndex(db, 'pingsByTime', 'pings', ['at']);
};
