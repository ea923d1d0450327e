import fastifyRateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { ApiError } from './ApiError';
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

/**
 * Identifies the device of each request and counts the request against its rate limit. Access is
 * checked in `preParsing`: before the body is read, and after the caller's `onRequest` hooks.
 */
export async function registerRateLimit(
  server: FastifyInstance,
  devices: DeviceRegistry,
  requestsPerMinute: number,
): Promise<void> {
  await server.register(fastifyRateLimit, { global: false, timeWindow: RATE_LIMIT_WINDOW_MS });
  const countRequest = server.createRateLimit({
    max: requestsPerMinute,
    keyGenerator: (request) => request.device?.id ?? request.ip,
  });
  server.addHook('preParsing', async (request, reply) => {
    authenticateRequest(request, devices);
    assertWithinRateLimit(await countRequest(request), reply, 'requests');
  });
}

/** Refuses every request to a route of `scope` that has no valid token. */
export function requireDeviceInScope(scope: FastifyInstance): void {
  scope.addHook('preParsing', async (request) => {
    requireDevice(request);
  });
}
