import type { ErrorCode } from './errors';
import { RecordEvaluator } from './expression/RecordEvaluator';
import type { Control, FormDefinition } from './form';
import { getControlFields } from './formFields';
import type { FieldValue, FieldValues } from './record';
import { compareValues } from './values/compareValues';
import { getCoordinates } from './values/location';
import { isEmptyValue, normalizeValue, type ValueProblem } from './values/normalizeValue';
import { parseNumberText } from './values/number';

export type ValidationProblem =
  | ValueProblem
  | 'required'
  | 'below_min'
  | 'above_max'
  | 'not_an_option'
  | 'not_a_location'
  | 'formula_out_of_range';

export interface ValidationIssue {
  control: Control;
  field: string;
  problem: ValidationProblem;
}

const PROBLEM_DETAILS: Record<ValidationProblem, [ErrorCode, string]> = {
  required: ['value_required', 'must not be empty'],
  too_long: ['value_too_long', 'exceeds its maxLength'],
  below_min: ['value_out_of_range', 'is less than its min'],
  above_max: ['value_out_of_range', 'is greater than its max'],
  formula_out_of_range: ['value_out_of_range', 'is outside ±1e15'],
  not_text: ['value_invalid', 'must be text without NUL characters or unpaired surrogates'],
  not_a_number: ['value_invalid', 'must be a decimal string or an exact JSON number'],
  not_an_integer: ['value_invalid', 'must be an integer'],
  too_many_decimals: ['value_invalid', 'has more decimal places than its scale'],
  not_a_date: ['value_invalid', 'must be a date in the form YYYY-MM-DD'],
  not_a_datetime: ['value_invalid', 'must be ISO 8601, with an offset only if the column has one'],
  not_a_boolean: ['value_invalid', 'must be true or false'],
  not_an_option: ['value_invalid', 'must be one of its options'],
  not_a_location: ['value_invalid', 'must be a latitude and a longitude in degrees'],
};

/** The API error for a problem with `field`. The message never holds the value. */
export function describeProblem(
  field: string,
  problem: ValidationProblem,
): { code: ErrorCode; message: string; field: string } {
  const [code, requirement] = PROBLEM_DETAILS[problem];
  return { code, message: `field "${field}" ${requirement}`, field };
}

function compareWithBound(value: string, bound: string | number, control: Control): number {
  return compareValues(value, parseNumberText(String(bound)) ?? String(bound), control.dataType);
}

function isOption(value: string, control: Control): boolean {
  const { options, dataType } = control;
  if (!options || control.lookup || control.type === 'text') return true;
  if (dataType !== 'int' && dataType !== 'decimal') return options.includes(value);
  return options.some((option) => compareWithBound(value, option, control) === 0);
}

/** Checks one non-empty value against the type, length, options and range of `control`. */
export function findValueProblem(
  control: Control,
  input: FieldValue | number,
): ValidationProblem | undefined {
  const normalized = normalizeValue(input, control);
  if ('problem' in normalized) return normalized.problem;
  const { value } = normalized;
  if (typeof value !== 'string') return undefined;
  if (!isOption(value, control)) return 'not_an_option';
  const { min, max } = control;
  if (min !== undefined && compareWithBound(value, min, control) < 0) return 'below_min';
  if (max !== undefined && compareWithBound(value, max, control) > 0) return 'above_max';
  return undefined;
}

function findFieldProblem(
  evaluator: RecordEvaluator,
  control: Control,
  field: string,
): ValidationProblem | undefined {
  if (control.type === 'formula' && evaluator.getFormulaResult(control).kind === 'out_of_range') {
    return 'formula_out_of_range';
  }
  const value = evaluator.getFieldValue(field);
  if (isEmptyValue(value)) {
    // A checkbox without a value is shown unticked, which is an answer.
    const isEnteredByUser = !['formula', 'checkbox'].includes(control.type) && !control.readOnly;
    return isEnteredByUser && evaluator.isRequired(control) ? 'required' : undefined;
  }
  // An untouched value is never written, so one that predates a rule does not block the save.
  if (!Object.hasOwn(evaluator.changedValues, field)) return undefined;
  if (control.type !== 'location') return findValueProblem(control, value);
  const fields = getControlFields(control);
  const values = Object.fromEntries(fields.map((name) => [name, evaluator.getFieldValue(name)]));
  return getCoordinates(control, values) ? undefined : 'not_a_location';
}

/** Every rule that the record breaks, in the order of the form's controls. */
export function validateRecord(evaluator: RecordEvaluator): ValidationIssue[] {
  return evaluator.form.controls
    .filter((control) => control.type !== 'label' && evaluator.isValidated(control))
    .flatMap((control) =>
      getControlFields(control).flatMap((field) => {
        const problem = findFieldProblem(evaluator, control, field);
        return problem ? [{ control, field, problem }] : [];
      }),
    );
}

/**
 * The rules that a change breaks. `storedValues` is null for an insert. An update is not refused
 * for a field that it leaves alone and that already broke the rule.
 */
export function validateChange(
  form: FormDefinition,
  storedValues: FieldValues | null,
  changedValues: FieldValues,
): ValidationIssue[] {
  const issues = validateRecord(
    new RecordEvaluator({ form, storedValues: storedValues ?? {}, changedValues }),
  );
  if (storedValues === null || issues.length === 0) return issues;
  const earlierIssues = validateRecord(new RecordEvaluator({ form, storedValues }));
  return issues.filter(
    ({ field }) =>
      Object.hasOwn(changedValues, field) || !earlierIssues.some((issue) => issue.field === field),
  );
}
