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
import { registerAccessControl } from './accessControl';
import { registerConnectorRoutes } from './connectorRoutes';
import { createFastifyInstance, type TransportOptions } from './createFastifyInstance';
import type { ServerDependencies } from './ServerDependencies';
import { DEFAULT_SERVER_LIMITS, type ServerLimits } from './serverLimits';

export interface ServerOptions extends TransportOptions {
  limits?: Partial<ServerLimits>;
}

/**
 * Creates the HTTP API, not yet listening, so the caller can still add plugins. Closing it answers
 * held requests, finishes running writes and closes the journal. The caller closes the source.
 */
export async function createServer(
  dependencies: ServerDependencies,
  options: ServerOptions = {},
): Promise<FastifyInstance> {
  const { source, devices } = dependencies;
  const limits = { ...DEFAULT_SERVER_LIMITS, ...options.limits };
  const server = createFastifyInstance(options);
  await registerAccessControl(server, devices, limits.requestsPerMinute);

  const uploads = new UploadStore(dependencies, limits);
  const journal = new Journal(dependencies.dataDirectory);
  const catalog = new FormCatalog(dependencies);
  const reader = new RecordReader(source, journal);
  const watcher = new PageWatcher(catalog, reader, limits.heldRequestsPerDevice);
  const services = { dependencies, catalog, reader, watcher, uploads, journal };
  const processor = new ChangeProcessor(services);

  registerConnectorRoutes(server, dependencies, limits.wrongPairingCodesPerMinute);
  registerRecordRoutes(server, services);
  registerChangeRoutes(server, processor);
  registerAttachmentRoutes(server, services);

  server.addHook('onError', async (_request, _reply, error) => catalog.handleError(error));
  server.addHook('onReady', async () => processor.startRecovery());
  server.addHook('preClose', async () => watcher.close());
  server.addHook('onClose', async () => {
    await processor.waitUntilIdle();
    journal.close();
    await uploads.close();
  });
  return server;
}
