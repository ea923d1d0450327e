import { findForm } from '@rowpad/protocol/formFields';
import { useStore } from 'zustand';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SkeletonList } from '@/components/ui/Skeleton';
import { findUnsavableInput } from '@/editor/findUnsavableInput';
import type { RecordEditor } from '@/editor/RecordEditor';
import { describeErrorCode } from '@/format/describeError';
import { text } from '@/text';

import { useRecordQuery } from './useRecordQuery';

interface UnopenedRecordProps {
  editor: RecordEditor;
  onClose(): void;
}

/** The editor while its record loads, or the reason that it cannot be shown. */
export function UnopenedRecord({ editor, onClose }: UnopenedRecordProps) {
  const forms = useStore(editor.environment.session.forms.store, (state) => state.data);
  const form = findForm(forms ?? [], editor.formId);
  return (
    <Screen title={form?.name ?? text.common.appName} onBack={onClose}>
      <ScreenScrollView>
        {form ? (
          <RecordStatus editor={editor} onClose={onClose} />
        ) : (
          <RemovedForm editor={editor} onClose={onClose} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

function RemovedForm({ editor, onClose }: UnopenedRecordProps) {
  const { unavailable } = text.editor;
  const { edit, openChild } = editor.initialInput;
  const entries = [edit, openChild?.edit].flatMap((it) => (it ? findUnsavableInput(it, []) : []));
  return (
    <EmptyState
      icon="document-outline"
      tone="warning"
      title={describeErrorCode('unknown_form')}
      message={entries.length > 0 ? unavailable.keptInput(entries) : unavailable.formRemovedHelp}
      action={{ label: unavailable.goBack, onPress: onClose }}
    />
  );
}

function RecordStatus({ editor, onClose }: UnopenedRecordProps) {
  const { unavailable } = text.editor;
  const { isLoading, errorCode } = useRecordQuery(editor, (state) => state);
  if (isLoading || editor.initialInput.edit) return <SkeletonList rowCount={3} />;
  if (errorCode === null) {
    return (
      <EmptyState
        icon="trash-outline"
        tone="neutral"
        title={unavailable.deleted}
        message={unavailable.deletedHelp}
        action={{ label: unavailable.goBack, onPress: onClose }}
      />
    );
  }
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="warning"
      title={unavailable.notCached}
      message={describeErrorCode(errorCode)}
      action={{ label: text.common.tryAgain, onPress: () => void editor.query?.refresh() }}
    />
  );
}
