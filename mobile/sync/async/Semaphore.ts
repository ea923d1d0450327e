/** Runs at most `limit` tasks at a time, in the order of the calls. The default is a mutex. */
export class Semaphore {
  private readonly waiters: (() => void)[] = [];
  private availableCount: number;

  constructor(limit = 1) {
    this.availableCount = limit;
  }

  async run<Result>(task: () => Result | Promise<Result>): Promise<Result> {
    if (this.availableCount > 0) this.availableCount -= 1;
    else await new Promise<void>((resolve) => this.waiters.push(resolve));
    try {
      return await task();
    } finally {
      const resumeWaiter = this.waiters.shift();
      if (resumeWaiter) resumeWaiter();
      else this.availableCount += 1;
    }
  }
}
