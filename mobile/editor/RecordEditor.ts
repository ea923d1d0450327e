import { findForm } from '@rowpad/protocol/formFields';
import type { NumberSeparators } from '@rowpad/protocol/values/number';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppLifecycle, Clock, Unsubscribe } from '@/device/types';
import type { ChangeFailure } from '@/models/ChangeSummary';
import type { LocalRecord } from '@/models/LocalRecord';
import type { Draft, RecordEdit } from '@/models/RecordEdit';
import { getRecordTitle } from '@/models/recordTitle';
import { getTimestamp } from '@/sync/ConnectionScope';
import type { ConnectionSession, LiveQuery, RecordDetail } from '@/sync/types';

import { DraftWriter } from './DraftWriter';
import { findRemoteChange, type RemoteChange } from './findRemoteChange';
import { FormStack } from './FormStack';
import type { NewRecordContext } from './newRecords';
import { applyChildEdit, createEmptyEdit } from './recordEdits';
import { createRecordSnapshot } from './recordSnapshot';
import { resolveEditorSource, type EditorSource, type InitialInput } from './resolveEditorSource';
import { showRefusal } from './showRefusal';

export interface EditorEnvironment {
  session: ConnectionSession;
  clock: Clock;
  lifecycle: AppLifecycle;
  separators: NumberSeparators;
  user: string;
}

export interface EditorState {
  /** Null while the record loads, and when it cannot be shown. */
  stack: FormStack | null;
  /** The latest read of the stored record, which may be newer than the one being edited. */
  latestRecord: LocalRecord | null;
  remoteChange: RemoteChange | null;
  /** The reason that the replaced change was refused, unless it is shown at a field. */
  generalRefusal: ChangeFailure | null;
  hasUnsavedInput: boolean;
  hasDraftFailed: boolean;
  /** `closed` once the input has been queued or discarded. */
  activity: 'editing' | 'saving' | 'deleting' | 'closed';
}

/** One record being edited: loads it, follows the office's changes, and keeps its draft. */
export class RecordEditor {
  readonly store: StoreApi<EditorState> = createStore<EditorState>(() => ({
    stack: null,
    latestRecord: null,
    remoteChange: null,
    generalRefusal: null,
    hasUnsavedInput: false,
    hasDraftFailed: false,
    activity: 'editing',
  }));
  readonly environment: EditorEnvironment;
  readonly formId: string;
  readonly initialInput: InitialInput;
  readonly query: LiveQuery<RecordDetail> | null;
  readonly draftId: string;
  readonly draftWriter: DraftWriter;
  /** False once the screen has gone, so that a late answer navigates nowhere. */
  isStarted = false;
  private previousDetail: RecordDetail;

  /** Has no effect outside the instance until `start`. */
  constructor(formId: string, source: EditorSource, environment: EditorEnvironment) {
    const { session, clock } = environment;
    this.environment = environment;
    this.formId = formId;
    this.initialInput = resolveEditorSource(formId, source, session, this.getNewRecordContext());
    const { storedKey, edit, draftId } = this.initialInput;
    this.query = storedKey === null ? null : session.createRecordQuery(formId, storedKey);
    this.previousDetail = { record: edit?.base ?? null, children: {} };
    this.draftId = draftId ?? session.createId();
    this.draftWriter = new DraftWriter({
      draftId: this.draftId,
      session,
      clock,
      getDraft: () => this.getDraft(),
      onWriteSettled: (isStored) => this.store.setState({ hasDraftFailed: !isStored }),
    });
  }

  start(): Unsubscribe {
    const { session, lifecycle } = this.environment;
    const subscriptions = [
      session.forms.store.subscribe(() => this.applyDesigns()),
      lifecycle.subscribe(() => void this.draftWriter.flush()),
      this.query?.store.subscribe(({ data }) => {
        if (data !== this.previousDetail) this.applyLatestDetail();
      }),
    ];
    this.isStarted = true;
    this.applyDesigns();
    this.query?.start();
    return () => {
      this.isStarted = false;
      subscriptions.forEach((unsubscribe) => unsubscribe?.());
      this.query?.stop();
      this.store.getState().stack?.stop();
      void this.draftWriter.flush();
    };
  }

  getNewRecordContext(): NewRecordContext {
    const { session, clock, separators, user } = this.environment;
    return {
      forms: this.store.getState().stack?.designs ?? session.forms.store.getState().data ?? [],
      separators,
      user,
      now: new Date(clock.getNow()),
      createTemporaryKey: () => session.createTemporaryKey(),
    };
  }

  /** The rows under the stored record, as last read. */
  getStoredChildren(): RecordDetail['children'] {
    return this.omitRefusedRows(this.previousDetail.children);
  }

  /** Drops all input and its draft. */
  async discardInput(): Promise<void> {
    this.store.setState({ activity: 'closed', hasUnsavedInput: false });
    this.draftWriter.scheduleWrite();
    await this.draftWriter.flush();
  }

  /** Leaves the input in its draft. Resolves with false, and stays open, if that cannot be stored. */
  async closeWithDraft(): Promise<boolean> {
    this.draftWriter.scheduleWrite();
    await this.draftWriter.flush();
    if (this.store.getState().hasDraftFailed) return false;
    this.store.setState({ activity: 'closed', hasUnsavedInput: false });
    return true;
  }

  /** After a command that left the editor open, catches up on what happened meanwhile. */
  resumeEditing(): void {
    this.store.setState({ activity: 'editing' });
    this.handleInputChange();
    this.applyLatestDetail();
  }

  /** An untouched record takes the latest read. An edited one keeps its base, with a notice. */
  applyLatestDetail(): void {
    const detail = this.query?.store.getState().data;
    const { activity, hasUnsavedInput, remoteChange } = this.store.getState();
    if (!detail || activity !== 'editing') return;
    const { record } = detail;
    const freshEdit = record && createEmptyEdit(this.formId, record.key, record);
    const stack = this.store.getState().stack ?? (freshEdit && this.openStack(freshEdit));
    const isUntouched = !hasUnsavedInput && !this.initialInput.edit && !stack?.children.length;
    if (freshEdit && isUntouched) stack?.replaceRecord(freshEdit, detail.children);
    else stack?.replaceStoredRows(this.omitRefusedRows(detail.children));
    const change = findRemoteChange(this.previousDetail, detail) ?? remoteChange;
    this.previousDetail = detail;
    this.store.setState({
      latestRecord: record,
      remoteChange: record && isUntouched ? null : change,
    });
  }

  /** The rows that the replaced change adds are in the edit, where the user may remove them. */
  private omitRefusedRows(lists: RecordDetail['children']): RecordDetail['children'] {
    const { replacesChangeId } = this.initialInput;
    const isKept = (row: LocalRecord) =>
      row.rowVersion !== null || row.pending?.changeId !== replacesChangeId;
    return Object.fromEntries(
      Object.entries(lists).map(([subFormId, rows]) => [subFormId, rows && rows.filter(isKept)]),
    );
  }

  /** A design that lacks this form is ignored, so that the input stays on screen. */
  private applyDesigns(): void {
    const forms = this.environment.session.forms.store.getState().data ?? [];
    const { stack } = this.store.getState();
    if (!findForm(forms, this.formId) || forms === stack?.designs) return;
    if (stack) stack.setDesigns(forms);
    else if (this.initialInput.edit) this.openStack(this.initialInput.edit);
    this.applyLatestDetail();
  }

  private openStack(edit: RecordEdit): FormStack | null {
    const { session, separators } = this.environment;
    const { openChild, draftId, refusal } = this.initialInput;
    const forms = session.forms.store.getState().data ?? [];
    const form = findForm(forms, this.formId);
    if (!form) return null;
    const subForm = form.subForms.find(({ id }) => id === openChild?.subFormId);
    const rootEdit =
      openChild && !subForm ? applyChildEdit(edit, openChild.subFormId, openChild.edit) : edit;
    const isRestored = draftId !== null;
    const onChange = () => this.handleInputChange();
    const stack = new FormStack(form, rootEdit, {
      session,
      forms,
      separators,
      isRestored,
      onChange,
    });
    if (openChild && subForm) stack.openChild(subForm, openChild.edit, true);
    const isAtField = refusal !== null && !isRestored && showRefusal(stack, refusal, session);
    const generalRefusal = isAtField ? null : refusal;
    this.store.setState({ stack, generalRefusal, hasUnsavedInput: stack.isDirty() });
    return stack;
  }

  private handleInputChange(): void {
    const { stack, activity, hasUnsavedInput: hadUnsavedInput } = this.store.getState();
    if (!stack || activity !== 'editing') return;
    const hasUnsavedInput = stack.isDirty();
    if (hasUnsavedInput !== hadUnsavedInput) this.store.setState({ hasUnsavedInput });
    if (hasUnsavedInput || hadUnsavedInput) this.draftWriter.scheduleWrite();
  }

  private getDraft(): Draft | null {
    const { stack, hasUnsavedInput } = this.store.getState();
    if (!stack || !hasUnsavedInput) return null;
    const { record } = stack.root;
    return {
      id: this.draftId,
      edit: record.edit,
      openChild: stack.getOpenChildInput(),
      replacesChangeId: this.initialInput.replacesChangeId,
      decimalSeparator: this.environment.separators.decimal,
      title: getRecordTitle(record.form, createRecordSnapshot(record)),
      updatedAt: getTimestamp(this.environment.clock),
    };
  }
}
