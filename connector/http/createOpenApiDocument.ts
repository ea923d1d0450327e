import fastifySwagger from '@fastify/swagger';
import fastify from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';

import packageJson from '../package.json';
import { ROUTES } from './routeDefinitions';

/** The OpenAPI 3.1 description of the HTTP API. It needs no data directory or source. */
export async function createOpenApiDocument(): Promise<object> {
  const server = fastify({ exposeHeadRoutes: false });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  await server.register(fastifySwagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Rowpad Connector', version: packageJson.version },
      components: { securitySchemes: { deviceToken: { type: 'http', scheme: 'bearer' } } },
      security: [{ deviceToken: [] }],
    },
    transform: jsonSchemaTransform,
  });
  for (const [operationId, route] of Object.entries(ROUTES)) {
    server.route({ ...route, schema: { ...route.schema, operationId }, handler: () => null });
  }
  await server.ready();
  const document = server.swagger();
  await server.close();
  return document;
}
