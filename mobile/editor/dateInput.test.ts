import { afterEach, describe, expect, it, vi } from 'vitest';

import { createDateInput, parseDateInput } from './dateInput';

const NOW = new Date('2027-06-01T12:00:00Z');

afterEach(() => vi.unstubAllEnvs());

describe.each(['America/Los_Angeles', 'Pacific/Auckland'])('in %s', (timeZone) => {
  it.each([
    ['date', '2027-03-14'],
    ['datetime', '2027-03-14T02:30:00'],
    ['datetime', '2027-09-26T02:30:00'],
  ])('returns the zoneless %s %s unchanged', (dataType, value) => {
    vi.stubEnv('TZ', timeZone);
    expect(parseDateInput(createDateInput(value, NOW), { dataType })).toBe(value);
  });
});

it('shows an instant in local time and writes it with the local offset', () => {
  vi.stubEnv('TZ', 'Pacific/Auckland');
  const input = createDateInput('2027-06-01T20:15:00Z', NOW);
  const control = { dataType: 'datetime', hasOffset: true };
  expect(parseDateInput(input, control)).toBe('2027-06-02T08:15:00+12:00');
});

it.each([
  ['24', '00'],
  ['7', '60'],
  ['', '15'],
])('refuses hour %j and minute %j', (hour, minute) => {
  const input = { date: '2027-03-14', hour, minute };
  expect(parseDateInput(input, { dataType: 'datetime' })).toBeUndefined();
});
