import { hmacValidator as HmacValidator, Types } from '@adyen/api-library';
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
  success: z.nativeEnum(Success),
});

const notification = z.object({
  notificationItems: z.array(z.object({ NotificationRequestItem: item })).min(1),
});

const KIND_ON_SUCCESS = new Map<Item['eventCode'], EventKind>([
  [Code.Authorisation, 'authorised'],
  [Code.Pending, 'pending'],
  [Code.OfferClosed, 'cancelled'],
  [Code.Refund, 'refunded'],
  [Code.CancelOrRefund, 'refunded'],
  [Code.RefundFailed, 'refund-undone'],
  [Code.RefundedReversed, 'refund-undone'],
  [Code.Chargeback, 'charged-back'],
  [Code.ChargebackReversed, 'chargeback-undone'],
  [Code.SecondChargeback, 'voided'],
  [Code.PrearbitrationLost, 'voided'],
  [Code.Cancellation, 'voided'],
  [Code.TechnicalCancel, 'voided'],
  [Code.CaptureFailed, 'voided'],
]);

function kindOf({ eventCode, success }: Item): EventKind | undefined {
  if (success === Success.True) return KIND_ON_SUCCESS.get(eventCode);
  return eventCode === Code.Authorisation ? 'refused' : undefined;
}

function eventsOf(item: Item): PaymentEvent[] {
  const kind = kindOf(item);
  if (!kind) return [];
  return [
    {
      paymentRef: item.originalReference || item.pspReference,
      kind,
      reference: item.pspReference,
      orderId: item.merchantReference,
      amount: item.eventCode === Code.CancelOrRefund ? null : (item.amount.value ?? null),
      currency: item.amount.currency ?? null,
      // Not signed, so it orders unpaid attempts and never decides whether an order is paid.
      occurredAt: new Date(item.eventDate).toISOString(),
    },
  ];
}

/** The events in a standard webhook. One bad signature refuses all of it. */
export function readNotification(
  body: unknown,
  { hmacKey, merchantAccount }: { hmacKey: string; merchantAccount: string },
): PaymentEvent[] {
  const items = notification.parse(body).notificationItems.map((n) => n.NotificationRequestItem);
  const validator = new HmacValidator();
  const isSigned = (signed: Item) =>
    signed.additionalData?.hmacSignature && validator.validateHMAC(signed, hmacKey);
  if (!items.every(isSigned)) throw new RefusedRequest('bad_signature');
  return items.filter((own) => own.merchantAccountCode === merchantAccount).flatMap(eventsOf);
}
