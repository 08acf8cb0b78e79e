export const ESTIMATES = `
CREATE TABLE estimateLines (id TEXT PRIMARY KEY, jobId TEXT, originId TEXT, terms TEXT,
  authorId TEXT, createdAt TEXT, removedAt TEXT, generation INTEGER);
CREATE INDEX estimateLinesByJob ON estimateLines (jobId);
CREATE TABLE estimateAnswers (id TEXT PRIMARY KEY, jobId TEXT, outcome TEXT, agreedBy TEXT,
  signatureId TEXT, reason TEXT, statement TEXT, authorId TEXT, createdAt TEXT, generation INTEGER);
CREATE INDEX estimateAnswersByJob ON estimateAnswers (jobId);
`;
