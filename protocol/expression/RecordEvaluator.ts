import type { Control, FormDefinition } from '../form';
import { getControlFields } from '../formFields';
import { getOrCreate } from '../getOrCreate';
import type { FieldValue, FieldValues } from '../record';
import { isEmptyValue } from '../values/normalizeValue';
import { getFormIndex, type FormIndex } from './FormIndex';
import { createFormulaResult, type FormulaResult } from './formulaResult';
import {
  applyAggregate,
  applyArithmetic,
  applyComparison,
  applyLogical,
  convertToBoolean,
  createBooleanValue,
  createNumberValue,
  EMPTY,
  UNAVAILABLE,
  type Value,
} from './operations';
import { findReferences, type Expression, type ExpressionOfKind } from './syntaxTree';

export interface RecordState {
  form: FormDefinition;
  /** The row before any edit; empty for a new record. */
  storedValues: FieldValues;
  /** Edited fields, canonical where they parse. */
  changedValues?: FieldValues;
  /** Every child by sub form id. An absent or null list makes its aggregates `unavailable`. */
  children?: Record<string, readonly RecordEvaluator[] | null>;
}

function getOwnValue(values: FieldValues, field: string): FieldValue | undefined {
  return Object.hasOwn(values, field) ? values[field] : undefined;
}

function convertFieldValue(fieldValue: FieldValue, control: Control | undefined): Value {
  if (fieldValue === null || isEmptyValue(fieldValue)) return EMPTY;
  if (typeof fieldValue === 'boolean') return createBooleanValue(fieldValue);
  const dataType = control?.dataType;
  if (dataType === 'int' || dataType === 'decimal') return createNumberValue(fieldValue);
  const isTemporal = dataType === 'date' || dataType === 'datetime';
  return { kind: 'text', text: fieldValue, isTemporal };
}

/**
 * Evaluates the formulas and conditions of one immutable record state, each at most once. Keep the
 * evaluator of an unchanged child, and a parent's aggregate reuses its result.
 */
export class RecordEvaluator {
  readonly form: FormDefinition;
  readonly changedValues: FieldValues;
  private readonly state: RecordState;
  private readonly index: FormIndex;
  private readonly valuesByExpression = new Map<Expression, Value>();

  constructor(state: RecordState) {
    this.state = state;
    this.form = state.form;
    this.changedValues = state.changedValues ?? {};
    this.index = getFormIndex(state.form);
  }

  /** The value after a save. An edit of a hidden control is ignored: its stored value is kept. */
  getFieldValue(field: string): FieldValue {
    const changedValue = getOwnValue(this.changedValues, field);
    const control = this.index.findControl(field);
    if (changedValue !== undefined && (!control || this.isVisible(control))) return changedValue;
    return getOwnValue(this.state.storedValues, field) ?? null;
  }

  getFormulaResult(control: Control): FormulaResult {
    return createFormulaResult(control, this.evaluateSource(control.expression));
  }

  /** False only if the control or its page is known to be hidden. */
  isVisible(control: Control): boolean {
    return this.evaluateVisibility(control) !== false;
  }

  /** False also when visibility depends on child rows that are not known. */
  isValidated(control: Control): boolean {
    return this.evaluateVisibility(control) === true;
  }

  /** A page's `requiredWhen` applies to every control on it. */
  isRequired(control: Control): boolean {
    const page = this.index.findPage(control.pageIndex);
    const conditions = [control.requiredWhen, page?.requiredWhen];
    return (
      control.required || conditions.some((source) => convertToBoolean(this.evaluateSource(source)))
    );
  }

  private evaluateVisibility(control: Control): boolean | undefined {
    const page = this.index.findPage(control.pageIndex);
    const evaluateCondition = (source: string | undefined) =>
      source === undefined ? createBooleanValue(true) : this.evaluateSource(source);
    const pageVisibility = evaluateCondition(page?.visibleWhen);
    return convertToBoolean(
      applyLogical('AND', pageVisibility, evaluateCondition(control.visibleWhen)),
    );
  }

  private evaluateSource(source: string | undefined): Value {
    if (source === undefined) return EMPTY;
    const expression = this.index.getExpression(source);
    return this.getCachedValue(expression, () => this.evaluateExpression(expression));
  }

  private getCachedValue(expression: Expression, computeValue: () => Value): Value {
    return getOrCreate(this.valuesByExpression, expression, computeValue);
  }

  /** `child` is the current row while an aggregate's operand is evaluated. */
  private evaluateExpression(expression: Expression, child?: RecordEvaluator): Value {
    const evaluate = (operand: Expression) => this.evaluateExpression(operand, child);
    switch (expression.kind) {
      case 'number':
        return createNumberValue(expression.value);
      case 'text':
        return convertFieldValue(expression.value, undefined);
      case 'boolean':
        return createBooleanValue(expression.value);
      case 'reference': {
        const childReference = child && this.index.findChildReference(expression.name);
        return childReference
          ? child.evaluateName(childReference.name)
          : this.evaluateName(expression.name);
      }
      case 'negation':
        return applyArithmetic('-', createNumberValue('0'), evaluate(expression.operand));
      case 'not':
        return applyComparison('=', evaluate(expression.operand), createBooleanValue(false));
      case 'aggregate':
        return this.evaluateAggregate(expression);
      case 'arithmetic':
        return applyArithmetic(
          expression.operator,
          evaluate(expression.left),
          evaluate(expression.right),
        );
      case 'comparison':
        return applyComparison(
          expression.operator,
          evaluate(expression.left),
          evaluate(expression.right),
        );
      case 'logical':
        return applyLogical(
          expression.operator,
          evaluate(expression.left),
          evaluate(expression.right),
        );
    }
  }

  private evaluateName(name: string): Value {
    const control = this.index.findControl(name);
    if (control?.type === 'formula') return this.evaluateSource(control.expression);
    const fields = control ? getControlFields(control) : [];
    const field = fields.includes(name) ? name : (fields[0] ?? name);
    return convertFieldValue(this.getFieldValue(field), control);
  }

  private evaluateAggregate({ aggregateFunction, operand }: ExpressionOfKind<'aggregate'>): Value {
    const [subForm] = this.index.findSubForms(operand);
    const children = subForm && this.state.children?.[subForm.id];
    if (!children) return UNAVAILABLE;
    // A child outlives this evaluator, so it may cache only what does not depend on the parent.
    const dependsOnChildOnly = findReferences(operand).every(({ name }) =>
      this.index.findChildReference(name),
    );
    const values = children.map((child) => {
      const computeValue = () => this.evaluateExpression(operand, child);
      return dependsOnChildOnly ? child.getCachedValue(operand, computeValue) : computeValue();
    });
    return applyAggregate(aggregateFunction, values);
  }
}
