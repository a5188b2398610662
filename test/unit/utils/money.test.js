import {formatMoney, formatPriceInput} from '~utils/money';
import {toFixedPoint} from '~utils/numbers';

test.each([
  [46, '$', '$46.00'],
  [0, '$', '$0.00'],
  [0.05, '€', '€0.05'],
  [1.005, '$', '$1.01'],
  [1.0049, '$', '$1.00'],
  [999.995, '$', '$1,000.00'],
  [1234567.5, '$', '$1,234,567.50'],
  [12, 'CHF', 'CHF 12.00'],
  [12, '', '12.00'],
])('%d with the symbol %j prints as %s', (amount, currency, expected) => {
  expect(formatMoney(toFixedPoint(amount), currency)).toBe(expected);
});

test.each([
  [12, '12.00'],
  [1000, '1000.00'],
  [12.5, '12.50'],
  [1.234, '1.2340'],
])('the price %d is edited as %s', (price, expected) => {
  expect(formatPriceInput(price)).toBe(expected);
});
