import { instantCodec } from '../postgres/postgresColumnTypes';
import {
  booleanCodec,
  createDecimalCodec,
  createIntegerCodec,
  decodeDatetime,
  decodeNumber,
  floatCodec,
  hexCodec,
  MAX_HEX_BYTES,
  padToScale,
  textCodec,
  zonelessCodec,
} from '../sql/codecs';
import type { ParameterType } from '../sql/SqlConnection';
import type { ColumnCodec, ColumnType, StoredValue } from '../sql/SqlDialect';
import { BINARY_TYPES, SqlType } from './sqlTypes';

/** A row of SQLColumns. */
export interface OdbcType extends ParameterType {
  name: string;
}

export type OdbcColumnType = ColumnType & { parameterType: ParameterType };

const BIT_COUNT_BY_TYPE: Record<number, number> = {
  // Signed in some engines and unsigned in others, which then refuse the rest themselves.
  [SqlType.tinyint]: 16,
  [SqlType.smallint]: 16,
  [SqlType.integer]: 32,
  [SqlType.bigint]: 64,
};
const SIZED_TEXT_TYPES: number[] = [
  SqlType.char,
  SqlType.varchar,
  SqlType.wideChar,
  SqlType.wideVarchar,
];
/** SQL Server's limit for a parameter that is not a long type. */
const MAX_SHORT_TEXT_LENGTH = 4_000;

/** The length of a timestamp with seconds. SQL Server's smalldatetime reports one without. */
const TIMESTAMP_SIZE = 19;

/** SQL Server writes a space before the offset. */
const offsetTimestampCodec: ColumnCodec = {
  decode: (storedValue) =>
    decodeDatetime(instantCodec.decode(String(storedValue).replace(/ (?=[+-])/, ''))),
  encode: (text) =>
    text
      .replace('T', ' ')
      .replace(/Z$/, '+00:00')
      .replace(/[+-]\d\d:\d\d$/, ' $&'),
};

/** SQL Server spells the double 0.1 with 17 digits. */
const shortestFloatCodec: ColumnCodec = {
  ...floatCodec,
  decode: (storedValue) =>
    decodeNumber(Number.isFinite(Number(storedValue)) ? Number(storedValue) : storedValue),
};

/** A size of 0 binds each value with its own length. */
const bindAs = (code: number): ParameterType => ({ code, size: 0, scale: 0 });

function getTextType({ code, size, name }: OdbcType): OdbcColumnType {
  const isShort = size > 0 && size <= MAX_SHORT_TEXT_LENGTH;
  const hasLength = SIZED_TEXT_TYPES.includes(code) && isShort && /char|^text$/i.test(name);
  const isLong = code === SqlType.longVarchar || code === SqlType.wideLongVarchar || !isShort;
  return {
    dataType: 'string',
    maxLength: hasLength ? size : undefined,
    codec: textCodec,
    parameterType: bindAs(isLong ? SqlType.wideLongVarchar : SqlType.wideVarchar),
  };
}

/** Some drivers omit trailing zeros. */
function getDecimalType(precision: number, scale: number): ColumnType {
  const decode = (storedValue: StoredValue) => padToScale(decodeNumber(storedValue), scale);
  return { dataType: 'decimal', scale, codec: { ...createDecimalCodec(precision, scale), decode } };
}

function getFixedType({ code, size, scale, name }: OdbcType): ColumnType | undefined {
  if (/^bool|^tinyint\(1\)/i.test(name) || (code === SqlType.bit && size <= 1)) {
    return { dataType: 'bool', codec: booleanCodec };
  }
  const [, precision, declaredScale] = /^(?:decimal|numeric)\((\d+), ?(\d+)\)/i.exec(name) ?? [];
  if (precision) return getDecimalType(Number(precision), Number(declaredScale));
  if (name === 'unconstrained') return { dataType: 'decimal', codec: floatCodec };
  const bitCount = BIT_COUNT_BY_TYPE[code];
  if (bitCount)
    return { dataType: 'int', codec: createIntegerCodec(bitCount, /unsigned/i.test(name)) };
  switch (code) {
    case SqlType.numeric:
    case SqlType.decimal:
      return getDecimalType(size, scale);
    case SqlType.float:
    case SqlType.real:
    case SqlType.double:
      return { dataType: 'decimal', codec: shortestFloatCodec };
    case SqlType.date:
      return { dataType: 'date', codec: zonelessCodec };
    case SqlType.timestamp:
      return { dataType: 'datetime', hasOffset: false, codec: zonelessCodec };
    case SqlType.timestampOffset:
      return { dataType: 'datetime', hasOffset: true, codec: offsetTimestampCodec };
    default:
      return undefined;
  }
}

export function getOdbcColumnType(
  type: OdbcType,
  isKey: boolean,
  nativeType?: ColumnType,
): OdbcColumnType {
  if (nativeType) return { ...nativeType, parameterType: bindAs(SqlType.wideVarchar) };
  if (BINARY_TYPES.includes(type.code)) {
    const isShort =
      /binary|timestamp/i.test(type.name) && type.size > 0 && type.size <= MAX_HEX_BYTES;
    const isHex = isKey || isShort || type.code === SqlType.userDefined;
    const parameterType = bindAs(isHex ? SqlType.varbinary : SqlType.longVarbinary);
    return { dataType: isHex ? 'string' : 'blob', codec: hexCodec, parameterType };
  }
  const fixedType = getFixedType(type);
  if (!fixedType) return getTextType(type);
  const size = type.code === SqlType.timestamp ? Math.max(type.size, TIMESTAMP_SIZE) : type.size;
  return { ...fixedType, parameterType: { ...type, size } };
}
