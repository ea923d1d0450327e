import { expect, it } from 'vitest';

import { getDefaultValues, getDuplicateValues } from './initialValues';
import { createForm } from './testing/createForm';

const context = { now: new Date(2027, 0, 10, 23, 30, 5), user: 'Dana Reyes' };

function getDefaultValue(rules) {
  return getDefaultValues(createForm([{ field: 'a', ...rules }]), context).a;
}

it.each([
  [{ dataType: 'int', defaultValue: 1 }, '1'],
  [{ dataType: 'bool', defaultValue: false }, false],
  [{ defaultValue: 'today' }, 'today'],
  [{ dataType: 'date', defaultValue: { from: 'today' } }, '2027-01-10'],
  [{ dataType: 'datetime', defaultValue: { from: 'now' } }, '2027-01-10T23:30:05'],
  [{ defaultValue: { from: 'user' } }, 'Dana Reyes'],
])('the default of %j is %j', (rules, expected) => {
  expect(getDefaultValue(rules)).toBe(expected);
});

it('gives a column with an offset the current instant', () => {
  const value = getDefaultValue({
    dataType: 'datetime',
    hasOffset: true,
    defaultValue: { from: 'now' },
  });
  expect([value.length, new Date(value)]).toEqual([25, context.now]);
});

it('duplicates a record without its key, images, location and stamps', () => {
  const form = createForm(
    [
      { field: 'id' },
      { field: 'name' },
      { field: 'photo', type: 'image' },
      { field: 'signature', type: 'signature' },
      { field: 'location', type: 'location' },
      { field: 'editor' },
    ],
    { updatedByField: 'editor' },
  );
  const values = {
    id: '1',
    name: 'Pump',
    photo: 'a',
    signature: 'b',
    location: '1,2',
    editor: 'Mei',
  };
  expect(getDuplicateValues(form, [form], values)).toEqual({ name: 'Pump' });
});
