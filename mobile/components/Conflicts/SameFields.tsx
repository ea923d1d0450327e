import type { FormDefinition } from '@rowpad/protocol/form';
import type { FormRecord } from '@rowpad/protocol/record';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/context/FormatterContext';
import { getFieldLabel } from '@/format/getFieldLabel';
import { sizes, spacing } from '@/styles/metrics';
import { text } from '@/text';

interface SameFieldsProps {
  form: FormDefinition;
  record: FormRecord;
  fields: string[];
}

/** The fields on which both sides agree, collapsed at first. */
export function SameFields({ form, record, fields }: SameFieldsProps) {
  const { formatField } = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View style={styles.section}>
      <Divider />
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <AppText variant="detail" color="secondaryText" style={styles.column}>
          {text.conflicts.sameFields(fields.length)}
        </AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} />
      </Touchable>
      {isExpanded &&
        fields.map((field) => (
          <View key={field} accessible style={styles.row}>
            <AppText variant="detail" color="secondaryText" style={styles.column}>
              {getFieldLabel(form, field)}
            </AppText>
            <AppText variant="detail" style={styles.column}>
              {formatField(form, record, field) || text.conflicts.empty}
            </AppText>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginBottom: -spacing.md },
  toggle: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  row: { flexDirection: 'row', gap: spacing.sm, paddingBottom: spacing.md },
  column: { flex: 1 },
});
