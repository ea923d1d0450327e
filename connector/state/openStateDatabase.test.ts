import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, it } from 'vitest';

import { createTemporaryDirectory } from '../testing/createTemporaryDirectory';
import { openStateDatabase } from './openStateDatabase';

const definition = { fileName: 'test.sqlite', version: 1, schema: 'create table t (value)' };

it('keeps the rows of an existing file', () => {
  const directory = createTemporaryDirectory();
  openStateDatabase(directory, definition).exec('insert into t values (7)').close();
  const database = openStateDatabase(directory, definition);
  expect(database.prepare('select value from t').pluck().all()).toEqual([7]);
  database.close();
});

it('refuses a file of a newer format version', () => {
  const directory = createTemporaryDirectory();
  openStateDatabase(directory, { ...definition, version: 2 }).close();
  expect(() => openStateDatabase(directory, definition)).toThrow('it has format version 2');
});

it('names a damaged file', () => {
  const directory = createTemporaryDirectory();
  writeFileSync(join(directory, definition.fileName), 'damaged '.repeat(100));
  expect(() => openStateDatabase(directory, definition)).toThrow(/Cannot open .*test\.sqlite/);
});
