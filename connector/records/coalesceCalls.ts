/**
 * Wraps `task` so that it never runs concurrently. Each call is settled by a run that starts no
 * earlier than the call, and all calls made during one run share the next.
 */
export function coalesceCalls<Result>(task: () => Promise<Result>): () => Promise<Result> {
  let currentRun: Promise<Result> | undefined;
  let nextRun: Promise<Result> | undefined;

  function startRun(): Promise<Result> {
    nextRun = undefined;
    currentRun = task().finally(() => {
      currentRun = undefined;
    });
    return currentRun;
  }

  return () => {
    if (nextRun) return nextRun;
    if (!currentRun) return startRun();
    nextRun = currentRun.then(startRun, startRun);
    return nextRun;
  };
}
