import { expect, it, vi } from 'vitest';

import { coalesceCalls } from './coalesceCalls';

it('settles the calls made during a run with one later run', async () => {
  let runCount = 0;
  const run = coalesceCalls(async () => (runCount += 1));
  expect(await Promise.all([run(), run(), run()])).toEqual([1, 2, 2]);
});

it('runs again after a failure', async () => {
  const run = coalesceCalls(vi.fn().mockRejectedValueOnce(new Error()).mockResolvedValue('done'));
  const outcomes = await Promise.allSettled([run(), run()]);
  expect(outcomes).toMatchObject([{ status: 'rejected' }, { value: 'done' }]);
});
