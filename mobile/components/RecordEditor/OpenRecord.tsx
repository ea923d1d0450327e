import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/components/ui/IconButton';
import { useFormatter } from '@/context/FormatterContext';
import type { RecordEditor } from '@/editor/RecordEditor';
import { text } from '@/text';

import { EditorNotices } from './EditorNotices';
import { FormScreen } from './FormScreen';
import { getEditorTitle } from './recordNames';
import { RecordPrompts } from './RecordPrompts';
import { ChildEditor } from './subForms/ChildEditor';
import type { EditorNavigation } from './useEditorNavigation';
import { useFormScope, type OpenEditor } from './useFormScope';
import { useRecordActions, type RecordActions } from './useRecordActions';
import { useRecordQuery } from './useRecordQuery';

export function OpenRecord(props: OpenEditor & { navigation: EditorNavigation }) {
  const { editor, stack, navigation } = props;
  const { formatUpdatedLine } = useFormatter();
  const { prompt, actions, runAction } = useRecordActions(props, navigation);
  const scope = useFormScope(props, stack.root, runAction);
  const children = useStore(stack.store, (state) => state.children);
  const isBusy = useStore(editor.store, ({ activity }) => activity !== 'editing');
  const isLoading = useRecordQuery(editor, (state) => state.isLoading);
  const title = useStore(stack.root.store, ({ record }) => getEditorTitle(record));
  const base = useStore(stack.root.store, ({ record }) => record.edit.base);
  return (
    <View style={styles.layer}>
      {/* Unless it is always a native view, a change of aria-hidden reparents the whole form. */}
      <View collapsable={false} aria-hidden={children.length > 0} style={styles.layer}>
        <FormScreen
          scope={scope}
          title={title}
          subtitle={(base && formatUpdatedLine(base)) ?? stack.root.record.form.name}
          onBack={navigation.close}
          headerActions={
            <IconButton
              variant="header"
              icon="ellipsis-horizontal"
              label={text.editor.moreActions}
              isDisabled={isBusy}
              onPress={() => actions.setPrompt({ kind: 'menu' })}
            />
          }
          notices={<EditorNotices {...props} actions={actions} isReadOnly={scope.isReadOnly} />}
          isLoadingRows={isLoading}
          isLocked={isBusy}
          buttons={{
            recordName: text.editor.record,
            hasNeighbours: base !== null && !isBusy,
            saveLabel: text.common.save,
            isBusy,
          }}
        />
      </View>
      {children.map((child, index) => (
        <ChildEditor
          key={`${index}/${child.form.record.edit.key}`}
          editor={editor}
          stack={stack}
          child={child}
          isTop={index === children.length - 1}
        />
      ))}
      {children.length === 0 && <LeaveGuard editor={editor} actions={actions} />}
      {prompt && <RecordPrompts {...props} prompt={prompt} actions={actions} />}
    </View>
  );
}

/** Its own component, so that the first keystroke does not render the screen around it. */
function LeaveGuard({ editor, actions }: { editor: RecordEditor; actions: RecordActions }) {
  const navigation = useNavigation();
  const hasUnsavedInput = useStore(editor.store, (state) => state.hasUnsavedInput);
  usePreventRemove(hasUnsavedInput, ({ data }) =>
    actions.leaveRecord(() => navigation.dispatch(data.action)),
  );
  return null;
}

const styles = StyleSheet.create({ layer: { flex: 1 } });
