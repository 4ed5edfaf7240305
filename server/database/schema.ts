import type { Kysely } from 'kysely';
import type { Channel } from '../../contract/api';
import type { Price } from '../../contract/price';

/** UTC in ISO 8601, which sorts as text in both databases. */
type Instant = string;

export interface NewOrder extends Price {
  id: string;
  installHash: string;
  codeHash: string;
  channel: Channel;
  createdAt: Instant;
}

export interface Order extends NewOrder {
  gateway: string;
  /** The provider's session and its page, from when the buyer first opens checkout. */
  sessionId: string | null;
  sessionUrl: string | null;
  codeReplacedAt: Instant | null;
}

export type EventKind =
  | 'pending'
  /** Checkout ended in a payment that the provider has yet to name. */
  | 'completed'
  | 'authorised'
  | 'refused'
  | 'cancelled'
  | 'captured'
  /** A capture was turned down or its time ran out, which matters only if none succeeded. */
  | 'not-captured'
  /** Cancelled, or its capture failed. Only a later capture undoes this. */
  | 'voided'
  | 'refunded'
  | 'refund-refused'
  | 'refund-undone'
  | 'charged-back'
  | 'chargeback-undone'
  /** The later rounds of a dispute, which overrule the first. */
  | 'dispute-lost'
  | 'dispute-won'
  /** The merchant's own decisions. */
  | 'duplicate'
  | 'refund-asked';

/** Something that happened to a payment. Events are added and never changed. */
export interface PaymentEvent {
  /** The provider's name for the payment that this is about. */
  paymentRef: string;
  kind: EventKind;
  /** The name of this attempt, refund or dispute. */
  reference: string;
  /** As the provider quotes it. A refund may quote something else, or nothing. */
  orderId: string;
  /** Null stands for the whole payment. */
  amount: number | null;
  currency: string | null;
  occurredAt: Instant;
}

/** An install that a recovery code has unlocked. */
export interface Seat {
  orderId: string;
  /** Counts up from 1 in each order. */
  seat: number;
  installHash: string;
  /** Null when it does not count towards the code's rate. */
  takenAt: Instant | null;
  sealedCode: string | null;
}

export interface Refund extends Price {
  /** The provider acts once on any number of requests with the same key. */
  key: string;
  paymentRef: string;
  orderId: string;
  /** The payment's whole amount. */
  paid: number;
}

export type Database = Kysely<{
  orders: Order;
  events: PaymentEvent;
  recoveries: Seat;
  refundQueue: Refund & { claimedUntil: Instant };
  locks: { name: string };
}>;
