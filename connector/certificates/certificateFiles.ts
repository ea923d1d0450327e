import { X509Certificate } from 'node:crypto';
import { existsSync } from 'node:fs';
import { isIP } from 'node:net';
import { join } from 'node:path';

import { millisecondsInDay } from 'date-fns/constants';

import { readTextFile } from '../state/jsonFiles';

const EXPIRY_WARNING_DAY_COUNT = 60;
const CERTIFICATE_PATTERN = /-----BEGIN CERTIFICATE-----[^-]+-----END CERTIFICATE-----/g;

/** The route from which a phone's browser downloads the CA certificate. */
export const CA_DOWNLOAD_PATH = '/rowpad-ca.crt';

/**
 * One PEM file holds the server's key, its certificate and the CA certificate, so that a renewal
 * replaces all three atomically.
 */
export function getCertificateBundlePath(dataDirectory: string): string {
  return join(dataDirectory, 'certificates.pem');
}

export function hasCertificates(dataDirectory: string): boolean {
  return existsSync(getCertificateBundlePath(dataDirectory));
}

export function readCertificates(dataDirectory: string): {
  server: X509Certificate;
  authority: X509Certificate;
} {
  const path = getCertificateBundlePath(dataDirectory);
  const [server, authority] =
    (hasCertificates(dataDirectory) && readTextFile(path).match(CERTIFICATE_PATTERN)) || [];
  if (!server || !authority) {
    throw new Error(`${path} is missing or damaged; run "certificate renew"`);
  }
  return { server: new X509Certificate(server), authority: new X509Certificate(authority) };
}

export function isValidForHost(certificate: X509Certificate, host: string): boolean {
  return (isIP(host) ? certificate.checkIP(host) : certificate.checkHost(host)) !== undefined;
}

/** Undefined until the certificate is near its expiry. */
export function getExpiryWarning(certificate: X509Certificate, now: Date): string | undefined {
  const expiresAt = new Date(certificate.validTo);
  const remainingMs = expiresAt.getTime() - now.getTime();
  if (remainingMs > EXPIRY_WARNING_DAY_COUNT * millisecondsInDay) return undefined;
  const date = expiresAt.toISOString().slice(0, 'YYYY-MM-DD'.length);
  return remainingMs > 0
    ? `The certificate expires on ${date}; renew it before then, or phones cannot connect.`
    : `The certificate expired on ${date}; phones cannot connect until it is renewed.`;
}
