import { createVendorKeys, signLicence, type Licence } from '@rowpad/connector/licence/licenceFile';

const TEST_LICENCE: Licence = {
  id: 'test-licence',
  licensee: 'Northgate Plant Services',
  edition: 'server',
  deviceLimit: 1_000,
  issuedAt: '2027-03-01T09:00:00.000Z',
};

/** A vendor with a new key pair. Pass `publicKey` to the connector that should accept it. */
export function createTestVendor() {
  const { publicKey, privateKey } = createVendorKeys();
  return {
    publicKey,
    issueLicence: (overrides: Partial<Licence> = {}) =>
      signLicence({ ...TEST_LICENCE, ...overrides }, privateKey),
  };
}
