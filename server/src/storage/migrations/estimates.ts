import { createJobTable, required, type Migration } from './shapes';

export const estimates: Migration = async (db) => {
  const made = { authorId: required('text'), createdAt: required('text') };
  await createJobTable(db, 'estimateLines', {
    originId: required('text'),
    terms: required('text'),
    ...made,
    removedAt: 'text',
  });
  await createJobTable(db, 'estimateAnswers', {
    outcome: required('text'),
    agreedBy: 'text',
    signatureId: 'text',
    reason: 'text',
    statement: required('text'),
    ...made,
  });
};
