import { expect, it } from 'vitest';

import { createOpenApiDocument } from './createOpenApiDocument';
import { ROUTES } from './routeDefinitions';

const document = await createOpenApiDocument();

it.each(Object.entries(ROUTES))('describes %s', (operationId, { method, url }) => {
  const operation = document.paths[url][method.toLowerCase()];
  expect(operation.operationId).toBe(operationId);
  expect(Object.keys(operation.responses)).toEqual(expect.arrayContaining(['200', '4XX']));
});

it('takes the limits of a parameter from its schema', () => {
  const limit = document.paths['/records'].get.parameters.find(({ name }) => name === 'limit');
  expect(limit.schema).toMatchObject({ minimum: 1, maximum: 500, default: 50 });
});

it('requires the device token everywhere but on /pair', () => {
  expect(document.security).toEqual([{ deviceToken: [] }]);
  expect(document.paths['/pair'].post.security).toEqual([]);
});

it('describes an upload as binary image data', () => {
  const { content } = document.paths['/attachments'].post.requestBody;
  expect(content['image/png'].schema).toMatchObject({ type: 'string', format: 'binary' });
});
