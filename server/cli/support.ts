// What the owner does for a buyer. Each returns what to tell the owner, or throws the reason why not.
import { referenceSchema } from '../../contract/api';
import { formatPrice } from '../../contract/price';
import { recoveryCodeSchema } from '../../contract/recoveryCode';
import { Cashier, PAYMENTS_LOCK, type Refunder } from '../cashier';
import { hashCredential, randomRecoveryCode } from '../credentials';
import type { Ledger } from '../database/ledger';
import { paymentsOf } from '../payments';
import type { Sale } from '../standing';

/** `paymentRef` is set when the owner named one payment, and not its whole order. */
type Found = Sale & { paymentRef?: string };

/** Takes a reference as it comes pasted from a buyer's message. */
export async function findSale(ledger: Ledger, words: string[]): Promise<Found> {
  const typed = words.join(' ').trim();
  const bare = typed.replace(/[^\p{L}\d]/gu, '').replace(/^(order(reference)?|recoverycode)/i, '');

  const orderId = /^(\w{8})(\w{4})(\w{4})(\w{4})(\w{12})$/.exec(bare.toLowerCase());
  const code = recoveryCodeSchema.safeParse(bare).data;
  const named =
    (orderId && (await ledger.saleById(orderId.slice(1).join('-')))) ||
    (code && (await ledger.saleByCode(hashCredential(code))));
  if (named) return named;

  for (const paymentRef of [typed, bare.toUpperCase()]) {
    const isPossible = referenceSchema.safeParse(paymentRef).success;
    const sale = isPossible && (await ledger.saleByPayment(paymentRef));
    if (sale) return { ...sale, paymentRef };
  }
  throw new Error('No order has that order reference, recovery code or payment reference');
}

export async function refundSale(ledger: Ledger, provider: Refunder, sale: Found): Promise<string> {
  const payments = paymentsOf(sale).filter(
    ({ paymentRef, kept }) => kept > 0 && paymentRef === (sale.paymentRef ?? paymentRef),
  );
  if (payments.length === 0) throw new Error(`Nothing to refund: the order is ${sale.standing}`);

  const failures: string[] = [];
  const cashier = new Cashier(ledger, provider, {
    info() {},
    warn() {},
    error: ({ cause }) => failures.push(`The provider did not take the refund. ${cause}`),
  });
  const lines = [];
  for (const payment of payments) {
    const price = formatPrice({ amount: payment.kept, currency: payment.currency }, 'en');
    const isNew = await cashier.refund(payment);
    lines.push(`${isNew ? 'Asked' : 'Already asked'} to refund ${price} of ${payment.paymentRef}`);
  }
  if (failures.length > 0) {
    throw new Error([...failures, 'The running merchant tries again every minute.'].join('\n'));
  }
  return lines.join('\n');
}

export function issueCode(ledger: Ledger, { order, standing }: Sale): Promise<string> {
  if (standing !== 'paid') throw new Error(`Only a paid order has a code, and this is ${standing}`);
  return ledger.exclusively(order.id, async (locked) => {
    const code = randomRecoveryCode();
    await locked.replaceCode(order.id, hashCredential(code));
    // Strangers may have used up the old code, which must not hold back the new one.
    await locked.seats.undate(order.id);
    return code;
  });
}

export function eraseBuyer(ledger: Ledger, { order }: Sale, isSure: boolean): Promise<string> {
  return ledger.exclusively(PAYMENTS_LOCK, async (locked) => {
    const sales = await locked.salesPlacedBy(order.installHash);
    const owed = (await locked.refundQueue.all()).map(({ orderId }) => orderId);
    if (sales.some((sale) => sale.standing === 'pending' || owed.includes(sale.order.id))) {
      throw new Error('This buyer has a payment or a refund on its way. Erase after it has ended.');
    }

    const list = sales.map((sale) => `  ${sale.order.id}  ${sale.standing}`).join('\n');
    if (!isSure) {
      throw new Error(`Add --yes to erase these orders for good, with no refund:\n${list}`);
    }
    for (const sale of sales) await locked.deleteOrder(sale.order.id);
    await locked.seats.deleteOfInstall(order.installHash);
    return `Erased:\n${list}`;
  });
}
