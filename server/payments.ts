import { isSamePrice, type Price } from '../contract/price';
import type { EventKind, Order, PaymentEvent } from './database/schema';

/** One authorisation for an order, and what has become of its money. */
export interface Payment extends Price {
  paymentRef: string;
  orderId: string;
  paidAt: string;
  /** How much of it is still the merchant's. */
  kept: number;
  /** It came while another payment of the same install stood. */
  isDuplicate: boolean;
  /** A part refund or a part chargeback leaves this true. */
  unlocks: boolean;
  failedRefunds: number;
}

type OfKind = (kind: EventKind) => PaymentEvent[];

function wasCollected(ofKind: OfKind): boolean {
  const captures = ofKind('captured');
  const isMadeGood = (failure: PaymentEvent) =>
    captures.some((capture) => capture.occurredAt >= failure.occurredAt);
  // Not every capture is reported, so only word of a failure counts against a payment.
  const neverCaptured = ofKind('not-captured').length > 0 && captures.length === 0;
  return !neverCaptured && ofKind('voided').every(isMadeGood);
}

function amountKept(paid: Price, ofKind: OfKind): number {
  if (!wasCollected(ofKind)) return 0;
  // A sum in another currency cannot be set against the payment, so it stands for all of it.
  const sumOf = ({ amount, currency }: PaymentEvent) =>
    amount !== null && currency === paid.currency ? amount : paid.amount;
  const total = (kind: EventKind) => ofKind(kind).reduce((sum, event) => sum + sumOf(event), 0);

  const refunded = total('refunded') - total('refund-undone');
  const chargedBack = total('charged-back') - total('chargeback-undone');
  const disputed = Math.max(chargedBack, total('dispute-lost')) - total('dispute-won');
  return Math.max(0, paid.amount - Math.max(0, refunded) - Math.max(0, disputed));
}

function paymentOf(order: Order, authorisation: PaymentEvent, events: PaymentEvent[]): Payment {
  const { paymentRef, amount, currency, occurredAt } = authorisation;
  // A dispute's later stages may name only the dispute, and not the payment.
  const references = events.filter((e) => e.paymentRef === paymentRef).map((e) => e.reference);
  const ofKind: OfKind = (kind) =>
    events.filter((e) => e.kind === kind && references.includes(e.reference));

  const paid = { amount: amount ?? 0, currency: currency ?? order.currency };
  const kept = amountKept(paid, ofKind);
  const isDuplicate = ofKind('duplicate').length > 0;
  return {
    paymentRef,
    orderId: order.id,
    paidAt: occurredAt,
    ...paid,
    kept,
    isDuplicate,
    unlocks: isSamePrice(paid, order) && kept > 0 && !isDuplicate,
    failedRefunds: ofKind('refund-refused').length + ofKind('refund-undone').length,
  };
}

export function paymentsOf({ order, events }: { order: Order; events: PaymentEvent[] }): Payment[] {
  return events
    .filter(({ kind, orderId }) => kind === 'authorised' && orderId === order.id)
    .map((authorisation) => paymentOf(order, authorisation, events));
}
