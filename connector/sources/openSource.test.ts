import { describe, expect, it } from 'vitest';

import { describeSource, isFileSource, openSource } from './openSource';

describe('describeSource', () => {
  it.each([
    ['postgres://ann:secret@db:5432/shop?sslmode=require', 'postgres://db:5432/shop'],
    ['postgres://ann:se/c@r#t@db/shop', 'postgres://db/shop'],
    ['postgres://db/shop?user=ann&password=sec@ret', 'postgres://db/shop'],
    ['odbc:DSN=Shop;UID=ann;PWD={se;Server=cret}', 'odbc:DSN=Shop'],
    ['Driver=SQLite3;Password=secret', 'Driver=SQLite3;Password=…'],
    ['C:\\Data\\shop.accdb', 'C:\\Data\\shop.accdb'],
  ])('describes %s as %s', (sourceText, expected) => {
    expect(describeSource(sourceText)).toBe(expected);
  });
});

describe('isFileSource', () => {
  it.each([
    ['C://Data/shop.db', true],
    ['shop.xlsx', true],
    ['mariadb://db/shop', false],
    ['ODBC:DSN=Shop', false],
  ])('answers for %s with %s', (sourceText, expected) => {
    expect(isFileSource(sourceText)).toBe(expected);
  });
});

describe('openSource', () => {
  it.each([
    ['oracle://ann:secret@127.0.0.1/shop', 'Unsupported scheme oracle://'],
    ['postgres://ann:secret/x@127.0.0.1/shop', 'percent-encode'],
    ['mysql://ann:12/secret@127.0.0.1/shop', 'percent-encode'],
    ['DSN=Shop;PWD=secret', 'must start with odbc:'],
    ['stock.xls', 'save it as .xlsx'],
  ])('refuses %s with its cause', async (sourceText, cause) => {
    const error = await openSource(sourceText).catch((reason) => reason);
    expect(error.message).toContain(cause);
    expect(error.message).not.toContain('secret');
  });
});
