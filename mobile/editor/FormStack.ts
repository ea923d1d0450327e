import type { FormDefinition, SubForm } from '@rowpad/protocol/form';
import { findForm } from '@rowpad/protocol/formFields';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Draft, RecordEdit } from '@/models/RecordEdit';
import type { ConnectionSession, RecordDetail } from '@/sync/types';

import { EditEvaluator, type EvaluatedRecord, type EvaluationContext } from './EditEvaluator';
import { applyChildEdit, isEmptyEdit } from './recordEdits';
import { findIssues, RecordForm } from './RecordForm';
import { StoredRows } from './StoredRows';

interface FormStackOptions extends Pick<EvaluationContext, 'forms' | 'separators'> {
  session: Pick<ConnectionSession, 'createChildrenQuery' | 'resolveKey'>;
  /** The record's input comes from a draft. */
  isRestored: boolean;
  /** Called after any change of input, and when a child editor opens or closes. */
  onChange(): void;
}

export interface OpenChild {
  form: RecordForm;
  subForm: SubForm;
}

function hasSubForm(form: FormDefinition, subForm: SubForm): boolean {
  return form.subForms.some(({ id, formId }) => id === subForm.id && formId === subForm.formId);
}

/** The record's form, and the child editors that are open on top of it, outermost first. */
export class FormStack {
  readonly root: RecordForm;
  readonly store: StoreApi<{ children: OpenChild[] }> = createStore(() => ({ children: [] }));
  private readonly options: FormStackOptions;
  private readonly storedRows: StoredRows;
  private editEvaluator: EditEvaluator;

  constructor(form: FormDefinition, edit: RecordEdit, options: FormStackOptions) {
    this.options = options;
    this.storedRows = new StoredRows({
      session: options.session,
      getRoot: () => this.root.record,
      getOpenKey: () => this.top.record.edit.key,
      onChange: () => this.setDesigns(this.designs),
    });
    this.editEvaluator = this.createEvaluator(options.forms);
    this.root = this.createForm(form, edit, undefined, options.isRestored);
  }

  get children(): OpenChild[] {
    return this.store.getState().children;
  }

  get top(): RecordForm {
    return this.children.at(-1)?.form ?? this.root;
  }

  private get parentOfTop(): RecordForm {
    return this.children.at(-2)?.form ?? this.root;
  }

  get designs(): readonly FormDefinition[] {
    return this.editEvaluator.context.forms;
  }

  isDirty(): boolean {
    return this.root.isDirty() || this.children.some(({ form }) => form.isDirty());
  }

  /** Replaces the untouched record and its rows with a later read. */
  replaceRecord(edit: RecordEdit, lists: RecordDetail['children']): void {
    this.storedRows.setLists(edit, lists);
    this.editEvaluator = this.createEvaluator(this.designs);
    this.root.reload(this.editEvaluator, this.root.record.form, edit);
    void this.storedRows.readNestedLists();
  }

  /** Keeps all input. Untouched rows follow `lists`, so that a stored total counts every row. */
  replaceStoredRows(lists: RecordDetail['children']): void {
    if (this.storedRows.setLists(this.root.record.edit, lists)) this.setDesigns(this.designs);
    void this.storedRows.readNestedLists();
  }

  stop(): void {
    this.storedRows.stop();
  }

  /** Keeps all input. The editor of a row whose sub form was removed closes into its parent. */
  setDesigns(forms: readonly FormDefinition[]): void {
    const hasLink = ({ subForm }: OpenChild) => forms.some((form) => hasSubForm(form, subForm));
    while (!this.children.every(hasLink)) this.applyChild();
    this.editEvaluator = this.createEvaluator(forms);
    for (const form of [this.root, ...this.children.map((child) => child.form)]) {
      const design = form.record.form;
      form.reload(this.editEvaluator, findForm(forms, design.id) ?? design);
    }
  }

  openChild(subForm: SubForm, edit: RecordEdit, isRestored = false): RecordForm | undefined {
    const design = findForm(this.designs, subForm.formId);
    // A second tap on a row arrives after its editor has opened.
    if (!design || !hasSubForm(this.top.record.form, subForm)) return undefined;
    const form = this.createForm(design, edit, subForm, isRestored);
    this.setChildren([...this.children, { form, subForm }]);
    void this.storedRows.readNestedLists();
    return form;
  }

  /** The row beside the one in the top child editor. A row that is not listed yet counts as last. */
  findSibling(subForm: SubForm, key: string, step: 1 | -1): EvaluatedRecord | undefined {
    const rows =
      this.parentOfTop.record.childLists.find((it) => it.subForm.id === subForm.id)?.rows ?? [];
    const index = rows.findIndex(({ edit }) => edit.key === key);
    return rows[(index === -1 ? rows.length : index) + step];
  }

  /** Closes the top child editor and drops its input. */
  closeChild(): void {
    this.setChildren(this.children.slice(0, -1));
  }

  /** Closes the top child editor and applies its input, with `overrides`, to its parent. */
  applyChild(overrides: Partial<RecordEdit> = {}): void {
    const child = this.children.at(-1);
    if (!child) return;
    const edit = { ...child.form.record.edit, ...overrides };
    if (child.form.isDirty() || !isEmptyEdit(edit))
      this.parentOfTop.applyChild(child.subForm.id, edit);
    this.closeChild();
  }

  deleteChild(): void {
    this.applyChild({ isDeleted: true, values: {}, lookupTexts: {}, children: {} });
  }

  /** Validates the top form, then opens the first of its edited rows that breaks a rule. */
  async validateTop(): Promise<boolean> {
    const form = this.top;
    if (isEmptyEdit(form.record.edit)) return true;
    if (!(await form.validate())) return false;
    for (const { subForm, rows } of form.record.childLists) {
      const row = rows.find((row) => !isEmptyEdit(row.edit) && findIssues(row, subForm).length > 0);
      if (!row) continue;
      await this.openChild(subForm, row.edit)?.validate();
      return false;
    }
    return true;
  }

  /** The outermost open child, with the input of the editors above it applied. */
  getOpenChildInput(): Draft['openChild'] {
    return this.children.reduceRight<Draft['openChild']>((inner, { form, subForm }) => {
      const { edit } = form.record;
      const mergedEdit = inner ? applyChildEdit(edit, inner.subFormId, inner.edit) : edit;
      return { subFormId: subForm.id, edit: mergedEdit };
    }, null);
  }

  private setChildren(children: OpenChild[]): void {
    this.store.setState({ children });
    this.options.onChange();
  }

  private createEvaluator(forms: readonly FormDefinition[]): EditEvaluator {
    return new EditEvaluator({
      forms,
      separators: this.options.separators,
      getStoredRows: (parent, id) => this.storedRows.getRows(parent, id),
      resolveKey: (formId, key) => this.options.session.resolveKey(formId, key),
    });
  }

  private createForm(design: FormDefinition, edit: RecordEdit, link?: SubForm, isRestored = false) {
    const form = new RecordForm(this.editEvaluator, design, edit, { link, isRestored });
    form.store.subscribe(({ record }, previous) => {
      if (record.edit !== previous.record.edit) this.options.onChange();
    });
    return form;
  }
}
