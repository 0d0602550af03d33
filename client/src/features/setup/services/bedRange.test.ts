import '@/shared/i18n/setup';

import { bedRangeSchema, generateBedLabels } from './bedRange';

function parseLabels(firstLabel, bedCount) {
  return generateBedLabels(bedRangeSchema.parse({ first_label: firstLabel, bed_count: bedCount }));
}

test.each([
  ['A-09', ['A-09', 'A-10', 'A-11']],
  ['A-001', ['A-001', 'A-002', 'A-003']],
  ['99', ['99', '100', '101']],
  ['ICU2-1', ['ICU2-1', 'ICU2-2', 'ICU2-3']],
  ['101A', ['101A', '102A', '103A']],
])('a range from %s increments its last number', (firstLabel, expectedLabels) => {
  expect(parseLabels(firstLabel, '3')).toEqual(expectedLabels);
});

test('Devanagari digits and outer spaces give the same range', () => {
  expect(parseLabels(' A-०१ ', ' २ ')).toEqual(['A-01', 'A-02']);
});

test('a single bed needs no number', () => {
  expect(parseLabels('Isolation', '1')).toEqual(['Isolation']);
});

test('several beds need a number', () => {
  expect(() => parseLabels('Isolation', '2')).toThrow('include a number');
});

test.each(['0', '201', '2.5', 'ten', '999999999999'])('a count of %s names the limit', (count) => {
  expect(() => parseLabels('A-01', count)).toThrow('from 1 to 200');
});
