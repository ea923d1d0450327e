import type { Control } from '@rowpad/protocol/form';
import { getControlFields, isImageControl } from '@rowpad/protocol/formFields';
import { convertInstantToValue } from '@rowpad/protocol/values/temporal';

import type { ChildList, EvaluatedRecord } from '@/editor/EditEvaluator';
import { createPageLayouts, getVisiblePages } from '@/editor/pageLayout';
import { createRecordSnapshot } from '@/editor/recordSnapshot';
import type { Formatter } from '@/format/createFormatter';
import { formatFormulaResult } from '@/format/formatFormulaResult';
import { getRecordTitle } from '@/models/recordTitle';
import type { ImageReference } from '@/sync/types';
import { text } from '@/text';

import type { DocumentField, DocumentTable, RecordDocument } from './RecordDocument';

interface DocumentContext {
  formatter: Formatter;
  /** Resolves with null if the image is neither on the device nor reachable. */
  loadImageDataUri(image: ImageReference): Promise<string | null>;
}

function isNumberControl({ type, dataType, lookup }: Control): boolean {
  return type === 'formula' || (!lookup && (dataType === 'int' || dataType === 'decimal'));
}

async function createField(
  record: EvaluatedRecord,
  control: Control,
  context: DocumentContext,
): Promise<DocumentField | undefined> {
  const { form, edit, evaluator } = record;
  const { label, field } = control;
  if (control.type === 'button' || !evaluator.isVisible(control)) return undefined;
  if (control.type === 'label' && !field) return { kind: 'note', label: '', value: label };
  if (control.type === 'formula') {
    const value = formatFormulaResult(
      evaluator.getFormulaResult(control),
      context.formatter.separators,
    );
    return { kind: 'number', label, value };
  }
  const content = createRecordSnapshot(record);
  const fieldValue = field && content.values[field];
  if (isImageControl(control) && field && typeof fieldValue === 'string') {
    const dataUri = await context.loadImageDataUri({
      formId: form.id,
      key: edit.key,
      field,
      value: fieldValue,
    });
    return { kind: control.type === 'signature' ? 'signature' : 'image', label, dataUri };
  }
  const value = getControlFields(control)
    .map((name) => context.formatter.formatField(form, content, name))
    .filter(Boolean)
    .join(', ');
  if (control.multiline) return { kind: 'paragraph', label, value };
  return { kind: isNumberControl(control) ? 'number' : 'text', label, value };
}

async function createFields(
  record: EvaluatedRecord,
  controls: Control[],
  context: DocumentContext,
) {
  const fields = await Promise.all(
    controls.map((control) => createField(record, control, context)),
  );
  return fields.filter((field) => field !== undefined);
}

async function createTable(
  { subForm, form, rows, isComplete }: ChildList,
  totals: DocumentField[],
  context: DocumentContext,
): Promise<DocumentTable> {
  const controls = createPageLayouts(form, subForm.childField)
    .flatMap((page) => [...page.controls, ...page.sections.flatMap((section) => section.totals)])
    .filter((control) => control.type === 'formula' || getControlFields(control).length > 0);
  const createRow = async (row: EvaluatedRecord) => ({
    cells: await Promise.all(controls.map((control) => createField(row, control, context))),
    tables: await Promise.all(row.childLists.map((list) => createTable(list, [], context))),
  });
  return {
    heading: subForm.label ?? form.name,
    columns: controls.map((control) => ({
      label: control.label,
      isNumber: isNumberControl(control),
    })),
    rows: await Promise.all(rows.map(createRow)),
    isComplete,
    totals,
  };
}

function hasPendingChange({ edit, childLists }: EvaluatedRecord): boolean {
  const isPending = edit.base === null || edit.base.pending !== null;
  return isPending || childLists.some(({ rows }) => rows.some(hasPendingChange));
}

/** The record as the editor shows it: hidden controls and buttons are left out. */
export async function createRecordDocument(
  record: EvaluatedRecord,
  context: DocumentContext & { hasUnsentChanges: boolean; now: Date },
): Promise<RecordDocument> {
  const { form, edit, evaluator, childLists } = record;
  const { formatTemporal, languageTag } = context.formatter;
  const sections = getVisiblePages(createPageLayouts(form), evaluator).map(async (page) => {
    const tables = page.sections.flatMap(({ subFormId, totals }) =>
      childLists
        .filter(({ subForm }) => subForm.id === subFormId)
        .map(async (list) =>
          createTable(list, await createFields(record, totals, context), context),
        ),
    );
    return {
      heading: page.pageControl?.label,
      fields: await createFields(record, page.controls, context),
      tables: await Promise.all(tables),
    };
  });
  const { updatedAt = null, updatedBy = null } = edit.base ?? {};
  return {
    languageTag,
    formName: form.name,
    title: getRecordTitle(form, createRecordSnapshot(record)) || text.common.newRecord,
    // Paper outlives "today", so both timestamps are written in full.
    updatedLine: updatedAt ? text.values.updated(formatTemporal(updatedAt), updatedBy) : undefined,
    createdLine: text.pdf.created(
      formatTemporal(convertInstantToValue(context.now, { dataType: 'datetime' })),
    ),
    hasUnsentChanges: context.hasUnsentChanges || hasPendingChange(record),
    sections: await Promise.all(sections),
  };
}
