import { readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { build } from 'esbuild';

import packageJson from '../package.json';

const CONNECTOR_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

function findWorkerEntries(): string[] {
  const sourcesDirectory = join(CONNECTOR_DIRECTORY, 'sources');
  return readdirSync(sourcesDirectory, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.worker.ts'))
    .map((path) => join(sourcesDirectory, path));
}

/**
 * Compiles the connector and protocol/ to JavaScript. The npm dependencies stay in node_modules, so
 * `outputDirectory` must be inside the checkout. Returns the path of the entry file.
 */
export async function buildConnector(outputDirectory: string): Promise<string> {
  rmSync(outputDirectory, { recursive: true, force: true });
  await build({
    entryPoints: [join(CONNECTOR_DIRECTORY, 'cli', 'main.ts'), ...findWorkerEntries()],
    outdir: outputDirectory,
    // One flat directory keeps each worker beside the chunk that starts it by a relative URL.
    entryNames: '[name]',
    chunkNames: '[name]-[hash]',
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    external: Object.keys(packageJson.dependencies).filter((name) => !name.startsWith('@rowpad/')),
    logLevel: 'warning',
  });
  return join(outputDirectory, 'main.js');
}
