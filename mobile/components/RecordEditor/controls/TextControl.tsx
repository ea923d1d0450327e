import { useState } from 'react';

import { CameraPermissionNotice } from '@/components/Camera/CameraPermissionNotice';
import { Field } from '@/components/ui/Field';
import { TextBox } from '@/components/ui/TextBox';
import { text } from '@/text';

import type { InputProps } from '../FormScope';
import { useFocusOrder } from '../PageContext';
import { getKeyboardProps } from './getKeyboardProps';
import { ScanButton } from './ScanButton';
import { useControlInput } from './useControlField';

export function TextControl({ scope, control, field }: InputProps) {
  const { fieldProps, value, onChange } = useControlInput({ scope, control, field });
  const { registerInput, isLast, focusNext } = useFocusOrder(control);
  const inputText = String(value ?? '');
  // A single-line input would drop the line breaks of a stored value at the first keystroke.
  const [hadLineBreak] = useState(inputText.includes('\n'));
  const isMultiline = Boolean(control.multiline) || hadLineBreak;
  const scanLabel = text.editor.controls.scanInto(fieldProps.label);
  return (
    <Field {...fieldProps}>
      <TextBox
        ref={registerInput}
        aria-label={fieldProps.label}
        accessibilityHint={fieldProps.error ?? fieldProps.hint}
        value={inputText}
        onChangeText={onChange}
        hasError={Boolean(fieldProps.error)}
        {...getKeyboardProps(control)}
        {...(isMultiline
          ? { multiline: true, scrollEnabled: false }
          : {
              returnKeyType: isLast ? 'done' : 'next',
              submitBehavior: 'submit',
              onSubmitEditing: focusNext,
            })}
        trailing={
          control.scannable && (
            <ScanButton scope={scope} field={field} label={scanLabel} isCompact />
          )
        }
      />
      {control.scannable && <CameraPermissionNotice />}
    </Field>
  );
}
