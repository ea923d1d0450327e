import type { ChangeFailure } from '@/models/ChangeSummary';
import { ignoreFailure } from '@/sync/async/ignoreFailure';
import type { SaveOutcome } from '@/sync/types';

import { createSaveEdit } from './createSaveEdit';
import type { FormStack } from './FormStack';
import { recalculateOwnFormulas } from './recalculateFormulas';
import type { RecordEditor } from './RecordEditor';
import { isEmptyEdit } from './recordEdits';
import { waitForOutcome } from './waitForOutcome';

/** `ignored` is a command that arrived while another one ran, such as the second of two taps. */
export type CommandResult =
  | { state: 'ignored' | 'invalid' | 'unchanged' | 'storage_failed' }
  | { state: 'refused'; changeId: string; failure: ChangeFailure }
  | Exclude<SaveOutcome, { state: 'failed' }>;

/** Runs one command at a time. Editing resumes unless `command` closed the editor. */
async function runCommand(
  editor: RecordEditor,
  activity: 'saving' | 'deleting',
  command: (stack: FormStack) => Promise<CommandResult>,
): Promise<CommandResult> {
  const { stack, activity: currentActivity } = editor.store.getState();
  if (!stack || currentActivity !== 'editing') return { state: 'ignored' };
  editor.store.setState({ activity });
  try {
    return await command(stack);
  } catch {
    return { state: 'storage_failed' };
  } finally {
    if (editor.store.getState().activity === activity) editor.resumeEditing();
  }
}

/** A failure that the connector did not decide on is retried by the queue. */
function convertOutcome(editor: RecordEditor, changeId: string, outcome: SaveOutcome) {
  if (outcome.state !== 'failed') return outcome;
  const { changes } = editor.environment.session.queue.getState();
  const isRefused = changes.some(({ id, isEditable }) => id === changeId && isEditable);
  return isRefused
    ? ({ state: 'refused', changeId, failure: outcome.failure } as const)
    : ({ state: 'queued', reason: null } as const);
}

export function saveInput(editor: RecordEditor): Promise<CommandResult> {
  const { session, clock } = editor.environment;
  const replacesChangeId = editor.initialInput.replacesChangeId ?? undefined;
  return runCommand(editor, 'saving', async (stack) => {
    if (!(await stack.validateTop())) return { state: 'invalid' };
    const isRepair = replacesChangeId !== undefined;
    const edit = createSaveEdit(stack.root.record, { forms: stack.designs, isRepair });
    if (isEmptyEdit(edit) && !isRepair) {
      await editor.discardInput();
      return { state: 'unchanged' };
    }
    const hasLaterChanges = isRepair && session.countDependentChanges(replacesChangeId) > 0;
    // A draft write that landed after saveRecord would bring the removed draft back.
    await editor.draftWriter.flush();
    const receipt = await session.saveRecord(edit, { draftId: editor.draftId, replacesChangeId });
    editor.store.setState({ hasUnsavedInput: false });
    const outcome = await waitForOutcome(receipt, clock);
    editor.store.setState({ activity: 'closed' });
    if (hasLaterChanges && outcome.state === 'done') {
      const changedFields = Object.keys(edit.values);
      void ignoreFailure(recalculateOwnFormulas(session, { ...edit, changedFields }));
    }
    return convertOutcome(editor, receipt.changeId, outcome);
  });
}

/** A delete that the database refuses is withdrawn, which leaves the record and its input. */
export function deleteStoredRecord(editor: RecordEditor): Promise<CommandResult> {
  const { session, clock } = editor.environment;
  const { replacesChangeId } = editor.initialInput;
  return runCommand(editor, 'deleting', async ({ root }) => {
    const { edit } = root.record;
    let result: CommandResult = { state: 'done' };
    if (edit.base) {
      const receipt = await session.deleteRecord(edit.base, editor.getStoredChildren());
      result = convertOutcome(editor, receipt.changeId, await waitForOutcome(receipt, clock));
    }
    if (result.state === 'refused') {
      await session.discardChange(result.changeId);
      return result;
    }
    if (replacesChangeId !== null) await session.discardChange(replacesChangeId);
    await editor.discardInput();
    return result;
  });
}
