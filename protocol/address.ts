import { z } from 'zod';

import { DEFAULT_CONNECTOR_PORT } from './limits';

export interface ConnectorAddress {
  /** Lower case. An IPv6 address has no brackets. */
  host: string;
  port: number;
}

const MAX_ADDRESS_LENGTH = 300;
const MAX_PORT = 65_535;
const ADDRESS_PATTERN = /^(?:https?:\/\/)?(?:\[([^\]]+)\]|([^:/]+))(?::(\d{1,5}))?\/*$/;
const HOSTNAME_PATTERN = /^[\w-]+(?:\.[\w-]+)*$/;
const NUMERIC_HOST_PATTERN = /^[\d.]+$/;

/** `z.ipv6()` parses with URL, which React Native implements only in part. */
function isIpv6Address(text: string): boolean {
  return z.regexes.ipv6.test(text);
}

function isNameOrIpv4Address(text: string): boolean {
  return NUMERIC_HOST_PATTERN.test(text) ? z.regexes.ipv4.test(text) : HOSTNAME_PATTERN.test(text);
}

/** Parses an address as people type or paste it. Returns undefined if it is not one. */
export function parseConnectorAddress(input: string): ConnectorAddress | undefined {
  if (input.length > MAX_ADDRESS_LENGTH) return undefined;
  const text = input
    .normalize('NFKC')
    .replace(/[\s\u200b-\u200f]/g, '')
    .toLowerCase();
  if (isIpv6Address(text)) return { host: text, port: DEFAULT_CONNECTOR_PORT };

  const [, ipv6Host, otherHost = '', portText] = ADDRESS_PATTERN.exec(text) ?? [];
  const host = ipv6Host ?? otherHost.replace(/\.$/, '');
  const port = portText === undefined ? DEFAULT_CONNECTOR_PORT : Number(portText);
  const isValidHost = ipv6Host ? isIpv6Address(host) : isNameOrIpv4Address(host);
  return isValidHost && port >= 1 && port <= MAX_PORT ? { host, port } : undefined;
}

/** `host:port`, with brackets around an IPv6 host. */
export function formatConnectorAddress({ host, port }: ConnectorAddress): string {
  return host.includes(':') ? `[${host}]:${port}` : `${host}:${port}`;
}
