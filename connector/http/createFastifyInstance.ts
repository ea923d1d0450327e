import type { ErrorCode } from '@rowpad/protocol/errors';
import fastify, { LogController, type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';

import { ApiError } from './ApiError';
import { sendError } from './errorHandler';
import type { Device } from './ServerDependencies';

declare module 'fastify' {
  interface FastifyRequest {
    /** Undefined unless the request carries a valid token. */
    device: Device | undefined;
    errorCode: ErrorCode | undefined;
  }
}

export interface TransportOptions {
  /** PEM text. Without it the server speaks plain HTTP. */
  tls?: { key: string | Buffer; cert: string | Buffer };
  /** Takes the client's address from X-Forwarded-For when the peer is on loopback. */
  isBehindProxy?: boolean;
  /** JSON lines, to standard output by default. Without it nothing is logged. */
  logging?: { level: string; stream?: { write(line: string): void } };
}

/** The time allowed for receiving one request: a 5 MB image at 150 kbit/s. */
const REQUEST_TIMEOUT_MS = 300_000;

/** Logs the route's pattern, never the URL: a query string holds keys and search text. */
function registerRequestLog(server: FastifyInstance): void {
  server.addHook('onResponse', (request, reply, done) => {
    const entry = {
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      code: request.errorCode,
      durationMs: Math.round(reply.elapsedTime),
      deviceId: request.device?.id,
      address: request.ip,
    };
    request.log[reply.statusCode === 304 ? 'debug' : 'info'](entry, 'request');
    done();
  });
}

/** Once closing starts, new requests get 503, and no connection is kept alive to delay it. */
function registerGracefulClose(server: FastifyInstance): void {
  let isClosing = false;
  server.addHook('preClose', (done) => {
    isClosing = true;
    done();
  });
  server.addHook('onRequest', (_request, _reply, done) => {
    done(isClosing ? new ApiError('source_unavailable', 'the connector is stopping') : undefined);
  });
  server.addHook('onSend', (_request, reply, _payload, done) => {
    if (isClosing) reply.header('connection', 'close');
    done();
  });
}

/** A server without routes that validates, logs, fails and closes as the protocol requires. */
export function createFastifyInstance(options: TransportOptions): FastifyInstance {
  const server = fastify({
    https: options.tls ?? null,
    trustProxy: options.isBehindProxy ? 'loopback' : false,
    logger: options.logging ?? false,
    logController: new LogController({ disableRequestLogging: true }),
    requestTimeout: REQUEST_TIMEOUT_MS,
    exposeHeadRoutes: false,
    return503OnClosing: false,
    frameworkErrors: sendError,
  });
  server.decorateRequest('device');
  server.decorateRequest('errorCode');
  server.setValidatorCompiler(validatorCompiler);
  // Response schemas type the handlers and feed the OpenAPI description; they are not re-parsed.
  server.setSerializerCompiler(() => (body) => JSON.stringify(body));
  server.setErrorHandler(sendError);
  server.setNotFoundHandler((request) => {
    throw new ApiError('not_found', `no ${request.method} route has this path`);
  });
  // Records must not remain in a proxy's or the phone's HTTP cache.
  server.addHook('onRequest', (_request, reply, done) => {
    reply.headers({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' });
    done();
  });
  registerGracefulClose(server);
  if (options.logging) registerRequestLog(server);
  return server;
}
