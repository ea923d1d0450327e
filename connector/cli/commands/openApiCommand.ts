import type { Command } from 'commander';

import type { CommandContext } from '../CommandContext';
import { createOutputOption, printJson, type OutputOptions } from '../printJson';

export function addOpenApiCommand(program: Command, context: CommandContext): void {
  program
    .command('openapi')
    .description('print the OpenAPI description of the HTTP API')
    .addOption(createOutputOption())
    .action(async (options: OutputOptions) => {
      const { createOpenApiDocument } = await import('../../http/createOpenApiDocument');
      printJson(context, await createOpenApiDocument(), options);
    });
}
