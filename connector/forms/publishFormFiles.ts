import { checkDesigns, type FormProblem } from './checkDesigns';
import { isSameDesign } from './formDesign';
import type { FormFile } from './FormDirectory';
import type { FormStore, PublishedForm } from './FormStore';
import type { SourceSchema } from './SourceSchema';

interface FileEdits {
  /** Files that are new, renamed or changed, and have the shape of a design. */
  editedForms: PublishedForm[];
  problems: FormProblem[];
}

/** A form belongs to the file that it was published from, for as long as that file exists. */
function findFileEdits(files: FormFile[], publishedForms: PublishedForm[]): FileEdits {
  const fileNames = new Set(files.map(({ fileName }) => fileName));
  const formsById = new Map(
    publishedForms
      .filter(({ fileName }) => fileNames.has(fileName))
      .map((form) => [form.design.id, form]),
  );
  const edits: FileEdits = { editedForms: [], problems: [] };
  for (const { fileName, design, issues } of files) {
    edits.problems.push(...issues.map((issue) => ({ origin: fileName, ...issue })));
    if (!design || issues.length > 0) continue;
    const owner = formsById.get(design.id);
    if (owner && owner.fileName !== fileName) {
      const message = `form id "${design.id}" is already used by ${owner.fileName}`;
      edits.problems.push({ origin: fileName, path: 'id', message });
    } else if (!owner || !isSameDesign(owner.design, design)) {
      const form = { design, fileName, isGenerated: false };
      formsById.set(design.id, form);
      edits.editedForms.push(form);
    }
  }
  return edits;
}

/** Refusing one edit can invalidate another that relies on it, so the rest are checked again. */
async function refuseInvalidEdits(
  { editedForms, problems }: FileEdits,
  publishedForms: PublishedForm[],
  schema: SourceSchema,
): Promise<FileEdits> {
  const issuesByFormId = await checkDesigns(
    editedForms.map(({ design }) => design),
    publishedForms.map(({ design }) => design),
    schema,
  );
  const newProblems = editedForms.flatMap(({ design, fileName }) =>
    (issuesByFormId.get(design.id) ?? []).map((issue) => ({ origin: fileName, ...issue })),
  );
  if (newProblems.length === 0) return { editedForms, problems };
  const remainingEdits = {
    editedForms: editedForms.filter(({ design }) => !issuesByFormId.get(design.id)?.length),
    problems: [...problems, ...newProblems],
  };
  return refuseInvalidEdits(remainingEdits, publishedForms, schema);
}

/** The forms whose file was deleted, or now holds a form with another id. */
function findFormsWithoutFile(
  publishedForms: PublishedForm[],
  files: FormFile[],
  editedForms: PublishedForm[],
): PublishedForm[] {
  const fileNames = new Set(files.map(({ fileName }) => fileName));
  const editedIds = new Set(editedForms.map(({ design }) => design.id));
  const editedFileNames = new Set(editedForms.map(({ fileName }) => fileName));
  return publishedForms.filter(
    ({ design, fileName }) =>
      !editedIds.has(design.id) && (!fileNames.has(fileName) || editedFileNames.has(fileName)),
  );
}

/** Withdraws `forms`, parents first. A form that is still a sub form stays, and is reported. */
function withdrawUnusedForms(store: FormStore, forms: PublishedForm[]): FormProblem[] {
  if (forms.length === 0) return [];
  const childIds = new Set(
    store.listForms().flatMap(({ design }) => design.subForms.map((link) => link.formId)),
  );
  const usedForms = forms.filter(({ design }) => childIds.has(design.id));
  if (usedForms.length === forms.length) {
    return forms.map(({ design, fileName }) => ({
      origin: fileName,
      path: '',
      message: `form "${design.id}" has no file and is still a sub form; export and import it to restore the file`,
    }));
  }
  for (const { design } of forms) if (!childIds.has(design.id)) store.withdrawForm(design.id);
  return withdrawUnusedForms(store, usedForms);
}

/** Whether the files differ from the published forms. It does not need the source. */
export function hasUnpublishedEdits(store: FormStore): boolean {
  const publishedForms = store.listForms();
  const files = store.directory.readFiles();
  const { editedForms, problems } = findFileEdits(files, publishedForms);
  return editedForms.length > 0 || problems.length > 0 || files.length !== publishedForms.length;
}

/**
 * Publishes the valid edits in the forms directory, and returns the problems of the others. A form
 * whose file has a problem keeps its last published design.
 */
export async function publishFormFiles(
  store: FormStore,
  schema: SourceSchema,
): Promise<FormProblem[]> {
  const revision = store.getRevision();
  const publishedForms = store.listForms();
  const files = store.directory.readFiles();
  const edits = findFileEdits(files, publishedForms);
  const { editedForms, problems } = await refuseInvalidEdits(edits, publishedForms, schema);

  const withdrawalProblems = store.publish(schema.tables, () => {
    // Another process published during the checks, so their results are out of date.
    if (store.getRevision() !== revision) return undefined;
    for (const form of editedForms) store.saveForm(form);
    return withdrawUnusedForms(store, findFormsWithoutFile(publishedForms, files, editedForms));
  });
  return withdrawalProblems
    ? [...problems, ...withdrawalProblems]
    : publishFormFiles(store, schema);
}
