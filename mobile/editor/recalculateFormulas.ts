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

type FormulaFilter = (formula: Control, form: FormDefinition) => boolean;

const isTotal: FormulaFilter = (formula, form) =>
  findFormulaInputs(form, formula).subFormIds.size > 0;

function createFieldFilter(fields: string[]): FormulaFilter {
  return ({ field = '' }) => fields.includes(field);
}

function hasStoredFormula(session: ConnectionSession, formId: string, filter: FormulaFilter) {
  const form = findForm(session.forms.store.getState().data ?? [], formId);
  return (form?.controls ?? []).some(
    (control) => form && control.type === 'formula' && control.field && filter(control, form),
  );
}

/** Reads a record again, and saves those of its outdated formulas whose result has changed. */
async function recalculateFormulas(
  session: ConnectionSession,
  { formId, key }: Pick<LocalRecord, 'formId' | 'key'>,
  isOutdated: FormulaFilter,
): Promise<void> {
  const forms = session.forms.store.getState().data ?? [];
  const form = findForm(forms, formId);
  if (!form || !hasStoredFormula(session, formId, isOutdated)) return;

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
  return recalculateFormulas(session, change, createFieldFilter(change.changedFields));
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
  await recalculateFormulas(session, remainder, isTotal);
}

/**
 * Whether settling a refused or conflicting `change` has to wait for the connector, because a stored
 * formula must then be recalculated from its rows. `keptConflict` is set for "Keep mine".
 */
export function isRecalculationBlocked(
  session: ConnectionSession,
  change: ChangeSummary,
  keptConflict?: Conflict,
): boolean {
  const { pauseReason } = session.queue.getState();
  if (pauseReason !== 'offline' && pauseReason !== 'needs_pairing') return false;
  const isAnswered = change.isEditable || change.state === 'conflict';
  if (isAnswered && change.childCount > 0 && hasStoredFormula(session, change.formId, isTotal)) {
    return true;
  }
  if (!keptConflict) return false;
  const { formId, changedFields } = keptConflict;
  return hasStoredFormula(session, formId, createFieldFilter(changedFields));
}
