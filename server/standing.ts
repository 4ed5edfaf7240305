import { isSamePrice } from '../contract/price';
import type { EventKind, Order, PaymentEvent } from './database/schema';
import { paymentsOf } from './payments';

/** How long an order's checkout is open. Adyen allows a session 24 hours at most. */
export const ORDER_LIFE_MS = 12 * 60 * 60 * 1000;

/** A bank transfer or voucher can be paid weeks after its checkout closed. */
export const LATE_PAYMENT_MS = 60 * 24 * 60 * 60 * 1000;

/** An order is a `duplicate` when its install had already paid for another. */
export type Standing =
  'open' | 'expired' | 'pending' | 'refused' | 'cancelled' | 'paid' | 'duplicate' | 'refunded';

export interface Sale {
  order: Order;
  events: PaymentEvent[];
  standing: Standing;
}

const FAILURES: EventKind[] = ['refused', 'cancelled', 'voided', 'not-captured'];

export function expiryOf(order: Order): Date {
  return new Date(Date.parse(order.createdAt) + ORDER_LIFE_MS);
}

/** An attempt to pay that has begun, and has no outcome yet. */
export function pendingAttempt(order: Order, events: PaymentEvent[]): PaymentEvent | undefined {
  const outcomes = events.filter(({ kind }) => kind === 'authorised' || FAILURES.includes(kind));
  return events.find(({ kind, paymentRef }) => {
    if (kind === 'completed') return !outcomes.some((outcome) => outcome.kind === 'authorised');
    if (kind !== 'pending') return false;
    // A report on the whole session names no attempt and may be stale, so any outcome may be its own.
    if (paymentRef === order.sessionId) return outcomes.length === 0;
    return !outcomes.some((outcome) => outcome.paymentRef === paymentRef);
  });
}

/**
 * Where an order stands. It follows from the set of events and not from the order in which they
 * arrived, so a webhook that is repeated, late or overtaken needs no handling of its own.
 */
export function standingOf(order: Order, events: PaymentEvent[], now: Date): Standing {
  const age = now.getTime() - Date.parse(order.createdAt);
  const payments = paymentsOf({ order, events }).filter((payment) => isSamePrice(payment, order));
  if (payments.some(({ unlocks }) => unlocks)) return 'paid';
  if (pendingAttempt(order, events) && age < LATE_PAYMENT_MS) return 'pending';
  if (payments.some(({ isDuplicate }) => !isDuplicate)) return 'refunded';
  if (payments.length > 0) return 'duplicate';

  const failures = events.filter(({ kind }) => FAILURES.includes(kind));
  if (failures.length === 0) return age < ORDER_LIFE_MS ? 'open' : 'expired';
  const latest = failures.filter((one) => failures.every((e) => e.occurredAt <= one.occurredAt));
  return latest.some(({ kind }) => kind === 'refused') ? 'refused' : 'cancelled';
}

/** Of one install's sales, the one that rules out another payment. */
export function paidOrPending(sales: Sale[]): Sale | undefined {
  return (
    sales.find(({ standing }) => standing === 'paid') ??
    sales.find(({ standing }) => standing === 'pending')
  );
}
