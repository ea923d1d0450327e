import type { DesignIssue } from '@rowpad/protocol/design/DesignIssue';
import type { FormDefinition, SubForm } from '@rowpad/protocol/form';

import type { TableSchema } from '../sources/Source';
import { checkColumn } from './checkColumns';
import type { SourceSchema } from './SourceSchema';
import { findDescendantIds } from './subFormTree';

interface LinkContext {
  form: FormDefinition;
  forms: readonly FormDefinition[];
  table: TableSchema;
  schema: SourceSchema;
}

async function checkUniqueKey(
  { table, schema }: LinkContext,
  path: string,
  columns: string[],
): Promise<DesignIssue[]> {
  const issues = columns.flatMap((column) => checkColumn(table, path, column));
  if (issues.length > 0) return issues;
  const message = await schema.findKeyProblem(table, columns);
  return message === undefined ? [] : [{ path, message }];
}

async function checkLink(context: LinkContext, link: SubForm, path: string) {
  const { form, forms, schema } = context;
  const child = forms.find(({ id }) => id === link.formId);
  const childTable = child && schema.tables.get(child.table);
  const isCircular = child && child !== form && findDescendantIds(child.id, forms).has(form.id);
  const cycleMessage = `form "${link.formId}" already contains form "${form.id}"`;
  return [
    ...(isCircular ? [{ path: `${path}.formId`, message: cycleMessage }] : []),
    // With a parentField that repeats, deleting one parent would delete another's children.
    ...(await checkUniqueKey(context, `${path}.parentField`, [link.parentField])),
    ...(childTable ? checkColumn(childTable, `${path}.childField`, link.childField) : []),
  ];
}

/** Checks a form's key and the links to its sub forms against the source. */
export async function checkKeysAndLinks(context: LinkContext): Promise<DesignIssue[]> {
  const { keyField, keyFields, subForms } = context.form;
  const issueLists = await Promise.all([
    checkUniqueKey(context, keyFields ? 'keyFields' : 'keyField', keyFields ?? [keyField]),
    ...subForms.map((link, linkIndex) => checkLink(context, link, `subForms[${linkIndex}]`)),
  ]);
  return issueLists.flat();
}
