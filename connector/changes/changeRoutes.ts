import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

import { requireDevice } from '../http/accessControl';
import { assertStorableText } from '../http/assertions';
import { ROUTES } from '../http/routeDefinitions';
import type { ChangeProcessor } from './ChangeProcessor';

export function registerChangeRoutes(server: FastifyInstance, processor: ChangeProcessor): void {
  server.withTypeProvider<ZodTypeProvider>().route({
    ...ROUTES.applyChange,
    handler: async (request, reply) => {
      assertStorableText('id', request.body.id);
      const record = await processor.processChange(request.body, requireDevice(request));
      return record ? reply.send(record) : reply.code(204).send(null);
    },
  });
}
