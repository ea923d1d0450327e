import cors from '@fastify/cors';
import { startConnector } from '@rowpad/connector/startConnector';

import { DEV_PAIRING_CODE } from '../devPairingCode';

type ConnectorOptions = Parameters<typeof startConnector>[0];

/** The pairing code is public, so no other web page may reach the connector. */
const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;
const LOCAL_HOSTNAME_PATTERN = /^(localhost|[\d.]+)$/;

/** The real connector on plain HTTP, with the fixed pairing code and CORS for the browser preview. */
export function startDevConnector(options: Omit<ConnectorOptions, 'transport'>) {
  return startConnector({
    listenAddress: '127.0.0.1',
    ...options,
    transport: { mode: 'http' },
    wrapDevices: (devices) => ({
      authenticateDevice: (deviceToken) => devices.authenticateDevice(deviceToken),
      pairDevice: (request) =>
        request.code === DEV_PAIRING_CODE
          ? devices.registerDevice(request)
          : devices.pairDevice(request),
    }),
    configureServer: async (server) => {
      await server.register(cors, { origin: LOOPBACK_ORIGIN_PATTERN, exposedHeaders: ['ETag'] });
      // A web page could avoid CORS by pointing its own domain at this machine.
      server.addHook('onRequest', async (request, reply) => {
        if (LOCAL_HOSTNAME_PATTERN.test(request.hostname)) return;
        const message = `Host must be localhost or an IPv4 address, received ${request.hostname}`;
        await reply.code(400).send({ code: 'malformed_request', message });
      });
    },
  });
}
