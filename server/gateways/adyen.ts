import { CheckoutAPI, Client, Config, EnvironmentEnum, Types } from '@adyen/api-library';
import { z } from 'zod/v3';
import { ITEM } from '../../contract/api';
import type { EventKind, Order, PaymentEvent } from '../database/schema';
import { explain } from '../errors';
import { expiryOf } from '../standing';
import { readNotification, type WebhookSettings } from './adyenWebhook';
import type { Gateway } from './gateway';

export interface AdyenSettings extends WebhookSettings {
  environment: 'test' | 'live';
  apiKey: string;
  liveUrlPrefix?: string;
  themeId?: string;
  countryCode?: string;
}

const TIMEOUT_MS = 10_000;

/** A notification with every optional field switched on is a few kilobytes. */
const WEBHOOK_BODY_LIMIT = 64 * 1024;

const returnQuery = z.object({ sessionResult: z.string().min(1) });

const KIND_OF_STATUS: Partial<Record<string, EventKind>> = {
  completed: 'completed',
  paymentPending: 'pending',
  refused: 'refused',
  canceled: 'cancelled',
  expired: 'cancelled',
};

function eventsOfResult(
  order: Order,
  sessionId: string,
  {
    status = Types.checkout.SessionResultResponse.StatusEnum.Active,
    payments = [],
  }: Types.checkout.SessionResultResponse,
): PaymentEvent[] {
  const event = (kind: EventKind, reference: string, paid?: Types.checkout.Amount | null) => ({
    paymentRef: reference,
    kind,
    reference,
    orderId: order.id,
    amount: paid?.value ?? null,
    currency: paid?.currency ?? null,
    occurredAt: new Date().toISOString(),
  });

  // An authorisation with no amount is left to the webhook, which would be dropped as its repeat.
  const authorised = payments.flatMap(({ resultCode, pspReference, amount }) =>
    resultCode === 'Authorised' && pspReference && amount
      ? [event('authorised', pspReference, amount)]
      : [],
  );
  if (status === 'completed' && authorised.length > 0) return authorised;
  const kind = KIND_OF_STATUS[status];
  const waiting = payments.findLast(({ resultCode }) => resultCode !== 'Authorised');
  const attempt = kind === 'pending' ? waiting?.pspReference : undefined;
  return kind ? [event(kind, attempt ?? sessionId)] : [];
}

/** Adyen Hosted Checkout. */
export function createAdyenGateway(
  settings: AdyenSettings,
  httpClient?: Client['httpClient'],
): Gateway {
  const config = new Config({
    apiKey: settings.apiKey,
    environment: settings.environment === 'live' ? EnvironmentEnum.LIVE : EnvironmentEnum.TEST,
    liveEndpointUrlPrefix: settings.liveUrlPrefix,
    connectionTimeoutMillis: TIMEOUT_MS,
  });
  const { PaymentsApi, ModificationsApi } = new CheckoutAPI(new Client(config, httpClient));
  const { merchantAccount } = settings;

  return {
    name: `adyen-${settings.environment}`,

    async openSession(order, returnUrl, buyerAddress) {
      const { id, url } = await PaymentsApi.sessions({
        mode: Types.checkout.CreateCheckoutSessionRequest.ModeEnum.Hosted,
        merchantAccount,
        themeId: settings.themeId,
        reference: order.id,
        amount: { value: order.amount, currency: order.currency },
        returnUrl,
        expiresAt: expiryOf(order),
        // Visa and JCB need the address for 3-D Secure, as the shop has no email to send.
        shopperIP: buyerAddress,
        channel: Types.checkout.CreateCheckoutSessionRequest.ChannelEnum.Web,
        // Invoice methods need these. The order stands for the shopper, who has no account.
        countryCode: settings.countryCode,
        shopperReference: order.id,
        lineItems: [
          {
            id: ITEM,
            description: 'Polyhedral Dice unlock',
            quantity: 1,
            amountIncludingTax: order.amount,
          },
        ],
        // The unlock is delivered at once, whatever capture delay the account has.
        captureDelayHours: 0,
        // A gift card can split the price over several payments, none of them the right amount.
        blockedPaymentMethods: ['giftcard'],
      });
      if (!url) throw new Error('Adyen made a session with no checkout page');
      return { id, url };
    },

    async verifyReturn(order, query) {
      const sessionResult = returnQuery.safeParse(query).data?.sessionResult;
      if (!sessionResult || !order.sessionId) return [];
      // The session is the order's own, never the query's, so another's result proves nothing.
      const result = await PaymentsApi.getResultOfPaymentSession(order.sessionId, sessionResult);
      return result.id === order.sessionId ? eventsOfResult(order, order.sessionId, result) : [];
    },

    async refund({ key, paymentRef, orderId, paid, amount, currency }) {
      const request = { merchantAccount, reference: orderId };
      const options = { idempotencyKey: key };
      // A reversal works whether or not the payment has been captured yet, but only on all of it.
      if (amount === paid) {
        await ModificationsApi.refundOrCancelPayment(paymentRef, request, options);
      } else {
        const part = { ...request, amount: { value: amount, currency } };
        await ModificationsApi.refundCapturedPayment(paymentRef, part, options);
      }
      return [];
    },

    addRoutes(app, { cashier }) {
      app.post('/webhook', {
        bodyLimit: WEBHOOK_BODY_LIMIT,
        // Every buyer's payment is reported from the same few addresses.
        config: { rateLimit: false },
        async handler(request, reply) {
          await cashier.record(readNotification(request.body, settings, request.log));
          return reply.code(202).send();
        },
        errorHandler(error, request, reply) {
          const { status, ...body } = explain(error, request);
          request.log.warn({ status, cause: body.message }, 'A webhook was refused');
          return reply.code(status).send(body);
        },
      });
    },
  };
}
