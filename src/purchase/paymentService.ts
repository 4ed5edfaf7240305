import type { ConfirmReply, OrderReply, Refusal, RestoreReply } from '../../contract/api';

/**
 * `not_found` is a 404 that gives no cause, as from a backend that has no such endpoint.
 * `unreachable` is all else that is not a proper reply: a timeout, a 5xx, a captive portal's page.
 */
export type Failure = Refusal | 'not_found' | 'unreachable';

export type Answer<Reply> = { reply: Reply; failure?: never } | { reply?: never; failure: Failure };

/** The app's whole view of paying, on behalf of this install. No method rejects. */
export interface PaymentService {
  /** False for an install that has never dealt with the merchant. It sends nothing. */
  mayKnowInstall(): Promise<boolean>;
  createOrder(): Promise<Answer<OrderReply>>;
  /** Safe to repeat: an order is paid at most once. */
  confirm(orderId: string): Promise<Answer<ConfirmReply>>;
  /** Looks up this install's purchase or, given a recovery code, adds this install to that purchase. */
  restore(recoveryCode?: string): Promise<Answer<RestoreReply>>;
}
