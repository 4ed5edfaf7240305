import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { stringify } from 'csv-stringify';
import { decimalsOf } from '../../contract/price';
import type { Ledger } from '../database/ledger';
import { paymentsOf, type Payment } from '../payments';

const COLUMNS = 'paid_at order payment buyer channel currency paid kept status'.split(' ');

function statusOf({ unlocks, isDuplicate, kept }: Payment): string {
  if (isDuplicate) return 'duplicate';
  if (kept === 0) return 'refunded';
  return unlocks ? 'paid' : 'wrong price';
}

/** A spreadsheet would round a reference of 16 digits, and read `12E3` as 12,000. */
function asText(reference: string): string {
  return /^\d+(e\d+)?$/i.test(reference) ? `'${reference}` : reference;
}

async function* rowsOf(ledger: Ledger): AsyncGenerator<string[]> {
  for await (const sale of ledger.allSales()) {
    const { id, installHash, channel } = sale.order;
    for (const payment of paymentsOf(sale)) {
      const { paidAt, paymentRef, currency, amount, kept } = payment;
      const decimals = decimalsOf(currency);
      const sums = [amount, kept].map((sum) => (sum / 10 ** decimals).toFixed(decimals));
      const buyer = installHash.slice(0, 12);
      yield [paidAt, id, asText(paymentRef), buyer, channel, currency, ...sums, statusOf(payment)];
    }
  }
}

/** A row for each payment, with sums in the currency's main unit. No cell can run as a formula. */
export function exportSales(ledger: Ledger, out: Writable): Promise<void> {
  const csv = stringify({ header: true, columns: COLUMNS, escape_formulas: true });
  return pipeline(rowsOf(ledger), csv, out, { end: false });
}
