import { formatCurrency } from './currency';

test.each([
  ['0.00', '₹0'],
  ['999.00', '₹999'],
  ['1500.00', '₹1,500'],
  ['125000.50', '₹1,25,000.50'],
  ['99999999.99', '₹9,99,99,999.99'],
  ['-500.00', '−₹500'],
])('%s is shown as %s', (amount, expectedText) => {
  expect(formatCurrency(amount)).toBe(expectedText);
});
