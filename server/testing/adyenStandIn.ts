import { createHmac, randomUUID } from 'node:crypto';
import { Agent } from 'node:https';
import { connect } from 'node:net';
import { HttpURLConnectionClient } from '@adyen/api-library';
import Fastify from 'fastify';

export const ADYEN = {
  environment: 'test',
  apiKey: 'stand-in-api-key',
  merchantAccount: 'DiceECOM',
  hmacKey: '0123456789ABCDEF'.repeat(4),
};

/** A standard webhook's item, signed by Adyen's published recipe and not by its library. */
export function signedItem(fields, hmacKey = ADYEN.hmacKey) {
  const item = {
    amount: { value: 499, currency: 'USD' },
    eventDate: new Date().toISOString(),
    merchantAccountCode: ADYEN.merchantAccount,
    pspReference: randomUUID(),
    success: 'true',
    ...fields,
  };
  const signed = [
    item.pspReference,
    item.originalReference ?? '',
    item.merchantAccountCode,
    item.merchantReference ?? '',
    item.amount.value,
    item.amount.currency,
    item.eventCode,
    item.success,
  ].join(':');
  const key = Buffer.from(hmacKey, 'hex');
  const hmacSignature = createHmac('sha256', key).update(signed).digest('base64');
  return { ...item, additionalData: { hmacSignature } };
}

export function notification(...items) {
  return {
    live: 'false',
    notificationItems: items.map((item) => ({ NotificationRequestItem: item })),
  };
}

/**
 * The Checkout API calls that the merchant makes, on loopback. `httpClient` is the library's
 * own, with each socket led here whatever host it asks for, so no test can reach Adyen.
 */
export async function startAdyenStandIn() {
  const app = Fastify();
  const sessions = [];
  const results = new Map();
  const standIn = {
    sessions,
    close: () => app.close(),
    reset() {
      sessions.length = 0;
      Object.assign(standIn, { down: false, losesReplies: false, refunds: [], refundRequests: 0 });
    },
  };
  standIn.reset();

  const refuse = (reply, status, message) =>
    reply.code(status).send({ status, errorCode: '000', message, errorType: 'validation' });

  app.addHook('onRequest', async (request, reply) => {
    if (standIn.down) return refuse(reply, 500, 'Internal error');
    if (request.headers['x-api-key'] !== ADYEN.apiKey) return refuse(reply, 401, 'Unauthorized');
  });

  for (const base of ['/v72', '/checkout/v72']) {
    app.post(`${base}/sessions`, async ({ body, host, url }, reply) => {
      const missing = ['amount', 'merchantAccount', 'reference', 'returnUrl'].find((f) => !body[f]);
      if (missing) return refuse(reply, 422, `Required field '${missing}' is not provided.`);
      const id = `CS-${randomUUID()}`;
      sessions.push({ id, body, endpoint: host + url });
      const page = body.mode === 'hosted' ? `https://checkout.invalid/${id}` : undefined;
      return reply.code(201).send({ ...body, id, url: page });
    });

    app.get(`${base}/sessions/:id`, async ({ params, query }, reply) => {
      const result = results.get(query.sessionResult);
      return result?.id === params.id ? result : refuse(reply, 422, 'Invalid session result');
    });

    app.post(`${base}/payments/:payment/:kind(reversals|refunds)`, async (request, reply) => {
      const { body, params, headers } = request;
      const key = headers['idempotency-key'] ?? randomUUID();
      const isComplete = body.merchantAccount && (params.kind === 'reversals' || body.amount);
      if (!isComplete || key.length > 64) return refuse(reply, 422, 'Invalid request');
      standIn.refundRequests++;
      if (!standIn.refunds.some((refund) => refund.key === key)) {
        standIn.refunds.push({ key, body, ...params });
      }
      if (standIn.losesReplies) return refuse(reply, 504, 'Gateway timeout');
      const references = { paymentPspReference: params.payment, pspReference: key };
      return reply.code(201).send({ ...body, ...references, status: 'received' });
    });
  }

  /** Ends an order's checkout. Gives the address to which Adyen would send the buyer. */
  standIn.finish = (orderId, status, payments) => {
    const { id, body } = sessions.find((session) => session.body.reference === orderId);
    const sessionResult = `Ab02b4c0!${randomUUID()}+/=`;
    results.set(sessionResult, { id, status, reference: orderId, payments });
    return `${body.returnUrl}?${new URLSearchParams({ sessionId: id, sessionResult })}`;
  };

  await app.listen({ host: '127.0.0.1', port: 0 });
  const agent = new Agent();
  agent.createConnection = () => connect(app.server.address().port, '127.0.0.1');
  standIn.httpClient = Object.assign(new HttpURLConnectionClient(), { agent });
  return standIn;
}
