import { generateKeyPairSync, sign, verify } from 'node:crypto';

import { z } from 'zod';

import { formatJson } from '../state/jsonFiles';

export const EDITIONS = ['desktop', 'server'] as const;

const licenceSchema = z.object({
  id: z.string(),
  licensee: z.string().min(1),
  edition: z.enum(EDITIONS),
  deviceLimit: z.int().positive(),
  issuedAt: z.iso.datetime(),
});

const licenceFileSchema = z.object({
  formatVersion: z.literal(1),
  licence: licenceSchema,
  signature: z.base64(),
});

export type Licence = z.infer<typeof licenceSchema>;

/** The schema fixes the order of properties, so reformatting a file keeps its signature valid. */
function getSignedBytes(licence: Licence): Buffer {
  return Buffer.from(JSON.stringify(licenceSchema.parse(licence)));
}

/** An Ed25519 key pair, as PEM. */
export function createVendorKeys(): { publicKey: string; privateKey: string } {
  return generateKeyPairSync('ed25519', {
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
}

/** Returns the text of the licence file. */
export function signLicence(licence: Licence, privateKey: string): string {
  const signature = sign(null, getSignedBytes(licence), privateKey).toString('base64');
  return formatJson({ formatVersion: 1, licence, signature });
}

function parseLicenceFile(text: string): z.infer<typeof licenceFileSchema> | undefined {
  try {
    return licenceFileSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

export function verifyLicence(
  text: string,
  publicKey: string,
): { licence: Licence; problem?: undefined } | { licence?: undefined; problem: string } {
  const file = parseLicenceFile(text);
  if (!file) return { problem: 'The file is not a Rowpad licence of format version 1' };
  const signature = Buffer.from(file.signature, 'base64');
  return verify(null, getSignedBytes(file.licence), publicKey, signature)
    ? { licence: file.licence }
    : { problem: 'The licence has an invalid signature: it was edited, or has another issuer' };
}
