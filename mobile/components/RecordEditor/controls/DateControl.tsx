import { useState } from 'react';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Field } from '@/components/ui/Field';
import { useFormatter } from '@/context/FormatterContext';
import { text } from '@/text';

import type { InputProps } from '../FormScope';
import { DateChooser } from './DateChooser';
import { useControlInput } from './useControlField';
import { ValueBox } from './ValueBox';

export function DateControl(props: InputProps) {
  const { control } = props;
  const { formatValue } = useFormatter();
  const { fieldProps, value, onChange } = useControlInput(props);
  const [isOpen, setIsOpen] = useState(false);
  const { chooseDate, chooseDatetime } = text.editor.controls;
  return (
    <Field {...fieldProps}>
      <ValueBox
        label={fieldProps.label}
        value={formatValue(control, value)}
        placeholder={control.dataType === 'date' ? chooseDate : chooseDatetime}
        icon="calendar-outline"
        hasError={Boolean(fieldProps.error)}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet isVisible={isOpen} title={fieldProps.label} onClose={() => setIsOpen(false)}>
        <DateChooser
          control={control}
          value={typeof value === 'string' && value !== '' ? value : null}
          onChoose={(chosenValue) => {
            onChange(chosenValue);
            setIsOpen(false);
          }}
        />
      </BottomSheet>
    </Field>
  );
}
