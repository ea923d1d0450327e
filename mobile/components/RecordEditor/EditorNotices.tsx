import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { ConnectionBanner, isConnectionBlocked } from '@/components/Connections/ConnectionBanner';
import { Banner } from '@/components/ui/Banner';
import { findUnsavableInput } from '@/editor/findUnsavableInput';
import { describeErrorCode } from '@/format/describeError';
import { useConnection } from '@/store/useConnection';
import { text } from '@/text';

import type { EditorNavigation } from './useEditorNavigation';
import type { OpenEditor } from './useFormScope';
import type { RecordActions } from './useRecordActions';

interface NoticeProps extends OpenEditor {
  navigation: EditorNavigation;
  actions: RecordActions;
  isReadOnly: boolean;
}

const { notices } = text.editor;

export function EditorNotices(props: NoticeProps) {
  return (
    <>
      <ConnectionNotice {...props} />
      <RecordNotice {...props} />
      <InputNotices {...props} />
    </>
  );
}

function ConnectionNotice({ navigation, isReadOnly }: NoticeProps) {
  const connection = useConnection(navigation.connectionId);
  if (isReadOnly) {
    const title = text.common.readOnly;
    return (
      <Banner tone="info" icon="lock-closed-outline" title={title} message={notices.readOnly} />
    );
  }
  if (isConnectionBlocked(connection)) return <ConnectionBanner connection={connection} />;
  if (connection.status !== 'offline') return null;
  const title = text.common.offline;
  return (
    <Banner tone="warning" icon="cloud-offline-outline" title={title} message={notices.offline} />
  );
}

function RecordNotice({ editor, navigation, actions }: NoticeProps) {
  const remoteChange = useStore(editor.store, (state) => state.remoteChange);
  const pendingState = useStore(editor.store, ({ latestRecord, activity }) =>
    activity === 'editing' ? latestRecord?.pending?.state : undefined,
  );
  if (remoteChange === 'deleted') {
    const { deleted, deletedHelp } = notices;
    return <Banner tone="error" icon="trash-outline" title={deleted} message={deletedHelp} />;
  }
  if (remoteChange === 'changed') {
    const onPress = () => actions.setPrompt({ kind: 'reload' });
    return (
      <Banner
        tone="warning"
        icon="people-outline"
        title={notices.changed}
        message={notices.changedHelp}
        action={{ label: notices.loadLatest, onPress }}
      />
    );
  }
  if (pendingState === undefined || editor.initialInput.replacesChangeId !== null) return null;
  if (pendingState === 'conflict') {
    const action = { label: notices.review, onPress: navigation.showConflicts };
    const message = describeErrorCode('conflict');
    return <Banner tone="error" icon="git-compare-outline" message={message} action={action} />;
  }
  if (pendingState === 'failed') {
    const { failed, failedHelp } = notices;
    return <Banner tone="error" icon="alert-circle-outline" title={failed} message={failedHelp} />;
  }
  const { queued, queuedHelp } = notices;
  return <Banner tone="info" icon="time-outline" title={queued} message={queuedHelp} />;
}

function InputNotices({ editor, stack }: NoticeProps) {
  const refusal = useStore(editor.store, (state) => state.generalRefusal);
  const hasDraftFailed = useStore(editor.store, (state) => state.hasDraftFailed);
  const { replacesChangeId } = editor.initialInput;
  const laterChangeCount =
    replacesChangeId === null
      ? 0
      : editor.environment.session.countDependentChanges(replacesChangeId);
  const unsavableInput = useStore(
    stack.root.store,
    useShallow(({ record }) => findUnsavableInput(record.edit, stack.designs)),
  );
  return (
    <>
      {refusal && (
        <Banner
          tone="error"
          icon="alert-circle-outline"
          title={notices.refused}
          message={describeErrorCode(refusal.code)}
        />
      )}
      {laterChangeCount > 0 && (
        <Banner tone="info" icon="time-outline" message={notices.laterChanges(laterChangeCount)} />
      )}
      {unsavableInput.length > 0 && (
        <Banner
          tone="warning"
          icon="construct-outline"
          title={notices.formChanged}
          message={notices.unsavable(unsavableInput)}
        />
      )}
      {hasDraftFailed && (
        <Banner
          tone="error"
          icon="warning-outline"
          title={notices.draftFailed}
          message={notices.draftFailedHelp}
        />
      )}
      {editor.initialInput.draftId !== null && (
        <Banner
          tone="info"
          icon="create-outline"
          title={notices.restored}
          message={notices.restoredHelp}
        />
      )}
    </>
  );
}
