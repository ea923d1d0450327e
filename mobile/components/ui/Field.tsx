import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/styles/metrics';
import { text } from '@/text';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label: string;
  isRequired?: boolean;
  hint?: string;
  error?: string | null;
}

/** A label above `children`, with a hint or an announced error under them. */
export function Field({
  label,
  isRequired,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }) {
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <View style={styles.field}>
      {label ? (
        <AppText
          variant="label"
          accessibilityHint={isRequired ? text.common.required : undefined}
          style={styles.inset}
        >
          {label}
          {isRequired && (
            <AppText variant="label" color="errorText">
              {'\u00a0*'}
            </AppText>
          )}
        </AppText>
      ) : null}
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <AppText variant="caption" color="secondaryText" style={styles.inset}>
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

function FieldError({ message }: { message: string }) {
  return (
    <View accessible role="alert" style={styles.error}>
      <Icon name="alert-circle" size={18} color="errorText" />
      <AppText variant="detail" color="errorText" style={styles.errorMessage}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  inset: { marginHorizontal: 2 },
  error: { flexDirection: 'row', gap: spacing.xs },
  errorMessage: { flex: 1 },
});
