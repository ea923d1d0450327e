import type { Command } from 'commander';
import pluralize from 'pluralize';

import { formatProblem } from '../../forms/checkDesigns';
import { checkForms } from '../../forms/checkForms';
import { createFormJsonSchema } from '../../forms/formJsonSchema';
import { FormProblemsError } from '../../forms/FormProblemsError';
import type { FormStore } from '../../forms/FormStore';
import { importForms } from '../../forms/importForms';
import { hasUnpublishedEdits } from '../../forms/publishFormFiles';
import { removeForm } from '../../forms/removeForm';
import { findDescendantIds } from '../../forms/subFormTree';
import { withFormStore, withFormWorkspace } from '../../forms/withForms';
import { SourceError } from '../../sources/SourceError';
import { readJsonFile } from '../../state/jsonFiles';
import type { CommandContext } from '../CommandContext';
import { createOutputOption, printJson, type OutputOptions } from '../printJson';
import { addGenerateFormsCommand } from './generateFormsCommand';

/** Only files that were edited in place need the source, so `work` runs while that is down too. */
function withCurrentForms(context: CommandContext, work: (store: FormStore) => void) {
  const { terminal } = context;
  const dataDirectory = context.getDataDirectory();
  return withFormStore(dataDirectory, async (store) => {
    if (!hasUnpublishedEdits(store)) return work(store);
    try {
      const problems = await withFormWorkspace(dataDirectory, ({ fileProblems }) => fileProblems);
      for (const problem of problems) terminal.printWarning(formatProblem(problem));
    } catch (error) {
      if (!(error instanceof SourceError)) throw error;
      terminal.printWarning(`Edited form files cannot be checked yet: ${error.message}`);
    }
    work(store);
  });
}

function printForms({ terminal }: CommandContext, store: FormStore): void {
  const forms = store.listForms();
  if (forms.length === 0) {
    return terminal.printLine('No forms yet. Run "forms generate" or "forms import".');
  }
  terminal.printTable(
    ['ID', 'Name', 'Table', 'Orientation', 'Version', 'Design', 'File'],
    forms.map(({ design, fileName, isGenerated }) => [
      design.id,
      design.name,
      design.table,
      design.orientation,
      design.version,
      isGenerated ? 'generated' : 'edited',
      fileName,
    ]),
  );
  terminal.printLine(`\nThe files are in ${store.directory.path}`);
}

async function runImport(context: CommandContext, files: string[]): Promise<void> {
  const entries = files.flatMap((file) => {
    const content = readJsonFile(context.resolvePath(file));
    return Array.isArray(content)
      ? content.map((input: unknown, inputIndex) => ({ input, origin: `${file}[${inputIndex}]` }))
      : [{ input: content, origin: file }];
  });
  if (entries.length === 0) throw new Error(`${files.join(', ')} holds no form design`);
  const savedDesigns = await importForms(
    context.getDataDirectory(),
    entries.map(({ input }) => input),
    entries.map(({ origin }) => origin),
  );
  context.terminal.printTable(
    ['Form', 'Table', 'Version', 'Result'],
    savedDesigns.map(({ design, outcome }) => [design.id, design.table, design.version, outcome]),
  );
}

function getExportedDesigns(store: FormStore, formId: string, withSubForms = false): unknown {
  const { design } = store.getForm(formId);
  if (!withSubForms) return design;
  const designs = store.listForms().map((form) => form.design);
  const formIds = findDescendantIds(formId, designs);
  return designs.filter(({ id }) => formIds.has(id));
}

async function runCheck({ terminal, getDataDirectory }: CommandContext): Promise<void> {
  const { formCount, problems } = await checkForms(getDataDirectory());
  if (problems.length > 0) {
    throw new FormProblemsError(`Found ${pluralize('problem', problems.length, true)}:`, problems);
  }
  terminal.printLine(`Checked ${pluralize('form', formCount, true)}: no problems.`);
}

export function addFormCommands(program: Command, context: CommandContext): void {
  const forms = program.command('forms').description('generate, import and manage form designs');
  addGenerateFormsCommand(forms, context);
  forms
    .command('import')
    .description('check designs against the source, and publish all of them or none')
    .argument('<file...>', 'JSON files, each with one design or an array of designs')
    .action((files: string[]) => runImport(context, files));
  forms
    .command('export')
    .description('print a design as JSON')
    .argument('<form-id>', 'an id from "forms list"')
    .option('--with-sub-forms', 'print an array that also holds the designs of its sub forms')
    .addOption(createOutputOption())
    .action((formId: string, options: OutputOptions & { withSubForms?: boolean }) =>
      withCurrentForms(context, (store) =>
        printJson(context, getExportedDesigns(store, formId, options.withSubForms), options),
      ),
    );
  forms
    .command('list')
    .description('show the published forms')
    .action(() => withCurrentForms(context, (store) => printForms(context, store)));
  forms
    .command('check')
    .description("check every form against the source's present schema")
    .action(() => runCheck(context));
  forms
    .command('remove')
    .description('remove a form; its table and records stay')
    .argument('<form-id>', 'an id from "forms list"')
    .action((formId: string) =>
      withCurrentForms(context, (store) => {
        removeForm(store, formId);
        context.terminal.printLine(
          `Removed form "${formId}". Its table and records are unchanged.`,
        );
      }),
    );
  forms
    .command('schema')
    .description('print the JSON Schema of a design, for editors')
    .addOption(createOutputOption())
    .action((options: OutputOptions) => printJson(context, createFormJsonSchema(), options));
}
