import { findControlByField } from '@rowpad/protocol/findControlByField';
import type { FormDefinition, SubForm } from '@rowpad/protocol/form';
import { getReadableFields, getWritableFields } from '@rowpad/protocol/formFields';
import type { FieldValues, LookupOption } from '@rowpad/protocol/record';
import { validateRecord, type ValidationIssue } from '@rowpad/protocol/validation';
import { createFormControl, type FieldError, type ResolverResult } from 'react-hook-form';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RecordEdit } from '@/models/RecordEdit';

import type { EditEvaluator, EvaluatedRecord } from './EditEvaluator';
import { formatInputs, getInputName } from './inputValues';
import { createPageLayouts, type PageLayout } from './pageLayout';
import { applyChildEdit, areEditsEqual } from './recordEdits';

/** The `type` of a field error that came from the database; its `message` is the error code. */
export const REFUSAL_ERROR_TYPE = 'refused';

export interface RecordFormState {
  record: EvaluatedRecord;
  pages: PageLayout[];
  pageIndex: number;
  /** The rules that the record breaks now. They become field errors on `validate`. */
  issues: ValidationIssue[];
  /** The control to scroll into view, until the view has done so. */
  revealedControlId: string | null;
}

export function findIssues({ evaluator }: EvaluatedRecord, link?: SubForm): ValidationIssue[] {
  return validateRecord(evaluator).filter(({ field }) => field !== link?.childField);
}

/** The input of one record. react-hook-form holds values and errors; `store` what they imply. */
export class RecordForm {
  readonly inputs = createFormControl<FieldValues>({
    resolver: (values) => this.resolveErrors(values),
    shouldFocusError: false,
  });
  readonly store: StoreApi<RecordFormState>;
  /** The sub form that this record is a row of. */
  readonly link: SubForm | undefined;
  /** The input comes from a draft, so it is unsaved from the start. */
  private readonly isRestored: boolean;
  private editEvaluator: EditEvaluator;
  private initialEdit: RecordEdit;
  private baseInputs: FieldValues = {};
  private fieldsByName = new Map<string, string>();

  constructor(
    editEvaluator: EditEvaluator,
    form: FormDefinition,
    edit: RecordEdit,
    { link, isRestored }: { link?: SubForm; isRestored: boolean },
  ) {
    this.isRestored = isRestored;
    this.editEvaluator = editEvaluator;
    this.initialEdit = edit;
    this.link = link;
    const pages = createPageLayouts(form, link?.childField);
    const initialState = { ...this.evaluate(form, edit), pages, pageIndex: 0 };
    this.store = createStore<RecordFormState>(() => ({ ...initialState, revealedControlId: null }));
    this.resetInputs();
    this.inputs.subscribe({
      formState: { values: true },
      callback: ({ name }) => name !== undefined && this.readInput(name),
    });
  }

  get record(): EvaluatedRecord {
    return this.store.getState().record;
  }

  isDirty(): boolean {
    return this.isRestored || !areEditsEqual(this.record.edit, this.initialEdit);
  }

  /** Keeps the input under a new design or new stored rows. `freshEdit` replaces the input. */
  reload(editEvaluator: EditEvaluator, form: FormDefinition, freshEdit?: RecordEdit): void {
    const hasNewDesign = form !== this.record.form;
    this.editEvaluator = editEvaluator;
    this.initialEdit = freshEdit ?? this.initialEdit;
    this.store.setState({
      ...this.evaluate(form, freshEdit ?? this.record.edit),
      ...(hasNewDesign && { pages: createPageLayouts(form, this.link?.childField) }),
    });
    if (hasNewDesign || freshEdit) this.resetInputs();
  }

  /** Enters canonical `values` as if the user had typed them. */
  setValues(values: FieldValues): void {
    const inputs = formatInputs(this.record.form, values, this.editEvaluator.context.separators);
    for (const [field, input] of Object.entries(inputs)) {
      this.inputs.setValue(getInputName(field), input);
    }
  }

  selectOption(field: string, option: LookupOption | null): void {
    this.setValues({ ...option?.copiedValues, [field]: option?.value ?? null });
    if (option) this.setLookupText(field, option.text);
  }

  /** For a value that came from a default or a scan: adds its text, and fills empty copy fields. */
  completeOption(field: string, option: LookupOption): void {
    const copiedValues = Object.entries(option.copiedValues ?? {}).filter(
      ([copiedField]) => this.record.evaluator.getFieldValue(copiedField) === null,
    );
    this.selectOption(field, { ...option, copiedValues: Object.fromEntries(copiedValues) });
  }

  showPage(pageIndex: number): void {
    this.store.setState({ pageIndex });
  }

  finishReveal(): void {
    this.store.setState({ revealedControlId: null });
  }

  private setLookupText(field: string, text: string): void {
    const { edit } = this.record;
    this.setEdit({ ...edit, lookupTexts: { ...edit.lookupTexts, [field]: text } });
  }

  applyChild(subFormId: string, child: RecordEdit): void {
    this.setEdit(applyChildEdit(this.record.edit, subFormId, child));
  }

  /** Shows every issue at its field and reveals the first. Resolves with true if there is none. */
  async validate(): Promise<boolean> {
    await this.inputs.handleSubmit(() => undefined)();
    const [firstIssue] = [...this.store.getState().issues].sort(
      (left, right) => left.control.pageIndex - right.control.pageIndex,
    );
    if (firstIssue) this.revealField(firstIssue.field);
    return !firstIssue;
  }

  showRefusal(field: string, errorCode: string): void {
    this.inputs.setError(getInputName(field), { type: REFUSAL_ERROR_TYPE, message: errorCode });
    this.revealField(field);
  }

  private revealField(field: string): void {
    const control = findControlByField(this.record.form, field);
    if (!control) return;
    this.store.setState({ pageIndex: control.pageIndex, revealedControlId: control.id });
  }

  private evaluate(form: FormDefinition, edit: RecordEdit) {
    const record = this.editEvaluator.evaluateEdit(form, edit);
    return { record, issues: findIssues(record, this.link) };
  }

  private resetInputs(): void {
    const { form, edit } = this.record;
    const { forms, separators } = this.editEvaluator.context;
    const fields = [...getReadableFields(form, forms), ...getWritableFields(form, forms)];
    this.fieldsByName = new Map(fields.map((field) => [getInputName(field), field]));
    this.baseInputs = formatInputs(form, edit.base?.values ?? {}, separators);
    const inputs = new Map(Object.entries({ ...this.baseInputs, ...edit.values }));
    this.inputs.reset(
      Object.fromEntries(fields.map((field) => [getInputName(field), inputs.get(field) ?? null])),
    );
  }

  private readInput(name: string): void {
    const field = this.fieldsByName.get(name);
    if (field === undefined) return;
    const { edit } = this.record;
    const input = this.inputs.getValues(name);
    const { [field]: previousInput = this.baseInputs[field], ...otherValues } = edit.values;
    if (input === (previousInput ?? null)) return;
    // A new record's cleared default is written as null, or the column's own default would apply.
    const isClearedDefault = !edit.base && Object.hasOwn(this.initialEdit.values, field);
    const isUntouched = !isClearedDefault && (input ?? '') === (this.baseInputs[field] ?? '');
    const { [field]: _outdatedText, ...lookupTexts } = edit.lookupTexts;
    const values = isUntouched ? otherValues : { ...edit.values, [field]: input };
    this.setEdit({ ...edit, values, lookupTexts });
    if (this.inputs.getFieldState(name).error?.type === REFUSAL_ERROR_TYPE) {
      this.inputs.clearErrors(name);
    }
  }

  /** One input can settle the issue of another field, through a condition. */
  private setEdit(edit: RecordEdit): void {
    const previousIssues = this.store.getState().issues;
    const { record, issues } = this.evaluate(this.record.form, edit);
    this.store.setState({ record, issues });
    const failingFields = new Set(issues.map(({ field }) => field));
    for (const { field } of previousIssues.filter((issue) => !failingFields.has(issue.field))) {
      const name = getInputName(field);
      if (this.inputs.getFieldState(name).invalid) this.inputs.clearErrors(name);
    }
  }

  private resolveErrors(values: FieldValues): ResolverResult<FieldValues> {
    const { issues } = this.store.getState();
    if (issues.length === 0) return { values, errors: {} };
    const errors = issues.map(({ field, problem }): [string, FieldError] => [
      getInputName(field),
      { type: problem },
    ]);
    return { values: {}, errors: Object.fromEntries(errors) };
  }
}
