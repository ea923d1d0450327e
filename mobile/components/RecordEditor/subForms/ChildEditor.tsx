import { StyleSheet } from 'react-native';
import Animated, { SlideInRight, SlideOutRight } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import type { OpenChild } from '@/editor/FormStack';
import { ANIMATION_DURATION_MS } from '@/styles/metrics';
import { text } from '@/text';

import { FormScreen } from '../FormScreen';
import { getEditorTitle, getRecordName } from '../recordNames';
import { UnsavedInputSheet } from '../UnsavedInputSheet';
import { useFormScope, type OpenEditor } from '../useFormScope';
import { useChildEditor } from './useChildEditor';

interface ChildEditorProps extends OpenEditor {
  child: OpenChild;
  isTop: boolean;
}

/** Covers its parent, which stays mounted and so keeps its page and scroll position. */
export function ChildEditor({ child, isTop, ...openEditor }: ChildEditorProps) {
  const { form, subForm } = child;
  const actions = useChildEditor(openEditor, child, isTop);
  const scope = useFormScope(openEditor, form, actions.runAction);
  const title = useStore(form.store, ({ record }) => getEditorTitle(record, subForm.childField));
  const recordName = getRecordName(form.record.form, text.editor.row);
  const { prompts } = text.editor;
  return (
    <Animated.View
      entering={SlideInRight.duration(ANIMATION_DURATION_MS)}
      exiting={SlideOutRight.duration(ANIMATION_DURATION_MS)}
      aria-hidden={!isTop}
      style={StyleSheet.absoluteFill}
    >
      <FormScreen
        scope={scope}
        title={title}
        subtitle={getEditorTitle(openEditor.stack.root.record)}
        onBack={actions.goBack}
        headerActions={
          !scope.isReadOnly && (
            <IconButton
              variant="header"
              icon="trash-outline"
              label={text.editor.subForm.remove(recordName)}
              onPress={() => scope.runAction('delete')}
            />
          )
        }
        buttons={{ recordName, hasNeighbours: true, saveLabel: text.common.done }}
      />
      {actions.prompt === 'unsaved' && (
        <UnsavedInputSheet
          title={prompts.unappliedTitle}
          keepLabel={prompts.apply}
          onKeep={() => scope.runAction('save')}
          onDiscard={actions.discardInput}
          onClose={actions.closePrompt}
        />
      )}
      <ConfirmSheet
        isVisible={actions.prompt === 'delete'}
        isDestructive
        icon="trash-outline"
        title={prompts.deleteTitle(prompts.thisRecord(recordName))}
        message={prompts.deleteRow}
        confirmLabel={text.editor.delete}
        onConfirm={actions.deleteRow}
        onClose={actions.closePrompt}
      />
    </Animated.View>
  );
}
