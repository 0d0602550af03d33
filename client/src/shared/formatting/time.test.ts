import { addCalendarDays, formatDateTime, formatDuration, formatRecentTime } from './time';

test.each([
  ['2027-01-08T04:00:00Z', '8 Jan 2027, 9:30\u00A0am'],
  ['2027-01-08T06:30:00Z', '8 Jan 2027, 12:00\u00A0pm'],
  ['2026-12-31T18:30:00Z', '1 Jan 2027, 12:00\u00A0am'],
])('%s is shown in Indian Standard Time', (timestamp, expectedText) => {
  expect(formatDateTime(timestamp)).toBe(expectedText);
});

test('a time before midnight in India shows its date', () => {
  const now = new Date('2027-01-08T00:10:00+05:30');

  expect(formatRecentTime('2027-01-07T23:50:00+05:30', now)).toBe('7 Jan, 11:50\u00A0pm');
});

test("adding days ignores the daylight saving time of the phone's time zone", () => {
  expect(addCalendarDays('2027-03-13', 3)).toBe('2027-03-16');
});

test.each([
  [25, '25 min'],
  [60, '1 h'],
  [80, '1 h 20 min'],
  [3060, '2 d 3 h'],
])('%d minutes are shown as %s', (minutes, expectedText) => {
  expect(formatDuration(minutes)).toBe(expectedText);
});
