import type { Ledger } from './database/ledger';
import type { EventKind, PaymentEvent, Refund } from './database/schema';
import { paymentsOf, type Payment } from './payments';

/** One lock for every payment, because an event does not always say whose it is. */
export const PAYMENTS_LOCK = 'payments';

export interface Refunder {
  /** Safe to repeat. Gives the outcome if that is known at once, and no events if it comes later. */
  refund(refund: Refund): Promise<PaymentEvent[]>;
}

type Log = Record<
  'info' | 'warn' | 'error',
  (facts: Record<string, unknown>, message: string) => void
>;

/** One of the merchant's own decisions, which are kept among the provider's events. */
function decision(payment: Payment, kind: EventKind, reference: string): PaymentEvent {
  const { paymentRef, orderId, kept: amount, currency } = payment;
  const occurredAt = new Date().toISOString();
  return { paymentRef, kind, reference, orderId, amount, currency, occurredAt };
}

/** The key changes only when a refund has failed, so asking twice refunds once. */
async function queueRefund(ledger: Ledger, payment: Payment): Promise<boolean> {
  const { paymentRef, orderId, amount: paid, kept: amount, currency } = payment;
  const key = `refund-${paymentRef}-${payment.failedRefunds + 1}`;
  const isNew = await ledger.addEvent(decision(payment, 'refund-asked', key));
  if (isNew) await ledger.refundQueue.add({ key, paymentRef, orderId, paid, amount, currency });
  return isNew;
}

/**
 * Adds an event. If that gives an install a second payment, the one that already stood keeps the
 * unlock, and the second is returned. It may be new, or one whose refund or chargeback was undone.
 */
async function enter(ledger: Ledger, event: PaymentEvent): Promise<Payment | undefined> {
  const sale =
    (await ledger.saleByPayment(event.paymentRef)) ?? (await ledger.saleById(event.orderId));
  const unlocking = async () =>
    (sale ? await ledger.salesPlacedBy(sale.order.installHash) : [])
      .flatMap(paymentsOf)
      .filter(({ unlocks }) => unlocks);

  const before = (await unlocking()).map(({ paymentRef }) => paymentRef);
  if (!(await ledger.addEvent(event)) || before.length === 0) return undefined;
  const second = (await unlocking()).find(({ paymentRef }) => !before.includes(paymentRef));
  if (second) {
    await ledger.addEvent(decision(second, 'duplicate', second.paymentRef));
    await queueRefund(ledger, second);
  }
  return second;
}

/** Records the money that comes in, and sends back what must not be kept. */
export class Cashier {
  constructor(
    private readonly ledger: Ledger,
    private readonly provider: Refunder,
    private readonly log: Log,
  ) {}

  /** Resolves once the events are on disk. The caller has checked that the provider said them. */
  async record(events: PaymentEvent[]): Promise<void> {
    for (const event of events) {
      const payment = await this.ledger.exclusively(PAYMENTS_LOCK, (ledger) =>
        enter(ledger, event),
      );
      await this.report(event);
      if (payment) this.log.warn({ payment }, 'An install paid twice, so this is being refunded');
      await this.sendRefunds(
        ({ paymentRef, orderId }) => paymentRef === event.paymentRef || orderId === event.orderId,
      );
    }
  }

  /** Refunds what is left of a payment. False if that is under way already. */
  async refund(payment: Payment): Promise<boolean> {
    const isNew = await this.ledger.exclusively(PAYMENTS_LOCK, (ledger) =>
      queueRefund(ledger, payment),
    );
    await this.sendRefunds(({ paymentRef }) => paymentRef === payment.paymentRef);
    return isNew;
  }

  /** Sends the queued refunds. One that the provider does not take stays for the next call. */
  async sendRefunds(isChosen: (refund: Refund) => boolean = () => true): Promise<void> {
    const queue = this.ledger.refundQueue;
    for (const refund of (await queue.all()).filter(isChosen)) {
      if (!(await queue.claim(refund.key))) continue;
      try {
        for (const event of await this.provider.refund(refund)) await this.ledger.addEvent(event);
        await queue.remove(refund.key);
        this.log.info({ refund }, 'Refund sent');
      } catch (error) {
        this.log.error({ refund, cause: String(error) }, 'A refund could not be sent yet');
        await queue.release(refund.key);
      }
    }
  }

  private async report(event: PaymentEvent): Promise<void> {
    this.log.info({ event }, 'Payment event');
    if (event.kind === 'refund-refused' || event.kind === 'refund-undone') {
      this.log.warn({ event }, 'A refund failed');
    }
    if (event.kind !== 'authorised') return;
    const order = (await this.ledger.saleById(event.orderId))?.order;
    if (order?.amount !== event.amount || order.currency !== event.currency) {
      this.log.warn({ event }, 'A payment matches no order at its price and unlocks nothing');
    }
  }
}
