import fc from 'fast-check';
import { expect, it } from 'vitest';

import { formatPairingLink, parsePairingLink } from './pairingLink';

it.each(['office.example.com', 'fd00::1'])('reads back a link to %s', (host) => {
  const link = { address: { host, port: 8443 }, code: '004210' };
  expect(parsePairingLink(formatPairingLink(link))).toEqual(link);
});

it.each(['A-1042', 'https://example.com', 'rowpad://pair?address=office&code=123'])(
  'refuses %s',
  (text) => {
    expect(parsePairingLink(text)).toBeUndefined();
  },
);

it('returns undefined or a six-digit code for any text', () => {
  const part = fc.string({ unit: 'binary' });
  const code = fc.oneof(part, fc.stringMatching(/^\d{5,7}$/));
  fc.assert(
    fc.property(fc.oneof(part, fc.domain()), code, (address, code) => {
      const link = parsePairingLink(`rowpad://pair?address=${address}&code=${code}`);
      expect(link?.code ?? '000000').toMatch(/^\d{6}$/);
    }),
  );
});
