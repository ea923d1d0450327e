/** For work that can be lost without harm, such as a cache write on a full disk. */
export async function ignoreFailure(work: Promise<unknown>): Promise<void> {
  await work.catch(() => undefined);
}
