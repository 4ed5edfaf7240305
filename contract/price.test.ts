import { formatPrice } from './price';

test.each([
  [499, 'USD', 'en-US', '$4.99'],
  [500, 'USD', 'en-US', '$5.00'],
  [499, 'EUR', 'de-DE', '4,99 €'],
  [700, 'JPY', 'en-US', '¥700'],
  [1500, 'KWD', 'en-US', 'KWD 1.500'],
  [59900, 'RSD', 'en-US', 'RSD 599.00'],
])('%i %s reads in %s as %s', (amount, currency, locale, text) => {
  expect(formatPrice({ amount, currency }, locale).replace(/\s/g, ' ')).toBe(text);
});
