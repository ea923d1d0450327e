/** Exports the production app for iOS and Android, and fails if it is too large or holds dev/. */
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { z } from 'zod';

import { DEV_PAIRING_CODE } from '../devPairingCode';
import { exportBundles } from '../runner/startExpo';

/** Guards against growth, such as a barrel import. docs/performance.md has the current size. */
const MAX_BUNDLE_BYTES = 4.5 * 1024 * 1024;
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|connector|e2e)\/|^\/(mobile|protocol)\/(.*\/)?testing\//;
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

async function findBundleProblems(directory: string, platform: string): Promise<string[]> {
  const bundleName = (await readdir(directory)).find((name) => name.endsWith('.hbc'));
  if (!bundleName) return [`${platform}: ${directory} holds no Hermes bundle`];
  const bundle = await readFile(path.join(directory, bundleName));
  const sourceMap = await readFile(path.join(directory, `${bundleName}.map`), 'utf8');
  const { sources } = sourceMapSchema.parse(JSON.parse(sourceMap));
  console.log(`${platform}: ${(bundle.length / 1e6).toFixed(2)} MB, ${sources.length} modules`);

  const problems = sources
    .filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source))
    .map((source) => `holds ${source}`);
  if (!sources.includes('/mobile/index.ts')) problems.push('source map lacks /mobile/index.ts');
  if (bundle.includes(DEV_PAIRING_CODE)) problems.push('holds DEV_PAIRING_CODE');
  if (bundle.length > MAX_BUNDLE_BYTES) problems.push(`exceeds ${MAX_BUNDLE_BYTES} bytes`);
  return problems.map((problem) => `${platform}: ${problem}`);
}

async function checkBundles(): Promise<void> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'rowpad-bundles-'));
  try {
    const platforms = ['ios', 'android'];
    const platformArguments = platforms.flatMap((platform) => ['--platform', platform]);
    await exportBundles('mobile', [
      ...platformArguments,
      '--source-maps',
      '--output-dir',
      outputDirectory,
    ]);
    for (const platform of platforms) {
      const directory = path.join(outputDirectory, '_expo', 'static', 'js', platform);
      for (const problem of await findBundleProblems(directory, platform)) {
        console.error(problem);
        process.exitCode = 1;
      }
    }
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}

void checkBundles();
