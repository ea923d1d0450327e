import { describe, expect, it } from 'vitest';

import { Catalog } from '../sql/Catalog';
import { createColumn } from '../sql/introspection';
import { compileRowSelect } from '../sql/readStatements';
import { compileLockingUpdate, compileWrite } from '../sql/writeStatements';
import { classifyOdbcError } from './classifyOdbcError';
import { getOdbcColumnType } from './odbcColumnTypes';
import { createOdbcDialect } from './openOdbcSource';
import { SqlType } from './sqlTypes';

// Neither engine runs in the tests. These check the SQL and conversions that are sent to them.

const SQL_SERVER = 'Microsoft SQL Server';
const ACCESS = 'ACCESS';
const KEY_QUERY = { key: ['1'], limit: 1 };

const getType = (name: string, code: number, size = 10, scale = 0) =>
  getOdbcColumnType({ name, code, size, scale }, false);

function resolveSelection(dbmsName: string, quote: string) {
  const columns = ['id', 'qty'].map((name) =>
    createColumn({ name }, getType('int', SqlType.integer)),
  );
  const table = { name: 't', localName: 't', columns, primaryKey: ['id'], foreignKeys: [] };
  const catalog = new Catalog(createOdbcDialect('', dbmsName, quote), [table]);
  return catalog.resolveSelection({ table: 't', keyColumns: ['id'], columns: [], lookups: [] });
}

const getSql = ({ statement }) => statement.sql.replace(/ +/g, ' ');

describe('SQL Server', () => {
  const selection = resolveSelection(SQL_SERVER, '"');

  it('limits with TOP and locks with a table hint', () => {
    expect(
      getSql(compileRowSelect(selection, KEY_QUERY, { blobMode: 'digest', isLocking: true })),
    ).toBe(
      'select top 1 "t"."id", "t"."qty" from "t" with (updlock, holdlock) where (("t"."id" = ?)) order by "t"."id" asc',
    );
  });

  it('reads an identity in the batch of its insert', () => {
    expect(getSql(compileWrite(selection, 'insert', []))).toBe(
      'insert into "t" default values; select scope_identity()',
    );
  });

  it('converts a datetimeoffset in both directions', () => {
    const { codec } = getType('datetimeoffset', SqlType.timestampOffset);
    expect(codec.decode('2027-03-14 02:30:00.2500000 -08:00')).toBe('2027-03-14T02:30:00.25-08:00');
    expect(codec.encode('2027-03-14T02:30:00Z')).toBe('2027-03-14 02:30:00 +00:00');
  });

  it('binds a smalldatetime with room for the seconds of a stamp', () => {
    expect(getType('smalldatetime', SqlType.timestamp, 16).parameterType.size).toBe(19);
  });

  it('shortens the digits of a float', () => {
    expect(getType('float', SqlType.float).codec.decode('0.10000000000000001')).toBe('0.1');
  });

  it('restores the leading zero of a decimal', () => {
    expect(getType('money', SqlType.decimal, 19, 4).codec.decode('-.5000')).toBe('-0.5000');
  });
});

describe('Access', () => {
  it('locks by assigning a column to itself', () => {
    expect(getSql(compileLockingUpdate(resolveSelection(ACCESS, '`'), KEY_QUERY))).toBe(
      'update `t` set `qty` = `qty` where ((`t`.`id` = ?))',
    );
  });

  it('reads an OLE Object as a blob', () => {
    expect(getType('LONGBINARY', SqlType.longVarbinary, 1073741823).dataType).toBe('blob');
  });
});

describe('classifyOdbcError', () => {
  it.each([
    [
      SQL_SERVER,
      515,
      "Cannot insert the value NULL into column 'qty', table 't'",
      { code: 'value_required', column: 'qty' },
    ],
    [
      SQL_SERVER,
      2627,
      "Violation of UNIQUE KEY constraint 'uq'. The duplicate key value is (secret).",
      { code: 'duplicate_value', constraint: 'uq' },
    ],
    [
      SQL_SERVER,
      547,
      'The DELETE statement conflicted with the REFERENCE constraint "fk".',
      { code: 'missing_reference' },
    ],
    [
      SQL_SERVER,
      547,
      'The UPDATE statement conflicted with the CHECK constraint "ck".',
      { code: 'value_invalid' },
    ],
    [
      SQL_SERVER,
      2628,
      "String or binary data would be truncated in table 'db.dbo.t', column 'name'. Truncated value: 'secret'.",
      { code: 'value_too_long', column: 'name' },
    ],
    [
      ACCESS,
      -1605,
      'インデックス、主キー、またはリレーションシップで値が重複しています。',
      { code: 'duplicate_value' },
    ],
    [SQL_SERVER, 1222, 'Lock request time out period exceeded.', { code: 'source_unavailable' }],
    [
      ACCESS,
      0,
      "You must enter a value in the 't.qty' field.",
      { code: 'value_required', column: 'qty' },
    ],
    [ACCESS, 0, 'Could not update; currently locked.', { code: 'source_unavailable' }],
  ])('classifies %s error %i: %s', (dbmsName, nativeCode, message, expected) => {
    const failure = classifyOdbcError(
      { message: `[Microsoft]${message}`, sqlState: 'HY000', nativeCode },
      dbmsName,
    );
    expect(failure).toMatchObject(expected);
    expect(failure.detail).not.toContain('secret');
  });
});
