import type { Control } from '@rowpad/protocol/form';
import { Platform, type TextInputProps } from 'react-native';

import { isNumberInput } from '@/editor/inputValues';

const KEYBOARD_TYPES = { email: 'email-address', phone: 'phone-pad', url: 'url' } as const;

/** iOS number pads have no minus sign and no `e`, so only a bounded, unsigned range gets one. */
function getNumberKeyboardType({ dataType, min, max }: Control): TextInputProps['keyboardType'] {
  const isUnsignedRange = Number(min) >= 0 && max !== undefined;
  if (isUnsignedRange) return dataType === 'int' ? 'number-pad' : 'decimal-pad';
  return Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
}

/** Autocorrection is for prose: it would rewrite a code, a name or an address. */
export function getKeyboardProps(control: Control): TextInputProps {
  const verbatim = { autoCorrect: false, autoCapitalize: 'none' } as const;
  if (isNumberInput(control)) return { ...verbatim, keyboardType: getNumberKeyboardType(control) };
  if (control.keyboard) return { ...verbatim, keyboardType: KEYBOARD_TYPES[control.keyboard] };
  return { autoCorrect: Boolean(control.multiline) };
}
