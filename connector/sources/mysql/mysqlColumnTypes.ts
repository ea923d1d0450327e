import { parseNumberText } from '@rowpad/protocol/values/number';
import { parseDatetime } from '@rowpad/protocol/values/temporal';
import { sql } from 'kysely';

import {
  booleanCodec,
  createDecimalCodec,
  createEnumCodec,
  createIntegerCodec,
  decodeDatetime,
  decodeNumber,
  decodeText,
  floatCodec,
  hexCodec,
  MAX_HEX_BYTES,
  textCodec,
  zonelessCodec,
} from '../sql/codecs';
import type { ColumnCodec, ColumnType } from '../sql/SqlDialect';

const BIT_COUNT_BY_TYPE: Record<string, number> = {
  tinyint: 8,
  smallint: 16,
  mediumint: 24,
  int: 32,
  bigint: 64,
  year: 16,
};
const GEOMETRY_TYPE_PATTERN = /geom|point|linestring|polygon/;
const MAX_TIMESTAMP_SECONDS = 2 ** 31 - 1;

/** The server compares a number with a text parameter as doubles. */
function castParameters(codec: ColumnCodec, typeName: string): ColumnCodec {
  return {
    ...codec,
    wrapParameter: (parameter) => sql`cast(${parameter} as ${sql.raw(typeName)})`,
  };
}

/** The driver widens a FLOAT to a double; this finds the shortest text of the same FLOAT. */
const singlePrecisionCodec: ColumnCodec = {
  decode(storedValue) {
    const number = Number(storedValue);
    let digitCount = 1;
    while (digitCount < 9 && Math.fround(Number(number.toPrecision(digitCount))) !== number) {
      digitCount += 1;
    }
    return decodeNumber(Number(number.toPrecision(digitCount)));
  },
  encode(text) {
    const number = Math.fround(Number(parseNumberText(text)));
    return Number.isFinite(number) ? number : undefined;
  },
};

/** A TIMESTAMP is an instant, exchanged as Unix time so that the session's zone does not matter. */
const instantCodec: ColumnCodec = {
  wrapColumn: (reference) => sql`nullif(unix_timestamp(${reference}), 0)`,
  wrapParameter: (parameter) => sql`from_unixtime(cast(${parameter} as decimal(20, 6)))`,
  decode(storedValue) {
    const [seconds, fraction = '0'] = decodeText(storedValue).split('.');
    const wholeSeconds = new Date(Number(seconds) * 1000).toISOString().slice(0, 19);
    return decodeDatetime(`${wholeSeconds}.${fraction}Z`);
  },
  encode(text) {
    if (!parseDatetime(text)?.offset) return undefined;
    const seconds = Math.floor(Date.parse(text) / 1000);
    const isInRange = seconds > 0 && seconds <= MAX_TIMESTAMP_SECONDS;
    return isInRange ? `${seconds}${/\.\d+/.exec(text)?.[0] ?? ''}` : undefined;
  },
};

const geometryCodec: ColumnCodec = {
  ...textCodec,
  wrapColumn: (reference) => sql`st_astext(${reference})`,
  wrapParameter: (parameter) => sql`st_geomfromtext(${parameter})`,
};

function getEnumType(columnType: string): ColumnType {
  const options = [...columnType.matchAll(/'((?:[^']|'')*)'/g)].map(([, text = '']) =>
    text.replaceAll("''", "'").replaceAll('\\\\', '\\'),
  );
  // An enum sorts by ordinal, and compares by ordinal only with a number.
  const encodeKey = (text: string) => options.indexOf(text) + 1 || undefined;
  return { dataType: 'string', options, codec: { ...createEnumCodec(options), encodeKey } };
}

/** Read as a number, because BIT arrives as bytes and ZEROFILL pads its text. */
function castToUnsigned(codec: ColumnCodec): ColumnCodec {
  return {
    ...castParameters(codec, 'unsigned'),
    wrapColumn: (reference) => sql`cast(${reference} as unsigned)`,
  };
}

function getIntegerType(bitCount: number, isUnsigned: boolean): ColumnType {
  const codec = createIntegerCodec(bitCount, isUnsigned);
  return {
    dataType: 'int',
    codec: isUnsigned ? castToUnsigned(codec) : castParameters(codec, 'signed'),
  };
}

/** `columnType` is the full definition, such as `decimal(10,2) unsigned`. */
export function getMysqlColumnType(columnType: string, isKey: boolean): ColumnType {
  const [, typeName = '', sizeText, scaleText] =
    /^(\w+)(?:\((\d+)(?:,(\d+))?\))?/.exec(columnType) ?? [];
  const size = Number(sizeText);
  const scale = scaleText === undefined ? undefined : Number(scaleText);
  const bitCount = BIT_COUNT_BY_TYPE[typeName];
  if (/^(?:tinyint|bit)\(1\)/.test(columnType) && !isKey) {
    return {
      dataType: 'bool',
      codec: typeName === 'bit' ? castToUnsigned(booleanCodec) : booleanCodec,
    };
  }
  if (bitCount) return getIntegerType(bitCount, columnType.includes('unsigned'));
  if (GEOMETRY_TYPE_PATTERN.test(typeName)) return { dataType: 'string', codec: geometryCodec };
  if (/blob|binary/.test(typeName)) {
    return { dataType: isKey || size <= MAX_HEX_BYTES ? 'string' : 'blob', codec: hexCodec };
  }
  switch (typeName) {
    case 'bit':
      return getIntegerType(size, true);
    case 'decimal': {
      const codec = createDecimalCodec(size, scale ?? 0);
      return {
        dataType: 'decimal',
        scale,
        codec: castParameters(codec, `decimal(65, ${scale ?? 0})`),
      };
    }
    case 'float':
      return { dataType: 'decimal', scale, codec: singlePrecisionCodec };
    case 'double':
      return { dataType: 'decimal', scale, codec: floatCodec };
    case 'date':
      return { dataType: 'date', codec: zonelessCodec };
    case 'datetime':
      return { dataType: 'datetime', hasOffset: false, codec: zonelessCodec };
    case 'timestamp':
      return { dataType: 'datetime', hasOffset: true, codec: instantCodec };
    case 'enum':
      return getEnumType(columnType);
    default: {
      const maxLength = typeName.endsWith('char') && size > 0 ? size : undefined;
      return { dataType: 'string', maxLength, codec: textCodec };
    }
  }
}
