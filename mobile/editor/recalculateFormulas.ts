import { RecordEvaluator } from '@rowpad/protocol/expression/RecordEvaluator';
import type { Control, FormDefinition } from '@rowpad/protocol/form';
import { findForm, getWritableFields } from '@rowpad/protocol/formFields';
import type { FieldValue } from '@rowpad/protocol/record';

import type { ChangeSummary, Conflict } from '@/models/ChangeSummary';
import type { LocalRecord } from '@/models/LocalRecord';
import { filterFields } from '@/sync/collections';
import type { ConnectionSession, RecordDetail } from '@/sync/types';

import { getFormulaValues } from './createSaveEdit';
import { findFormulaInputs } from './formulaInputs';
import { createEmptyEdit } from './recordEdits';

function createEvaluator(
  form: FormDefinition,
  forms: readonly FormDefinition[],
  record: LocalRecord,
  rowsBySubFormId: RecordDetail['children'] = {},
): RecordEvaluator {
  const children = form.subForms.map(({ id, formId }) => {
    const childForm = findForm(forms, formId);
    const rows =
      childForm && rowsBySubFormId[id]?.map((it) => createEvaluator(childForm, forms, it));
    return [id, rows ?? null] as const;
  });
  const storedValues = record.values;
  return new RecordEvaluator({ form, storedValues, children: Object.fromEntries(children) });
}

/** A column may store `7.50` as `7.5`. */
function isSameNumber(left: FieldValue, right: FieldValue): boolean {
  return left === null || right === null ? left === right : Number(left) === Number(right);
}

/** Reads a record again, and saves those of its outdated formulas whose result has changed. */
async function recalculateFormulas(
  session: ConnectionSession,
  { formId, key }: Pick<LocalRecord, 'formId' | 'key'>,
  isOutdated: (formula: Control, form: FormDefinition) => boolean,
): Promise<void> {
  const forms = session.forms.store.getState().data ?? [];
  const form = findForm(forms, formId);
  const hasOutdatedFormula = form?.controls.some(
    (control) => control.type === 'formula' && control.field && isOutdated(control, form),
  );
  if (!form || !hasOutdatedFormula) return;

  const query = session.createRecordQuery(formId, key);
  await query.refresh();
  const { data, errorCode } = query.store.getState();
  // A result over cached rows could replace one that counts the office's rows.
  if (errorCode || !data?.record) return;

  const { record, children } = data;
  const evaluator = createEvaluator(form, forms, record, children);
  const writableFields = getWritableFields(form, forms);
  const values = filterFields(
    getFormulaValues({ form, evaluator }, (formula) => isOutdated(formula, form)),
    (field, value) =>
      writableFields.includes(field) && !isSameNumber(value, record.values[field] ?? null),
  );
  if (Object.keys(values).length === 0) return;
  await session.saveRecord({ ...createEmptyEdit(formId, record.key, record), values });
}

/** For results that a change writes, once "Keep mine" or a correction has combined it with another. */
export function recalculateOwnFormulas(
  session: ConnectionSession,
  change: Pick<Conflict, 'formId' | 'key' | 'changedFields'>,
): Promise<void> {
  return recalculateFormulas(session, change, ({ field = '' }) =>
    change.changedFields.includes(field),
  );
}

/**
 * For a Save with children, of which a part was discarded or met a conflict: its totals counted
 * other rows than the database will hold. `change` is its summary from before the user's decision.
 */
export async function recalculateTotals(
  session: ConnectionSession,
  change: ChangeSummary,
): Promise<void> {
  const remainder = session.queue.getState().changes.find(({ id }) => id === change.id);
  if (change.childCount === 0 || !remainder || remainder.state === 'conflict') return;
  await recalculateFormulas(
    session,
    remainder,
    (formula, form) => findFormulaInputs(form, formula).subFormIds.size > 0,
  );
}
