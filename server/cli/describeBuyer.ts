import { formatPrice } from '../../contract/price';
import type { Ledger } from '../database/ledger';
import type { PaymentEvent } from '../database/schema';
import { paymentsOf, type Payment } from '../payments';
import type { Sale } from '../standing';

function describePayment({ paymentRef, amount, currency, kept, isDuplicate }: Payment): string {
  const [paid, left] = [amount, kept].map((sum) => formatPrice({ amount: sum, currency }, 'en'));
  return `${paymentRef}: ${paid} paid, ${left} kept${isDuplicate ? ', a duplicate' : ''}`;
}

function describeEvent({ occurredAt, kind, paymentRef }: PaymentEvent): string {
  return `${occurredAt}  ${kind.padEnd(17)} ${paymentRef}`;
}

async function describeSale(ledger: Ledger, sale: Sale): Promise<string> {
  const { order, events, standing } = sale;
  const seats = await ledger.seats.ofOrder(order.id);
  const replaced = order.codeReplacedAt ? `, code replaced ${order.codeReplacedAt}` : '';
  return [
    `Order     ${order.id}`,
    `Standing  ${standing}`,
    `Placed    ${order.createdAt}, ${order.channel}, ${formatPrice(order, 'en')}`,
    `Restores  ${seats.length} by code${replaced}`,
    ...paymentsOf(sale).map((payment) => `Payment   ${describePayment(payment)}`),
    ...events.map((event) => `Event     ${describeEvent(event)}`).sort(),
  ].join('\n');
}

/** The order, and after it the others that the same install placed. */
export async function describeBuyer(ledger: Ledger, sale: Sale): Promise<string> {
  const placed = await ledger.salesPlacedBy(sale.order.installHash);
  const sales = [sale, ...placed.filter(({ order }) => order.id !== sale.order.id)];
  return (await Promise.all(sales.map((each) => describeSale(ledger, each)))).join('\n\n');
}
