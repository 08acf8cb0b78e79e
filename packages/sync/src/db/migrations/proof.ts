export const PROOF = `
ALTER TABLE company ADD COLUMN terms TEXT;
ALTER TABLE jobs ADD COLUMN rebookedAt TEXT;
ALTER TABLE jobs ADD COLUMN reopenedAt TEXT;
ALTER TABLE orderLines ADD COLUMN serialStamps TEXT;
ALTER TABLE signatures ADD COLUMN statement TEXT;
`;
