import '@/shared/i18n/setup';

import { formatCompactNumber } from './labels';

test.each([
  [0, '0'],
  [853, '853'],
  [4520, '4.5K'],
  [99_900, '1L'],
  [286_000, '2.9L'],
  [12_300_000, '1.2Cr'],
])('%d is shortened to %s', (value, expectedText) => {
  expect(formatCompactNumber(value)).toBe(expectedText);
});
