import { getKeyFields } from '@rowpad/protocol/formFields';

import type { TableSchema } from '../../sources/Source';
import { completeForm } from '../completeForm';
import { getFormFileName } from '../formFileName';
import type { PublishedForm } from '../FormStore';
import { describeUnknownTable, type TablesByName } from '../SourceSchema';
import type { FormWorkspace } from '../withForms';
import { chooseKey } from './chooseKey';
import type { DetailLink } from './detailTables';
import { createFormId } from './names';

export interface GenerateOptions {
  /** Absent for every table. */
  tables?: string[];
  /** The key of a table that has no primary key. */
  keyFields?: string[];
}

interface FormPlan {
  formId: string;
  table: TableSchema;
  keyFields: [string, ...string[]];
}

export interface GenerationPlan {
  plans: FormPlan[];
  /** The tables whose form was edited, and stays as it is. */
  editedForms: { formId: string; table: TableSchema }[];
  skippedTables: { table: string; reason: string }[];
}

/** Accepts another spelling of the name's case, if that leaves one table. */
function findNamedTable(name: string, tables: TablesByName): TableSchema {
  const [match, otherMatch] = [...tables.values()].filter(
    (table) => table.name.toLowerCase() === name.toLowerCase(),
  );
  const table = tables.get(name) ?? (otherMatch ? undefined : match);
  if (!table) throw new Error(`Cannot generate a form: ${describeUnknownTable(name, tables)}`);
  return table;
}

/** A sub form needs the form of its detail table, so that comes with the parent. */
function addDetailTables(namedTables: TableSchema[], links: DetailLink[], tables: TablesByName) {
  const selectedTables = new Set(namedTables);
  // Iterating a Set visits the entries that are added along the way.
  for (const { name } of selectedTables) {
    for (const link of links) {
      const child = link.parentTable === name ? tables.get(link.childTable) : undefined;
      if (child) selectedTables.add(child);
    }
  }
  return [...selectedTables];
}

/** The table's id in snake case, numbered if a form of another table has it. */
function claimFormId(table: TableSchema, tableNamesByFormId: Map<string, string>): string {
  const baseId = createFormId(table.name);
  let formId = baseId;
  for (let suffix = 2; (tableNamesByFormId.get(formId) ?? table.name) !== table.name; suffix++) {
    formId = `${baseId}_${suffix}`;
  }
  tableNamesByFormId.set(formId, table.name);
  return formId;
}

/** Decides which tables get a form, under which id and key. A named table must have a key. */
export async function planForms(
  { store, schema, fileProblems }: FormWorkspace,
  options: GenerateOptions,
  links: DetailLink[],
): Promise<GenerationPlan> {
  const namedTables = options.tables?.map((name) => findNamedTable(name, schema.tables));
  const tables = namedTables
    ? addDetailTables(namedTables, links, schema.tables)
    : [...schema.tables.values()];
  const formsById = new Map(store.listForms().map((form) => [form.design.id, form]));
  const tableNamesByFormId = new Map([...formsById].map(([id, { design }]) => [id, design.table]));

  function isEdited(formId: string, form: PublishedForm | undefined): boolean {
    const fileName = form?.fileName ?? getFormFileName(formId);
    return form?.isGenerated === false || fileProblems.some(({ origin }) => origin === fileName);
  }

  function getKeyColumns(table: TableSchema, form: PublishedForm | undefined): string[] {
    const isOnlyNamedTable = namedTables?.length === 1 && namedTables[0] === table;
    if (options.keyFields && isOnlyNamedTable) return options.keyFields;
    if (table.primaryKey.length > 0) return table.primaryKey;
    const currentKey = form && getKeyFields(completeForm(form.design, schema.tables));
    const isNamed = namedTables?.includes(table);
    return (isNamed ? (options.keyFields ?? currentKey) : (currentKey ?? options.keyFields)) ?? [];
  }

  const plan: GenerationPlan = { plans: [], editedForms: [], skippedTables: [] };
  for (const table of tables) {
    const formId = claimFormId(table, tableNamesByFormId);
    const form = formsById.get(formId);
    if (isEdited(formId, form)) {
      plan.editedForms.push({ formId, table });
      continue;
    }
    const key = await chooseKey(table, getKeyColumns(table, form), schema);
    if ('keyFields' in key) plan.plans.push({ formId, table, ...key });
    else if (namedTables?.includes(table))
      throw new Error(`Cannot generate a form: ${key.problem}`);
    else plan.skippedTables.push({ table: table.name, reason: key.problem });
  }
  return plan;
}
