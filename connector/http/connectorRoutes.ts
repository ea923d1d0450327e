import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

import { assertWithinRateLimit, requireDevice } from './accessControl';
import { ApiError } from './ApiError';
import { assertLicenceIsActive, assertStorableText } from './assertions';
import { ROUTES } from './routeDefinitions';
import type { Device, ServerDependencies } from './ServerDependencies';

function getConnectorInfo(dependencies: ServerDependencies, { user }: Device) {
  const { connectorId, name } = dependencies;
  const { licenceState, trialEndsAt } = dependencies.getLicenceStatus();
  return { connectorId, name, user, licenceState, trialEndsAt };
}

export function registerPairRoute(
  server: FastifyInstance,
  dependencies: ServerDependencies,
  wrongPairingCodesPerMinute: number,
): void {
  const countWrongCode = server.createRateLimit({ max: wrongPairingCodesPerMinute });

  server.withTypeProvider<ZodTypeProvider>().route({
    ...ROUTES.pairDevice,
    handler: async (request, reply) => {
      const wrongCodeCount = await countWrongCode(request, { increment: false });
      assertWithinRateLimit(wrongCodeCount, reply, 'wrong pairing codes');
      assertStorableText('deviceName', request.body.deviceName);
      const licenceStatus = dependencies.getLicenceStatus();
      assertLicenceIsActive(licenceStatus);

      const { deviceLimit } = licenceStatus;
      const result = dependencies.devices.pairDevice({ ...request.body, deviceLimit });
      if (result.outcome === 'paired') {
        request.device = result.device;
        const { deviceToken } = result;
        return { deviceToken, ...getConnectorInfo(dependencies, result.device) };
      }
      if (result.outcome === 'device_limit_reached') {
        throw new ApiError('device_limit_reached', `the licence's device limit is ${deviceLimit}`);
      }
      await countWrongCode(request);
      throw new ApiError('pairing_code_incorrect', 'Pairing code incorrect');
    },
  });
}

export function registerStatusRoutes(
  server: FastifyInstance,
  dependencies: ServerDependencies,
): void {
  const typedServer = server.withTypeProvider<ZodTypeProvider>();

  typedServer.route({
    ...ROUTES.getStatus,
    handler: (request) => ({
      ...getConnectorInfo(dependencies, requireDevice(request)),
      time: dependencies.getNow().toISOString(),
    }),
  });

  typedServer.route({
    ...ROUTES.listForms,
    handler: () => ({ forms: [...dependencies.getForms()] }),
  });
}
