import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { onTestFinished } from 'vitest';

import { openSource } from '../../openSource';
import type { Source, SourceOptions } from '../../Source';
import { createTableClient } from '../../testing/contractSupport';
import type { SourceFixture } from '../../testing/SourceHarness';

/** A file in a directory of its own, which is removed when the test finishes. */
export function createTestFile(fileName: string, content: string | Uint8Array): string {
  const directory = mkdtempSync(join(tmpdir(), 'rowpad-test-'));
  onTestFinished(() => rmSync(directory, { recursive: true, force: true }));
  const path = join(directory, fileName);
  writeFileSync(path, content);
  return path;
}

export function readSampleFile(relativePath: string): Buffer {
  return readFileSync(join(process.env.SAMPLE_DATA_DIRECTORY, relativePath));
}

export interface TestTableOptions extends SourceOptions {
  /** By default the first table. */
  table?: string;
  /** By default the first column. */
  keyColumns?: string[];
}

/** A client that selects every column of one table. */
export async function openTable(source: Source, { table, keyColumns }: TestTableOptions = {}) {
  const tables = await source.listTables();
  const schema = tables.find(({ name }) => name === table) ?? tables[0];
  const columns = schema.columns.map(({ name }) => name);
  const dataTypes = schema.columns.map(({ dataType }) => dataType);
  const client = createTableClient(source, schema.name, keyColumns ?? columns.slice(0, 1), columns);
  return { ...client, tables, schema, columns, dataTypes };
}

export async function openTestFile(
  fileName: string,
  content: string | Uint8Array,
  options: TestTableOptions = {},
) {
  const path = createTestFile(fileName, content);
  /** Reads the file as a connector would after a restart. */
  const reopen = async (otherOptions: TestTableOptions = {}) =>
    openTable(await openSource(path, options), { ...options, ...otherOptions });
  return { ...(await reopen()), path, reopen, readText: () => readFileSync(path, 'utf8') };
}

export function openCsv(content: string | Uint8Array, options?: TestTableOptions) {
  return openTestFile('items.csv', content, options);
}

export async function createFileFixture(
  fileName: string,
  content: string | Uint8Array,
): Promise<SourceFixture> {
  const path = createTestFile(fileName, content);
  return {
    source: await openSource(path),
    openOtherSource: () => openSource(path),
    dispose: async () => undefined,
  };
}
