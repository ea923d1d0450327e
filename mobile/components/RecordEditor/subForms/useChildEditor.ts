import { usePreventRemove } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

import { showToast } from '@/components/ui/showToast';
import { useServices } from '@/context/ServicesContext';
import type { OpenChild } from '@/editor/FormStack';
import { text } from '@/text';

import type { RecordAction } from '../FormScope';
import { getRecordName } from '../recordNames';
import type { OpenEditor } from '../useFormScope';

/** A child editor changes its parent's input only. Nothing is sent before the parent's Save. */
export function useChildEditor({ editor, stack }: OpenEditor, child: OpenChild, isTop: boolean) {
  const { haptics } = useServices();
  const [prompt, setPrompt] = useState<'unsaved' | 'delete' | null>(null);
  const { form, subForm } = child;

  const finishEditing = useCallback(
    (finish: () => void) => {
      // The second of two quick taps must not close the editor underneath.
      if (stack.top !== form) return;
      Keyboard.dismiss();
      finish();
      void editor.draftWriter.flush();
      if (!stack.isDirty()) editor.applyLatestDetail();
    },
    [editor, stack, form],
  );

  const applyInput = useCallback(async () => {
    setPrompt(null);
    if (stack.top !== form) return false;
    const isValid = await stack.validateTop();
    if (isValid) finishEditing(() => stack.applyChild());
    else haptics.signalError();
    return isValid;
  }, [stack, form, finishEditing, haptics]);

  const openSibling = useCallback(
    async (step: 1 | -1) => {
      const { key } = form.record.edit;
      const recordName = getRecordName(form.record.form, text.editor.row);
      const sibling = stack.findSibling(subForm, key, step);
      if (!sibling) showToast('info', text.editor[step === 1 ? 'isLast' : 'isFirst'](recordName));
      else if (await applyInput()) stack.openChild(subForm, sibling.edit);
    },
    [stack, form, subForm, applyInput],
  );

  const runAction = useCallback(
    (action: RecordAction) => {
      if (action === 'save') void applyInput();
      else if (action === 'delete') setPrompt('delete');
      else void openSibling(action === 'next' ? 1 : -1);
    },
    [applyInput, openSibling],
  );

  const discardInput = () => finishEditing(() => stack.closeChild());
  const goBack = () => (form.isDirty() ? setPrompt('unsaved') : discardInput());
  usePreventRemove(isTop, goBack);

  return {
    prompt,
    closePrompt: () => setPrompt(null),
    runAction,
    goBack,
    discardInput,
    deleteRow: () => finishEditing(() => stack.deleteChild()),
  };
}
