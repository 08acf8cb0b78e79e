import { createTable, type Migration } from './shapes';

export const changeRecords: Migration = async (db) => {
  await createTable(db, 'healthProbe', ['id'], { id: 'bigint', filler: 'text' });
};
