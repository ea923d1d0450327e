import type { FastifyInstance } from 'fastify';

import { CA_DOWNLOAD_PATH, readCertificates } from '../certificates/certificateFiles';

/** Lets a phone's browser fetch the CA certificate, which it needs before it can pair. */
export function registerCaDownload(server: FastifyInstance, dataDirectory: string): void {
  server.get(CA_DOWNLOAD_PATH, (_request, reply) =>
    // With this type iOS offers to install the certificate, and Android saves it.
    reply.type('application/x-x509-ca-cert').send(readCertificates(dataDirectory).authority.raw),
  );
}
