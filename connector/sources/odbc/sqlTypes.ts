/** ODBC's SQL type codes. Those below -150 are SQL Server's. */
export const SqlType = {
  char: 1,
  numeric: 2,
  decimal: 3,
  integer: 4,
  smallint: 5,
  float: 6,
  real: 7,
  double: 8,
  varchar: 12,
  date: 91,
  timestamp: 93,
  longVarchar: -1,
  binary: -2,
  varbinary: -3,
  longVarbinary: -4,
  bigint: -5,
  tinyint: -6,
  bit: -7,
  wideChar: -8,
  wideVarchar: -9,
  wideLongVarchar: -10,
  guid: -11,
  userDefined: -151,
  timestampOffset: -155,
} as const;

export const BINARY_TYPES: number[] = [
  SqlType.binary,
  SqlType.varbinary,
  SqlType.longVarbinary,
  SqlType.userDefined,
];
