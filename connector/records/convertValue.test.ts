import { expect, it } from 'vitest';

import { convertToColumnValue, convertToControlValue } from './convertValue';

it.each([
  ['0', 'bool', false],
  ['-1', 'bool', true],
  ['TRUE', 'bool', true],
  ['maybe', 'bool', 'maybe'],
  [true, 'int', '1'],
  [false, 'string', 'false'],
  ['2027-03-14T02:30:00', 'date', '2027-03-14'],
  ['2027-03-14 02:30', 'datetime', '2027-03-14T02:30:00'],
  ['2027-03-14', 'datetime', '2027-03-14T00:00:00'],
  ['next week', 'date', 'next week'],
  [null, 'bool', null],
])('shows the stored %j in a %s control as %j', (value, dataType, expectedValue) => {
  expect(convertToControlValue(value, { dataType })).toBe(expectedValue);
});

it.each([
  ['ja', true],
  ['Nein ', false],
])("reads the stored %j by a checkbox's options as %j", (value, expectedValue) => {
  expect(convertToControlValue(value, { dataType: 'bool', options: ['Ja', 'Nein'] })).toBe(
    expectedValue,
  );
});

it.each([
  [true, { dataType: 'int' }, '1'],
  ['0', { dataType: 'bool' }, false],
  ['2027-03-14', { dataType: 'datetime' }, '2027-03-14T00:00:00'],
  ['2027-03-14', { dataType: 'datetime', hasOffset: true }, '2027-03-14T00:00:00Z'],
  ['2027-03-14T00:00:00', { dataType: 'date' }, '2027-03-14'],
  ['2027-03-14T02:30:00', { dataType: 'date' }, '2027-03-14T02:30:00'],
])('writes %j to a column %j as %j', (value, column, expectedValue) => {
  expect(convertToColumnValue(value, column)).toBe(expectedValue);
});
