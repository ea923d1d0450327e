import fastifyRateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { ApiError } from './ApiError';
import { ROUTES } from './routeDefinitions';
import type { Device, DeviceRegistry } from './ServerDependencies';

const BEARER_TOKEN_PATTERN = /^Bearer +(\S+)$/i;
const RATE_LIMIT_WINDOW_MS = 60_000;

type RateLimitResult = Awaited<ReturnType<ReturnType<FastifyInstance['createRateLimit']>>>;

export function assertWithinRateLimit(
  result: RateLimitResult,
  reply: FastifyReply,
  countedItems: string,
): void {
  if (result.isAllowed || !result.isExceeded) return;
  reply.header('retry-after', result.ttlInSeconds);
  throw new ApiError('rate_limited', `the limit is ${result.max} ${countedItems} a minute`);
}

/** Sets `request.device` from the bearer token, or clears it if the token is no longer valid. */
export function authenticateRequest(request: FastifyRequest, devices: DeviceRegistry): void {
  const deviceToken = BEARER_TOKEN_PATTERN.exec(request.headers.authorization ?? '')?.[1];
  request.device = deviceToken === undefined ? undefined : devices.authenticateDevice(deviceToken);
}

export function requireDevice({ device }: FastifyRequest): Device {
  if (device) return device;
  throw new ApiError('unauthorized', 'the bearer token is missing, unknown or revoked');
}

/** Authenticates and rate-limits each request before its body is read. Only /pair is public. */
export async function registerAccessControl(
  server: FastifyInstance,
  devices: DeviceRegistry,
  requestsPerMinute: number,
): Promise<void> {
  await server.register(fastifyRateLimit, { global: false, timeWindow: RATE_LIMIT_WINDOW_MS });
  const countRequest = server.createRateLimit({
    max: requestsPerMinute,
    keyGenerator: (request) => request.device?.id ?? request.ip,
  });
  server.addHook('onRequest', async (request, reply) => {
    authenticateRequest(request, devices);
    assertWithinRateLimit(await countRequest(request), reply, 'requests');
    if (!request.is404 && request.routeOptions.url !== ROUTES.pairDevice.url) {
      requireDevice(request);
    }
  });
}
