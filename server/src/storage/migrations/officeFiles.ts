import { addColumns, createTable, required, type Migration } from './shapes';

export const officeFiles: Migration = async (db) => {
  await addColumns(db, 'jobs', { claimRef: 'text' });
  await createTable(db, 'pastPasswords', ['companyId', 'userId', 'hash'], {
    companyId: required('text'),
    userId: required('text'),
    hash: required('text'),
  });
};
