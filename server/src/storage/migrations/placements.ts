import { createIndex, type Migration } from './shapes';

const INDEXES = {
  ByEnd: ['companyId', 'endsAt', 'jobId'],
  ByAssignee: ['companyId', 'assigneeId', 'endsAt', 'jobId'],
};

export const placements: Migration = async (db) => {
  await db.query.schema.alterTable('jobScopes').renameTo('jobPlacements').execute();
  for (const [name, columns] of Object.entries(INDEXES)) {
    await db.query.schema.dropIndex(`jobScopes${name}`).execute();
    await createIndex(db, `jobPlacements${name}`, 'jobPlacements', columns);
  }
};
