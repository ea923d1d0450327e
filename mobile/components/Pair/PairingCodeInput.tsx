import { PAIRING_CODE_LENGTH } from '@rowpad/protocol/limits';
import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useInputFrameStyle } from '@/components/ui/useInputFrameStyle';
import { useStyles } from '@/context/ThemeContext';
import { spacing } from '@/styles/metrics';
import type { Theme } from '@/styles/theme';
import { text } from '@/text';

interface PairingCodeInputProps {
  ref: Ref<TextInput>;
  value: string;
  hasError: boolean;
  onChange(value: string): void;
}

/** Accepts a code pasted with spaces or dashes, and full-width digits. */
function extractDigits(input: string): string {
  return input.normalize('NFKC').replace(/\D/g, '').slice(0, PAIRING_CODE_LENGTH);
}

/** One transparent input over a box for each digit, so that pasting and deleting work as usual. */
export function PairingCodeInput({ ref, value, hasError, onChange }: PairingCodeInputProps) {
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  const caretIndex = Math.min(value.length, PAIRING_CODE_LENGTH - 1);
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: PAIRING_CODE_LENGTH }, (_, index) => (
          <DigitBox
            key={index}
            digit={value.charAt(index)}
            isFocused={isFocused && index === caretIndex}
            hasError={hasError}
          />
        ))}
      </View>
      <TextInput
        ref={ref}
        aria-label={text.pair.code}
        value={value}
        onChangeText={(input) => onChange(extractDigits(input))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        inputMode="numeric"
        autoComplete="off"
        caretHidden
        disableFullscreenUI
        style={styles.input}
      />
    </View>
  );
}

function DigitBox({ digit, ...state }: { digit: string; isFocused: boolean; hasError: boolean }) {
  const styles = useStyles(createStyles);
  const frameStyle = useInputFrameStyle(state);
  return (
    <View style={[frameStyle, styles.box]}>
      <AppText variant="title">{digit}</AppText>
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    boxes: { flexDirection: 'row', gap: spacing.sm },
    box: { flex: 1, minHeight: 56, justifyContent: 'center' },
    input: {
      ...StyleSheet.absoluteFill,
      // The text is tiny so that a tap on any box puts the caret after the last digit.
      fontSize: 1,
      color: colors.transparent,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
  });
}
