import type { FastifyInstance } from 'fastify';

import { registerAttachmentRoutes } from '../attachments/attachmentRoutes';
import { UploadStore } from '../attachments/UploadStore';
import { ChangeProcessor } from '../changes/ChangeProcessor';
import { registerChangeRoutes } from '../changes/changeRoutes';
import { Journal } from '../changes/Journal';
import { FormCatalog } from '../records/FormCatalog';
import { PageWatcher } from '../records/PageWatcher';
import { RecordReader } from '../records/RecordReader';
import { registerRecordRoutes } from '../records/recordRoutes';
import { registerRateLimit, requireDeviceInScope } from './accessControl';
import { registerPairRoute, registerStatusRoutes } from './connectorRoutes';
import { createFastifyInstance, type TransportOptions } from './createFastifyInstance';
import type { ServerDependencies } from './ServerDependencies';
import { DEFAULT_SERVER_LIMITS, type ServerLimits } from './serverLimits';

export interface ServerOptions extends TransportOptions {
  limits?: Partial<ServerLimits>;
}

/**
 * Creates the HTTP API, not yet listening, so the caller can add plugins and public routes. Closing it answers
 * held requests, finishes running writes and closes the journal. The caller closes the source.
 */
export async function createServer(
  dependencies: ServerDependencies,
  options: ServerOptions = {},
): Promise<FastifyInstance> {
  const { source, devices } = dependencies;
  const limits = { ...DEFAULT_SERVER_LIMITS, ...options.limits };
  const server = createFastifyInstance(options);
  await registerRateLimit(server, devices, limits.requestsPerMinute);

  const uploads = new UploadStore(dependencies, limits);
  const journal = new Journal(dependencies.dataDirectory);
  const catalog = new FormCatalog(dependencies);
  const reader = new RecordReader(source, journal);
  const watcher = new PageWatcher(catalog, reader, limits.heldRequestsPerDevice);
  const services = { dependencies, catalog, reader, watcher, uploads, journal };
  const processor = new ChangeProcessor(services);

  registerPairRoute(server, dependencies, limits.wrongPairingCodesPerMinute);
  await server.register(async (scope) => {
    requireDeviceInScope(scope);
    registerStatusRoutes(scope, dependencies);
    registerRecordRoutes(scope, services);
    registerChangeRoutes(scope, processor);
    registerAttachmentRoutes(scope, services);
  });

  server.addHook('onReady', async () => processor.startRecovery());
  server.addHook('preClose', async () => watcher.close());
  server.addHook('onClose', async () => {
    await processor.waitUntilIdle();
    journal.close();
    await uploads.close();
  });
  return server;
}
