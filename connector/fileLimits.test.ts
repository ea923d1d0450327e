import { readFileSync, truncateSync } from 'node:fs';

import { expect, it } from 'vitest';

import { openAccessFileSource } from './sources/access/openAccessFileSource';
import { parseCsvFile } from './sources/csv/parseCsvFile';
import { createCsvDocument } from './sources/csv/CsvDraft';
import { openFileSource } from './sources/files/openFileSource';
import { createTestFile, openTable } from './sources/files/testing/testFiles';
import { packParts } from './sources/xlsx/packParts';
import { readTextFile } from './state/jsonFiles';

const MEBIBYTE = 2 ** 20;

function createSparseFile(fileName, byteCount) {
  const path = createTestFile(fileName, '');
  truncateSync(path, byteCount);
  return path;
}

it('refuses a design file above 10 MB', () => {
  const path = createSparseFile('design.json', 10 * MEBIBYTE + 1);
  expect(() => readTextFile(path)).toThrow(/design\.json: it is larger than 10 MB/);
});

it('refuses an Access file above 500 MiB', async () => {
  const source = await openAccessFileSource(createSparseFile('stock.accdb', 501 * MEBIBYTE));
  await expect(source.listTables()).rejects.toThrow(/501 MiB, and the limit is 500 MiB/);
});

it('refuses to pack a workbook that would unpack to more than 200 MiB', async () => {
  const chunks = Array(201).fill(new Uint8Array(MEBIBYTE));
  await expect(packParts(new Map([['sheet1.xml', chunks]]))).rejects.toThrow(/limit is 200 MiB/);
});

it('refuses a save that would take a file past its limit, and keeps the file', async () => {
  const text = 'Id,Name\n1,Bolt\n';
  const path = createTestFile('items.csv', text);
  const parseDocument = async (bytes) => createCsvDocument(await parseCsvFile(bytes, 'items', {}));
  const source = await openFileSource(path, { maxFileBytes: text.length, parseDocument });
  await expect((await openTable(source)).insertRow({ Name: 'Nut' })).rejects.toThrow(/size limit/);
  expect(readFileSync(path, 'utf8')).toBe(text);
});
