import { findForm } from '@rowpad/protocol/formFields';
import { useEffect, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import type { FormStack } from '@/editor/FormStack';
import { createNewEdit } from '@/editor/newRecords';
import type { RecordEditor } from '@/editor/RecordEditor';
import type { RecordForm } from '@/editor/RecordForm';

import type { FormScope } from './FormScope';

export interface OpenEditor {
  editor: RecordEditor;
  stack: FormStack;
}

export function useFormScope(
  { editor, stack }: OpenEditor,
  form: RecordForm,
  runAction: FormScope['runAction'],
): FormScope {
  const isFormReadOnly = useStore(form.store, ({ record }) => record.form.readOnly);
  const isRootReadOnly = useStore(stack.root.store, ({ record }) => record.form.readOnly);
  const isReadOnly = Boolean(isFormReadOnly || isRootReadOnly);
  const [controller] = useState(() => new AbortController());
  useEffect(() => () => controller.abort(), [controller]);
  return useMemo(
    () => ({
      form,
      session: editor.environment.session,
      isReadOnly,
      signal: controller.signal,
      runAction,
      openRow(subForm, edit) {
        const design = findForm(stack.designs, subForm.formId);
        if (!design) return;
        Keyboard.dismiss();
        stack.openChild(subForm, edit ?? createNewEdit(design, editor.getNewRecordContext()));
      },
      flushDraft: () => void editor.draftWriter.flush(),
    }),
    [editor, stack, form, isReadOnly, controller, runAction],
  );
}
