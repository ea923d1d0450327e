import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { z } from 'zod';

import { formatJson, formatPropertyPath, readJsonFile } from './jsonFiles';
import { writeOwnerOnlyFile } from './ownerOnlyFiles';

const configurationSchema = z.object({
  formatVersion: z.literal(1, 'this release reads only format version 1'),
  connectorId: z.string().min(1),
  name: z.string().min(1),
  source: z.string().min(1),
  sourceOptions: z.object({
    encoding: z.string().optional(),
    dateOrder: z.enum(['dmy', 'mdy', 'ymd']).optional(),
    decimalSeparator: z.enum(['.', ',']).optional(),
    delimiter: z.string().optional(),
    headerRow: z.int().positive().optional(),
  }),
  /** The names and addresses of this computer. `pair` shows the first. */
  hosts: z.tuple([z.string()], z.string()),
});

export type Configuration = z.infer<typeof configurationSchema>;

function getConfigurationPath(dataDirectory: string): string {
  return join(dataDirectory, 'configuration.json');
}

export function isInitialized(dataDirectory: string): boolean {
  return existsSync(getConfigurationPath(dataDirectory));
}

export function readConfiguration(dataDirectory: string): Configuration {
  if (!isInitialized(dataDirectory)) {
    throw new Error(
      `${dataDirectory} is not a data directory; run "init" first, or check --data-directory`,
    );
  }
  const path = getConfigurationPath(dataDirectory);
  const result = configurationSchema.safeParse(readJsonFile(path));
  if (result.success) return result.data;
  const causes = result.error.issues.map(
    (issue) => `${formatPropertyPath(issue.path)}: ${issue.message}`,
  );
  throw new Error(`${path} is not valid: ${causes.join('; ')}`);
}

export function writeConfiguration(dataDirectory: string, configuration: Configuration): void {
  writeOwnerOnlyFile(getConfigurationPath(dataDirectory), formatJson(configuration));
}
