import { describe } from 'vitest';

import { createFileFixture } from '../files/testing/testFiles';
import { describeSourceContract } from '../testing/describeSourceContract';
import { buildWorkbook, createStyledCell, STYLES } from './testing/buildWorkbook';

const UNIX_EPOCH_SERIAL = 25_569;

function convertToSerial(isoText) {
  return Date.parse(isoText) / 86_400_000 + UNIX_EPOCH_SERIAL;
}

function convertToCell(value, type) {
  if (value === null) return null;
  if (type === 'int') return Number(value);
  if (type === 'decimal') return createStyledCell(Number(value), STYLES.money);
  if (type === 'date') return createStyledCell(convertToSerial(value), STYLES.date);
  if (type === 'datetime') return createStyledCell(convertToSerial(`${value}Z`), STYLES.datetime);
  return value;
}

function convertToSheet({ name, columns, rows }) {
  const cells = rows.map((row) =>
    row.map((value, index) => convertToCell(value, columns[index].type)),
  );
  return { name, rows: [columns.map((column) => column.name), ...cells] };
}

describe('xlsx source contract', () => {
  describeSourceContract({
    capabilities: ['multipleTables', 'bigIntegers', 'unicodeNames'],
    createFixture: (tables) =>
      createFileFixture('book.xlsx', buildWorkbook(tables.map(convertToSheet))),
  });
});
