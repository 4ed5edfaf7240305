import { z } from 'zod/v3';
import type { Price } from '../contract/price';
import { isSecureUrl } from '../contract/secureUrl';
import { POSTGRES_URL } from './database/open';
import { describeIssues } from './errors';

export const DEFAULT_PRICE: Price = { amount: 499, currency: 'USD' };

/** Adyen counts these in other minor units than ISO 4217, so the price shown would be wrong. */
const MISCOUNTED_CURRENCIES = ['CLP', 'CVE', 'IDR', 'ISK'];

const QUOTED = /^["'`“”‘’]|["'`“”‘’]$/;

const required = z.string({ required_error: 'Not set' });

function wholeNumber(min: number, max: number) {
  const message = `Expected a whole number from ${min} to ${max}`;
  return z.coerce.number({ message }).int(message).min(min, message).max(max, message);
}

const hmacKey = required.regex(/^([0-9a-f]{2}){16,}$/i, 'Expected the hexadecimal key');

/** Such as a mistyped URL, which as a path would put its password in a folder's name. */
const NOT_A_PATH = /:\/\/|:.*@|[=?]|^postgres(ql)?:/i;

const databaseUrl = z
  .string()
  .default('data/merchant.sqlite')
  .transform((url) => url.replace(/^postgres(ql)?:/i, (scheme) => scheme.toLowerCase()))
  .transform((url) => url.replace(/^(sqlite|file):(\/\/)?/i, ''))
  .refine(
    (url) => POSTGRES_URL.test(url) || (url !== '' && !NOT_A_PATH.test(url)),
    'Expected a postgres:// URL or the path of an SQLite file',
  );

const common = z.object({
  PORT: wholeNumber(0, 65535).default(8787),
  DATABASE_URL: databaseUrl,
  PRICE_AMOUNT: wholeNumber(1, 1e9).default(DEFAULT_PRICE.amount),
  PRICE_CURRENCY: z
    .string()
    .toUpperCase()
    .refine(
      (code) => Intl.supportedValuesOf('currency').includes(code),
      'Expected an ISO 4217 code',
    )
    .refine((code) => !MISCOUNTED_CURRENCIES.includes(code), 'This currency is not supported')
    .default(DEFAULT_PRICE.currency),
  TRUST_PROXY: z.string().default('loopback'),
  RATE_LIMIT: wholeNumber(1, 1e9).default(600),
});

const sandbox = common.extend({
  GATEWAY: z.literal('sandbox'),
  HOST: z
    .enum(['127.0.0.1', '::1', 'localhost'], {
      message: 'The sandbox unlocks for nothing, so it listens on loopback only',
    })
    .default('127.0.0.1'),
});

const adyen = common.extend({
  GATEWAY: z.literal('adyen'),
  HOST: z.string().default('127.0.0.1'),
  DATABASE_URL: databaseUrl.refine(
    (url) => !/:memory:$/i.test(url),
    'A database in memory would lose every purchase',
  ),
  PUBLIC_URL: required
    .refine((url) => isSecureUrl(url) && !/[?#]/.test(url), 'Expected an HTTPS address')
    .transform((url) => url.replace(/\/+$/, '')),
  ADYEN_ENVIRONMENT: z.enum(['test', 'live'], { message: 'Expected test or live' }),
  ADYEN_API_KEY: required,
  ADYEN_MERCHANT_ACCOUNT: required,
  ADYEN_HMAC_KEY: hmacKey,
  ADYEN_PREVIOUS_HMAC_KEY: hmacKey.optional(),
  ADYEN_LIVE_URL_PREFIX: z.string().optional(),
  ADYEN_THEME_ID: z.string().optional(),
  ADYEN_COUNTRY_CODE: z
    .string()
    .toUpperCase()
    .regex(/^[A-Z]{2}$/, 'Expected two letters')
    .optional(),
});

const environment = z
  .discriminatedUnion('GATEWAY', [sandbox, adyen])
  .refine(
    (env) =>
      env.GATEWAY === 'sandbox' || env.ADYEN_ENVIRONMENT === 'test' || env.ADYEN_LIVE_URL_PREFIX,
    { path: ['ADYEN_LIVE_URL_PREFIX'], message: 'Not set, and live payments need it' },
  );

export type Config = z.infer<typeof environment>;

/** Throws an error that names every variable at fault, and none of their values. */
export function readConfig(env: Record<string, string | undefined>): Config {
  const set = Object.entries(env).flatMap(([name, value]) =>
    value?.trim() ? [[name, value.trim()] as const] : [],
  );
  // Some ways of setting variables, such as Docker's --env-file, keep the quotes in the value.
  const quoted = set.filter(([name, value]) => name in adyen.shape && QUOTED.test(value));
  if (quoted.length > 0) {
    throw new Error(quoted.map(([name]) => `${name}: Remove the quotes from its value`).join('\n'));
  }
  const { data, error } = environment.safeParse({ GATEWAY: 'adyen', ...Object.fromEntries(set) });
  if (data) return data;
  const hint = env.GATEWAY ? '' : '\nTo run with no credentials and no money, set GATEWAY=sandbox.';
  throw new Error(describeIssues(error, '\n') + hint);
}
