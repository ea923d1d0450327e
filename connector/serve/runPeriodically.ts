import { setTimeout as sleep } from 'node:timers/promises';

import { getErrorMessage } from '../state/errors';

export interface PeriodicTask {
  intervalMs: number;
  /** The wait after `run` throws. Defaults to `intervalMs`. */
  retryIntervalMs?: number;
  /** Returns the problems that hold at present. */
  run(): string[] | Promise<string[]>;
}

interface TaskLog {
  info(message: string): void;
  warn(message: string): void;
}

async function runTask(task: PeriodicTask): Promise<{ problems: Set<string>; waitMs: number }> {
  const { intervalMs, retryIntervalMs = intervalMs } = task;
  try {
    return { problems: new Set(await task.run()), waitMs: intervalMs };
  } catch (error) {
    return { problems: new Set([getErrorMessage(error)]), waitMs: retryIntervalMs };
  }
}

/**
 * Runs `task` at once and then repeatedly, until `signal` aborts. Each problem or failure is logged
 * when it appears and when it ends, not on every run.
 */
export async function runPeriodically(
  task: PeriodicTask,
  log: TaskLog,
  signal: AbortSignal,
): Promise<void> {
  let knownProblems = new Set<string>();
  while (!signal.aborted) {
    const { problems, waitMs } = await runTask(task);
    if (signal.aborted) return;

    for (const problem of problems) if (!knownProblems.has(problem)) log.warn(problem);
    if (problems.size === 0 && knownProblems.size > 0) {
      log.info(`Resolved: ${[...knownProblems].join('; ')}`);
    }
    knownProblems = problems;
    await sleep(waitMs, undefined, { signal }).catch(() => undefined);
  }
}
