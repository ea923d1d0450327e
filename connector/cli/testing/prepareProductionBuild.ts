import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { afterAll, beforeAll } from 'vitest';

import { buildConnector } from '../../scripts/buildConnector';

const DIST_DIRECTORY = fileURLToPath(new URL('../../dist', import.meta.url));

/** Builds the connector before the suite and removes it afterwards. Returns the entry file's path. */
export function prepareProductionBuild() {
  const outputDirectory = join(DIST_DIRECTORY, `test-${randomUUID()}`);
  beforeAll(async () => void (await buildConnector(outputDirectory)));
  afterAll(() => rmSync(outputDirectory, { recursive: true, force: true }));
  return join(outputDirectory, 'main.js');
}
