import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useServices } from '@/context/ServicesContext';
import { createCheckboxValue, isCheckedValue } from '@/editor/inputValues';
import { sizes, spacing } from '@/styles/metrics';

import type { InputProps } from '../FormScope';
import { useControlInput } from './useControlField';

export function CheckboxControl(props: InputProps) {
  const { haptics } = useServices();
  const { fieldProps, value, onChange } = useControlInput(props);
  const { label, hint, error, isReadOnly } = fieldProps;
  const isChecked = isCheckedValue(value);
  const restingColor = isChecked ? 'accent' : 'secondaryText';
  return (
    <Field label="" hint={hint} error={error}>
      <Touchable
        role="checkbox"
        aria-label={label}
        aria-checked={isChecked}
        disabled={isReadOnly}
        onPress={() => {
          haptics.signalSelection();
          onChange(createCheckboxValue(props.control, !isChecked));
        }}
        style={styles.row}
      >
        <Icon
          name={isChecked ? 'checkbox' : 'square-outline'}
          size={28}
          color={error ? 'errorText' : restingColor}
        />
        <AppText variant="input" style={styles.label}>
          {label}
        </AppText>
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginVertical: -spacing.xs,
  },
  label: { flex: 1 },
});
