import { ExpressionError } from '../expression/ExpressionError';
import { getFormIndex } from '../expression/FormIndex';
import { getOperands, type Expression, type ExpressionOfKind } from '../expression/syntaxTree';
import type { FormDefinition } from '../form';
import { findForm, getControlFields, getReadableFields } from '../formFields';

export type ExpressionType = 'number' | 'condition';

interface CheckContext {
  form: FormDefinition;
  forms: readonly FormDefinition[];
  isInAggregate: boolean;
}

const NUMBER_KINDS: Expression['kind'][] = ['number', 'negation', 'arithmetic', 'aggregate'];
const CONDITION_KINDS: Expression['kind'][] = ['boolean', 'not', 'comparison', 'logical'];

function isKnownName(name: string, form: FormDefinition, forms: readonly FormDefinition[]) {
  const control = getFormIndex(form).findControl(name);
  if (control) return control.type === 'formula' || getControlFields(control).length > 0;
  return getReadableFields(form, forms).includes(name);
}

function assertReference(
  { name, position }: ExpressionOfKind<'reference'>,
  { form, forms, isInAggregate }: CheckContext,
): void {
  const childReference = getFormIndex(form).findChildReference(name);
  if (childReference && !isInAggregate) {
    throw new ExpressionError(`[${name}] is valid only inside SUM, AVG or COUNT`, position);
  }
  const owner = childReference ? findForm(forms, childReference.subForm.formId) : form;
  if (!owner || !isKnownName(childReference?.name ?? name, owner, forms)) {
    throw new ExpressionError(`[${name}] names no field or formula of the form`, position);
  }
}

function assertAggregate(expression: ExpressionOfKind<'aggregate'>, context: CheckContext): void {
  const { aggregateFunction, operand, position } = expression;
  if (context.isInAggregate) throw new ExpressionError('aggregates cannot be nested', position);
  assertExpression(operand, undefined, { ...context, isInAggregate: true });
  const subFormCount = getFormIndex(context.form).findSubForms(operand).length;
  if (subFormCount !== 1) {
    const reason = `${aggregateFunction} needs fields of exactly one sub form, received ${subFormCount}`;
    throw new ExpressionError(reason, position);
  }
}

function getOperandType({ kind }: Expression): ExpressionType | undefined {
  if (kind === 'comparison') return undefined;
  return NUMBER_KINDS.includes(kind) ? 'number' : 'condition';
}

function assertExpression(
  expression: Expression,
  expectedType: ExpressionType | undefined,
  context: CheckContext,
): void {
  if (expression.kind === 'reference') return assertReference(expression, context);
  const acceptedKinds = expectedType === 'number' ? NUMBER_KINDS : CONDITION_KINDS;
  if (expectedType && !acceptedKinds.includes(expression.kind)) {
    throw new ExpressionError(`expected a ${expectedType}`, expression.position);
  }
  if (expression.kind === 'aggregate') return assertAggregate(expression, context);
  for (const operand of getOperands(expression)) {
    assertExpression(operand, getOperandType(expression), context);
  }
}

/** The first error of syntax, name or type in `source`, with its position. */
export function findExpressionError(
  source: string,
  expectedType: ExpressionType,
  form: FormDefinition,
  forms: readonly FormDefinition[],
): ExpressionError | undefined {
  try {
    const expression = getFormIndex(form).getExpression(source);
    assertExpression(expression, expectedType, { form, forms, isInAggregate: false });
    return undefined;
  } catch (error) {
    if (error instanceof ExpressionError) return error;
    throw error;
  }
}
