import type { FormDefinition } from '@rowpad/protocol/form';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChangeStateTag } from '@/components/Sync/ChangeStateTag';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/context/FormatterContext';
import type { LocalRecord } from '@/models/LocalRecord';
import { spacing } from '@/styles/metrics';

import { describeRecord } from './describeRecord';

interface RecordRowProps {
  form: FormDefinition;
  record: LocalRecord;
  onOpen(key: string): void;
}

export const RecordRow = memo(function RecordRow({ form, record, onOpen }: RecordRowProps) {
  const { title, details, updatedLine } = describeRecord(form, record, useFormatter());
  return (
    <Card isFlush>
      <Touchable testID="record-row" onPress={() => onOpen(record.key)} style={styles.content}>
        <View style={styles.heading}>
          <AppText variant="cardTitle" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          {record.pending && <ChangeStateTag state={record.pending.state} />}
        </View>
        {details ? (
          <AppText variant="detail" numberOfLines={2}>
            {details}
          </AppText>
        ) : null}
        {updatedLine ? (
          <AppText variant="caption" color="secondaryText">
            {updatedLine}
          </AppText>
        ) : null}
      </Touchable>
    </Card>
  );
});

const styles = StyleSheet.create({
  content: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: 14 },
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  title: { flex: 1 },
});
