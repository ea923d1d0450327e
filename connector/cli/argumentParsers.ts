import { parseConnectorAddress, type ConnectorAddress } from '@rowpad/protocol/address';
import { MAX_DEVICE_NAME_LENGTH } from '@rowpad/protocol/limits';
import { InvalidArgumentError } from 'commander';

import { parseHost } from '../certificates/hosts';

const TRAILING_PORT_PATTERN = /:\d+\/*$/;

export function createIntegerParser(min: number, max: number): (text: string) => number {
  return (text) => {
    const value = /^\d+$/.test(text) ? Number(text) : NaN;
    if (value >= min && value <= max) return value;
    throw new InvalidArgumentError(`Expected an integer from ${min} to ${max}.`);
  };
}

export function parseName(text: string): string {
  const name = text.trim();
  if (name !== '' && name.length <= MAX_DEVICE_NAME_LENGTH) return name;
  throw new InvalidArgumentError(`Expected 1 to ${MAX_DEVICE_NAME_LENGTH} characters.`);
}

/** Collects the values of a variadic option. */
export function parseHosts(text: string, previousHosts: string[] = []): string[] {
  const host = parseHost(text);
  if (!host) throw new InvalidArgumentError('Expected a host name or an IP address.');
  return [...new Set([...previousHosts, host])];
}

/** The port must be explicit, because a proxy's default (443) is not the connector's (8443). */
export function parseAddress(text: string): ConnectorAddress {
  const address = TRAILING_PORT_PATTERN.test(text) ? parseConnectorAddress(text) : undefined;
  if (address) return address;
  throw new InvalidArgumentError('Expected HOST:PORT, such as forms.example.com:443.');
}
