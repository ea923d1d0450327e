import { checkDesigns, type FormProblem } from './checkDesigns';
import type { FormStore } from './FormStore';
import type { SourceSchema } from './SourceSchema';
import { withFormWorkspace } from './withForms';

/** What is wrong with the published forms, now that the schema may have changed. */
export async function checkPublishedForms(
  store: FormStore,
  schema: SourceSchema,
): Promise<FormProblem[]> {
  const forms = store.listForms();
  const issuesByFormId = await checkDesigns(
    forms.map(({ design }) => design),
    [],
    schema,
  );
  return forms.flatMap(({ design, fileName }) =>
    (issuesByFormId.get(design.id) ?? []).map((issue) => ({ origin: fileName, ...issue })),
  );
}

/** Checks every form file against the live schema. */
export function checkForms(
  dataDirectory: string,
): Promise<{ formCount: number; problems: FormProblem[] }> {
  return withFormWorkspace(dataDirectory, async ({ store, schema, fileProblems }) => {
    // The published design of a refused file is not what the administrator has in the editor.
    const problems = (await checkPublishedForms(store, schema)).filter(
      ({ origin }) => !fileProblems.some((problem) => problem.origin === origin),
    );
    return { formCount: store.listForms().length, problems: [...fileProblems, ...problems] };
  });
}
