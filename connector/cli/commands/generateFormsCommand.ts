import { Option, type Command } from 'commander';

import { generateForms } from '../../forms/generateForms';
import type { CommandContext } from '../CommandContext';

interface GenerateCommandOptions {
  table?: string[];
  all?: boolean;
  keyField?: string[];
}

async function runGenerate(context: CommandContext, options: GenerateCommandOptions) {
  const { terminal } = context;
  if (!options.table && !options.all) throw new Error('Name tables with --table, or use --all');
  const { savedDesigns, editedForms, skippedTables } = await generateForms(
    context.getDataDirectory(),
    { tables: options.table, keyFields: options.keyField },
  );
  const rows = [
    ...savedDesigns.map(({ design, outcome }) => [
      design.id,
      design.table,
      design.subForms.map((link) => link.formId).join(', '),
      outcome,
    ]),
    ...editedForms.map(({ formId, table }) => [formId, table.name, '', 'kept: it was edited']),
  ];
  if (rows.length === 0) {
    const cause = skippedTables.map(({ reason }) => reason).join('\n  ');
    throw new Error(`No form was generated: ${cause || 'the source has no tables'}`);
  }
  terminal.printTable(['Form', 'Table', 'Sub forms', 'Result'], rows);
  for (const { reason } of skippedTables) terminal.printWarning(`Skipped: ${reason}`);
}

export function addGenerateFormsCommand(forms: Command, context: CommandContext): void {
  forms
    .command('generate')
    .summary("write forms from the source's schema")
    .description(
      "Write forms from the source's schema. A table's detail tables come with it, as sub forms. " +
        'A form that was edited or imported is never overwritten.',
    )
    .option('--table <table...>', 'the tables, views or sheets')
    .addOption(new Option('--all', 'every table that has a key').conflicts('table'))
    .option('--key-field <field...>', 'the unique columns of a table without a primary key')
    .action((options: GenerateCommandOptions) => runGenerate(context, options));
}
