import Database from 'better-sqlite3';
import { expect, test } from 'vitest';
import { MIGRATIONS } from '.';
import { fromNothing } from './fromNothing';

function schemaAfter(scripts: readonly string[]) {
  const database = new Database(':memory:');
  for (const script of scripts) database.exec(script);
  return database.prepare('SELECT name, sql FROM sqlite_schema ORDER BY name').all();
}

test('a new database alters no table, and has exactly the schema of an upgraded one', () => {
  const script = fromNothing(MIGRATIONS);
  expect(script).not.toContain('ADD COLUMN');
  expect(schemaAfter([script])).toEqual(schemaAfter(MIGRATIONS));
});
