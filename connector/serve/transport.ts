import type { X509Certificate } from 'node:crypto';
import type { Server } from 'node:net';
import { Server as TlsServer } from 'node:tls';

import type { ConnectorAddress } from '@rowpad/protocol/address';

import {
  getCertificateBundlePath,
  getExpiryWarning,
  isValidForHost,
  readCertificates,
} from '../certificates/certificateFiles';
import { readTlsCredentials, type TlsFiles } from '../certificates/readTlsCredentials';
import type { ServedEndpoint } from '../state/servedEndpoint';
import type { PeriodicTask } from './runPeriodically';

const CERTIFICATE_POLL_INTERVAL_MS = 1_000;
const HTTPS_PORT = 443;
const DNS_NAME_PATTERN = /DNS:([^,*]+)(?:,|$)/;

export type Transport =
  | { mode: 'private_ca' }
  | ({ mode: 'certificate' } & TlsFiles)
  | { mode: 'http'; isBehindProxy?: boolean };

/** Undefined for plain HTTP. */
export function getTlsFiles(dataDirectory: string, transport: Transport): TlsFiles | undefined {
  if (transport.mode !== 'private_ca') return transport.mode === 'http' ? undefined : transport;
  // Fails with the command that repairs a missing or damaged bundle.
  readCertificates(dataDirectory);
  const bundlePath = getCertificateBundlePath(dataDirectory);
  return { certificateFile: bundlePath, privateKeyFile: bundlePath };
}

/** Gives new connections a renewed certificate. An unusable one leaves the present one in use. */
export function createCertificateReloader(
  server: Server,
  files: TlsFiles,
  getNow: () => Date,
): PeriodicTask {
  let loadedCert: string | undefined;
  return {
    intervalMs: CERTIFICATE_POLL_INTERVAL_MS,
    run() {
      const { cert, key, certificate } = readTlsCredentials(files);
      if (cert !== loadedCert && server instanceof TlsServer)
        server.setSecureContext({ cert, key });
      loadedCert = cert;
      const warning = getExpiryWarning(certificate, getNow());
      return warning ? [warning] : [];
    },
  };
}

interface EndpointInputs {
  transport: Transport;
  publicAddress: ConnectorAddress | undefined;
  listening: ConnectorAddress;
  hosts: readonly string[];
  certificate: X509Certificate | undefined;
}

/** Where phones reach the server, for `pair` to show. */
export function getServedEndpoint(inputs: EndpointInputs): ServedEndpoint {
  const { transport, publicAddress, listening, hosts, certificate } = inputs;
  const usesPrivateCa = transport.mode === 'private_ca';
  if (publicAddress) return { ...publicAddress, usesPrivateCa };
  if (transport.mode === 'http' && transport.isBehindProxy) {
    return { port: HTTPS_PORT, usesPrivateCa };
  }
  const { port } = listening;
  if (transport.mode === 'certificate' && certificate) {
    const host =
      hosts.find((candidate) => isValidForHost(certificate, candidate)) ??
      DNS_NAME_PATTERN.exec(certificate.subjectAltName ?? '')?.[1];
    return { host, port, usesPrivateCa };
  }
  return { host: hosts.find((host) => host === listening.host), port, usesPrivateCa };
}
