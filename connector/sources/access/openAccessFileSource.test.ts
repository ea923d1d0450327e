import { describe, expect, it } from 'vitest';

import { createTestFile, openTable, readSampleFile } from '../files/testing/testFiles';
import { convertValue, isReadableColumn } from './accessColumns';
import { openAccessFileSource } from './openAccessFileSource';

async function openSample(fileName, options = {}) {
  const path = createTestFile(fileName, readSampleFile(`access/${fileName}`));
  return openTable(await openAccessFileSource(path), options);
}

describe.skipIf(!process.env.SAMPLE_DATA_DIRECTORY)(
  'Access samples (SAMPLE_DATA_DIRECTORY)',
  () => {
    describe.each(['testV1997.mdb', 'testV2010.accdb'])('%s', (fileName) => {
      it('reads every basic type', async () => {
        expect(await (await openSample(fileName)).readValues()).toEqual([
          ['a', 'b', '0', '0', '0', '0', '1981-12-12T00:00:00', '0.0000', false],
          [
            'abcdefg',
            'hijklmnop',
            '2',
            '222',
            '333333333',
            '444.555',
            '1974-09-21T00:00:00',
            '3.5000',
            true,
          ],
        ]);
      });

      it('takes an AutoNumber column as the primary key', async () => {
        const { tables } = await openSample(fileName);
        expect(tables.map(({ primaryKey }) => primaryKey)).toEqual([[], [], ['a'], ['data']]);
      });

      it('is read-only', async () => {
        const table = await openSample(fileName);
        expect(table.tables.every(({ isReadOnly }) => isReadOnly)).toBe(true);
        await expect(table.deleteRow('a')).rejects.toMatchObject({ code: 'read_only' });
      });
    });

    it('reads fixed-point numbers', async () => {
      const table = await openSample('fixedNumericTestV2010.accdb');
      expect(await table.readValues()).toEqual([['some data', '1', '0', '0', '4', '-1', '1']]);
    });

    it('reads compressed Unicode', async () => {
      const values = await (await openSample('testUnicodeCompV2003.mdb')).readValues();
      expect(values.slice(1, 5).map(([, text]) => text)).toEqual([
        'ääkkösiä',
        'Мир',
        "ϰαὶ τ\u1f79τ' ἐγὼ Κ\u1f7bϰλωπα",
        '漢字仮名交じり文',
      ]);
    });

    it('searches in any letter case', async () => {
      const table = await openSample('testUnicodeCompV2003.mdb');
      expect(await table.searchKeys('мИР', 'Unicode')).toEqual(['3']);
    });

    it('pages in both directions', async () => {
      const table = await openSample('testUnicodeCompV2003.mdb');
      expect((await table.readKeysByPage()).join('')).toBe('12345678');
      expect((await table.readKeysByPage(true)).join('')).toBe('87654321');
    });

    it('is unavailable while the file is cut off', async () => {
      const bytes = readSampleFile('access/testV2010.accdb').subarray(0, 20_000);
      const source = await openAccessFileSource(createTestFile('cut.accdb', bytes));
      await expect(source.listTables()).rejects.toMatchObject({ code: 'source_unavailable' });
    });
  },
);

describe('openAccessFileSource', () => {
  it('names the cause for a file of another kind', async () => {
    const source = await openAccessFileSource(createTestFile('text.mdb', 'plain text'));
    await expect(source.listTables()).rejects.toThrow(/not an Access database/);
  });
});

describe('convertValue', () => {
  it.each([
    ['float', Math.fround(0.1), '0.1'],
    ['double', 1e21, '1000000000000000000000'],
    ['bigint', 9_007_199_254_740_993n, '9007199254740993'],
    ['datetimextended', '2027.03.14 02:30:00.000000000', '2027-03-14T02:30:00'],
    ['datetimextended', '2027.03.14 02:30:00.123456700', '2027-03-14T02:30:00.1234567'],
  ])('converts a %s', (type, value, expectedValue) => {
    expect(convertValue(value, type)).toBe(expectedValue);
  });
});

describe('isReadableColumn', () => {
  it.each([
    ['a calculated number', { type: 'double', size: 39, fixedLength: false }, false],
    ['calculated text', { type: 'text', size: 509, fixedLength: false }, false],
    ['a multi-value field', { type: 'complex', size: 4, fixedLength: true }, false],
    ['text', { type: 'text', size: 510, fixedLength: false }, true],
    ['Access 97 text of 39 characters', { type: 'text', size: 39, fixedLength: false }, true],
    ['an OLE object', { type: 'ole', size: 0, fixedLength: false }, true],
  ])('classifies %s', (_description, column, isReadable) => {
    expect(isReadableColumn(column)).toBe(isReadable);
  });
});
