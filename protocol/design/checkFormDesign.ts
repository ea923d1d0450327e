import { findControlByField } from '../findControlByField';
import type { Control, FormDefinition } from '../form';
import { getControlFields } from '../formFields';
import { checkControl } from './checkControl';
import { findExpressionError } from './checkExpression';
import type { DesignIssue } from './DesignIssue';
import { findCircularReference } from './findCircularReference';

const EXPRESSION_PROPERTIES = ['expression', 'visibleWhen', 'requiredWhen'] as const;

function createControlIssue(form: FormDefinition, control: Control, issue: DesignIssue) {
  return {
    path: `controls[${form.controls.indexOf(control)}].${issue.path}`,
    message: `control "${control.id}": ${issue.message}`,
  };
}

function checkExpressions(form: FormDefinition, forms: readonly FormDefinition[]): DesignIssue[] {
  const issues = form.controls.flatMap((control) =>
    EXPRESSION_PROPERTIES.flatMap((path) => {
      const source = control[path];
      const expectedType = path === 'expression' ? 'number' : 'condition';
      const error = source && findExpressionError(source, expectedType, form, forms);
      return error ? [createControlIssue(form, control, { path, message: error.message })] : [];
    }),
  );
  const cycle = issues.length === 0 ? findCircularReference(form) : undefined;
  if (!cycle) return issues;
  const { owner, property, error } = cycle;
  return [createControlIssue(form, owner, { path: property, message: error.message })];
}

/** Ids, pages and edited columns each belong to one control. */
function checkUniqueness(form: FormDefinition): DesignIssue[] {
  const ownersByClaim = new Map<string, Control>();
  return form.controls.flatMap((control) => {
    const editedFields = control.type === 'label' ? [] : getControlFields(control);
    const claims = [
      { path: 'id', value: control.id },
      ...editedFields.map((value) => ({ path: 'field', value })),
      ...(control.type === 'page' ? [{ path: 'pageIndex', value: control.pageIndex }] : []),
    ];
    return claims.flatMap(({ path, value }) => {
      const claim = `${path} ${JSON.stringify(value)}`;
      const owner = ownersByClaim.get(claim);
      ownersByClaim.set(claim, owner ?? control);
      const message = `${claim} is already used by control "${owner?.id}"`;
      return owner ? [createControlIssue(form, control, { path, message })] : [];
    });
  });
}

function checkScanTarget(form: FormDefinition, { action, field }: Control): DesignIssue[] {
  if (action !== 'scan' || field === undefined || findControlByField(form, field)) return [];
  return [{ path: 'field', message: `no control shows field "${field}"` }];
}

function checkSubForms(form: FormDefinition, forms: readonly FormDefinition[]): DesignIssue[] {
  return form.subForms.flatMap(({ id, formId }, subFormIndex) => {
    const path = `subForms[${subFormIndex}]`;
    if (form.subForms.findIndex((other) => other.id === id) !== subFormIndex) {
      return [{ path: `${path}.id`, message: `sub form id "${id}" is used twice` }];
    }
    if (formId === form.id) {
      return [{ path: `${path}.formId`, message: 'a form cannot be its own sub form' }];
    }
    if (forms.some((other) => other.id === formId)) return [];
    return [{ path: `${path}.formId`, message: `no form has id "${formId}"` }];
  });
}

/** Everything wrong with `form` that needs no database schema. `forms` holds its sub forms. */
export function checkFormDesign(
  form: FormDefinition,
  forms: readonly FormDefinition[],
): DesignIssue[] {
  const controlIssues = form.controls.flatMap((control) =>
    [...checkControl(control), ...checkScanTarget(form, control)].map((issue) =>
      createControlIssue(form, control, issue),
    ),
  );
  const keyIssues =
    form.keyFields && !form.keyFields.includes(form.keyField)
      ? [{ path: 'keyFields', message: `keyFields must include keyField "${form.keyField}"` }]
      : [];
  return [
    ...keyIssues,
    ...checkUniqueness(form),
    ...controlIssues,
    ...checkSubForms(form, forms),
    ...checkExpressions(form, forms),
  ];
}
