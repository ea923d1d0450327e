import type { AttachmentQuery } from '@rowpad/protocol/api';
import { CONTENT_TYPE_BY_IMAGE_FORMAT } from '@rowpad/protocol/imageFormat';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

import { requireDevice } from '../http/accessControl';
import { ApiError } from '../http/ApiError';
import type { ApiServices } from '../http/ApiServices';
import { assertLicenceIsActive } from '../http/assertions';
import { ROUTES } from '../http/routeDefinitions';
import type { FormBinding } from '../records/FormBinding';
import { decodeRowKey } from '../records/rowKey';
import type { Source } from '../sources/Source';
import { detectImageFormat, findImage } from './findImage';

async function readStoredImage(
  source: Source,
  { selection, readableColumns }: FormBinding,
  { form, key, field }: AttachmentQuery,
) {
  if (readableColumns.get(field)?.dataType !== 'blob') {
    throw new ApiError('not_found', `form "${form}" has no blob field "${field}"`);
  }
  const rowKey = decodeRowKey(key, selection.keyColumns.length, 'key');
  const blob = await source.readBlob(selection, rowKey, field);
  if (!blob) throw new ApiError('not_found', `no record has this key, or its "${field}" is null`);
  const image = findImage(Buffer.from(blob.buffer, blob.byteOffset, blob.byteLength));
  if (image) return image;
  throw new ApiError('not_an_image', `field "${field}" does not hold a JPG, PNG or BMP`, { field });
}

export function registerAttachmentRoutes(server: FastifyInstance, services: ApiServices): void {
  // A scope of its own, so that only these routes take any body as bytes.
  void server.register(async (scope) => {
    const typedScope = scope.withTypeProvider<ZodTypeProvider>();
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => {
      done(null, body);
    });

    typedScope.route({
      ...ROUTES.uploadAttachment,
      handler: async (request) => {
        assertLicenceIsActive(services.dependencies.getLicenceStatus());
        const { body } = request;
        if (!Buffer.isBuffer(body) || !detectImageFormat(body)) {
          throw new ApiError('not_an_image', 'the request body must be a JPG, PNG or BMP');
        }
        const attachmentId = await services.uploads.stageUpload(requireDevice(request).id, body);
        return { attachmentId };
      },
    });

    typedScope.route({
      ...ROUTES.downloadAttachment,
      handler: async ({ query }, reply) => {
        const { format, bytes } = await services.catalog.withBinding(query.form, (binding) =>
          readStoredImage(services.dependencies.source, binding, query),
        );
        return reply.type(CONTENT_TYPE_BY_IMAGE_FORMAT[format]).send(bytes);
      },
    });
  });
}
