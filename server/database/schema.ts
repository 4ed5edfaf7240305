import type { Kysely } from 'kysely';
import type { Channel } from '../../contract/api';
import type { Price } from '../../contract/price';

/** UTC in ISO 8601, which sorts as text in both databases. */
type Instant = string;

export interface Order extends Price {
  id: string;
  gateway: string;
  installHash: string;
  codeHash: string;
  channel: Channel;
  createdAt: Instant;
  /** The provider's session and its page, from when the buyer first opens checkout. */
  sessionId: string | null;
  sessionUrl: string | null;
}

export type EventKind =
  | 'authorised'
  | 'pending'
  | 'refused'
  | 'cancelled'
  | 'refunded'
  | 'refund-undone'
  | 'charged-back'
  | 'chargeback-undone'
  /** The money is gone for good: a cancelled or failed capture, or a dispute finally lost. */
  | 'voided';

/** Something that the provider has said. Events are added and never changed. */
export interface PaymentEvent {
  /** The provider's name for the payment that this is about. */
  paymentRef: string;
  kind: EventKind;
  /** The provider's name for this attempt, refund or dispute. */
  reference: string;
  /** As the provider quotes it. A refund may quote something else, or nothing. */
  orderId: string;
  /** Null stands for the whole payment. */
  amount: number | null;
  currency: string | null;
  occurredAt: Instant;
}

/** An install that a recovery code has unlocked. */
interface Recovery {
  orderId: string;
  seat: number;
  installHash: string;
}

export type Database = Kysely<{ orders: Order; events: PaymentEvent; recoveries: Recovery }>;
