import { findControlByField } from '@rowpad/protocol/findControlByField';
import type { FormDefinition } from '@rowpad/protocol/form';
import { isImageControl } from '@rowpad/protocol/formFields';
import { StyleSheet, View } from 'react-native';

import { RecordImage } from '@/components/Capture/RecordImage';
import { AppText } from '@/components/ui/AppText';
import { useFormatter } from '@/context/FormatterContext';
import { useTheme } from '@/context/ThemeContext';
import type { LocalRecord } from '@/models/LocalRecord';
import { radii, spacing } from '@/styles/metrics';
import { toneColors, type Tone } from '@/styles/theme';
import type { ConnectionSession } from '@/sync/types';
import { text } from '@/text';

const IMAGE_HEIGHT = 120;

interface TextCellProps {
  /** Names the field and the side for screen readers. */
  label: string;
  tone: Tone;
  value: string;
}

export function TextCell({ label, tone, value }: TextCellProps) {
  const { colors } = useTheme();
  const { fill, text: color } = toneColors[tone];
  return (
    <View
      accessible
      aria-label={`${label}: ${value}`}
      style={[styles.cell, styles.textCell, { backgroundColor: colors[fill] }]}
    >
      <AppText color={color}>{value}</AppText>
    </View>
  );
}

interface ValueCellProps extends Omit<TextCellProps, 'value'> {
  session: ConnectionSession;
  form: FormDefinition;
  record: Pick<LocalRecord, 'key' | 'values' | 'lookupTexts'>;
  field: string;
}

/** One side's value of a field, as text or as an image. */
export function ValueCell({ session, form, record, field, label, tone }: ValueCellProps) {
  const { formatField } = useFormatter();
  const control = findControlByField(form, field);
  const value = record.values[field];
  if (!control || !isImageControl(control) || typeof value !== 'string') {
    const displayText = formatField(form, record, field) || text.conflicts.empty;
    return <TextCell label={label} tone={tone} value={displayText} />;
  }
  return (
    <View style={styles.cell}>
      <RecordImage
        session={session}
        image={{ formId: form.id, key: record.key, field, value }}
        label={label}
        height={IMAGE_HEIGHT}
        isSignature={control.type === 'signature'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { width: '50%', flexGrow: 1, flexShrink: 1 },
  textCell: { padding: spacing.md, borderRadius: radii.input },
});
