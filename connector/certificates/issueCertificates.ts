import 'reflect-metadata';

import { KeyObject, randomBytes, webcrypto } from 'node:crypto';
import { isIP } from 'node:net';

import * as x509 from '@peculiar/x509';
import { addDays } from 'date-fns/addDays';

import { writeOwnerOnlyFile } from '../state/ownerOnlyFiles';
import { getCertificateBundlePath } from './certificateFiles';

// iOS requires SHA-256, RSA keys of 2048 bits or more, and a validity of at most 825 days.
const SIGNING_ALGORITHM = {
  name: 'RSASSA-PKCS1-v1_5',
  hash: 'SHA-256',
  modulusLength: 2048,
  publicExponent: new Uint8Array([1, 0, 1]),
};
const VALIDITY_DAY_COUNT = 820;
/** Lets a phone whose clock is behind accept a new certificate. */
const BACKDATED_DAY_COUNT = 2;

interface Validity {
  notBefore: Date;
  notAfter: Date;
}

function generateKeys(isExtractable: boolean): Promise<webcrypto.CryptoKeyPair> {
  return webcrypto.subtle.generateKey(SIGNING_ALGORITHM, isExtractable, ['sign', 'verify']);
}

async function createAuthority(keys: webcrypto.CryptoKeyPair, validity: Validity) {
  return x509.X509CertificateGenerator.createSelfSigned({
    // The suffix distinguishes several connectors, and renewals, in a phone's trust store.
    name: `CN=Rowpad Connector CA ${randomBytes(3).toString('hex').toUpperCase()}`,
    ...validity,
    keys,
    signingAlgorithm: SIGNING_ALGORITHM,
    extensions: [
      new x509.BasicConstraintsExtension(true, 0, true),
      new x509.KeyUsagesExtension(x509.KeyUsageFlags.keyCertSign, true),
      await x509.SubjectKeyIdentifierExtension.create(keys.publicKey),
    ],
  });
}

async function createServerExtensions(hosts: readonly string[], authorityKey: webcrypto.CryptoKey) {
  const { digitalSignature, keyEncipherment } = x509.KeyUsageFlags;
  return [
    new x509.BasicConstraintsExtension(false, undefined, true),
    new x509.KeyUsagesExtension(digitalSignature | keyEncipherment, true),
    new x509.ExtendedKeyUsageExtension([x509.ExtendedKeyUsage.serverAuth]),
    new x509.SubjectAlternativeNameExtension(
      hosts.map((host) => ({ type: isIP(host) ? 'ip' : 'dns', value: host })),
    ),
    await x509.AuthorityKeyIdentifierExtension.create(authorityKey),
  ];
}

/**
 * Creates a private CA and one server certificate for `hosts`. The CA's private key is never
 * stored: phones trust the CA for every site, so it must be unable to sign anything else.
 */
export async function issueCertificates(
  dataDirectory: string,
  hosts: readonly string[],
  now: Date,
): Promise<void> {
  const [authorityKeys, serverKeys] = await Promise.all([generateKeys(false), generateKeys(true)]);
  const validity = {
    notBefore: addDays(now, -BACKDATED_DAY_COUNT),
    notAfter: addDays(now, VALIDITY_DAY_COUNT),
  };
  const authority = await createAuthority(authorityKeys, validity);
  const server = await x509.X509CertificateGenerator.create({
    subject: 'CN=Rowpad Connector',
    issuer: authority.subjectName,
    ...validity,
    publicKey: serverKeys.publicKey,
    signingKey: authorityKeys.privateKey,
    signingAlgorithm: SIGNING_ALGORITHM,
    extensions: await createServerExtensions(hosts, authorityKeys.publicKey),
  });
  const serverKey = KeyObject.from(serverKeys.privateKey).export({ type: 'pkcs8', format: 'pem' });
  const blocks = [serverKey.toString().trim(), server.toString('pem'), authority.toString('pem')];
  writeOwnerOnlyFile(getCertificateBundlePath(dataDirectory), `${blocks.join('\n')}\n`);
}
