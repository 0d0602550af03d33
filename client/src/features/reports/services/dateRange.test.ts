import '@/shared/i18n/setup';

import { formatDateRange, getPresetRange } from './dateRange';

test.each([
  ['today', '2027-03-02'],
  ['lastSevenDays', '2027-02-24'],
  ['thisMonth', '2027-03-01'],
])('the preset %s ends on the Indian date', (preset, expectedFrom) => {
  const now = new Date('2027-03-01T19:00:00Z');

  expect(getPresetRange(preset, now)).toEqual({ from: expectedFrom, to: '2027-03-02' });
});

test.each([
  ['2027-01-08', '8 Jan 2027'],
  ['2027-01-02', '2 Jan – 8 Jan 2027'],
  ['2026-12-28', '28 Dec 2026 – 8 Jan 2027'],
])('the range from %s reads %s', (from, expectedText) => {
  expect(formatDateRange({ from, to: '2027-01-08' })).toBe(expectedText);
});
