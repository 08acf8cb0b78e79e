import { addColumns, type Migration } from './shapes';

/** What a signature was given for, and when each serial was set. */
export const proof: Migration = async (db) => {
  await addColumns(db, 'company', { terms: 'text' });
  await addColumns(db, 'jobs', { rebookedAt: 'text', reopenedAt: 'text' });
  await addColumns(db, 'orderLines', { serialStamps: 'text' });
  await addColumns(db, 'signatures', { statement: 'text' });
};
