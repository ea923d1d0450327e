import type { ConnectorErrorCode } from '@/api/ConnectorError';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { describeErrorCode } from '@/format/describeError';
import { text } from '@/text';

interface PairFailureProps {
  errorCode: ConnectorErrorCode;
  onShowCertificateHelp(): void;
}

/** Why pairing failed and, for an unreachable connector, what to check. */
export function PairFailure({ errorCode, onShowCertificateHelp }: PairFailureProps) {
  const { address, network, certificate } = text.pair.checks;
  return (
    <>
      <Banner tone="error" icon="alert-circle-outline" message={describeErrorCode(errorCode)} />
      {errorCode === 'unreachable' && (
        <Card isFlush>
          <ListRow icon="globe-outline" tone="neutral" {...address} />
          <Divider isInset />
          <ListRow icon="wifi-outline" tone="neutral" {...network} />
          <Divider isInset />
          <ListRow
            icon="shield-checkmark-outline"
            tone="neutral"
            {...certificate}
            onPress={onShowCertificateHelp}
          />
        </Card>
      )}
    </>
  );
}
