import type { LookupOption } from '@rowpad/protocol/record';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { Field } from '@/components/ui/Field';
import { FullScreenOverlay } from '@/components/ui/FullScreenOverlay';
import { useFormatter } from '@/context/FormatterContext';
import { findSelectedOption } from '@/editor/inputValues';
import { getLookupText } from '@/editor/recordSnapshot';
import { text } from '@/text';

import type { InputProps } from '../FormScope';
import { OptionPicker, type OptionPickerProps } from './OptionPicker';
import { useControlInput } from './useControlField';
import { useLookup } from './useLookup';
import { ValueBox } from './ValueBox';

type PickerProps = InputProps & Pick<OptionPickerProps, 'title' | 'value' | 'onSelect' | 'onClose'>;

export function ComboControl(props: InputProps) {
  const { scope, control, field } = props;
  const { formatValue } = useFormatter();
  const { fieldProps, value } = useControlInput(props);
  const lookupText = useStore(scope.form.store, ({ record }) => getLookupText(record, field));
  const [isOpen, setIsOpen] = useState(false);
  const selectedValue = findSelectedOption(control, value);
  const Picker = control.lookup ? LookupPicker : FixedOptionPicker;

  function selectOption(option: LookupOption | null): void {
    scope.form.selectOption(field, option);
    setIsOpen(false);
  }

  return (
    <Field {...fieldProps}>
      <ValueBox
        label={fieldProps.label}
        value={selectedValue === null ? '' : (lookupText ?? formatValue(control, value))}
        placeholder={text.editor.controls.choose}
        icon="chevron-down"
        hasError={Boolean(fieldProps.error)}
        onPress={() => setIsOpen(true)}
      />
      <FullScreenOverlay isVisible={isOpen} onClose={() => setIsOpen(false)}>
        <Picker
          {...props}
          title={fieldProps.label}
          value={selectedValue}
          onSelect={selectOption}
          onClose={() => setIsOpen(false)}
        />
      </FullScreenOverlay>
    </Field>
  );
}

function LookupPicker(props: PickerProps) {
  const { query, data, isLoading } = useLookup(props);
  const retry = () => void query.refresh();
  return <OptionPicker {...props} options={data} isLoading={isLoading} onRetry={retry} />;
}

function FixedOptionPicker(props: PickerProps) {
  const { control } = props;
  const { formatValue } = useFormatter();
  const options = useMemo(
    () => (control.options ?? []).map((value) => ({ value, text: formatValue(control, value) })),
    [control, formatValue],
  );
  return <OptionPicker {...props} options={options} />;
}
