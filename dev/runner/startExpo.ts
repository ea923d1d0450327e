import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

type ExpoProject = 'dev' | 'mobile';

/** Runs the Expo CLI without a network or a shell, so that it works the same on Windows. */
export function startExpo(
  project: ExpoProject,
  expoArguments: string[],
  stdio: StdioOptions = 'inherit',
): ChildProcess {
  const cliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  return spawn(process.execPath, [cliPath, ...expoArguments], {
    cwd: fileURLToPath(new URL(`../../${project}`, import.meta.url)),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio,
  });
}

export async function exportBundles(
  project: ExpoProject,
  exportArguments: string[],
): Promise<void> {
  const expo = startExpo(project, ['export', ...exportArguments], ['ignore', 'ignore', 'inherit']);
  await once(expo, 'exit');
  if (expo.exitCode !== 0)
    throw new Error(`expo export in ${project}/ exited with ${expo.exitCode}`);
}
