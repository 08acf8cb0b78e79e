import { addColumns, createIndex, createTable, required, type Migration } from './shapes';

export const images: Migration = async (db) => {
  await addColumns(db, 'attachments', { voidedAt: 'text', voidReason: 'text' });
  await createTable(db, 'partialFiles', ['id'], {
    id: required('text'),
    sender: required('text'),
    size: required('bigint'),
    received: required('bigint'),
    pieces: required('bigint'),
    expiresAt: required('text'),
  });
  await createIndex(db, 'partialFilesBySender', 'partialFiles', ['sender']);
  await db.query.schema
    .createTable('filePieces')
    .addColumn('fileId', 'text', (column) =>
      column.notNull().references('partialFiles.id').onDelete('cascade'),
    )
    .addColumn('start', 'bigint', (column) => column.notNull())
    .addColumn('bytes', db.engine === 'postgres' ? 'bytea' : 'blob', (column) => column.notNull())
    .addPrimaryKeyConstraint('filePieces_pkey', ['fileId', 'start'])
    .execute();
};
