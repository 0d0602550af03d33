import { getIdleTimeMs, recordUserActivity } from './userActivity';

const START_TIME_MS = Date.parse('2027-03-02T10:00:00+05:30');

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME_MS });
  recordUserActivity();
});

afterEach(() => jest.useRealTimers());

test('time in deep sleep counts as idle', () => {
  jest.setSystemTime(START_TIME_MS + 60_000);

  expect(getIdleTimeMs()).toBe(60_000);
});

test('setting the clock back does not shorten the idle time', () => {
  jest.advanceTimersByTime(60_000);
  jest.setSystemTime(START_TIME_MS);

  expect(getIdleTimeMs()).toBe(60_000);
});
