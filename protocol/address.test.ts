import fc from 'fast-check';
import { expect, it } from 'vitest';

import { formatConnectorAddress, parseConnectorAddress } from './address';

it.each([
  ['office.example.com:9000', 'office.example.com', 9000],
  [' HTTPS://Office.Example.com:8443/ ', 'office.example.com', 8443],
  ['office-pc', 'office-pc', 8443],
  ['3d-lab', '3d-lab', 8443],
  ['192.168.1.40 : 443', '192.168.1.40', 443],
  ['１９２．１６８．１．４０：８４４３', '192.168.1.40', 8443],
  ['[FD00::1]:9000', 'fd00::1', 9000],
  ['fd00::1', 'fd00::1', 8443],
  ['https://[::1]/', '::1', 8443],
])('parses "%s"', (input, host, port) => {
  expect(parseConnectorAddress(input)).toEqual({ host, port });
});

it.each([
  '',
  'office:0',
  'office:65536',
  'office:port',
  '192.168.1',
  '192.168.1.400',
  'user@office',
  'office/path',
  'ftp://office',
  '[office]',
  'a..b',
])('refuses "%s"', (input) => {
  expect(parseConnectorAddress(input)).toBeUndefined();
});

it('reads back every formatted address', () => {
  const host = fc.oneof(fc.domain(), fc.ipV4(), fc.constant('2001:db8::7'));
  fc.assert(
    fc.property(host, fc.integer({ min: 1, max: 65_535 }), (host, port) => {
      expect(parseConnectorAddress(formatConnectorAddress({ host, port }))).toEqual({ host, port });
    }),
  );
});

it('returns undefined or a host without URL syntax for any text', () => {
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(...'a1.:/[]@#? ') }),
  );
  fc.assert(
    fc.property(text, (input) => {
      expect(parseConnectorAddress(input)?.host ?? 'none').toMatch(/^[\w.:-]+$/);
    }),
    { numRuns: 2000 },
  );
});
