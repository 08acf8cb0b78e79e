const ADDED_COLUMN = /^ALTER TABLE (\w+) ADD COLUMN ([^;]+);/gm;

/**
 * All the migrations as one script for an empty database, with each added column moved into its
 * table's CREATE. SQLite reads its whole schema again after every ALTER TABLE, which would be most
 * of the time that a new database takes.
 */
export function fromNothing(migrations: readonly string[]): string {
  const stepwise = migrations.join(';\n');
  let script = stepwise.replace(ADDED_COLUMN, '');
  for (const [, table, column] of stepwise.matchAll(ADDED_COLUMN)) {
    const upToLastBracket = new RegExp(`CREATE TABLE ${table} \\([^;]*(?=\\))`);
    script = script.replace(upToLastBracket, (columns) => `${columns}, ${column}`);
  }
  return script;
}
