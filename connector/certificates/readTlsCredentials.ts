import { X509Certificate } from 'node:crypto';
import { createSecureContext } from 'node:tls';

import { hasErrorCode } from '../state/errors';
import { readTextFile } from '../state/jsonFiles';

export interface TlsFiles {
  certificateFile: string;
  privateKeyFile: string;
}

interface TlsCredentials {
  cert: string;
  key: string;
  certificate: X509Certificate;
}

/** Reads a PEM certificate chain and its key, and checks that TLS can use them together. */
export function readTlsCredentials({ certificateFile, privateKeyFile }: TlsFiles): TlsCredentials {
  const cert = readTextFile(certificateFile);
  const key = readTextFile(privateKeyFile);
  try {
    createSecureContext({ cert, key });
    return { cert, key, certificate: new X509Certificate(cert) };
  } catch (error) {
    const message = hasErrorCode(error, 'ERR_OSSL_X509_KEY_VALUES_MISMATCH')
      ? `The private key in ${privateKeyFile} does not belong to the certificate in ${certificateFile}`
      : `Expected a PEM certificate in ${certificateFile} and an unencrypted PEM private key in ${privateKeyFile}`;
    throw new Error(message, { cause: error });
  }
}
