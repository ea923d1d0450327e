import { useCallback, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

import { showStorageFailure } from '@/components/ui/runStorageCommand';
import { showToast } from '@/components/ui/showToast';
import { useServices } from '@/context/ServicesContext';
import { deleteStoredRecord, saveInput } from '@/editor/editorCommands';
import { createDuplicateEdit } from '@/editor/newRecords';
import { describeError } from '@/format/describeError';
import type { ChangeFailure } from '@/models/ChangeSummary';
import { text } from '@/text';

import type { RecordAction } from './FormScope';
import { isAccepted, isLicenceRefusal, showCommandResult } from './showCommandResult';
import type { EditorNavigation } from './useEditorNavigation';
import type { OpenEditor } from './useFormScope';

export type RecordPrompt =
  | { kind: 'menu' | 'delete' | 'reload' }
  | { kind: 'unsaved'; proceed(): void }
  | { kind: 'not_deleted'; failure: ChangeFailure };

export type RecordActions = ReturnType<typeof useRecordActions>['actions'];

/** What the user can do with the open record. `actions` keeps its identity. */
export function useRecordActions({ editor, stack }: OpenEditor, navigation: EditorNavigation) {
  const { haptics } = useServices();
  const [prompt, setPrompt] = useState<RecordPrompt | null>(null);

  const actions = useMemo(() => {
    const { session } = editor.environment;
    const getKey = () => stack.root.record.edit.key;

    /** Runs `proceed` once no input is unsaved, asking the user first if some is. */
    function leaveRecord(proceed: () => void): void {
      const { hasUnsavedInput, activity } = editor.store.getState();
      if (!hasUnsavedInput) proceed();
      else if (activity === 'editing') setPrompt({ kind: 'unsaved', proceed });
    }

    async function saveRecord(proceed = navigation.close): Promise<void> {
      setPrompt(null);
      Keyboard.dismiss();
      const result = await saveInput(editor);
      showCommandResult('save', result, haptics);
      if (!editor.isStarted) return;
      if (isAccepted(result)) proceed();
      else if (isLicenceRefusal(result)) navigation.open({ kind: 'existing', key: getKey() });
      else if (result.state === 'conflict') navigation.showConflicts();
      else if (result.state === 'refused') {
        navigation.open({ kind: 'change', changeId: result.changeId });
      }
    }

    async function deleteRecord(): Promise<void> {
      setPrompt(null);
      const result = await deleteStoredRecord(editor);
      if (result.state === 'refused' && editor.isStarted) {
        haptics.signalError();
        return setPrompt({ kind: 'not_deleted', failure: result.failure });
      }
      showCommandResult('delete', result, haptics);
      if (!editor.isStarted) return;
      if (result.state === 'conflict') navigation.showConflicts();
      else if (result.state === 'done' || result.state === 'queued') navigation.close();
    }

    async function discardInput(proceed: () => void): Promise<void> {
      setPrompt(null);
      await editor.discardInput();
      if (editor.isStarted) proceed();
    }

    async function keepAsDraft(proceed: () => void): Promise<void> {
      setPrompt(null);
      const { results } = text.editor;
      if (!(await editor.closeWithDraft())) {
        return showStorageFailure();
      }
      showToast('info', results.draftKept, results.draftKeptHelp);
      if (editor.isStarted) proceed();
    }

    async function openNeighbour(step: 1 | -1): Promise<void> {
      try {
        const key = await session.findAdjacentKey(navigation.list, getKey(), step);
        if (!editor.isStarted || stack.top !== stack.root) return;
        if (key !== null) return leaveRecord(() => navigation.open({ kind: 'existing', key }));
        showToast('info', text.editor[step === 1 ? 'isLast' : 'isFirst'](text.editor.record));
      } catch (error) {
        showToast('error', describeError(error));
      }
    }

    function duplicateRecord(): void {
      const edit = createDuplicateEdit(stack.root.record, editor.getNewRecordContext());
      leaveRecord(() => {
        navigation.open({ kind: 'duplicate', edit });
        showToast('info', text.editor.duplicated);
      });
    }

    const reloadRecord = () =>
      discardInput(() => navigation.open({ kind: 'existing', key: getKey() }));

    return {
      setPrompt,
      leaveRecord,
      saveRecord,
      deleteRecord,
      discardInput,
      keepAsDraft,
      openNeighbour,
      duplicateRecord,
      reloadRecord,
    };
  }, [editor, stack, navigation, haptics]);

  const runAction = useCallback(
    (action: RecordAction) => {
      if (action === 'save') void actions.saveRecord();
      else if (action === 'delete') setPrompt({ kind: 'delete' });
      else void actions.openNeighbour(action === 'next' ? 1 : -1);
    },
    [actions],
  );

  return { prompt, actions, runAction };
}
