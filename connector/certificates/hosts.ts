import { hostname, networkInterfaces } from 'node:os';
import { domainToASCII } from 'node:url';

import { parseConnectorAddress } from '@rowpad/protocol/address';

const LINK_LOCAL_PREFIX = '169.254.';
/** Adapters of containers and virtual machines, which a phone cannot reach. */
const VIRTUAL_ADAPTER_PATTERN = /^(docker|br-|veth|virbr|vmnet|vboxnet|vmware|virtualbox)/i;

/** The host of a name or address as typed, in the form that a certificate holds. */
export function parseHost(text: string): string | undefined {
  return (parseConnectorAddress(text) ?? parseConnectorAddress(domainToASCII(text)))?.host;
}

/** This computer's IPv4 addresses, physical adapters first, and then its names. */
export function getDefaultHosts(): [string, ...string[]] {
  const isVirtual = (adapterName: string) => Number(VIRTUAL_ADAPTER_PATTERN.test(adapterName));
  const addresses = Object.entries(networkInterfaces())
    .sort(([firstName], [secondName]) => isVirtual(firstName) - isVirtual(secondName))
    .flatMap(([, adapterAddresses = []]) => adapterAddresses)
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address)
    .filter((address) => !address.startsWith(LINK_LOCAL_PREFIX));
  const name = parseHost(hostname());
  const names = name ? [name, name.includes('.') ? name : `${name}.local`] : [];
  const [firstHost = 'localhost', ...otherHosts] = new Set([
    ...addresses,
    ...names,
    'localhost',
    '127.0.0.1',
  ]);
  return [firstHost, ...otherHosts];
}
