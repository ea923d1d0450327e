import type { Control, DataType } from '../form';
import { isImageControl } from '../formFields';
import { findValueProblem } from '../validation';
import { compareValues } from '../values/compareValues';
import { normalizeValue } from '../values/normalizeValue';
import { isCanonicalDate } from '../values/temporal';
import type { DesignIssue } from './DesignIssue';

const REQUIRED_PROPERTIES: Partial<Record<Control['type'], (keyof Control)[]>> = {
  text: ['field'],
  checkbox: ['field'],
  radio: ['field', 'options'],
  combo: ['field'],
  image: ['field'],
  signature: ['field'],
  formula: ['expression'],
  button: ['action'],
};

const DATA_TYPES_BY_DEFAULT_SOURCE: Record<'today' | 'now' | 'user', DataType[]> = {
  today: ['date'],
  now: ['datetime', 'date'],
  user: ['string'],
};

function checkProperties(control: Control): DesignIssue[] {
  const issues = (REQUIRED_PROPERTIES[control.type] ?? [])
    .filter((property) => control[property] === undefined)
    .map((property) => ({ path: property, message: `a ${control.type} needs ${property}` }));
  if (control.type === 'combo' && !control.options && !control.lookup) {
    issues.push({ path: 'options', message: 'a combo needs options or lookup' });
  }
  const hasCoordinateFields = control.latitudeField && control.longitudeField;
  if (control.type === 'location' && !control.field && !hasCoordinateFields) {
    const message = 'a location needs field, or latitudeField and longitudeField';
    issues.push({ path: 'field', message });
  }
  return issues;
}

function checkOptions(control: Control): DesignIssue[] {
  // A checkbox's options are the texts that its column stores, not values of the control.
  if (control.type === 'checkbox') return [];
  return (control.options ?? []).flatMap((option, optionIndex) => {
    if ('value' in normalizeValue(option, control)) return [];
    const message = `option "${option}" is not a valid ${control.dataType} for this control`;
    return [{ path: `options[${optionIndex}]`, message }];
  });
}

/** A datetime control also takes a date as a bound. */
function parseBound(control: Control, bound: string | number): string | undefined {
  if (control.dataType === 'datetime' && isCanonicalDate(String(bound))) return String(bound);
  const normalized = normalizeValue(bound, { dataType: control.dataType });
  return 'value' in normalized && typeof normalized.value === 'string'
    ? normalized.value
    : undefined;
}

function checkRange(control: Control): DesignIssue[] {
  const { dataType } = control;
  const issues: DesignIssue[] = [];
  const [min, max] = (['min', 'max'] as const).map((path) => {
    const bound = control[path];
    if (bound === undefined) return undefined;
    if (!['int', 'decimal', 'date', 'datetime'].includes(dataType)) {
      issues.push({
        path,
        message: `${path} needs a number or date dataType, received ${dataType}`,
      });
      return undefined;
    }
    const value = parseBound(control, bound);
    if (!value) issues.push({ path, message: `${path} "${bound}" is not a valid ${dataType}` });
    return value;
  });
  if (min && max && compareValues(min, max, dataType) > 0) {
    issues.push({ path: 'min', message: `min ${min} is greater than max ${max}` });
  }
  return issues;
}

function findDefaultValueError(control: Control): string | undefined {
  const { defaultValue, dataType } = control;
  if (defaultValue === undefined) return undefined;
  if (!control.field || isImageControl(control) || ['location', 'formula'].includes(control.type)) {
    return `a ${control.type} takes no defaultValue`;
  }
  if (typeof defaultValue === 'object') {
    const dataTypes = DATA_TYPES_BY_DEFAULT_SOURCE[defaultValue.from];
    if (dataTypes.includes(dataType)) return undefined;
    return `"${defaultValue.from}" needs dataType ${dataTypes.join(' or ')}, received ${dataType}`;
  }
  const problem = findValueProblem(control, defaultValue);
  return problem && `defaultValue ${JSON.stringify(defaultValue)} is refused: ${problem}`;
}

/** Checks one control apart from its expressions. Paths are relative to the control. */
export function checkControl(control: Control): DesignIssue[] {
  const ruleIssues = [...checkOptions(control), ...checkRange(control)];
  // The default is checked against the options and the range, so those must be valid first.
  const defaultValueError = ruleIssues.length === 0 ? findDefaultValueError(control) : undefined;
  const defaultIssues = defaultValueError
    ? [{ path: 'defaultValue', message: defaultValueError }]
    : [];
  return [...checkProperties(control), ...ruleIssues, ...defaultIssues];
}
