import { fileURLToPath } from 'node:url';
import { Worker } from 'node:worker_threads';

/** A worker thread does not inherit its parent's TypeScript loader. */
const TYPESCRIPT_LOADER = `
  const { workerData: path } = require('node:worker_threads');
  require('node:module').createRequire(path)('tsx/cjs');
  require(path);`;

/**
 * Starts `new URL('./name.worker.ts', import.meta.url)`. The production build emits every worker
 * as `name.worker.js`, in the one directory that holds all of its modules.
 */
export function startWorker(sourceUrl: URL): Worker {
  const path = fileURLToPath(sourceUrl);
  return import.meta.url.endsWith('.ts')
    ? new Worker(TYPESCRIPT_LOADER, { eval: true, execArgv: [], workerData: path })
    : new Worker(path.replace(/ts$/, 'js'));
}
