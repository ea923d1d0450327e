import { getFormIndex } from '@rowpad/protocol/expression/FormIndex';
import { findControlByField } from '@rowpad/protocol/findControlByField';
import type { Control, FormDefinition } from '@rowpad/protocol/form';

import type { EvaluatedRecord } from '@/editor/EditEvaluator';
import { findFormulaInputs } from '@/editor/formulaInputs';
import { isNumberInput } from '@/editor/inputValues';
import { createRecordSnapshot } from '@/editor/recordSnapshot';
import type { Formatter } from '@/format/createFormatter';
import { formatFormulaResult } from '@/format/formatFormulaResult';
import { getFieldLabel } from '@/format/getFieldLabel';
import { getTitleFields } from '@/models/recordTitle';

import { omitListColumn } from '../recordNames';

/** Whether `formula` multiplies exactly the two `fields`, as a quantity and a price. */
function isProductOf(
  form: FormDefinition,
  formula: Control | undefined,
  fields: string[],
): boolean {
  if (!formula?.expression) return false;
  const expression = getFormIndex(form).getExpression(formula.expression);
  if (expression.kind !== 'arithmetic' || expression.operator !== '*') return false;
  const inputFields = findFormulaInputs(form, formula).fields;
  return (
    [expression.left, expression.right].every(({ kind }) => kind === 'reference') &&
    fields.length === 2 &&
    fields.every((field) => inputFields.has(field))
  );
}

/** A row's list columns as a title and a detail line, with its last formula as the amount. */
export function summarizeRow(row: EvaluatedRecord, linkField: string, formatter: Formatter) {
  const { form, evaluator } = row;
  const record = createRecordSnapshot(row);
  const formula = form.controls
    .filter((control) => control.type === 'formula' && evaluator.isVisible(control))
    .at(-1);
  const listedForm = omitListColumn(omitListColumn(form, linkField), formula?.field);
  const formatField = (field: string) => formatter.formatField(form, record, field);
  // A bare number or Yes says nothing without its label.
  const formatLabelledField = (field: string) =>
    isNumberInput(findControlByField(form, field)) || typeof record.values[field] === 'boolean'
      ? `${getFieldLabel(form, field)} ${formatField(field)}`
      : formatField(field);

  const titleFields = getTitleFields(listedForm, record);
  const detailFields = listedForm.listColumns.filter(
    (field) => !titleFields.includes(field) && formatField(field) !== '',
  );
  return {
    title: titleFields.map(formatLabelledField).join(' ') || (form.recordName ?? form.name),
    detail: isProductOf(form, formula, detailFields)
      ? detailFields.map(formatField).join(' × ')
      : detailFields.map(formatLabelledField).join(' · '),
    amount:
      formula && formatFormulaResult(evaluator.getFormulaResult(formula), formatter.separators),
  };
}
