import { Option } from 'commander';

import { formatJson } from '../state/jsonFiles';
import type { CommandContext } from './CommandContext';
import { writeOutputFile } from './writeOutputFile';

export interface OutputOptions {
  output?: string;
}

export function createOutputOption(): Option {
  return new Option('--output <file>', 'write to a file instead of standard output');
}

export function printJson(context: CommandContext, value: unknown, { output }: OutputOptions = {}) {
  if (output === undefined) return context.terminal.streams.writeOutput(formatJson(value));
  const path = context.resolvePath(output);
  writeOutputFile(path, formatJson(value));
  context.terminal.printLine(`Wrote ${path}`);
}
