export const DOWNLOADS = `
CREATE TABLE earlierVisits (jobId TEXT PRIMARY KEY, visits TEXT NOT NULL);
ALTER TABLE notices ADD COLUMN facts TEXT NOT NULL DEFAULT '{}';
`;
