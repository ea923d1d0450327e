import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/context/FormatterContext';
import { useServices } from '@/context/ServicesContext';
import { useStyles } from '@/context/ThemeContext';
import { findSelectedOption } from '@/editor/inputValues';
import { radii, sizes, spacing } from '@/styles/metrics';
import type { Theme } from '@/styles/theme';

import type { InputProps } from '../FormScope';
import { useControlInput } from './useControlField';

/** A second tap clears an optional choice. A stored value that is not an option is shown too. */
export function RadioControl(props: InputProps) {
  const { control } = props;
  const styles = useStyles(createStyles);
  const { haptics } = useServices();
  const { formatValue } = useFormatter();
  const { fieldProps, value, onChange } = useControlInput(props);
  const selectedOption = findSelectedOption(control, value);
  const options = new Set([
    ...(control.options ?? []),
    ...(selectedOption ? [selectedOption] : []),
  ]);
  return (
    <Field {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label} style={styles.group}>
        {[...options].map((option) => {
          const isSelected = option === selectedOption;
          const color = isSelected ? 'successText' : 'text';
          return (
            <Touchable
              key={option}
              role="radio"
              aria-label={formatValue(control, option)}
              aria-checked={isSelected}
              onPress={() => {
                haptics.signalSelection();
                onChange(isSelected && !fieldProps.isRequired ? null : option);
              }}
              style={[
                styles.option,
                isSelected && styles.selectedOption,
                Boolean(fieldProps.error) && styles.invalidOption,
              ]}
            >
              {isSelected && <Icon name="radio-button-on" size={18} color={color} />}
              <AppText variant="label" color={color} isCentered style={styles.label}>
                {formatValue(control, option)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    option: {
      flexGrow: 1,
      minWidth: '28%',
      maxWidth: '100%',
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      padding: spacing.sm,
      borderRadius: radii.input,
      borderWidth: 1,
      borderColor: colors.inputBorder,
    },
    selectedOption: { borderColor: colors.accent, backgroundColor: colors.successFill },
    invalidOption: { borderWidth: 2, borderColor: colors.errorText },
    label: { flexShrink: 1 },
  });
}
