import { expect, it, vi } from 'vitest';

import { createFakeClock } from '../../dev/fakes/createFakeClock';
import { DRAFT_WRITE_INTERVAL_MS, DraftWriter } from './DraftWriter';

function createWriter() {
  const clock = createFakeClock();
  const saveDraft = vi.fn(async () => undefined);
  const session = { saveDraft, drafts: { getState: () => ({ drafts: [] }) } };
  const onWriteSettled = vi.fn();
  const options = { draftId: 'draft', session, clock, getDraft: () => ({}), onWriteSettled };
  return { writer: new DraftWriter(options), clock, saveDraft, onWriteSettled };
}

it('writes a burst of input once at its start and once after the interval', async () => {
  const { writer, clock, saveDraft } = createWriter();
  for (let count = 0; count < 20; count++) writer.scheduleWrite();
  await clock.advance(DRAFT_WRITE_INTERVAL_MS);
  await vi.waitFor(() => expect(saveDraft).toHaveBeenCalledTimes(2));
});

it('writes waiting input on flush', async () => {
  const { writer, saveDraft } = createWriter();
  writer.scheduleWrite();
  writer.scheduleWrite();
  await writer.flush();
  expect(saveDraft).toHaveBeenCalledTimes(2);
});

it('repeats a failed write on the next flush', async () => {
  const { writer, saveDraft, onWriteSettled } = createWriter();
  saveDraft.mockRejectedValueOnce(new Error('disk full'));
  writer.scheduleWrite();
  await writer.flush();
  await writer.flush();
  expect(onWriteSettled.mock.calls).toEqual([[false], [true]]);
});
