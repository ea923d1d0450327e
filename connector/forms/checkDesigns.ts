import { checkFormDesign } from '@rowpad/protocol/design/checkFormDesign';
import type { DesignIssue } from '@rowpad/protocol/design/DesignIssue';
import type { FormDefinition } from '@rowpad/protocol/form';

import { checkColumns } from './checkColumns';
import { checkKeysAndLinks } from './checkKeysAndLinks';
import { completeForm } from './completeForm';
import type { StoredDesign } from './formDesign';
import { describeUnknownTable, type SourceSchema } from './SourceSchema';
import { findParents } from './subFormTree';

/** A design's issue, with the file or form that it is in. */
export interface FormProblem extends DesignIssue {
  origin: string;
}

export function formatProblem({ origin, path, message }: FormProblem): string {
  return [origin, path, message].filter(Boolean).join(': ');
}

async function checkDesign(
  design: StoredDesign,
  forms: readonly FormDefinition[],
  schema: SourceSchema,
): Promise<DesignIssue[]> {
  const form = completeForm(design, schema.tables);
  const table = schema.tables.get(design.table);
  const schemaIssues = table
    ? [
        ...(await checkKeysAndLinks({ form, forms, table, schema })),
        ...checkColumns(design, table, schema.tables),
      ]
    : [{ path: 'table', message: describeUnknownTable(design.table, schema.tables) }];
  return [...schemaIssues, ...checkFormDesign(form, forms)];
}

/**
 * The issues of each of `newDesigns`, by form id, if they replaced their namesakes among
 * `currentDesigns`. That includes what a new child design would break in its parent.
 */
export async function checkDesigns(
  newDesigns: StoredDesign[],
  currentDesigns: StoredDesign[],
  schema: SourceSchema,
): Promise<Map<string, DesignIssue[]>> {
  const newIds = new Set(newDesigns.map(({ id }) => id));
  const keptDesigns = currentDesigns.filter(({ id }) => !newIds.has(id));
  const formsBefore = currentDesigns.map((design) => completeForm(design, schema.tables));
  const formsAfter = [...keptDesigns, ...newDesigns].map((design) =>
    completeForm(design, schema.tables),
  );

  async function findCausedIssues(parent: StoredDesign): Promise<DesignIssue[]> {
    const issuesBefore = await checkDesign(parent, formsBefore, schema);
    const issuesAfter = await checkDesign(parent, formsAfter, schema);
    return issuesAfter
      .filter(({ path }) => !issuesBefore.some((issue) => issue.path === path))
      .map(({ path, message }) => ({
        path: '',
        message: `would break form "${parent.id}" at ${path}: ${message}`,
      }));
  }

  const issuesByFormId = new Map<string, DesignIssue[]>();
  for (const design of newDesigns) {
    const issueLists = await Promise.all([
      checkDesign(design, formsAfter, schema),
      ...findParents(design.id, keptDesigns).map(findCausedIssues),
    ]);
    issuesByFormId.set(design.id, issueLists.flat());
  }
  return issuesByFormId;
}
