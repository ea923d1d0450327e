import type { ConnectorAddress } from '@rowpad/protocol/address';
import { DEFAULT_CONNECTOR_PORT } from '@rowpad/protocol/limits';

import { readConfiguration } from '../state/configuration';
import { withConnectorState } from '../state/connectorState';
import { readServedEndpoint } from '../state/servedEndpoint';

/** Where phones reach the connector as it was last served, or as it will be by default. */
export function readPhoneEndpoint(dataDirectory: string): {
  address: ConnectorAddress;
  usesPrivateCa: boolean;
} {
  const {
    host = readConfiguration(dataDirectory).hosts[0],
    port = DEFAULT_CONNECTOR_PORT,
    usesPrivateCa = true,
  } = withConnectorState(dataDirectory, readServedEndpoint) ?? {};
  return { address: { host, port }, usesPrivateCa };
}
