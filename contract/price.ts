import { z } from 'zod/v3';

export const priceSchema = z.object({
  /** In the currency's minor units: 499 is $4.99, or ¥499. */
  amount: z.number().int().positive(),
  currency: z.string().regex(/^[A-Z]{3}$/),
});
export type Price = z.infer<typeof priceSchema>;

export function isSamePrice(a: Price, b: Price): boolean {
  return a.amount === b.amount && a.currency === b.currency;
}

// ISO 4217's exceptions to two decimals. Intl is not asked, because it gives the decimals that
// shops print, and where those differ (IQD, RSD) the price would be shown 100 times too high.
const NO_DECIMALS = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_DECIMALS = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

export function decimalsOf(currency: string): number {
  if (NO_DECIMALS.includes(currency)) return 0;
  return THREE_DECIMALS.includes(currency) ? 3 : 2;
}

/** In the device's locale unless one is given. */
export function formatPrice({ amount, currency }: Price, locale?: string): string {
  const decimals = decimalsOf(currency);
  return new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
  }).format(amount / 10 ** decimals);
}
