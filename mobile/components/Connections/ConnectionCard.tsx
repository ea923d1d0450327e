import { formatConnectorAddress } from '@rowpad/protocol/address';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Tag } from '@/components/ui/Tag';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/context/FormatterContext';
import type { Connection } from '@/models/Connection';
import { useSession } from '@/store/useSession';
import { sizes, spacing } from '@/styles/metrics';
import { text } from '@/text';

import { getConnectionTags } from './getConnectionTags';

interface ConnectionCardProps {
  connection: Connection;
  now: number;
  isRaised: boolean;
  onOpen(): void;
  onShowActions(): void;
}

export function ConnectionCard({
  connection,
  now,
  isRaised,
  onOpen,
  onShowActions,
}: ConnectionCardProps) {
  const { formatTimeAgo } = useFormatter();
  const unsentCount = useStore(useSession(connection.id).queue, (queue) => queue.unsentCount);
  const { name, status, needsPairing, lastSyncAt } = connection;
  return (
    <Card isFlush isRaised={isRaised}>
      <Touchable onPress={onOpen} style={styles.content}>
        <View style={styles.heading}>
          <IconTile
            icon="desktop-outline"
            tone={status === 'online' && !needsPairing ? 'success' : 'neutral'}
          />
          <View style={styles.titles}>
            <AppText variant="cardTitle">{name}</AppText>
            <AppText variant="caption" color="secondaryText">
              {formatConnectorAddress(connection)}
            </AppText>
          </View>
        </View>
        <View style={styles.statusRow}>
          {getConnectionTags(connection, unsentCount, now).map((tag) => (
            <Tag key={tag.label} {...tag} />
          ))}
          <AppText variant="caption" color="secondaryText" style={styles.syncTime}>
            {lastSyncAt
              ? text.connections.synced(formatTimeAgo(lastSyncAt))
              : text.connections.neverSynced}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        icon="ellipsis-horizontal"
        label={text.connections.moreActions(name)}
        onPress={onShowActions}
        style={styles.actionsButton}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, gap: spacing.md },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingRight: sizes.touchTarget - spacing.md,
  },
  titles: { flex: 1, gap: 2 },
  statusRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  syncTime: { marginLeft: 'auto' },
  actionsButton: { position: 'absolute', top: spacing.md, right: spacing.xs },
});
