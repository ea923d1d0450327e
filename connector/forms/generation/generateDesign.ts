import type { SubForm } from '@rowpad/protocol/form';
import pluralize from 'pluralize';

import type { TableSchema } from '../../sources/Source';
import type { StoredDesign } from '../formDesign';
import type { TablesByName } from '../SourceSchema';
import { findStampFields } from './columnRoles';
import { DETAIL_NOUN_PATTERN, type DetailLink } from './detailTables';
import { chooseListColumns } from './displayColumns';
import { generateControls } from './generateControls';
import { createFormName, createRecordName } from './names';

interface DesignPlan {
  formId: string;
  table: TableSchema;
  keyFields: [string, ...string[]];
  subForms: SubForm[];
  /** The column that the parent form fills in, which therefore needs no control. */
  linkField: string | undefined;
}

export function generateSubForm(link: DetailLink, childFormId: string): SubForm {
  const { parentField, childField } = link;
  const childName = createFormName(link.childTable);
  const label = DETAIL_NOUN_PATTERN.test(childName) ? pluralize(childName) : undefined;
  return { id: childFormId, formId: childFormId, parentField, childField, label };
}

export function generateDesign(plan: DesignPlan, tables: TablesByName): StoredDesign {
  const { table, keyFields, linkField } = plan;
  const name = createFormName(table.name);
  const stampFields = table.isReadOnly ? {} : findStampFields(table, keyFields);
  const excludedFields = [linkField, ...Object.values<string | undefined>(stampFields)];
  const columns = table.columns.filter((column) => !excludedFields.includes(column.name));
  return {
    id: plan.formId,
    name,
    recordName: createRecordName(name),
    table: table.name,
    keyField: keyFields[0],
    keyFields: keyFields.length > 1 ? keyFields : undefined,
    orientation: 'portrait',
    version: 1,
    readOnly: table.isReadOnly || undefined,
    ...stampFields,
    listColumns: chooseListColumns(table, { keyFields, excludedFields }),
    controls: generateControls(columns, { table, tables, keyFields }),
    subForms: plan.subForms,
  };
}
