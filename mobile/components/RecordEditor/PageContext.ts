import type { Control } from '@rowpad/protocol/form';
import { createContext, useCallback } from 'react';
import { Keyboard, type TextInput, type View } from 'react-native';

import { useRequiredContext } from '@/context/useRequiredContext';

export interface Page {
  /** The page's controls, in order. */
  controls: Control[];
  /** The mounted text inputs, by control id. */
  inputsById: Map<string, TextInput>;
  scrollToView(view: View): void;
}

export const PageContext = createContext<Page | null>(null);

export function usePage(): Page {
  return useRequiredContext(PageContext, 'PageContext');
}

function isTypedInto({ type, dataType, readOnly }: Control): boolean {
  return type === 'text' && !readOnly && ['string', 'int', 'decimal'].includes(dataType);
}

/** Lets the return key of `control` move to the page's next visible text input. */
export function useFocusOrder(control: Control) {
  const { controls, inputsById } = usePage();
  const laterControls = controls.slice(controls.indexOf(control) + 1);
  const registerInput = useCallback(
    (input: TextInput | null) => {
      if (input) inputsById.set(control.id, input);
      else inputsById.delete(control.id);
    },
    [inputsById, control.id],
  );

  function focusNext(): void {
    const nextInput = laterControls.map(({ id }) => inputsById.get(id)).find(Boolean);
    if (nextInput) nextInput.focus();
    else Keyboard.dismiss();
  }

  return { registerInput, focusNext, isLast: !laterControls.some(isTypedInto) };
}
