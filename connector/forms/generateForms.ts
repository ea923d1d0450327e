import type { SubForm } from '@rowpad/protocol/form';

import { formatProblem } from './checkDesigns';
import { parseDesign, type StoredDesign } from './formDesign';
import { findDetailLinks, type DetailLink } from './generation/detailTables';
import { generateDesign, generateSubForm } from './generation/generateDesign';
import { planForms, type GenerateOptions, type GenerationPlan } from './generation/planForms';
import { saveDesigns, type SavedDesign } from './saveDesigns';
import { withFormWorkspace } from './withForms';

interface GenerateResult extends Omit<GenerationPlan, 'plans'> {
  savedDesigns: SavedDesign[];
}

/** The sub forms of each planned form, by form id. A detail table without a form is left out. */
function planSubForms(
  { plans, editedForms }: GenerationPlan,
  links: DetailLink[],
  currentDesigns: StoredDesign[],
): Map<string, SubForm[]> {
  const currentIds = new Set(currentDesigns.map(({ id }) => id));
  const childForms = [...plans, ...editedForms.filter(({ formId }) => currentIds.has(formId))];
  const formIdsByTable = new Map(childForms.map(({ table, formId }) => [table.name, formId]));
  const entries = plans.map(({ formId, table }): [string, SubForm[]] => {
    const subForms = links
      .filter(({ parentTable }) => parentTable === table.name)
      .flatMap((link) => {
        const childFormId = formIdsByTable.get(link.childTable);
        return childFormId === undefined ? [] : generateSubForm(link, childFormId);
      });
    return [formId, subForms];
  });
  return new Map(entries);
}

/** Under two parents a child needs both controls, because each parent fills in only its own. */
function findLinkField(formId: string, allSubForms: SubForm[]): string | undefined {
  const links = allSubForms.filter((link) => link.formId === formId);
  const [field, otherField] = new Set(links.map((link) => link.childField));
  return otherField === undefined ? field : undefined;
}

/** Writes forms from the source's schema. A form that was edited or imported stays as it is. */
export function generateForms(
  dataDirectory: string,
  options: GenerateOptions = {},
): Promise<GenerateResult> {
  return withFormWorkspace(dataDirectory, async (workspace) => {
    const { tables } = workspace.schema;
    const links = findDetailLinks(tables);
    const plan = await planForms(workspace, options, links);
    const currentDesigns = workspace.store.listForms().map(({ design }) => design);
    const subFormsById = planSubForms(plan, links, currentDesigns);
    const allSubForms = [
      ...currentDesigns.flatMap(({ id, subForms }) => (subFormsById.has(id) ? [] : subForms)),
      ...[...subFormsById.values()].flat(),
    ];

    const { editedForms, skippedTables } = plan;
    const designs = plan.plans.flatMap((formPlan) => {
      const subForms = subFormsById.get(formPlan.formId) ?? [];
      const linkField = findLinkField(formPlan.formId, allSubForms);
      const { design, issues } = parseDesign(
        generateDesign({ ...formPlan, subForms, linkField }, tables),
      );
      const table = formPlan.table.name;
      const [issue] = issues;
      if (issue) skippedTables.push({ table, reason: formatProblem({ origin: table, ...issue }) });
      return design ?? [];
    });
    const savedDesigns = saveDesigns(workspace, designs, { isGenerated: true });
    return { savedDesigns, editedForms, skippedTables };
  });
}
