import { RecordEvaluator } from '@rowpad/protocol/expression/RecordEvaluator';
import type { FormDefinition, SubForm } from '@rowpad/protocol/form';
import { findForm } from '@rowpad/protocol/formFields';
import { getOrCreate } from '@rowpad/protocol/getOrCreate';
import type { NumberSeparators } from '@rowpad/protocol/values/number';

import type { LocalRecord } from '@/models/LocalRecord';
import type { RecordEdit } from '@/models/RecordEdit';

import { parseInputs } from './inputValues';
import { createEmptyEdit } from './recordEdits';

export interface ChildList {
  subForm: SubForm;
  form: FormDefinition;
  /** Stored rows in their order, then added ones. Deleted rows are absent. */
  rows: EvaluatedRecord[];
  /** False while the stored rows are not known; `rows` then holds edited rows only. */
  isComplete: boolean;
}

/** A record with its edit applied, as the editor shows it. */
export interface EvaluatedRecord {
  form: FormDefinition;
  edit: RecordEdit;
  evaluator: RecordEvaluator;
  childLists: ChildList[];
}

/** Whether the rows of every sub form below `record` are known, at any depth. */
export function hasAllRows({ childLists }: EvaluatedRecord): boolean {
  return childLists.every(({ isComplete, rows }) => isComplete && rows.every(hasAllRows));
}

export interface EvaluationContext {
  forms: readonly FormDefinition[];
  separators: NumberSeparators;
  /** The rows of `subFormId` under `parent`, or null if they are not known. */
  getStoredRows(parent: RecordEdit, subFormId: string): LocalRecord[] | null;
  /** The key under which an edited row is stored now; a temporary key may have been replaced. */
  resolveKey(formId: string, key: string): string;
}

/**
 * Evaluates edits against one fixed context. Results are cached by object identity, so a change
 * evaluates only the record that it touches and that record's ancestors.
 */
export class EditEvaluator {
  readonly context: EvaluationContext;
  private readonly recordsByEdit = new WeakMap<RecordEdit, EvaluatedRecord>();
  private readonly listsByChildEdits = new WeakMap<RecordEdit['children'], ChildList[]>();
  private readonly emptyEditsByRow = new WeakMap<LocalRecord, RecordEdit>();

  constructor(context: EvaluationContext) {
    this.context = context;
  }

  evaluateEdit(form: FormDefinition, edit: RecordEdit): EvaluatedRecord {
    return getOrCreate(this.recordsByEdit, edit, () => {
      const childLists = getOrCreate(this.listsByChildEdits, edit.children, () =>
        form.subForms.flatMap((subForm) => this.createChildList(edit, subForm) ?? []),
      );
      const evaluator = new RecordEvaluator({
        form,
        storedValues: edit.base?.values ?? {},
        changedValues: parseInputs(form, edit.values, this.context.separators),
        children: Object.fromEntries(
          childLists.map(({ subForm, rows, isComplete }) => [
            subForm.id,
            isComplete ? rows.map((row) => row.evaluator) : null,
          ]),
        ),
      });
      return { form, edit, evaluator, childLists };
    });
  }

  private createChildList(parent: RecordEdit, subForm: SubForm): ChildList | undefined {
    const { forms, getStoredRows, resolveKey } = this.context;
    const form = findForm(forms, subForm.formId);
    if (!form) return undefined;
    const storedRows = parent.base ? getStoredRows(parent, subForm.id) : [];
    const editsByKey = new Map<string, RecordEdit>();
    for (const row of storedRows ?? []) {
      const createEdit = () => createEmptyEdit(form.id, row.key, row);
      const edit = getOrCreate(this.emptyEditsByRow, row, createEdit);
      editsByKey.set(resolveKey(form.id, row.key), edit);
    }
    for (const edit of parent.children[subForm.id] ?? []) {
      editsByKey.set(resolveKey(form.id, edit.key), edit);
    }
    const rows = [...editsByKey.values()]
      .filter((edit) => !edit.isDeleted)
      .map((edit) => this.evaluateEdit(form, edit));
    return { subForm, form, rows, isComplete: storedRows !== null };
  }
}
