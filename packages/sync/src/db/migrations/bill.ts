export const BILL = `
ALTER TABLE company ADD COLUMN discountLimitPercent REAL;
ALTER TABLE priceList ADD COLUMN unit TEXT;
ALTER TABLE priceList ADD COLUMN minimumQuantity REAL;
ALTER TABLE priceList ADD COLUMN cost INTEGER;
ALTER TABLE chargeLines ADD COLUMN unit TEXT;
ALTER TABLE chargeLines ADD COLUMN partId TEXT;
ALTER TABLE chargeLines ADD COLUMN sourceId TEXT;
ALTER TABLE chargeLines ADD COLUMN discountId TEXT;
ALTER TABLE chargeLines ADD COLUMN purchase TEXT;
ALTER TABLE payments ADD COLUMN settledTotal INTEGER;
ALTER TABLE partAssignments ADD COLUMN fittedAt TEXT;
ALTER TABLE partAssignments ADD COLUMN fittedBy TEXT;
ALTER TABLE partAssignments ADD COLUMN chargeId TEXT;
ALTER TABLE partAssignments ADD COLUMN voidedAt TEXT;
ALTER TABLE partAssignments ADD COLUMN voidReason TEXT;
CREATE TABLE discounts (id TEXT PRIMARY KEY, jobId TEXT, billTo TEXT, percent REAL,
  amount INTEGER, reason TEXT, authorId TEXT, createdAt TEXT, replacesId TEXT, voidedAt TEXT,
  voidReason TEXT, generation INTEGER);
CREATE INDEX discountsByJob ON discounts (jobId);
CREATE TABLE visitTimes (id TEXT PRIMARY KEY, jobId TEXT, visitId TEXT, userId TEXT,
  startedAt TEXT, endedAt TEXT, removed INTEGER, authorId TEXT, createdAt TEXT, replacesId TEXT,
  generation INTEGER);
CREATE INDEX visitTimesByJob ON visitTimes (jobId);
`;
