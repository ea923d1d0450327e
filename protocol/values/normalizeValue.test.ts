import { expect, it } from 'vitest';

import { normalizeValue } from './normalizeValue';

it.each([
  ['004210', { dataType: 'string' }, '004210'],
  ['12e3456', { dataType: 'string' }, '12e3456'],
  ['👷👷', { dataType: 'string', maxLength: 2 }, '👷👷'],
  [42, { dataType: 'int' }, '42'],
  ['3.0', { dataType: 'int' }, '3'],
  [2.5, { dataType: 'decimal' }, '2.5'],
  ['2.500', { dataType: 'decimal', scale: 2 }, '2.50'],
  ['', { dataType: 'decimal' }, null],
  ['2028-02-29', { dataType: 'date' }, '2028-02-29'],
  ['2027-03-14 02:30', { dataType: 'datetime', hasOffset: false }, '2027-03-14T02:30:00'],
  ['2027-03-14T02:30:00.123456Z', { dataType: 'datetime' }, '2027-03-14T02:30:00.123456Z'],
  [false, { dataType: 'bool' }, false],
])('normalizes %j under %j to %j', (input, rules, value) => {
  expect(normalizeValue(input, rules)).toEqual({ value });
});

it.each([
  ['abc', { dataType: 'string', maxLength: 2 }, 'too_long'],
  ['a\0b', { dataType: 'string' }, 'not_text'],
  ['\ud83d', { dataType: 'string' }, 'not_text'],
  [2 ** 53, { dataType: 'int' }, 'not_a_number'],
  [0.1 + 0.2, { dataType: 'decimal' }, 'not_a_number'],
  ['1.5', { dataType: 'int' }, 'not_an_integer'],
  ['1.005', { dataType: 'decimal', scale: 2 }, 'too_many_decimals'],
  ['2027-02-29', { dataType: 'date' }, 'not_a_date'],
  ['2027-03-14T02:30:00Z', { dataType: 'datetime', hasOffset: false }, 'not_a_datetime'],
  ['2027-03-14T02:30:00', { dataType: 'datetime', hasOffset: true }, 'not_a_datetime'],
  ['yes', { dataType: 'bool' }, 'not_a_boolean'],
])('refuses %j under %j as %s', (input, rules, problem) => {
  expect(normalizeValue(input, rules)).toEqual({ problem });
});
