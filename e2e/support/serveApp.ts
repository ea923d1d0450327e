import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';

import { exportBundles } from '../../dev/runner/startExpo';

/**
 * Global setup: builds the dev entry for the browser and serves it. Set E2E_APP_URL to use the
 * address that `npm run dev` prints instead, which skips the build.
 */
export async function setup() {
  if (process.env.E2E_APP_URL) return undefined;
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'rowpad-web-'));
  await exportBundles('dev', ['--platform', 'web', '--no-minify', '--output-dir', outputDirectory]);
  const server = Fastify().register(fastifyStatic, { root: outputDirectory });
  process.env.E2E_APP_URL = await server.listen({ host: '127.0.0.1', port: 0 });
  return async () => {
    await server.close();
    await rm(outputDirectory, { recursive: true });
  };
}
