import {
  attachmentQuerySchema,
  attachmentResponseSchema,
  changeRequestSchema,
  formsResponseSchema,
  lookupPageSchema,
  lookupsQuerySchema,
  pairRequestSchema,
  pairResponseSchema,
  recordPageSchema,
  recordsQuerySchema,
  statusResponseSchema,
} from '@rowpad/protocol/api';
import { errorBodySchema } from '@rowpad/protocol/errors';
import { CONTENT_TYPE_BY_IMAGE_FORMAT } from '@rowpad/protocol/imageFormat';
import { MAX_ATTACHMENT_BYTES, MAX_CHANGE_BYTES, MAX_WAIT_SECONDS } from '@rowpad/protocol/limits';
import { formRecordSchema } from '@rowpad/protocol/record';
import { z } from 'zod';

const MAX_PAIR_REQUEST_BYTES = 4 * 1024;
const IMAGE_CONTENT_TYPES = Object.values(CONTENT_TYPE_BY_IMAGE_FORMAT);

const errorResponses = { '4xx': errorBodySchema, '5xx': errorBodySchema };
const imageSchema = z.unknown().meta({ type: 'string', format: 'binary' });
const imageResponse = {
  description: 'The image, without any OLE header.',
  content: Object.fromEntries(IMAGE_CONTENT_TYPES.map((type) => [type, { schema: imageSchema }])),
};

/** Every route without its handler. The server and the OpenAPI description are built from these. */
export const ROUTES = {
  pairDevice: {
    method: 'POST',
    url: '/pair',
    bodyLimit: MAX_PAIR_REQUEST_BYTES,
    schema: {
      summary: 'Exchange a pairing code for a device token',
      security: [],
      body: pairRequestSchema,
      response: { 200: pairResponseSchema, ...errorResponses },
    },
  },
  getStatus: {
    method: 'GET',
    url: '/status',
    schema: {
      summary: "Get the licence state and the connector's time",
      response: { 200: statusResponseSchema, ...errorResponses },
    },
  },
  listForms: {
    method: 'GET',
    url: '/forms',
    schema: {
      summary: 'List the form definitions',
      response: { 200: formsResponseSchema, ...errorResponses },
    },
  },
  listRecords: {
    method: 'GET',
    url: '/records',
    schema: {
      summary: 'Get a page of records',
      description:
        'The response has an ETag. With If-None-Match and Prefer: wait=SECONDS the request is ' +
        `held until the page differs, for at most ${MAX_WAIT_SECONDS} seconds.`,
      querystring: recordsQuerySchema,
      response: {
        200: recordPageSchema,
        304: z.null().describe('The page still has the ETag in If-None-Match.'),
        ...errorResponses,
      },
    },
  },
  listLookupOptions: {
    method: 'GET',
    url: '/lookups',
    schema: {
      summary: "Get a page of a lookup control's options",
      querystring: lookupsQuerySchema,
      response: { 200: lookupPageSchema, ...errorResponses },
    },
  },
  applyChange: {
    method: 'POST',
    url: '/changes',
    bodyLimit: MAX_CHANGE_BYTES,
    schema: {
      summary: 'Insert, update or delete one record',
      description: 'A change is applied once, however often its id is sent.',
      body: changeRequestSchema,
      response: {
        200: formRecordSchema,
        204: z.null().describe('The record is deleted.'),
        ...errorResponses,
      },
    },
  },
  uploadAttachment: {
    method: 'POST',
    url: '/attachments',
    bodyLimit: MAX_ATTACHMENT_BYTES,
    schema: {
      summary: 'Stage an image for a change',
      consumes: IMAGE_CONTENT_TYPES,
      body: imageSchema,
      response: { 200: attachmentResponseSchema, ...errorResponses },
    },
  },
  downloadAttachment: {
    method: 'GET',
    url: '/attachments',
    schema: {
      summary: "Get the image in a record's field",
      querystring: attachmentQuerySchema,
      response: { 200: imageResponse, ...errorResponses },
    },
  },
} as const;
