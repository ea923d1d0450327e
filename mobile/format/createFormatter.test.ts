import { createForm } from '@rowpad/protocol/testing/createForm';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { createFormatter } from './createFormatter';

const NOW = Date.parse('2027-03-15T09:30:00Z');
const BRITISH = { languageTag: 'en-GB', separators: { decimal: '.', grouping: ',' } };
const GERMAN = { languageTag: 'de-DE', separators: { decimal: ',', grouping: '.' } };

function createTestFormatter({ locale = BRITISH, timeZone = 'UTC' } = {}) {
  vi.stubEnv('TZ', timeZone);
  return createFormatter(locale, () => NOW);
}

afterEach(() => vi.unstubAllEnvs());

describe('formatValue', () => {
  it.each([
    [{ dataType: 'decimal' }, '1234567.50', '1.234.567,50'],
    [{ dataType: 'decimal' }, '9007199254740993', '9.007.199.254.740.993'],
    [{ dataType: 'int' }, '10482', '10482'],
    [{ dataType: 'string' }, '004210.5', '004210.5'],
    [{ dataType: 'date' }, '2027-03-14', '14. März 2027'],
    [{ dataType: 'date' }, 'last Tuesday', 'last Tuesday'],
    [{ dataType: 'bool' }, false, 'No'],
    [{ type: 'checkbox', dataType: 'int' }, '1', 'Yes'],
    [{ type: 'signature' }, 'digest', 'Image'],
    [{ type: 'location' }, '51.5,-0.12', '51.5, -0.12'],
    [{ dataType: 'decimal' }, null, ''],
  ])('formats %o value %s as "%s" in German', (control, value, expected) => {
    expect(createTestFormatter({ locale: GERMAN }).formatValue(control, value)).toBe(expected);
  });
});

describe('formatField', () => {
  it('prefers the lookup text to the value', () => {
    const form = createForm([{ field: 'site_id', dataType: 'int' }]);
    const record = { values: { site_id: '4' }, lookupTexts: { site_id: 'Cold store' } };

    expect(createTestFormatter().formatField(form, record, 'site_id')).toBe('Cold store');
  });
});

describe('formatTemporal', () => {
  // 02:30 on this date does not exist in Los Angeles.
  it.each(['America/Los_Angeles', 'Pacific/Auckland'])(
    'does not shift zoneless values in %s',
    (timeZone) => {
      const { formatTemporal } = createTestFormatter({ timeZone });

      expect(formatTemporal('2027-03-14')).toBe('14 Mar 2027');
      expect(formatTemporal('2027-03-14T02:30:00')).toBe('14 Mar 2027, 02:30');
    },
  );

  it("shows an instant in the device's time zone", () => {
    const { formatTemporal } = createTestFormatter({ timeZone: 'Pacific/Auckland' });

    expect(formatTemporal('2027-03-14T12:30:00.123456Z')).toBe('15 Mar 2027, 01:30');
  });
});

describe('formatTimestamp', () => {
  it.each([
    ['2027-03-15T08:31:00Z', 'today, 08:31'],
    ['2027-03-14T16:48:00Z', 'yesterday, 16:48'],
    ['2027-01-08T14:05:00Z', '8 Jan, 14:05'],
    ['2026-11-02T14:05:00Z', '2 Nov 2026, 14:05'],
    ['not a time', 'not a time'],
  ])('formats %s as "%s"', (timestamp, expected) => {
    expect(createTestFormatter().formatTimestamp(timestamp)).toBe(expected);
  });
});

describe('formatTimeAgo', () => {
  it.each([
    ['2027-03-15T09:29:30Z', 'just now'],
    ['2027-03-15T09:25:00Z', '5 min ago'],
    ['2027-03-15T07:10:00Z', '2 h ago'],
    ['2027-01-03T07:10:00Z', '3 Jan'],
  ])('formats %s as "%s"', (timestamp, expected) => {
    expect(createTestFormatter().formatTimeAgo(timestamp)).toBe(expected);
  });
});
