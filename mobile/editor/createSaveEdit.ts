import { findControlByField } from '@rowpad/protocol/findControlByField';
import type { Control, FormDefinition } from '@rowpad/protocol/form';
import { getWritableFields } from '@rowpad/protocol/formFields';
import type { FieldValue, FieldValues } from '@rowpad/protocol/record';

import type { RecordEdit } from '@/models/RecordEdit';

import type { ChildList, EvaluatedRecord } from './EditEvaluator';
import { findFormulaInputs } from './formulaInputs';
import { isEmptyEdit } from './recordEdits';

interface SaveOptions {
  forms: readonly FormDefinition[];
  /** The edit replaces a refused change, whose stored formulas may describe other input. */
  isRepair: boolean;
}

/** The control that shows `field`, or else the lookup that fills it. */
function findSourceControl(form: FormDefinition, field: string): Control | undefined {
  return (
    findControlByField(form, field) ??
    form.controls.find(({ lookup }) => Object.hasOwn(lookup?.copyFields ?? {}, field))
  );
}

function getEnteredValues({ form, evaluator }: EvaluatedRecord): FieldValues {
  return Object.fromEntries(
    Object.entries(evaluator.changedValues).filter(([field]) => {
      const control = findSourceControl(form, field);
      return !control || (control.type !== 'formula' && evaluator.isVisible(control));
    }),
  );
}

/** The values of the stored formulas that are outdated, visible and can be calculated. */
export function getFormulaValues(
  { form, evaluator }: Pick<EvaluatedRecord, 'form' | 'evaluator'>,
  isOutdated: (formula: Control) => boolean,
): FieldValues {
  const values: FieldValues = {};
  for (const control of form.controls) {
    if (control.type !== 'formula' || control.field === undefined) continue;
    const result = evaluator.getFormulaResult(control);
    if (result.kind === 'unavailable' || !evaluator.isVisible(control)) continue;
    if (isOutdated(control)) {
      values[control.field] = result.kind === 'number' ? result.storedValue : null;
    }
  }
  return values;
}

function createChildEdits(
  parent: EvaluatedRecord,
  { subForm, rows }: ChildList,
  options: SaveOptions,
): RecordEdit[] {
  const deletions = (parent.edit.children[subForm.id] ?? []).filter((edit) => edit.isDeleted);
  const edits = rows
    .filter((row) => !isEmptyEdit(row.edit))
    .map((row) => createSaveEdit(row, options))
    .filter((edit) => !isEmptyEdit(edit));
  return [...deletions, ...edits];
}

/** The canonical changes to send for `record`: writable, visible, and different from its base. */
export function createSaveEdit(record: EvaluatedRecord, options: SaveOptions): RecordEdit {
  const { form, edit, childLists } = record;
  const writableFields = new Set(getWritableFields(form, options.forms));
  const isChange = ([field, value]: [string, FieldValue]) =>
    writableFields.has(field) && (!edit.base || value !== (edit.base.values[field] ?? null));

  const enteredValues = Object.entries(getEnteredValues(record)).filter(isChange);
  const children = childLists
    .map((list) => [list.subForm.id, createChildEdits(record, list, options)] as const)
    .filter(([, edits]) => edits.length > 0);
  const formulaValues = getFormulaValues(record, (formula) => {
    const { fields, subFormIds } = findFormulaInputs(form, formula);
    return (
      !edit.base ||
      (options.isRepair && subFormIds.size > 0) ||
      enteredValues.some(([field]) => fields.has(field)) ||
      children.some(([subFormId]) => subFormIds.has(subFormId))
    );
  });

  const values = Object.fromEntries([
    ...enteredValues,
    ...Object.entries(formulaValues).filter(isChange),
  ]);
  const lookupTexts = Object.entries(edit.lookupTexts).filter(([field]) => values[field]);
  return {
    ...edit,
    values,
    lookupTexts: Object.fromEntries(lookupTexts),
    children: Object.fromEntries(children),
  };
}
