import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { useFormatter } from '@/context/FormatterContext';
import { useStyles } from '@/context/ThemeContext';
import { formatFormulaResult } from '@/format/formatFormulaResult';
import { radii, sizes, spacing } from '@/styles/metrics';
import type { Theme } from '@/styles/theme';
import { text } from '@/text';

import type { ControlProps } from '../FormScope';
import { useControlField } from './useControlField';

export function FormulaControl({ scope, control }: ControlProps) {
  const styles = useStyles(createStyles);
  const { separators } = useFormatter();
  const { label, hint, error } = useControlField({ scope, control });
  const resultText = useStore(scope.form.store, ({ record }) =>
    formatFormulaResult(record.evaluator.getFormulaResult(control), separators),
  );
  return (
    <Field label="" hint={hint} error={error}>
      <View
        accessible
        aria-label={label}
        aria-valuetext={resultText || text.editor.controls.notSet}
        style={[styles.box, Boolean(error) && styles.invalidBox]}
      >
        <Icon name="calculator-outline" size={20} color="successText" />
        <AppText variant="cardTitle" color="successText" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="title" color="successText" isTabular style={styles.result}>
          {resultText}
        </AppText>
      </View>
    </Field>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    box: {
      minHeight: sizes.button,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      alignContent: 'center',
      columnGap: spacing.sm,
      paddingHorizontal: 14,
      paddingVertical: spacing.md,
      borderRadius: radii.card,
      backgroundColor: colors.successFill,
    },
    invalidBox: { outlineStyle: 'solid', outlineWidth: 2, outlineColor: colors.errorText },
    label: { flexShrink: 1, maxWidth: '85%' },
    result: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
  });
}
