import { CheckoutAPI, Client, Config, EnvironmentEnum, Types } from '@adyen/api-library';
import { z } from 'zod/v3';
import type { EventKind, Order, PaymentEvent } from '../database/schema';
import { expiryOf } from '../standing';
import { readNotification } from './adyenWebhook';
import type { Gateway } from './gateway';

export interface AdyenSettings {
  environment: 'test' | 'live';
  apiKey: string;
  merchantAccount: string;
  hmacKey: string;
  liveUrlPrefix?: string;
  themeId?: string;
}

const TIMEOUT_MS = 10_000;

/** A notification with every optional field switched on is a few kilobytes. */
const WEBHOOK_BODY_LIMIT = 64 * 1024;

const returnQuery = z.object({ sessionResult: z.string().min(1) });

const KIND_OF_STATUS: Partial<Record<string, EventKind>> = {
  // Completed with no authorised payment listed: the webhook will bring it.
  completed: 'pending',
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
  return kind ? [event(kind, sessionId)] : [];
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
  const api = new CheckoutAPI(new Client(config, httpClient)).PaymentsApi;

  return {
    name: `adyen-${settings.environment}`,

    async openSession(order, returnUrl) {
      const { id, url } = await api.sessions({
        mode: Types.checkout.CreateCheckoutSessionRequest.ModeEnum.Hosted,
        merchantAccount: settings.merchantAccount,
        themeId: settings.themeId,
        reference: order.id,
        amount: { value: order.amount, currency: order.currency },
        returnUrl,
        expiresAt: expiryOf(order),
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
      const result = await api.getResultOfPaymentSession(order.sessionId, sessionResult);
      return result.id === order.sessionId ? eventsOfResult(order, order.sessionId, result) : [];
    },

    addRoutes(app, shop) {
      app.post('/webhook', { bodyLimit: WEBHOOK_BODY_LIMIT }, async (request, reply) => {
        await shop.record(readNotification(request.body, settings));
        return reply.code(202).send();
      });
    },
  };
}
