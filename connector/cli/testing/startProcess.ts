import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { onTestFinished, vi } from 'vitest';

export const WAIT_OPTIONS = { timeout: 40_000, interval: 50 };

/** Starts Node with `nodeArguments`. The process is killed when the test ends. */
export function startProcess(nodeArguments, options = {}) {
  const child = spawn(process.execPath, nodeArguments, options);
  onTestFinished(() => void child.kill('SIGKILL'));
  const recording = { output: '', errorOutput: '' };
  child.stdout.setEncoding('utf8').on('data', (text) => (recording.output += text));
  child.stderr.setEncoding('utf8').on('data', (text) => (recording.errorOutput += text));
  const result = once(child, 'close').then(([exitCode]) => ({ exitCode, ...recording }));

  function readPort() {
    const port = /is listening on port (\d+)/.exec(recording.output)?.[1];
    if (!port) throw new Error(`serve is not listening: ${recording.errorOutput}`);
    return Number(port);
  }

  return { child, result, waitForPort: () => vi.waitFor(readPort, WAIT_OPTIONS) };
}
