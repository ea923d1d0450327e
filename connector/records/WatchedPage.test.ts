import pLimit from 'p-limit';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { WatchedPage } from './WatchedPage';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

/** A page that takes `readDurationMs` of fake time to read. */
function createWatchedPage(readDurationMs = 0, limitConcurrency = pLimit(1)) {
  const stored = { etag: 'v1', signature: 's1' };
  const readStored = vi.fn(async () => {
    const copy = { ...stored };
    if (readDurationMs > 0) await new Promise((resolve) => setTimeout(resolve, readDurationMs));
    return copy;
  });
  const readPage = vi.fn(async () => {
    const { etag, signature } = await readStored();
    return { etag, getSignature: () => signature };
  });
  const readSignature = async () => (await readStored()).signature;
  const page = new WatchedPage({ readPage, readSignature }, limitConcurrency);
  const watch = (etag = 'v1', signal = new AbortController().signal) => {
    const onSettled = vi.fn();
    page.waitForChange(etag, signal).then(onSettled, onSettled);
    return onSettled;
  };
  return { page, stored, readStored, readPage, watch };
}

it('shares each poll among its requests', async () => {
  const { readStored, watch } = createWatchedPage();
  for (let index = 0; index < 100; index += 1) watch();
  await vi.advanceTimersByTimeAsync(0);
  readStored.mockClear();
  await vi.advanceTimersByTimeAsync(1000);
  expect(readStored).toHaveBeenCalledTimes(5);
});

it('polls only the signature while that is unchanged', async () => {
  const { readPage, watch } = createWatchedPage();
  watch();
  await vi.advanceTimersByTimeAsync(1000);
  expect(readPage).toHaveBeenCalledOnce();
});

it('reads the page once a poll finds another signature', async () => {
  const { stored, watch } = createWatchedPage();
  const onSettled = watch();
  await vi.advanceTimersByTimeAsync(1000);
  Object.assign(stored, { etag: 'v2', signature: 's2' });
  await vi.advanceTimersByTimeAsync(200);
  expect(onSettled).toHaveBeenCalledWith(expect.objectContaining({ etag: 'v2' }));
});

it('notices a stamp that a write changed while no request was held', async () => {
  const { page, stored, watch } = createWatchedPage();
  watch('v1', AbortSignal.abort());
  await vi.advanceTimersByTimeAsync(0);
  stored.etag = 'v2';
  page.handleWrite({ isUrgent: true });
  const onSettled = watch();
  await vi.advanceTimersByTimeAsync(0);
  expect(onSettled).toHaveBeenCalledWith(expect.objectContaining({ etag: 'v2' }));
});

it.each([true, false])('rereads at once after a write (isUrgent: %s)', async (isUrgent) => {
  const { page, stored, watch } = createWatchedPage();
  const onSettled = watch();
  await vi.advanceTimersByTimeAsync(0);
  Object.assign(stored, { etag: 'v2', signature: 's2' });
  page.handleWrite({ isUrgent });
  await vi.advanceTimersByTimeAsync(0);
  expect(onSettled).toHaveBeenCalledWith(expect.objectContaining({ etag: 'v2' }));
});

it('runs an urgent read ahead of queued polls', async () => {
  const limitConcurrency = pLimit(1);
  void limitConcurrency(() => new Promise(() => {}));
  const { page, stored, watch } = createWatchedPage(0, limitConcurrency);
  const onSettled = watch();
  await vi.advanceTimersByTimeAsync(0);
  stored.etag = 'v2';
  page.handleWrite({ isUrgent: true });
  await vi.advanceTimersByTimeAsync(0);
  expect(onSettled).toHaveBeenCalledOnce();
});

it('notices a write that commits during a read', async () => {
  const { page, stored, watch } = createWatchedPage(10);
  const onSettled = watch();
  stored.etag = 'v2';
  page.handleWrite({ isUrgent: true });
  await vi.advanceTimersByTimeAsync(25);
  expect(onSettled).toHaveBeenCalledWith(expect.objectContaining({ etag: 'v2' }));
});

it('never answers with a page older than the one that the device has', async () => {
  const { stored, watch } = createWatchedPage(10);
  watch('v1');
  stored.etag = 'v2';
  const onSettled = watch('v2');
  await vi.advanceTimersByTimeAsync(1000);
  expect(onSettled).not.toHaveBeenCalled();
});

it('reads a one-second query every 11 seconds, however often its table is written', async () => {
  const { page, readStored, watch } = createWatchedPage(1000);
  watch();
  for (let second = 0; second < 30; second += 1) {
    await vi.advanceTimersByTimeAsync(1000);
    page.handleWrite({ isUrgent: true });
  }
  expect(readStored).toHaveBeenCalledTimes(3);
});

it('stops polling when no request is held', async () => {
  const { readStored, watch } = createWatchedPage();
  const controller = new AbortController();
  watch('v1', controller.signal);
  await vi.advanceTimersByTimeAsync(0);
  controller.abort();
  await vi.advanceTimersByTimeAsync(5000);
  expect(readStored).toHaveBeenCalledOnce();
});

it('passes a failed poll to its requests', async () => {
  const { readStored, watch } = createWatchedPage();
  const onSettled = watch();
  const error = new Error('connection lost');
  readStored.mockRejectedValue(error);
  await vi.advanceTimersByTimeAsync(200);
  expect(onSettled).toHaveBeenCalledWith(error);
});

it('passes a failed read of a changed page to its requests', async () => {
  const { stored, readPage, watch } = createWatchedPage();
  const onSettled = watch();
  const error = new Error('connection lost');
  stored.signature = 's2';
  readPage.mockRejectedValue(error);
  await vi.advanceTimersByTimeAsync(200);
  expect(onSettled).toHaveBeenCalledWith(error);
});
