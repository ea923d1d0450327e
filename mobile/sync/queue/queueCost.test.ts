import { describe, expect, it, vi } from 'vitest';

import { createOfflineDevice } from '../testing/TestDevice';

/** The characters that `work` writes to storage. */
async function measureWrites(device, work) {
  const setItem = vi.spyOn(device.services.storage, 'setItem');
  await work();
  const writtenLength = setItem.mock.calls.reduce((sum, [, value]) => sum + value.length, 0);
  setItem.mockRestore();
  return writtenLength;
}

async function queueOrders(device, orderCount, lineCount = 0) {
  const lineItems = Array.from({ length: lineCount }, () => 'Pipe');
  for (let index = 0; index < orderCount; index += 1)
    await device.insertOrder({ name: 'New' }, lineItems);
}

async function measureDrain(orderCount, lineCount) {
  const device = await createOfflineDevice();
  await queueOrders(device, orderCount, lineCount);
  const writtenLength = await measureWrites(device, () => device.setOnline(true));
  expect(device.queue.unsentCount).toBe(0);
  return writtenLength;
}

describe('the cost of the queue', () => {
  it('of a Save does not grow with the queue', async () => {
    const device = await createOfflineDevice();
    const firstLength = await measureWrites(device, () => queueOrders(device, 1));
    await queueOrders(device, 200);
    expect(await measureWrites(device, () => queueOrders(device, 1))).toBeLessThan(
      firstLength * 1.1,
    );
  });

  it('of a drain is linear in the number of changes', async () => {
    expect(await measureDrain(200, 0)).toBeLessThan((await measureDrain(20, 0)) * 11);
  });

  it('of sending one Save is linear in the number of its children', async () => {
    expect(await measureDrain(1, 200)).toBeLessThan((await measureDrain(1, 20)) * 11);
  });

  it('of a Save leaves the summaries of other changes as they are', async () => {
    const device = await createOfflineDevice();
    await queueOrders(device, 1);
    const [summary] = device.queue.changes;
    await queueOrders(device, 1);
    expect(device.queue.changes[0]).toBe(summary);
  });
});
