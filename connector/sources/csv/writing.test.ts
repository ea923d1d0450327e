import { readFileSync } from 'node:fs';

import fc from 'fast-check';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';

import { openCsv } from '../files/testing/testFiles';
import { FileContentError } from '../files/fileErrors';
import { escapeFormula, formatField, readField } from './fieldText';
import { parseCsvFile } from './parseCsvFile';
import { scanRecords } from './scanRecords';

const STYLED_TEXT =
  '\ufeffStock\r\n"Id";"Name";"Qty"\r\n1;"Bolt"; 1,50\r\n\r\n2;"Nut\nM8"; 7\r\nTotal;;8,5';

describe('writing a CSV file', () => {
  it('changes only the updated field', async () => {
    const items = await openCsv(STYLED_TEXT);
    await items.updateRow(['2'], { Qty: '2.25' });
    expect(items.readText()).toBe(STYLED_TEXT.replace(' 7', ' 2,25'));
  });

  it('inserts above the totals row, in the style of the last record', async () => {
    const items = await openCsv(STYLED_TEXT);
    await items.insertRow({ Name: 'Pin', Qty: '3' });
    expect(items.readText()).toBe(STYLED_TEXT.replace('Total', '3;"Pin"; 3\r\nTotal'));
  });

  it('deletes only the lines of the record', async () => {
    const items = await openCsv(STYLED_TEXT);
    await items.deleteRow('2');
    expect(items.readText()).toBe(STYLED_TEXT.replace('2;"Nut\nM8"; 7\r\n', ''));
  });

  it('keeps a missing final line end when it appends', async () => {
    const items = await openCsv('Id,Name\n1,Bolt');
    await items.insertRow({ Name: 'Nut' });
    expect(items.readText()).toBe('Id,Name\n1,Bolt\n2,Nut');
  });

  it('does not copy quotes that only the content needed', async () => {
    const items = await openCsv('Id,Name\n1,"Bolt, long"\n');
    await items.insertRow({ Name: 'Nut' });
    expect(items.readText()).toContain('\n2,Nut\n');
  });

  it('pads a short record up to the updated field', async () => {
    const items = await openCsv('Id,Name,Note\n1,Bolt,old\n2\n');
    await items.updateRow(['2'], { Note: 'new' });
    expect(items.readText()).toContain('\n2,,new\n');
  });

  it.each([
    ['31.01.2027', '2027-03-04', '04.03.2027'],
    ['1/31/27', '2027-03-04', '3/4/27'],
    ['1/31/27', '1941-03-04', '3/4/1941'],
    ['31 Jan 2027', '2027-03-04', '04 Mar 2027'],
    ['2027年1月31日', '2027-03-04', '2027年3月4日'],
    ['1/31/2027 9:05 AM', '2027-03-04T13:00:00', '3/4/2027 1:00 PM'],
    ['2027-01-31 09:05', '2027-03-04T13:00:07', '2027-03-04 13:00:07'],
    ['False', true, 'True'],
    ['0,5', '-1234.5', '-1234,5'],
    ['5', '1.234', '1,2340'],
    ['5', true, '1'],
  ])('follows the spelling %s for %j', async (example, value, expectedText) => {
    const items = await openCsv(`Id;Value\n1;${example}\n`);
    await items.insertRow({ Value: value });
    expect(items.readText()).toBe(`Id;Value\n1;${example}\n2;${expectedText}\n`);
  });

  it.each(['=1+1', '+49 30 1234', '-dash', '@home', "'=quoted"])(
    'keeps %s from being evaluated and reads it back as typed',
    async (text) => {
      const items = await openCsv('Id,Name\n1,Bolt\n');
      await items.updateRow(['1'], { Name: text });
      expect(items.readText()).toBe(`Id,Name\n1,'${text}\n`);
      expect(await (await items.reopen()).readValues()).toEqual([['1', text]]);
    },
  );

  it('writes in the encoding of the file', async () => {
    const items = await openCsv(iconv.encode('Id,名前\n1,弁\n', 'shift_jis'), {
      encoding: 'shift_jis',
    });
    await items.insertRow({ 名前: '管' });
    expect(iconv.decode(readFileSync(items.path), 'shift_jis')).toBe('Id,名前\n1,弁\n2,管\n');
  });

  it('refuses a character that the encoding lacks', async () => {
    const items = await openCsv('Id,Name\n1,Bolt\n', { encoding: 'windows-1252' });
    await expect(items.updateRow(['1'], { Name: '管' })).rejects.toMatchObject({
      code: 'value_invalid',
      column: 'Name',
    });
  });

  it('refuses a record that would read back as a totals row', async () => {
    const items = await openCsv('Company,Sales\nShell,5\n');
    await expect(items.insertRow({ Company: 'Total', Sales: '6' })).rejects.toMatchObject({
      code: 'source_refused',
    });
    expect(items.readText()).toBe('Company,Sales\nShell,5\n');
  });

  it('refuses to delete the only date that shows the date order', async () => {
    const items = await openCsv('Id,Day\n1,13/01/2027\n2,01/02/2027\n');
    await expect(items.deleteRow('1')).rejects.toThrow(/--date-order/);
  });
});

describe('CSV properties', () => {
  const text = fc.string({ unit: fc.constantFrom(...'a1 ,;"\'=+-@\t\r\né') });
  const formatLine = (texts) =>
    texts.map((item) => formatField(escapeFormula(item), '', ',')).join();

  it('reads back any fields that it wrote', () => {
    fc.assert(
      fc.property(fc.array(text, { minLength: 2 }), (texts) => {
        const [record] = scanRecords(formatLine(texts), ',');
        expect(record.rawFields.map(readField)).toEqual(texts);
      }),
    );
  });

  it('writes fields that another parser splits the same way', () => {
    fc.assert(
      fc.property(fc.array(text, { minLength: 2 }), (texts) => {
        const { data } = Papa.parse(formatLine(texts), { delimiter: ',', newline: '\n' });
        expect(data).toEqual([texts.map(escapeFormula)]);
      }),
    );
  });

  it('parses arbitrary text to a table or a FileContentError', async () => {
    const fileText = fc.string({ unit: fc.constantFrom(...'ab01./,;"\n\r -:'), maxLength: 80 });
    await fc.assert(
      fc.asyncProperty(fileText, async (content) => {
        const result = await parseCsvFile(Buffer.from(content), 'items', {}, undefined).catch(
          (error) => error,
        );
        expect(result instanceof FileContentError || 'table' in result).toBe(true);
      }),
    );
  });
});
