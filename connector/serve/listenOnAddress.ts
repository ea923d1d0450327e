import { networkInterfaces } from 'node:os';

import type { ConnectorAddress } from '@rowpad/protocol/address';
import type { FastifyInstance } from 'fastify';

import { getErrorMessage, hasErrorCode } from '../state/errors';

/** `::` accepts IPv4 too, but cannot be bound where IPv6 is turned off. */
export function getWildcardAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.some((address) => address?.family === 'IPv6') ? '::' : '0.0.0.0';
}

function describeListenError(error: unknown, { host, port }: ConnectorAddress): string {
  if (hasErrorCode(error, 'EADDRINUSE')) {
    return `Port ${port} is in use; stop the other program, or choose another with --port`;
  }
  if (hasErrorCode(error, 'EACCES')) {
    return `This account may not listen on port ${port}; choose another with --port`;
  }
  if (hasErrorCode(error, 'EADDRNOTAVAIL')) return `${host} is not an address of this computer`;
  return `Cannot listen on ${host}, port ${port}: ${getErrorMessage(error)}`;
}

/** Resolves with the bound port. */
export async function listenOnAddress(
  server: FastifyInstance,
  address: ConnectorAddress,
): Promise<number> {
  try {
    await server.listen(address);
  } catch (error) {
    throw new Error(describeListenError(error, address), { cause: error });
  }
  const [boundAddress] = server.addresses();
  return typeof boundAddress === 'object' ? boundAddress.port : address.port;
}
