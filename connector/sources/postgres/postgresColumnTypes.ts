import { sql } from 'kysely';

import {
  booleanCodec,
  createDecimalCodec,
  createEnumCodec,
  createIntegerCodec,
  decodeText,
  floatCodec,
  hexCodec,
  textCodec,
} from '../sql/codecs';
import type { ColumnCodec, ColumnType } from '../sql/SqlDialect';

/** A type modifier includes the length of the varlena header. */
const MODIFIER_OFFSET = 4;
const WHOLE_HOUR_OFFSET_PATTERN = /[+-]\d\d$/;
const UUID_PATTERN = /^\{?(?:[\da-f]{4}-?){8}\}?$/i;

/** With DateStyle ISO, only the separator differs from the canonical form. */
const timestampCodec: ColumnCodec = {
  ...textCodec,
  decode: (storedValue) => decodeText(storedValue).replace(' ', 'T'),
};

/** An offset of whole hours has no minutes: +02. */
export const instantCodec: ColumnCodec = {
  ...textCodec,
  decode(storedValue) {
    const text = decodeText(storedValue).replace(' ', 'T');
    if (text.endsWith('+00')) return `${text.slice(0, -'+00'.length)}Z`;
    return WHOLE_HOUR_OFFSET_PATTERN.test(text) ? `${text}:00` : text;
  },
};

/** CHAR(n) pads its values with spaces that no comparison sees. */
const paddedTextCodec: ColumnCodec = {
  ...textCodec,
  decode: (storedValue) => decodeText(storedValue).replace(/(?<! ) +$/, ''),
};

const uuidCodec: ColumnCodec = {
  decode: decodeText,
  encode: (text) => (UUID_PATTERN.test(text) ? text : undefined),
};

/** The text of `money` follows lc_monetary. */
const moneyCodec: ColumnCodec = {
  ...floatCodec,
  wrapColumn: (reference) => sql`${reference}::numeric`,
  wrapParameter: (parameter) => sql`${parameter}::numeric::money`,
};

export const MONEY_TYPE: ColumnType = { dataType: 'decimal', scale: 2, codec: moneyCodec };

const FIXED_TYPES: Record<string, ColumnType> = {
  int2: { dataType: 'int', codec: createIntegerCodec(16), typeFamily: 'number' },
  int4: { dataType: 'int', codec: createIntegerCodec(32), typeFamily: 'number' },
  int8: { dataType: 'int', codec: createIntegerCodec(64), typeFamily: 'number' },
  float4: { dataType: 'decimal', codec: floatCodec, typeFamily: 'number' },
  float8: { dataType: 'decimal', codec: floatCodec, typeFamily: 'number' },
  money: MONEY_TYPE,
  bool: { dataType: 'bool', codec: booleanCodec },
  date: { dataType: 'date', codec: textCodec },
  timestamp: { dataType: 'datetime', hasOffset: false, codec: timestampCodec },
  timestamptz: { dataType: 'datetime', hasOffset: true, codec: instantCodec },
  uuid: { dataType: 'string', codec: uuidCodec },
};

function getNumericType(modifier: number): ColumnType {
  if (modifier < 0) return { dataType: 'decimal', codec: floatCodec, typeFamily: 'number' };
  // The low 11 bits are the scale, which may be negative.
  const scale = Number(BigInt.asIntN(11, BigInt(modifier)));
  const codec = createDecimalCodec(modifier >> 16, scale);
  return { dataType: 'decimal', scale: Math.max(scale, 0), codec, typeFamily: 'number' };
}

/** A type that is not listed, such as json or an array, is read and written as its own text. */
export function getPostgresColumnType(
  {
    typeName,
    typeModifier,
    enumLabels,
  }: Record<'typeName' | 'typeModifier' | 'enumLabels', string>,
  isKey: boolean,
): ColumnType {
  const modifier = Number(typeModifier) - MODIFIER_OFFSET;
  if (enumLabels) {
    const options = JSON.parse(enumLabels) as string[];
    return { dataType: 'string', options, codec: createEnumCodec(options), typeFamily: typeName };
  }
  if (typeName === 'numeric') return getNumericType(modifier);
  if (typeName === 'bytea') {
    return { dataType: isKey ? 'string' : 'blob', codec: hexCodec, typeFamily: typeName };
  }
  if (['text', 'varchar', 'bpchar'].includes(typeName)) {
    const codec = typeName === 'bpchar' ? paddedTextCodec : textCodec;
    const maxLength = modifier > 0 ? modifier : undefined;
    return { dataType: 'string', maxLength, codec, typeFamily: 'text' };
  }
  return {
    typeFamily: typeName,
    ...(FIXED_TYPES[typeName] ?? { dataType: 'string', codec: textCodec }),
  };
}
