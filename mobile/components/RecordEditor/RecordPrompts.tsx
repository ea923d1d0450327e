import { useShareRecordPdf } from '@/components/RecordPdf/useShareRecordPdf';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconHeading } from '@/components/ui/IconHeading';
import { hasAllRows, type EvaluatedRecord } from '@/editor/EditEvaluator';
import { describeErrorCode } from '@/format/describeError';
import { text } from '@/text';

import { convertToSentenceCase, getEditorTitle, getListLabel, getRecordName } from './recordNames';
import { UnsavedInputSheet } from './UnsavedInputSheet';
import type { OpenEditor } from './useFormScope';
import type { RecordActions, RecordPrompt } from './useRecordActions';

interface RecordPromptsProps extends OpenEditor {
  prompt: RecordPrompt;
  actions: RecordActions;
}

const { prompts } = text.editor;

export function RecordPrompts(props: RecordPromptsProps) {
  const { prompt, actions, stack } = props;
  const closePrompt = () => actions.setPrompt(null);
  switch (prompt.kind) {
    case 'menu':
      return <RecordMenu {...props} />;
    case 'unsaved':
      return (
        <UnsavedInputSheet
          title={prompts.unsavedTitle}
          keepLabel={prompts.save}
          onKeep={() => void actions.saveRecord(prompt.proceed)}
          onKeepAsDraft={() => void actions.keepAsDraft(prompt.proceed)}
          onDiscard={() => void actions.discardInput(prompt.proceed)}
          onClose={closePrompt}
        />
      );
    case 'reload':
      return (
        <ConfirmSheet
          isVisible
          isDestructive
          icon="refresh"
          title={prompts.discardTitle}
          message={prompts.unsavedMessage}
          confirmLabel={prompts.discard}
          cancelLabel={prompts.keepEditing}
          onConfirm={() => void actions.reloadRecord()}
          onClose={closePrompt}
        />
      );
    case 'delete':
      return (
        <ConfirmSheet
          isVisible
          isDestructive
          icon="trash-outline"
          {...describeDeletion(stack.root.record)}
          confirmLabel={text.editor.delete}
          onConfirm={() => void actions.deleteRecord()}
          onClose={closePrompt}
        />
      );
    case 'not_deleted': {
      const { code } = prompt.failure;
      const reason =
        code === 'still_referenced' ? prompts.stillReferenced : describeErrorCode(code);
      return (
        <BottomSheet isVisible onClose={closePrompt}>
          <IconHeading icon="link" tone="warning" title={prompts.notDeleted} message={reason} />
          <Button label={text.common.close} variant="secondary" onPress={closePrompt} />
        </BottomSheet>
      );
    }
  }
}

/** Counts the stored children, including any that the unsaved input has deleted. */
function describeDeletion(record: EvaluatedRecord) {
  const { form, edit, childLists } = record;
  if (!edit.base) {
    const title = prompts.thisRecord(getRecordName(form, text.editor.record));
    return { title: prompts.deleteTitle(title), message: prompts.deleteUnsaved };
  }
  const lists = childLists.flatMap((list) => {
    const label = convertToSentenceCase(getListLabel(list));
    if (!list.isComplete) return [label];
    const deletions = (edit.children[list.subForm.id] ?? []).filter((it) => it.isDeleted);
    const count = list.rows.filter((row) => row.edit.base).length + deletions.length;
    if (count === 0) return [];
    return [`${count} ${count === 1 ? getRecordName(list.form, text.editor.row) : label}`];
  });
  return {
    title: prompts.deleteTitle(getEditorTitle(record)),
    message: lists.length > 0 ? prompts.deleteChildren(lists) : prompts.deleteMessage,
  };
}

function RecordMenu({ editor, stack, actions }: RecordPromptsProps) {
  const shareRecordPdf = useShareRecordPdf(editor.environment.session);
  const { record } = stack.root;
  const { form, edit } = record;
  const isComplete = hasAllRows(record);
  const isRepair = editor.initialInput.replacesChangeId !== null;
  const share: SheetAction = {
    label: text.editor.sharePdf,
    icon: 'share-outline',
    onPress() {
      const hasUnsavedEdits = stack.isDirty() || isRepair || !edit.base;
      void shareRecordPdf(record, hasUnsavedEdits);
    },
  };
  const duplicate: SheetAction = {
    label: text.editor.duplicate,
    description: isComplete ? text.editor.duplicateHelp : text.editor.duplicateNeedsRows,
    icon: 'copy-outline',
    isDisabled: !isComplete,
    onPress: actions.duplicateRecord,
  };
  const remove: SheetAction = {
    label: text.editor.deleteRecord,
    icon: 'trash-outline',
    isDestructive: true,
    onPress: () => actions.setPrompt({ kind: 'delete' }),
  };
  const isChangeable = !form.readOnly && (edit.base !== null || isRepair);
  return (
    <ActionSheet
      isVisible
      title={getEditorTitle(record)}
      actions={isChangeable ? [duplicate, share, remove] : [share]}
      onClose={() => actions.setPrompt(null)}
    />
  );
}
