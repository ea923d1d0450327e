import {
  chmodSync,
  lstatSync,
  readdirSync,
  rmSync,
  statSync,
  symlinkSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import { dirname, join } from 'node:path';

import { describe, expect, it } from 'vitest';

import { openSource } from '../openSource';
import { openFileSource } from './openFileSource';
import { createTestFile, openCsv, openTable } from './testing/testFiles';

const TEXT = 'Id,Name,Qty\n1,Bolt,5\n2,Nut,6\n';
const UNAVAILABLE = { code: 'source_unavailable' };

describe('keys of a file source', () => {
  it.each([
    ['Name,ID\na,1\n', ['ID']],
    ['Name,item_id\na,1\n', ['item_id']],
    ['Asset code,Qty\nA-1,1\n', ['Asset code']],
    ['Name,Customer id\na,1\n', []],
    ['Id,Name\n1,a\n1,b\n', []],
  ])('infers the primary key of %j', async (text, primaryKey) => {
    expect((await openCsv(text)).schema.primaryKey).toEqual(primaryKey);
  });

  it('assigns the next number of a sequence', async () => {
    const items = await openCsv('Order no,Name\n1002,a\n1001,b\n');
    expect((await items.insertRow({ Name: 'c' })).key).toEqual(['1003']);
  });

  it('numbers the first record of an empty table 1', async () => {
    const items = await openCsv('Id,Name\n');
    expect((await items.insertRow({ Name: 'a' })).key).toEqual(['1']);
  });

  it('requires a key that is not a sequence', async () => {
    const items = await openCsv('Part no,Name\n88120,a\n1001,b\n');
    await expect(items.insertRow({ Name: 'c' })).rejects.toMatchObject({
      code: 'value_required',
      column: 'Part no',
    });
  });

  it.each([
    ['Id,Name\n1,a\n2,b\n1,c\n', /same value in lines 2, 4.*--key-field/],
    ['Id,Name\n1,a\n,b\n', /is empty in line 3.*--key-field/],
  ])('names the rows that spoil the key of %j', async (text, message) => {
    const items = await openCsv(text);
    expect(await items.source.describeKeyProblem('items', ['Id'])).toMatch(message);
    await expect(items.readRows()).rejects.toThrow(message);
  });

  it('lists the values of a column that is not unique', async () => {
    const { source } = await openCsv('Id,Name\n1,b\n2,\n3,a\n4,a\n');
    const selection = { table: 'items', keyColumns: ['Name'], columns: ['Name'], lookups: [] };
    const rows = await source.readRows(selection, { after: ['a'], limit: 10 });
    expect(rows.map((row) => row.key)).toEqual([['b']]);
  });

  it('writes to the row with the key after the desktop reorders the rows', async () => {
    const items = await openCsv(TEXT);
    writeFileSync(items.path, 'Id,Name,Qty\n2,Nut,6\n1,Bolt,5\n');
    await items.updateRow(['1'], { Qty: '9' });
    expect(items.readText()).toBe('Id,Name,Qty\n2,Nut,6\n1,Bolt,9\n');
  });

  it('writes to neither row after the desktop duplicates a key', async () => {
    const items = await openCsv(TEXT);
    writeFileSync(items.path, `${TEXT}1,Pin,7\n`);
    await expect(items.updateRow(['1'], { Qty: '9' })).rejects.toThrow(/lines 2, 4/);
    await expect(items.deleteRow('1')).rejects.toMatchObject(UNAVAILABLE);
    expect(items.readText()).toBe(`${TEXT}1,Pin,7\n`);
  });
});

describe('column types of a file source', () => {
  it('accepts a fraction in a column of whole quantities', async () => {
    const items = await openCsv(TEXT);
    expect((await items.updateRow(['1'], { Qty: '2.5' })).values.Qty).toBe('2.5');
  });

  it('refuses text in a column of numbers', async () => {
    const items = await openCsv(TEXT);
    await expect(items.updateRow(['1'], { Qty: 'many' })).rejects.toMatchObject({
      code: 'value_invalid',
      column: 'Qty',
    });
  });

  it('keeps an empty column as text after its first value is a number', async () => {
    const items = await openCsv('Id,Shelf\n1,\n');
    await items.updateRow(['1'], { Shelf: '12' });
    expect((await items.insertRow({ Shelf: '12b' })).values.Shelf).toBe('12b');
  });

  it('refuses a first value that would be ambiguous after a restart', async () => {
    const items = await openCsv('Id,Shelf\n1,\n');
    await expect(items.updateRow(['1'], { Shelf: '01/02/2027' })).rejects.toThrow(/--date-order/);
  });

  it('types an empty column by its name', async () => {
    expect((await openCsv('Id,Due date,Shelf\n')).dataTypes).toEqual(['int', 'date', 'string']);
  });

  it('keeps a column of numbers when the desktop types a note into it', async () => {
    const items = await openCsv(TEXT);
    writeFileSync(items.path, `${TEXT}3,Pin,about 7\n`);
    expect((await openTable(items.source)).dataTypes).toEqual(items.dataTypes);
  });
});

describe('desktop edits', () => {
  it('are seen by the next read, even at the same file size', async () => {
    const items = await openCsv(TEXT);
    writeFileSync(items.path, TEXT.replace('Nut', 'Pin'));
    expect((await items.readRow('2')).values.Name).toBe('Pin');
  });

  it('keep the rowVersion of rows that only gain an empty column', async () => {
    const items = await openCsv(TEXT);
    const { rowVersion } = await items.readRow('1');
    writeFileSync(items.path, TEXT.replace('Qty', 'Qty,Note'));
    expect(await items.readRow('1')).toMatchObject({ rowVersion });
  });

  it('make the source unavailable only while the file is missing', async () => {
    const items = await openCsv(TEXT);
    rmSync(items.path);
    await expect(items.readRows()).rejects.toMatchObject(UNAVAILABLE);
    writeFileSync(items.path, TEXT);
    expect(await items.readKeys()).toEqual(['1', '2']);
  });

  it('are not overwritten by a transaction that began earlier', async () => {
    const items = await openCsv(TEXT);
    const writing = items.source.runTransaction(async (transaction) => {
      await transaction.updateRow(items.selection, ['1'], { Qty: '9' });
      writeFileSync(items.path, TEXT.replace('Nut', 'Pin'));
    });
    await expect(writing).rejects.toMatchObject(UNAVAILABLE);
    expect(items.readText()).toBe(TEXT.replace('Nut', 'Pin'));
    expect(readdirSync(dirname(items.path))).toEqual(['items.csv']);
  });

  it('made during a transaction are seen once it has failed', async () => {
    const items = await openCsv(TEXT);
    const writing = items.source.runTransaction(async (transaction) => {
      await transaction.deleteRow(items.selection, ['1']);
      writeFileSync(items.path, TEXT.replace('Nut', 'Pin'));
    });
    await Promise.allSettled([writing]);
    expect((await items.readRow('2')).values.Name).toBe('Pin');
  });

  it.each(['~$items.csv', '.~lock.items.csv#'])('block writes while %s exists', async (name) => {
    const items = await openCsv(TEXT);
    const lockPath = join(dirname(items.path), name);
    writeFileSync(lockPath, '');
    await expect(items.deleteRow('1')).rejects.toMatchObject(UNAVAILABLE);
    expect(await items.readKeys()).toEqual(['1', '2']);
    rmSync(lockPath);
    await items.deleteRow('1');
    expect(await items.readKeys()).toEqual(['2']);
  });
});

describe('a file source', () => {
  it('stages several writes and commits them together', async () => {
    const items = await openCsv(TEXT);
    await items.source.runTransaction(async (transaction) => {
      const { key } = await transaction.insertRow(items.selection, { Name: 'Pin' });
      await transaction.updateRow(items.selection, key, { Qty: '1' });
      await transaction.deleteRow(items.selection, ['2']);
      expect(items.readText()).toBe(TEXT);
    });
    expect(items.readText()).toBe('Id,Name,Qty\n1,Bolt,5\n3,Pin,1\n');
  });

  it('keeps the permissions of the file', async () => {
    const items = await openCsv(TEXT);
    chmodSync(items.path, 0o660);
    const { mode } = statSync(items.path);
    await items.deleteRow('1');
    expect(statSync(items.path).mode).toBe(mode);
  });

  it('writes through a symbolic link', async () => {
    const linkPath = join(dirname(createTestFile('items.csv', TEXT)), 'link.csv');
    symlinkSync('items.csv', linkPath);
    await (await openTable(await openSource(linkPath))).deleteRow('1');
    expect(lstatSync(linkPath).isSymbolicLink()).toBe(true);
  });

  it('serves the bytes of a blob through readBlob', async () => {
    const bytes = Uint8Array.of(1, 2, 3);
    const { schema, selection, path } = await openCsv(TEXT);
    const rows = [{ rowNumber: 1, values: ['1', 'digest', null], blobs: new Map([[1, bytes]]) }];
    const parseDocument = async () => ({ tables: [{ schema, rows, rowNoun: 'row' }] });
    const source = await openFileSource(path, { maxFileBytes: 100, parseDocument });
    expect(await source.readBlob(selection, ['1'], 'Name')).toBe(bytes);
    expect(await source.readBlob(selection, ['1'], 'Qty')).toBeNull();
  });

  it('stops a scan when its signal aborts', async () => {
    const { source, selection } = await openCsv(TEXT);
    const reading = source.readRows(selection, { limit: 10 }, AbortSignal.abort());
    await expect(reading).rejects.toThrow(/cancelled/);
  });

  it('refuses a file above the size limit without reading it', async () => {
    const items = await openCsv(TEXT);
    truncateSync(items.path, 101 * 2 ** 20);
    await expect(items.readRows()).rejects.toThrow(/101 MiB, and the limit is 100 MiB/);
  });
});
