export const FIRST_RELEASE = `
CREATE TABLE company (id TEXT PRIMARY KEY, code TEXT, name TEXT, paymentsEnabled INTEGER,
  currency TEXT, taxRate REAL, timeZone TEXT, pricesIncludeTax INTEGER, markupPercent REAL,
  addressLines TEXT, taxNumber TEXT, notePhrases TEXT, generation INTEGER);
CREATE TABLE users (id TEXT PRIMARY KEY, companyId TEXT, username TEXT, displayName TEXT,
  role TEXT, trackingEnabled INTEGER, active INTEGER, generation INTEGER) WITHOUT ROWID;
CREATE TABLE customers (id TEXT PRIMARY KEY, ref TEXT, name TEXT, addressLines TEXT,
  postcode TEXT, lat REAL, lng REAL, phoneNote TEXT, generation INTEGER) WITHOUT ROWID;
CREATE TABLE jobs (id TEXT PRIMARY KEY, number TEXT, type TEXT, customerId TEXT, assigneeId TEXT,
  scheduledStart TEXT, scheduledEnd TEXT, status TEXT, statusAt TEXT, statusBy TEXT,
  itemDescription TEXT, productId TEXT, serial TEXT, faultDescription TEXT, billTo TEXT,
  outstandingBalance INTEGER, updatedAt TEXT, generation INTEGER);
CREATE INDEX jobsByStart ON jobs (scheduledStart);
CREATE TABLE orderLines (id TEXT PRIMARY KEY, jobId TEXT, productId TEXT, productCode TEXT,
  description TEXT, qty INTEGER, unitPrice INTEGER, serialRequired INTEGER, serials TEXT,
  generation INTEGER);
CREATE INDEX orderLinesByJob ON orderLines (jobId);
CREATE TABLE chargeLines (id TEXT PRIMARY KEY, jobId TEXT, kind TEXT, description TEXT,
  quantity REAL, unitPrice INTEGER, amount INTEGER, taxable INTEGER, taxRate REAL,
  taxIncluded INTEGER, category TEXT, billTo TEXT, authorId TEXT, createdAt TEXT,
  replacesId TEXT, voidedAt TEXT, voidReason TEXT, generation INTEGER);
CREATE INDEX chargeLinesByJob ON chargeLines (jobId);
CREATE INDEX chargeLinesByAuthor ON chargeLines (authorId, createdAt) WHERE authorId IS NOT NULL;
CREATE TABLE payments (id TEXT PRIMARY KEY, jobId TEXT, amount INTEGER, method TEXT,
  reference TEXT, takenAt TEXT, takenBy TEXT, voidedAt TEXT, voidReason TEXT, generation INTEGER);
CREATE INDEX paymentsByJob ON payments (jobId);
CREATE TABLE history (id TEXT PRIMARY KEY, jobId TEXT, kind TEXT, text TEXT, authorId TEXT,
  createdAt TEXT, subjectId TEXT, detail TEXT, customerVisible INTEGER, replacesId TEXT,
  voidedAt TEXT, voidReason TEXT, generation INTEGER);
CREATE INDEX historyByJob ON history (jobId, createdAt);
CREATE TABLE attachments (id TEXT PRIMARY KEY, jobId TEXT, kind TEXT, remoteKey TEXT,
  caption TEXT, bytes INTEGER, sha256 TEXT, authorId TEXT, createdAt TEXT, generation INTEGER);
CREATE INDEX attachmentsByJob ON attachments (jobId);
CREATE TABLE signatures (id TEXT PRIMARY KEY, jobId TEXT, signerName TEXT, attachmentId TEXT,
  signedAt TEXT, generation INTEGER);
CREATE INDEX signaturesByJob ON signatures (jobId);
CREATE TABLE partAssignments (id TEXT PRIMARY KEY, jobId TEXT, partId TEXT, qty INTEGER,
  target TEXT, orderId TEXT, createdAt TEXT, generation INTEGER);
CREATE INDEX partAssignmentsByJob ON partAssignments (jobId);
CREATE TABLE orders (id TEXT PRIMARY KEY, number TEXT, customerId TEXT, jobId TEXT, status TEXT,
  createdAt TEXT, generation INTEGER);
CREATE INDEX ordersByCustomer ON orders (customerId);
CREATE TABLE products (id TEXT PRIMARY KEY, code TEXT, description TEXT, price INTEGER,
  stockQty INTEGER, active INTEGER, generation INTEGER) WITHOUT ROWID;
CREATE TABLE spareParts (id TEXT PRIMARY KEY, code TEXT, description TEXT, price INTEGER,
  stockQty INTEGER, active INTEGER, cost INTEGER, generation INTEGER) WITHOUT ROWID;
CREATE TABLE priceList (id TEXT PRIMARY KEY, code TEXT, description TEXT, category TEXT,
  unitPrice INTEGER, taxable INTEGER, active INTEGER, generation INTEGER) WITHOUT ROWID;

CREATE TABLE changes (seq INTEGER PRIMARY KEY AUTOINCREMENT, id TEXT NOT NULL UNIQUE,
  entity TEXT NOT NULL, entityId TEXT NOT NULL, op TEXT NOT NULL, at TEXT NOT NULL,
  payload TEXT NOT NULL, scope TEXT NOT NULL, target TEXT NOT NULL, needs TEXT NOT NULL,
  rowIds TEXT NOT NULL, summary TEXT NOT NULL, partId TEXT, partQty INTEGER,
  state TEXT NOT NULL DEFAULT 'queued', attempts INTEGER NOT NULL DEFAULT 0,
  faults INTEGER NOT NULL DEFAULT 0, hold TEXT, nextTryMs INTEGER, errorCode TEXT, error TEXT,
  discardable INTEGER NOT NULL DEFAULT 0, outcome TEXT, doneAt TEXT, answer INTEGER,
  confirmed INTEGER NOT NULL DEFAULT 0);
CREATE INDEX changesUnsent ON changes (seq) WHERE state <> 'done';
CREATE INDEX changesUnconfirmed ON changes (answer) WHERE confirmed = 0;
CREATE INDEX changesByScope ON changes (scope);
CREATE TABLE shadows (scope TEXT NOT NULL, tableName TEXT NOT NULL, id TEXT NOT NULL, row TEXT,
  PRIMARY KEY (scope, tableName, id)) WITHOUT ROWID;
CREATE TABLE stockPins (partId TEXT PRIMARY KEY, stockQty INTEGER NOT NULL) WITHOUT ROWID;
CREATE TABLE departures (jobId TEXT PRIMARY KEY, reassigned INTEGER NOT NULL) WITHOUT ROWID;
CREATE TABLE uploads (changeId TEXT PRIMARY KEY, attachmentId TEXT NOT NULL UNIQUE,
  jobId TEXT NOT NULL, kind TEXT NOT NULL, state TEXT NOT NULL DEFAULT 'pending',
  attempts INTEGER NOT NULL DEFAULT 0, nextTryMs INTEGER, errorCode TEXT, error TEXT,
  stuck INTEGER NOT NULL DEFAULT 0);
CREATE INDEX uploadsUnsent ON uploads (jobId) WHERE state <> 'done';
CREATE TABLE pings (id TEXT PRIMARY KEY, lat REAL NOT NULL, lng REAL NOT NULL,
  accuracyM REAL NOT NULL, at TEXT NOT NULL);
CREATE TABLE drafts (jobId TEXT NOT NULL, key TEXT NOT NULL, body TEXT NOT NULL,
  PRIMARY KEY (jobId, key));
CREATE TABLE notices (id TEXT PRIMARY KEY, kind TEXT NOT NULL, jobId TEXT NOT NULL,
  jobNumber TEXT NOT NULL, customerName TEXT NOT NULL, at TEXT NOT NULL,
  dismissed INTEGER NOT NULL DEFAULT 0);
CREATE TABLE facts (key TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;
`;
