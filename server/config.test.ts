import { readConfig } from './config';

const adyen = {
  PUBLIC_URL: 'https://pay.example.com/',
  ADYEN_ENVIRONMENT: 'test',
  ADYEN_API_KEY: 'secret-api-key',
  ADYEN_MERCHANT_ACCOUNT: 'DiceECOM',
  ADYEN_HMAC_KEY: 'AB'.repeat(32),
};

test('credentials are all that Adyen needs', () => {
  expect(readConfig(adyen)).toMatchObject({
    GATEWAY: 'adyen',
    HOST: '127.0.0.1',
    PUBLIC_URL: 'https://pay.example.com',
    DATABASE_URL: 'data/merchant.sqlite',
    PRICE_AMOUNT: 499,
    PRICE_CURRENCY: 'USD',
  });
});

test('values are taken as people write them', () => {
  const env = { GATEWAY: 'sandbox ', PORT: '', PRICE_CURRENCY: 'eur' };
  expect(readConfig(env)).toMatchObject({ PORT: 8787, PRICE_CURRENCY: 'EUR' });
});

test.each([
  ['sqlite:///srv/m.sqlite', '/srv/m.sqlite'],
  ['POSTGRES://a:B@localhost/d?ssl=1', 'postgres://a:B@localhost/d?ssl=1'],
  ['file:m.sqlite', 'm.sqlite'],
  ['postgresql://dice@localhost/dice', 'postgresql://dice@localhost/dice'],
])('DATABASE_URL=%s is %s', (DATABASE_URL, location) => {
  expect(readConfig({ ...adyen, DATABASE_URL }).DATABASE_URL).toBe(location);
});

test.each([
  ['GATEWAY', { GATEWAY: 'stripe' }],
  ['ADYEN_API_KEY', { ADYEN_API_KEY: ' ' }],
  ['ADYEN_HMAC_KEY', { ADYEN_HMAC_KEY: 'secret-but-not-hex' }],
  ['ADYEN_LIVE_URL_PREFIX', { ADYEN_ENVIRONMENT: 'live' }],
  ['PUBLIC_URL', { PUBLIC_URL: 'http://pay.example.com' }],
  ['PRICE_AMOUNT', { PRICE_AMOUNT: '4.99' }],
  ['PRICE_AMOUNT', { PRICE_AMOUNT: '0' }],
  ['PRICE_CURRENCY', { PRICE_CURRENCY: 'XYZ' }],
  ['PRICE_CURRENCY', { PRICE_CURRENCY: 'IDR' }],
  ['DATABASE_URL', { DATABASE_URL: 'mysql://root:secret@localhost/dice' }],
  ['DATABASE_URL', { DATABASE_URL: '"postgres://dice:secret@localhost/dice"' }],
  ['DATABASE_URL', { DATABASE_URL: "'/srv/secret.sqlite'" }],
  ['DATABASE_URL', { DATABASE_URL: 'postgres:/dice:secret@localhost/dice' }],
  ['DATABASE_URL', { DATABASE_URL: 'dice:secret@localhost/dice' }],
  ['DATABASE_URL', { DATABASE_URL: 'jdbc:postgresql://localhost/secret' }],
  ['DATABASE_URL', { GATEWAY: 'sandbox', DATABASE_URL: 'host=localhost password=secret' }],
  ['DATABASE_URL', { DATABASE_URL: ':memory:' }],
  ['DATABASE_URL', { DATABASE_URL: 'sqlite:///:memory:' }],
  ['DATABASE_URL', { DATABASE_URL: 'file:dice?mode=memory' }],
  ['DATABASE_URL', { DATABASE_URL: 'sqlite://' }],
  ['ADYEN_MERCHANT_ACCOUNT', { ADYEN_MERCHANT_ACCOUNT: '“secret”' }],
  ['ADYEN_PREVIOUS_HMAC_KEY', { ADYEN_PREVIOUS_HMAC_KEY: 'secret' }],
  ['ADYEN_COUNTRY_CODE', { ADYEN_COUNTRY_CODE: 'NLD' }],
  ['HOST', { GATEWAY: 'sandbox', HOST: '0.0.0.0' }],
])('a bad %s is named, and no value is repeated', (name, changes) => {
  const read = () => readConfig({ ...adyen, ...changes });
  expect(read).toThrow(`${name}: `);
  expect(read).not.toThrow('secret');
});
