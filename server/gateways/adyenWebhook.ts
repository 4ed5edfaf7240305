import { hmacValidator as HmacValidator, Types } from '@adyen/api-library';
import type { FastifyBaseLogger } from 'fastify';
import { z } from 'zod/v3';
import type { EventKind, PaymentEvent } from '../database/schema';
import { RefusedRequest } from '../errors';

type Item = Types.notification.NotificationRequestItem;
const { EventCodeEnum: Code, SuccessEnum: Success } = Types.notification.NotificationRequestItem;

const item = z.object({
  additionalData: z.object({ hmacSignature: z.string().optional() }).optional(),
  amount: z.object({ value: z.number().int(), currency: z.string() }),
  // Adyen adds codes without notice, and sends one again and again until it is accepted.
  eventCode: z.custom<Item['eventCode']>((code) => typeof code === 'string'),
  eventDate: z.string().datetime({ offset: true }),
  merchantAccountCode: z.string(),
  merchantReference: z.string().default(''),
  originalReference: z.string().optional(),
  pspReference: z.string(),
  reason: z.string().catch(''),
  success: z.nativeEnum(Success),
});

const notification = z.object({
  notificationItems: z.array(z.object({ NotificationRequestItem: item })).min(1),
});

// As text, because the library's list of codes lacks those of arbitration.
const KIND_ON_SUCCESS = new Map<string, EventKind>([
  ['AUTHORISATION', 'authorised'],
  ['PENDING', 'pending'],
  ['OFFER_CLOSED', 'cancelled'],
  ['CAPTURE', 'captured'],
  ['EXPIRE', 'not-captured'],
  ['CAPTURE_FAILED', 'voided'],
  ['CANCELLATION', 'voided'],
  ['TECHNICAL_CANCEL', 'voided'],
  ['REFUND', 'refunded'],
  ['CANCEL_OR_REFUND', 'refunded'],
  ['REFUND_FAILED', 'refund-undone'],
  ['REFUNDED_REVERSED', 'refund-undone'],
  ['CHARGEBACK', 'charged-back'],
  ['CHARGEBACK_REVERSED', 'chargeback-undone'],
  ['ISSUER_RESPONSE_TIMEFRAME_EXPIRED', 'chargeback-undone'],
  ['PREARBITRATION_ISSUER_WITHDRAWN', 'chargeback-undone'],
  ['SECOND_CHARGEBACK', 'dispute-lost'],
  ['PREARBITRATION_LOST', 'dispute-lost'],
  ['SCHEME_ARBITRATION_LOST', 'dispute-lost'],
  ['PREARBITRATION_WON', 'dispute-won'],
  ['SCHEME_ARBITRATION_WON', 'dispute-won'],
]);

const KIND_ON_FAILURE = new Map<string, EventKind>([
  ['AUTHORISATION', 'refused'],
  ['CAPTURE', 'not-captured'],
  ['REFUND', 'refund-refused'],
  ['CANCEL_OR_REFUND', 'refund-refused'],
]);

/** Adyen's own second try at a capture must not be dropped as a repeat of the first. */
function referenceOf({ eventCode, pspReference, reason }: Item): string {
  const isRetry = eventCode === Code.Capture && reason === 'Transaction Recaptured';
  return isRetry ? `${pspReference}-again` : pspReference;
}

function eventsOf(item: Item): PaymentEvent[] {
  const kind = (item.success === Success.True ? KIND_ON_SUCCESS : KIND_ON_FAILURE).get(
    item.eventCode,
  );
  if (!kind) return [];
  return [
    {
      paymentRef: item.originalReference || item.pspReference,
      kind,
      reference: referenceOf(item),
      orderId: item.merchantReference,
      amount: item.eventCode === Code.CancelOrRefund ? null : (item.amount.value ?? null),
      currency: item.amount.currency ?? null,
      // Not signed, so it only puts signed events in order.
      occurredAt: new Date(item.eventDate).toISOString(),
    },
  ];
}

export interface WebhookSettings {
  merchantAccount: string;
  hmacKey: string;
  /** Adyen goes on signing with a replaced key for some time. */
  previousHmacKey?: string;
}

/** The events in a standard webhook. One bad signature refuses all of it. */
export function readNotification(
  body: unknown,
  { merchantAccount, hmacKey, previousHmacKey }: WebhookSettings,
  log: FastifyBaseLogger,
): PaymentEvent[] {
  const items = notification.parse(body).notificationItems.map((n) => n.NotificationRequestItem);
  const validator = new HmacValidator();
  const isSigned = (signed: Item) =>
    signed.additionalData?.hmacSignature &&
    [hmacKey, previousHmacKey].some((key) => key && validator.validateHMAC(signed, key));
  if (!items.every(isSigned)) throw new RefusedRequest('bad_signature');

  // A company's webhook also reports on its other accounts, and those must be accepted too.
  return items.flatMap((signed) => {
    const { merchantAccountCode: account, eventCode, pspReference } = signed;
    if (account.toLowerCase() === merchantAccount.toLowerCase()) return eventsOf(signed);
    log.warn({ account, eventCode, pspReference }, 'A webhook for another account was ignored');
    return [];
  });
}
