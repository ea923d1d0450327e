import { randomUUID } from 'node:crypto';
import { hostname } from 'node:os';

import { getDefaultHosts } from '../certificates/hosts';
import { writeFormJsonSchema } from '../forms/formJsonSchema';
import { startEvaluation } from '../licence/evaluation';
import type { SourceOptions, TableSchema } from '../sources/Source';
import {
  isInitialized,
  readConfiguration,
  writeConfiguration,
  type Configuration,
} from './configuration';
import { withConnectorState } from './connectorState';
import { createOwnerOnlyDirectory } from './ownerOnlyFiles';
import { withSource } from './withSource';

interface InitializeOptions {
  dataDirectory: string;
  /** Required the first time. A file path must be absolute. */
  source?: string;
  sourceOptions?: SourceOptions;
  name?: string;
  hosts?: string[];
  now?: Date;
}

interface InitializeResult {
  configuration: Configuration;
  previousConfiguration: Configuration | undefined;
  tables: TableSchema[];
}

function mergeConfiguration(options: InitializeOptions, previous?: Configuration): Configuration {
  const source = options.source ?? previous?.source;
  if (source === undefined) throw new Error('--source is required for a new data directory');
  const keptSourceOptions = source === previous?.source ? previous.sourceOptions : {};
  const [firstHost, ...otherHosts] = options.hosts ?? [];
  return {
    formatVersion: 1,
    connectorId: previous?.connectorId ?? randomUUID(),
    name: options.name ?? previous?.name ?? hostname(),
    source,
    sourceOptions: { ...keptSourceOptions, ...options.sourceOptions },
    hosts: firstHost ? [firstHost, ...otherHosts] : (previous?.hosts ?? getDefaultHosts()),
  };
}

/**
 * Checks and links the source, and starts the evaluation. A repeated call changes only the given
 * settings. Nothing is written unless the source opens.
 */
export async function initializeDataDirectory(
  options: InitializeOptions,
): Promise<InitializeResult> {
  const { dataDirectory, now = new Date() } = options;
  const previousConfiguration = isInitialized(dataDirectory)
    ? readConfiguration(dataDirectory)
    : undefined;
  const configuration = mergeConfiguration(options, previousConfiguration);
  const tables = await withSource(configuration, (source) => source.listTables());

  if (!previousConfiguration) createOwnerOnlyDirectory(dataDirectory);
  writeConfiguration(dataDirectory, configuration);
  writeFormJsonSchema(dataDirectory);
  withConnectorState(dataDirectory, (state) => startEvaluation(state, now));
  return { configuration, previousConfiguration, tables };
}
