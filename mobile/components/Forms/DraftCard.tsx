import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatter } from '@/context/FormatterContext';
import { joinDetails } from '@/format/joinDetails';
import type { Draft } from '@/models/RecordEdit';
import { spacing } from '@/styles/metrics';
import { text } from '@/text';

interface DraftCardProps {
  draft: Draft;
  /** Undefined if the form was removed on the desktop. */
  formName: string | undefined;
  onContinue(): void;
  onDiscard(): void;
}

export function DraftCard({ draft, formName, onContinue, onDiscard }: DraftCardProps) {
  const { formatTimestamp } = useFormatter();
  const [isConfirming, setIsConfirming] = useState(false);
  const description = joinDetails(formName, draft.title, formatTimestamp(draft.updatedAt));
  return (
    <Card isRaised isFlush style={styles.card}>
      <View style={styles.row}>
        <ListRow
          icon="create-outline"
          tone="info"
          title={text.forms.continueDraft}
          subtitle={description}
          trailing={null}
          onPress={onContinue}
        />
      </View>
      <IconButton
        icon="trash-outline"
        label={text.forms.discardDraft}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        isDestructive
        icon="trash-outline"
        title={text.forms.discardDraftTitle}
        message={text.forms.discardDraftMessage(description)}
        confirmLabel={text.forms.discardDraft}
        onConfirm={() => {
          setIsConfirming(false);
          onDiscard();
        }}
        onClose={() => setIsConfirming(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  row: { flex: 1, marginRight: -spacing.md },
});
