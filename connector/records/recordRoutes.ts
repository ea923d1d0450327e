import { MAX_WAIT_SECONDS } from '@rowpad/protocol/limits';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

import { authenticateRequest, requireDevice } from '../http/accessControl';
import type { ApiServices } from '../http/ApiServices';
import { ROUTES } from '../http/routeDefinitions';
import type { PageRequest } from './createRowQuery';

/** Matches a weak tag too: a proxy that compresses the response prefixes its ETag with W/. */
const ENTITY_TAG_PATTERN = /"[^"]*"/;
const WAIT_PREFERENCE_PATTERN = /(?:^|,)\s*wait\s*=\s*(\d+)/i;

function getWaitMs({ headers }: FastifyRequest): number {
  const seconds = Number(WAIT_PREFERENCE_PATTERN.exec(String(headers.prefer))?.[1] ?? 0);
  return Math.min(seconds, MAX_WAIT_SECONDS) * 1000;
}

function createDisconnectSignal({ raw: response }: FastifyReply): AbortSignal {
  const controller = new AbortController();
  response.once('close', () => {
    if (!response.writableEnded) controller.abort();
  });
  return controller.signal;
}

async function sendRecordPage(
  { dependencies, catalog, reader, watcher }: ApiServices,
  request: FastifyRequest<{ Querystring: PageRequest }>,
  reply: FastifyReply,
): Promise<FastifyReply> {
  const pageRequest = request.query;
  const etag = ENTITY_TAG_PATTERN.exec(request.headers['if-none-match'] ?? '')?.[0];
  const timeoutMs = etag === undefined ? 0 : getWaitMs(request);

  function readPage() {
    // Only a search can scan the table, so only a search is worth cancelling.
    const signal = pageRequest.q ? createDisconnectSignal(reply) : undefined;
    return catalog.withBinding(pageRequest.form, (binding) =>
      reader.readPage(binding, pageRequest, signal),
    );
  }

  async function waitForPage(etag: string) {
    const deviceId = requireDevice(request).id;
    const signal = createDisconnectSignal(reply);
    const page = await watcher.waitForChange({ deviceId, pageRequest, etag, timeoutMs, signal });
    // The device may have been revoked while its request was held.
    authenticateRequest(request, dependencies.devices);
    requireDevice(request);
    return page;
  }

  const page = await (etag && timeoutMs > 0 ? waitForPage(etag) : readPage());
  if (!page || page.etag === etag) return reply.code(304).header('etag', etag).send();
  return reply.header('etag', page.etag).type('application/json; charset=utf-8').send(page.body);
}

export function registerRecordRoutes(server: FastifyInstance, services: ApiServices): void {
  server.route<{ Querystring: PageRequest }>({
    ...ROUTES.listRecords,
    handler: (request, reply) => sendRecordPage(services, request, reply),
  });

  server.withTypeProvider<ZodTypeProvider>().route({
    ...ROUTES.listLookupOptions,
    handler: ({ query }, reply) => {
      const signal = createDisconnectSignal(reply);
      return services.catalog.withBinding(query.form, (binding) =>
        services.reader.readLookupPage(binding, query, signal),
      );
    },
  });
}
