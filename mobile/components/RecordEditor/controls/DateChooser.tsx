import type { Control } from '@rowpad/protocol/form';
import { convertInstantToValue } from '@rowpad/protocol/values/temporal';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { TextField } from '@/components/ui/TextField';
import { useServices } from '@/context/ServicesContext';
import { createDateInput, parseDateInput } from '@/editor/dateInput';
import { spacing } from '@/styles/metrics';
import { text } from '@/text';

import { Calendar } from './Calendar';

interface DateChooserProps {
  control: Control;
  value: string | null;
  onChoose(value: string | null): void;
}

/** The time is typed: the calendar's own wheel holds a Date, which cannot be in a DST gap. */
export function DateChooser({ control, value, onChoose }: DateChooserProps) {
  const { clock } = useServices();
  const { controls } = text.editor;
  const hasTime = control.dataType === 'datetime';
  const [initialInput] = useState(() => createDateInput(value, new Date(clock.getNow())));
  const [input, setInput] = useState(initialInput);
  const [hasInvalidTime, setHasInvalidTime] = useState(false);

  function confirmInput(): void {
    // An unchanged value keeps its seconds and its offset.
    const isUnchanged = value !== null && shallow(input, initialInput);
    const chosenValue = isUnchanged ? value : parseDateInput(input, control);
    if (chosenValue === undefined) setHasInvalidTime(true);
    else onChoose(chosenValue);
  }

  return (
    <>
      {/* Above the calendar, so that neither the keyboard nor a short screen hides it. */}
      {hasTime && (
        <Field label="" error={hasInvalidTime ? controls.invalidTime : null}>
          <View style={styles.row}>
            {(['hour', 'minute'] as const).map((unit) => (
              <View key={unit} style={styles.cell}>
                <TextField
                  label={controls[unit]}
                  value={input[unit]}
                  onChangeText={(digits) => setInput({ ...input, [unit]: digits })}
                  keyboardType="number-pad"
                  maxLength={2}
                  selectTextOnFocus
                />
              </View>
            ))}
            <Button label={text.common.done} onPress={confirmInput} />
          </View>
        </Field>
      )}
      <Calendar
        control={control}
        date={input.date}
        onSelect={(date) => (hasTime ? setInput({ ...input, date }) : onChoose(date))}
      />
      <View style={styles.row}>
        {value !== null && (
          <Button
            label={controls.clear}
            variant="secondary"
            onPress={() => onChoose(null)}
            style={styles.cell}
          />
        )}
        <Button
          label={hasTime ? controls.now : controls.today}
          variant="secondary"
          onPress={() => onChoose(convertInstantToValue(new Date(clock.getNow()), control))}
          style={styles.cell}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  cell: { flex: 1 },
});
