import { useRootNavigation } from '@/app/useRootNavigation';
import { Banner } from '@/components/ui/Banner';
import { describeErrorCode } from '@/format/describeError';
import type { Connection } from '@/models/Connection';
import { text } from '@/text';

export function isConnectionBlocked({ needsPairing, licenceState }: Connection): boolean {
  return needsPairing || licenceState === 'expired';
}

/** Says why the connector refuses this phone's changes, if it does. */
export function ConnectionBanner({ connection }: { connection: Connection }) {
  const navigation = useRootNavigation();
  if (!isConnectionBlocked(connection)) return null;
  if (!connection.needsPairing) {
    return (
      <Banner
        tone="error"
        icon="lock-closed-outline"
        message={describeErrorCode('licence_expired')}
      />
    );
  }
  return (
    <Banner
      tone="error"
      icon="key-outline"
      title={text.connections.needsPairing}
      message={text.connections.needsPairingHelp}
      action={{
        label: text.connections.pairAgain,
        onPress: () => navigation.navigate('Pair', { connectionId: connection.id }),
      }}
    />
  );
}
