export const IMAGES = `
ALTER TABLE attachments ADD COLUMN voidedAt TEXT;
ALTER TABLE attachments ADD COLUMN voidReason TEXT;
ALTER TABLE uploads ADD COLUMN sentBytes INTEGER;
CREATE TABLE unsentImages (attachmentId TEXT PRIMARY KEY, keptAtMs INTEGER NOT NULL,
  bytes BLOB NOT NULL);
CREATE TABLE fetchedPieces (attachmentId TEXT NOT NULL, start INTEGER NOT NULL,
  bytes BLOB NOT NULL, PRIMARY KEY (attachmentId, start));
`;
