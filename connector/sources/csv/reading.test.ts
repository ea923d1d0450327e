import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';

import { openCsv } from '../files/testing/testFiles';

const CLEAN_LINES = ['Id,Name,Price', '1,Müller,1234.50', '2,Zoë,-7.75'];
const CLEAN_TEXT = `${CLEAN_LINES.join('\n')}\n`;
const EXPECTED_VALUES = [
  ['1', 'Müller', '1234.50'],
  ['2', 'Zoë', '-7.75'],
];

describe('a CSV file as people save it', () => {
  it.each([
    ['a byte order mark', `\ufeff${CLEAN_TEXT}`],
    ['CRLF line ends', CLEAN_LINES.join('\r\n')],
    ['CR line ends', CLEAN_LINES.join('\r')],
    ['mixed line ends', CLEAN_TEXT.replace('\n', '\r\n')],
    ['empty lines', CLEAN_LINES.join('\n\n  \n,,\n')],
    ['a title', `Price list\n\n${CLEAN_TEXT}`],
    ['export details', `Exported:,2027-01-04\nBy:,Anna\n${CLEAN_TEXT}`],
    ['group names above the header', `Customer,,Order\n${CLEAN_TEXT}`],
    ['a totals row', `${CLEAN_TEXT}Total,,1226.75\n`],
    ['a note below the data', `${CLEAN_TEXT}\nSource: the shop\nsecond line\n`],
    ['tabs', CLEAN_TEXT.replaceAll(',', '\t')],
    ['a sep line', `sep=|\n${CLEAN_TEXT.replaceAll(',', '|')}`],
    ['spaces around quoted fields', 'Id, Name , Price\n1, "Müller", 1234.50\n2, Zoë , -7.75\n'],
    ['a delimiter after each record', 'Id,Name,Price\n1,Müller,1234.50,\n2,Zoë,-7.75,\n'],
    ['semicolons and decimal commas', 'Id;Name;Price\n1;Müller;1.234,50\n2;Zoë;-7,75\n'],
    ['spaces between thousands', 'Id;Name;Price\n1;Müller;1\u00a0234,50\n2;Zoë;−7,75\n'],
    ['accounting negatives', 'Id,Name,Price\n1,Müller,"1,234.50"\n2,Zoë,(7.75)\n'],
    ['keys written as 1.0', 'Id,Name,Price\n1.0,Müller,1234.50\n2.0,Zoë,-7.75\n'],
  ])('reads the same records with %s', async (_description, text) => {
    const items = await openCsv(text);
    expect(items.columns).toEqual(['Id', 'Name', 'Price']);
    expect(await items.readValues()).toEqual(EXPECTED_VALUES);
  });

  it.each(['windows-1252', 'utf-16le'])('reads %s when --encoding names it', async (encoding) => {
    const items = await openCsv(iconv.encode(CLEAN_TEXT, encoding), { encoding });
    expect(await items.readValues()).toEqual(EXPECTED_VALUES);
  });

  it('names duplicate and missing headings', async () => {
    const items = await openCsv(',Name,Name\n0,a,b\n');
    expect(items.columns).toEqual(['Column 1', 'Name', 'Name 2']);
  });

  it('accepts years as headings', async () => {
    const items = await openCsv('Region,2026,2027\nNorth,5,6\n');
    expect(items.columns).toEqual(['Region', '2026', '2027']);
  });

  it('skips a row of units below the given --header-row', async () => {
    const items = await openCsv('Id,Mass,Length\n,kg,m\n1,5,6\n', { headerRow: 1 });
    expect(await items.readValues()).toEqual([['1', '5', '6']]);
  });

  it('keeps a last record that has only its key', async () => {
    const items = await openCsv('Asset,Qty\nA-1,5\n\nA-2,\n');
    expect(await items.readKeys()).toEqual(['A-1', 'A-2']);
  });
});

describe('an ambiguous or faulty CSV file', () => {
  it.each([
    [
      'another encoding',
      iconv.encode(CLEAN_TEXT, 'windows-1252'),
      /line 2 is not utf-8.*--encoding/,
    ],
    ['UTF-16 without a mark', iconv.encode('Id,Name\n1,a\n', 'utf-16le'), /--encoding/],
    ['day and month', 'Id,Day\n1,01/02/2027\n', /"01\/02\/2027" in line 2, field 2.*--date-order/],
    ['two date orders', 'Id,Day\n1,13/01/2027\n2,01/13/2027\n3,01/02/2027\n', /--date-order/],
    ['thousands or a fraction', 'Id;Qty\n1;1.234\n', /"1.234" in line 2.*--decimal-separator/],
    ['two decimal separators', 'Id;Qty\n1;1.5\n2;2,5\n', /line 2.*line 3.*--decimal-separator/],
    ['two delimiters', 'a,b;c\nd,e;f\n', /"," and ";".*--delimiter/],
    ['a row of units', 'Id,Mass,Length\n,kg,m\n1,5,6\n', /line 1 and line 2.*--header-row/],
    ['one wide line in a list', 'Name\nBolt\nNut;M8\nPin\n', /line 1 and line 3.*--header-row/],
    ['no header', '1,Bolt\n2,Nut\n', /no line holds column names.*--header-row/],
    ['an unquoted delimiter', `${CLEAN_TEXT}3,Smith, John,5\n`, /line 4 has 4 fields/],
    ['a shift into an empty last field', `${CLEAN_TEXT}3,Smith, John,\n`, /line 4 has 4 fields/],
    ['an open quote', `${CLEAN_TEXT}3,"Smi`, /quote opened in line 4/],
    ['a cut-off last line', `${CLEAN_TEXT}3,Smi`, /ends in the middle of line 4/],
    ['no content', '', /it is empty/],
  ])('names the cause for %s', async (_description, content, message) => {
    await expect(openCsv(content)).rejects.toMatchObject({
      code: 'source_unavailable',
      message: expect.stringMatching(message),
    });
  });

  it.each([
    [{ dateOrder: 'dmy' }, '01/02/2027', '2027-02-01'],
    [{ dateOrder: 'mdy' }, '01/02/2027', '2027-01-02'],
    [{ dateOrder: 'ymd' }, '27/02/01', '2027-02-01'],
    [{ decimalSeparator: ',' }, '1.234', '1234'],
    [{ decimalSeparator: '.' }, '1.234', '1.234'],
  ])('is settled by %j', async (options, text, expectedValue) => {
    const items = await openCsv(`Id;Value\n1;${text}\n`, options);
    expect(await items.readValues()).toEqual([['1', expectedValue]]);
  });

  it('takes the spelling that another column proves', async () => {
    const items = await openCsv('Id;From;To;Qty;Price\n1;01/02/2027;13/02/2027;1.234;2,5\n');
    expect(await items.readValues()).toEqual([['1', '2027-02-01', '2027-02-13', '1234', '2.5']]);
  });

  it('rejects an unknown --encoding', async () => {
    await expect(openCsv(CLEAN_TEXT, { encoding: 'klingon' })).rejects.toThrow(
      /--encoding klingon/,
    );
  });
});

describe('column types', () => {
  it.each([
    ['31.01.2027', '2027-01-31'],
    ['1.2.2027', '2027-02-01'],
    ['1/31/27', '2027-01-31'],
    ['2027/01/31', '2027-01-31'],
    ['31 Jan 2027', '2027-01-31'],
    ['01-Feb-27', '2027-02-01'],
    ['January 31, 2027', '2027-01-31'],
    ['2027年1月31日', '2027-01-31'],
    ['1/31/2027 12:05 AM', '2027-01-31T00:05:00'],
    ['2027-01-31T14:30:00+09:00', '2027-01-31T14:30:00+09:00'],
  ])('reads the date %s', async (text, expectedValue) => {
    const items = await openCsv(`Id;Value\n1;${text}\n2;\n`);
    expect((await items.readRow('1')).values.Value).toBe(expectedValue);
  });

  it.each([
    ['Value', ['02', '10']],
    ['Value', ['004210', '4210']],
    ['Value', ['12e3456', '12e3']],
    ['Value', ['NA', 'EU']],
    ['Value', ['1.2.10', '1.2.11']],
    ['Value', ['+4930123456', '+4930123457']],
    ['Value', ['101', 'A1']],
    ['Zip', ['10001', '94105']],
  ])('keeps %s with %j as text', async (name, texts) => {
    const items = await openCsv(`Id,${name}\n1,${texts[0]}\n2,${texts[1]}\n`);
    expect(items.dataTypes[1]).toBe('string');
    expect((await items.readValues()).map(([, value]) => value)).toEqual(texts);
  });

  it('serves a marker in a column of numbers as it is', async () => {
    const items = await openCsv('Id,Qty\n1,5\n2,n/a\n');
    expect(items.dataTypes[1]).toBe('decimal');
    expect((await items.readRow('2')).values.Qty).toBe('n/a');
  });

  it('reads text that an export wrapped in a formula', async () => {
    const items = await openCsv('Id,Part\n1,="0042"\n');
    expect(await items.readValues()).toEqual([['1', '0042']]);
  });
});
