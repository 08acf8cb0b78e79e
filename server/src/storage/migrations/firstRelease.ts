/*
 * Types: `text` sorts by bytes on both engines, `bigint` also holds booleans as 0 and 1, and JSON
 * is text. Names are quoted as the statements run, so that PostgreSQL keeps their case.
 */

const record = (name: string, columns: string) =>
  `create table ${name} (companyId text not null, id text not null, ${columns},
     version bigint not null, arrival bigint not null, primary key (companyId, id))`;

const jobRecord = (name: string, columns: string) => [
  record(name, `jobId text not null, ${columns}`),
  `create index ${name}ByJob on ${name} (companyId, jobId, version)`,
];

const sharedRecord = (name: string, columns: string) => [
  record(name, columns),
  `create index ${name}ByVersion on ${name} (companyId, version, id)`,
];

const VOID = 'voidedAt text, voidReason text';
const STOCK = 'code text, description text, price bigint, stockQty bigint, active bigint';

export const firstRelease: readonly string[] = [
  `create table company (id text primary key, code text not null unique, name text,
     paymentsEnabled bigint, currency text, taxRate float8, timeZone text, pricesIncludeTax bigint,
     markupPercent float8, addressLines text, taxNumber text, notePhrases text,
     version bigint not null)`,
  `create table counters (companyId text primary key, version bigint not null)`,
  `create table commits (companyId text, version bigint, token text not null,
     primary key (companyId, version))`,
  ...sharedRecord(
    'users',
    'username text, displayName text, role text, trackingEnabled bigint, active bigint',
  ),
  ...sharedRecord('products', STOCK),
  ...sharedRecord('spareParts', `${STOCK}, cost bigint, importedQty bigint`),
  ...sharedRecord(
    'priceList',
    'code text, description text, category text, unitPrice bigint, taxable bigint, active bigint',
  ),
  record(
    'customers',
    'ref text, name text, addressLines text, postcode text, lat float8, lng float8, phoneNote text',
  ),
  record('orders', 'number text, customerId text, jobId text, status text, createdAt text'),
  'create index ordersByCustomer on orders (companyId, customerId, version)',
  'create index ordersByJob on orders (companyId, jobId, version)',
  'create index ordersByNumber on orders (companyId, number)',
  record(
    'jobs',
    `number text, type text, customerId text, assigneeId text, scheduledStart text,
     scheduledEnd text, status text, statusAt text, statusBy text, itemDescription text,
     productId text, serial text, faultDescription text, billTo text, outstandingBalance bigint,
     updatedAt text`,
  ),
  'create index jobsByCustomer on jobs (companyId, customerId)',
  ...jobRecord(
    'orderLines',
    `productId text, productCode text, description text, qty bigint, unitPrice bigint,
     serialRequired bigint, serials text`,
  ),
  ...jobRecord(
    'chargeLines',
    `kind text, description text, quantity float8, unitPrice bigint, amount bigint, taxable bigint,
     taxRate float8, taxIncluded bigint, category text, billTo text, authorId text, createdAt text,
     replacesId text, ${VOID}`,
  ),
  ...jobRecord(
    'payments',
    `amount bigint, method text, reference text, takenAt text, takenBy text, ${VOID}`,
  ),
  ...jobRecord(
    'history',
    `kind text, "text" text, authorId text, createdAt text, subjectId text, detail text,
     customerVisible bigint, replacesId text, ${VOID}`,
  ),
  ...jobRecord(
    'attachments',
    'kind text, remoteKey text, caption text, bytes bigint, sha256 text, authorId text, createdAt text',
  ),
  ...jobRecord('signatures', 'signerName text, attachmentId text, signedAt text'),
  ...jobRecord(
    'partAssignments',
    'partId text, qty bigint, target text, orderId text, createdAt text',
  ),
  `create table jobScopes (companyId text, jobId text, fromVersion bigint, toVersion bigint,
     assigneeId text, customerId text, startsAt text, endsAt text, finished bigint,
     primary key (companyId, jobId, fromVersion))`,
  'create index jobScopesByEnd on jobScopes (companyId, endsAt, jobId)',
  'create index jobScopesByAssignee on jobScopes (companyId, assigneeId, endsAt, jobId)',
  `create table jobTouches (companyId text, jobId text, version bigint,
     primary key (companyId, jobId))`,
  'create index jobTouchesByVersion on jobTouches (companyId, version, jobId)',
  `create table appliedChanges (companyId text, id text, hash text, result text, arrival bigint,
     event text, primary key (companyId, id))`,
  'create index appliedChangesInOrder on appliedChanges (companyId, arrival)',
  `create table attention (companyId text, id text, kind text, jobId text, username text,
     "text" text, createdAt text, change text, resolved bigint, arrival bigint,
     primary key (companyId, id))`,
  'create index attentionOpen on attention (companyId, resolved, jobId)',
  'create table passwords (companyId text, userId text, hash text, primary key (companyId, userId))',
  'create table signIns (refreshHash text primary key, companyId text, userId text, expiresAt text)',
  'create index signInsByUser on signIns (companyId, userId)',
  'create table accessTokens (hash text primary key, refreshHash text, expiresAt text)',
  'create index accessTokensByExpiry on accessTokens (expiresAt)',
  'create table signInFailures (account text, at text)',
  'create index signInFailuresByAccount on signInFailures (account, at)',
  'create index signInFailuresByTime on signInFailures (at)',
  'create table apiKeys (hash text primary key, companyId text, createdAt text)',
  `create table pings (companyId text, userId text, id text, lat float8, lng float8,
     accuracyM float8, at text, primary key (companyId, userId, id))`,
  'create index pingsByUser on pings (companyId, userId, at)',
  'create index pingsByTime on pings (at)',
];
