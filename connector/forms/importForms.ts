import { checkDesigns, type FormProblem } from './checkDesigns';
import { parseDesign } from './formDesign';
import { FormProblemsError } from './FormProblemsError';
import { saveDesigns, type SavedDesign } from './saveDesigns';
import { withFormWorkspace } from './withForms';

/**
 * Checks `inputs` together and imports all or none. `origins` names each input in the problems,
 * and defaults to its form id.
 */
export function importForms(
  dataDirectory: string,
  inputs: readonly unknown[],
  origins: readonly string[] = [],
): Promise<SavedDesign[]> {
  return withFormWorkspace(dataDirectory, async (workspace) => {
    const parsedDesigns = inputs.map(parseDesign);
    const designs = parsedDesigns.flatMap(({ design }) => design ?? []);
    const currentDesigns = workspace.store.listForms().map(({ design }) => design);
    const issuesByFormId = await checkDesigns(designs, currentDesigns, workspace.schema);

    const problems = parsedDesigns.flatMap(({ design, issues }, inputIndex): FormProblem[] => {
      const origin = origins[inputIndex] ?? design?.id ?? `design ${inputIndex + 1}`;
      if (design && designs.find(({ id }) => id === design.id) !== design) {
        return [{ origin, path: 'id', message: `form id "${design.id}" is used twice` }];
      }
      const checkIssues = (design && issuesByFormId.get(design.id)) ?? [];
      return [...issues, ...checkIssues].map((issue) => ({ origin, ...issue }));
    });
    if (problems.length > 0) throw new FormProblemsError('Nothing was imported:', problems);
    return saveDesigns(workspace, designs, { isGenerated: false });
  });
}
