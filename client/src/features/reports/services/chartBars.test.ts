import { addCalendarDays } from '@/shared/formatting/time';

import { buildChartBars } from './chartBars';

function createDays(firstDate, dayCount) {
  return Array.from({ length: dayCount }, (_, index) => ({
    date: addCalendarDays(firstDate, index),
    value: 1,
  }));
}

test('two months have one bar per day', () => {
  expect(buildChartBars(createDays('2027-07-01', 62))).toHaveLength(62);
});

test('a longer range has one bar per month', () => {
  expect(buildChartBars(createDays('2027-01-20', 63))).toEqual([
    { from: '2027-01-20', to: '2027-01-31', value: 12 },
    { from: '2027-02-01', to: '2027-02-28', value: 28 },
    { from: '2027-03-01', to: '2027-03-23', value: 23 },
  ]);
});
