import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { spacing } from '@/styles/metrics';
import { text } from '@/text';

export function NoConnections({ onAdd }: { onAdd(): void }) {
  return (
    <EmptyState
      illustration={
        <View style={styles.illustration}>
          <IconTile icon="phone-portrait-outline" size={72} />
          <Icon name="swap-horizontal" />
          <IconTile icon="desktop-outline" size={72} />
        </View>
      }
      title={text.connections.emptyTitle}
      message={text.connections.emptyMessage}
      action={{ label: text.connections.add, icon: 'add', onPress: onAdd }}
    />
  );
}

const styles = StyleSheet.create({
  illustration: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
