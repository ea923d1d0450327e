import { describe, expect, it } from 'vitest';

import { createForm } from './testing/createForm';
import { validateChange } from './validation';

function findProblems(controls, changedValues, storedValues = null) {
  const issues = validateChange(createForm(controls), storedValues, changedValues);
  return issues.map(({ field, problem }) => `${field}: ${problem}`);
}

const photoControls = [
  { field: 'Result' },
  { field: 'Photo', type: 'image', dataType: 'blob', requiredWhen: '[Result] = "Fail"' },
];

describe('an insert', () => {
  it.each([
    [{ required: true }, ' ', 'required'],
    [{ maxLength: 3 }, 'four', 'too_long'],
    [{ dataType: 'decimal' }, '4.2.1', 'not_a_number'],
    [{ dataType: 'decimal', min: 0 }, '-0.1', 'below_min'],
    [{ dataType: 'int', max: '9007199254740992' }, '9007199254740993', 'above_max'],
    [{ dataType: 'date', min: '2020-01-01' }, '2019-12-31', 'below_min'],
    [{ dataType: 'datetime', max: '2027-01-01' }, '2027-01-02T00:00:00', 'above_max'],
    [{ type: 'radio', options: ['Pass'] }, 'Fail', 'not_an_option'],
    [{ type: 'location' }, 'London', 'not_a_location'],
    [{ type: 'formula', expression: '1e16' }, null, 'formula_out_of_range'],
  ])('under %j refuses %j as %s', (rules, value, problem) => {
    expect(findProblems([{ field: 'a', ...rules }], { a: value })).toEqual([`a: ${problem}`]);
  });

  it.each([
    [{ dataType: 'int', min: 1, max: 1 }, '1'],
    [{ dataType: 'bool', required: true }, false],
    [{ dataType: 'decimal', type: 'combo', options: ['1.5'] }, '1.50'],
    [{ dataType: 'datetime', max: '2027-01-01' }, '2027-01-01T23:00:00'],
    [{ required: true, readOnly: true }, null],
    [{ required: true, visibleWhen: 'FALSE' }, null],
    [{ dataType: 'int', max: 5, visibleWhen: 'FALSE' }, '6'],
  ])('under %j accepts %j', (rules, value) => {
    expect(findProblems([{ field: 'a', ...rules }], { a: value })).toEqual([]);
  });

  it('accepts a required checkbox that was left unticked', () => {
    const checkbox = { field: 'a', type: 'checkbox', dataType: 'bool', requiredWhen: 'TRUE' };
    expect(findProblems([checkbox], {})).toEqual([]);
  });

  it('needs a conditionally required value when the condition holds', () => {
    expect(findProblems(photoControls, { Result: 'Fail' })).toEqual(['Photo: required']);
  });
});

describe('an update', () => {
  const controls = [{ field: 'Name', required: true, maxLength: 3 }, { field: 'Notes' }];

  it.each([null, 'too long'])('ignores the untouched stored value %j', (Name) => {
    expect(findProblems(controls, { Notes: 'checked' }, { Name })).toEqual([]);
  });

  it('cannot clear a required field', () => {
    expect(findProblems(controls, { Name: null }, { Name: 'Ann' })).toEqual(['Name: required']);
  });

  it('needs an untouched field that the change makes required', () => {
    const problems = findProblems(
      photoControls,
      { Result: 'Fail' },
      { Result: 'Pass', Photo: null },
    );
    expect(problems).toEqual(['Photo: required']);
  });
});
