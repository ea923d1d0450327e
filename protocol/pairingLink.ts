import { formatConnectorAddress, parseConnectorAddress, type ConnectorAddress } from './address';
import { PAIRING_CODE_LENGTH } from './limits';

/** What the pairing QR code holds. */
export interface PairingLink {
  address: ConnectorAddress;
  code: string;
}

const PAIRING_LINK_PATTERN = new RegExp(
  `^rowpad://pair\\?address=([^&]+)&code=(\\d{${PAIRING_CODE_LENGTH}})(?:&.*)?$`,
);

export function formatPairingLink({ address, code }: PairingLink): string {
  return `rowpad://pair?address=${formatConnectorAddress(address)}&code=${code}`;
}

/** Returns undefined for any other QR code. Further parameters are ignored. */
export function parsePairingLink(text: string): PairingLink | undefined {
  const [, addressText = '', code] = PAIRING_LINK_PATTERN.exec(text.trim()) ?? [];
  const address = parseConnectorAddress(addressText);
  return address && code ? { address, code } : undefined;
}
