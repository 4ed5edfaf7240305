import type { EventKind, Order, PaymentEvent } from './database/schema';

/** How long an order can be paid for. Adyen allows a session 24 hours at most. */
export const ORDER_LIFE_MS = 12 * 60 * 60 * 1000;

export type Standing =
  'open' | 'expired' | 'pending' | 'refused' | 'cancelled' | 'paid' | 'refunded';

export function expiryOf(order: Order): Date {
  return new Date(Date.parse(order.createdAt) + ORDER_LIFE_MS);
}

export function paysFor(order: Order, event: PaymentEvent): boolean {
  return (
    event.kind === 'authorised' &&
    event.orderId === order.id &&
    event.amount === order.amount &&
    event.currency === order.currency
  );
}

/** Whether any of a payment's money is still the merchant's. A part refund keeps the unlock. */
function isKept(order: Order, { paymentRef }: PaymentEvent, events: PaymentEvent[]): boolean {
  // A dispute's later stages may name only the dispute, and not the payment.
  const references = events.filter((e) => e.paymentRef === paymentRef).map((e) => e.reference);
  const ofKind = (kind: EventKind) =>
    events.filter((e) => e.kind === kind && references.includes(e.reference));
  const total = (kind: EventKind) =>
    ofKind(kind).reduce((sum, { amount }) => sum + (amount ?? order.amount), 0);

  return (
    ofKind('voided').length === 0 &&
    ofKind('charged-back').length <= ofKind('chargeback-undone').length &&
    total('refunded') - total('refund-undone') < order.amount
  );
}

/**
 * Where an order stands. It follows from the set of events and not from the order in which they
 * arrived, so a webhook that is repeated, late or overtaken needs no handling of its own.
 */
export function standingOf(order: Order, events: PaymentEvent[], now: Date): Standing {
  const payments = events.filter((event) => paysFor(order, event));
  if (payments.length > 0) {
    return payments.some((payment) => isKept(order, payment, events)) ? 'paid' : 'refunded';
  }

  // The latest attempt counts. Of two at the same instant, a finished one wins over a pending one.
  let standing: Standing = now < expiryOf(order) ? 'open' : 'expired';
  let latest = '';
  for (const kind of ['pending', 'cancelled', 'refused'] as const) {
    for (const event of events) {
      if (event.kind !== kind || event.occurredAt < latest) continue;
      standing = kind;
      latest = event.occurredAt;
    }
  }
  return standing;
}
