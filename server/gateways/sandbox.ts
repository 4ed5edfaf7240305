import formBody from '@fastify/formbody';
import { z } from 'zod/v3';
import type { EventKind, PaymentEvent } from '../database/schema';
import { sendPage } from '../pages/page';
import { sandboxPage } from '../pages/sandboxPage';
import { statusPage, unknownOrderPage } from '../pages/statusPage';
import { asPage, orderParams } from '../routes/checkout';
import { pendingAttempt, type Sale } from '../standing';
import type { Gateway } from './gateway';

const choice = z.object({ outcome: z.enum(['pay', 'decline', 'cancel', 'pending', 'refund']) });
export type SandboxOutcome = z.infer<typeof choice>['outcome'];

const KIND_OF: Record<SandboxOutcome, EventKind> = {
  pay: 'authorised',
  decline: 'refused',
  cancel: 'cancelled',
  pending: 'pending',
  refund: 'refunded',
};

function eventFor({ order, events }: Sale, outcome: SandboxOutcome): PaymentEvent {
  const { id, amount, currency } = order;
  // An order has one payment, however often its form is sent.
  const earlier = events.find(({ kind }) => kind === 'authorised') ?? pendingAttempt(order, events);
  const paymentRef = earlier?.paymentRef ?? `sandbox-${id}-${events.length + 1}`;
  return {
    paymentRef,
    kind: KIND_OF[outcome],
    reference: paymentRef,
    orderId: id,
    amount,
    currency,
    occurredAt: new Date().toISOString(),
  };
}

/** Takes no money: whoever opens its checkout page chooses the outcome. */
export const sandboxGateway: Gateway = {
  name: 'sandbox',

  openSession: async ({ id }) => ({ id, url: `/checkout/${id}/sandbox` }),

  verifyReturn: async () => [],

  async refund({ key, paymentRef, orderId, amount, currency }) {
    const occurredAt = new Date().toISOString();
    return [
      { paymentRef, kind: 'refunded', reference: key, orderId, amount, currency, occurredAt },
    ];
  },

  addRoutes(app, { shop, cashier, ledger }) {
    app.register(async (forms) => {
      await forms.register(formBody);

      forms.get('/checkout/:orderId/sandbox', asPage, async (request, reply) => {
        const sale = await ledger.saleById(orderParams.parse(request.params).orderId);
        if (!sale) return sendPage(reply, unknownOrderPage);
        const shown = await shop.overriding(sale);
        const isOwn = shown.order.id === sale.order.id;
        return sendPage(reply, isOwn ? sandboxPage(shown) : statusPage(shown));
      });

      forms.post('/checkout/:orderId/sandbox', async (request, reply) => {
        const { outcome } = choice.parse(request.body);
        const sale = await ledger.saleById(orderParams.parse(request.params).orderId);
        if (!sale) return sendPage(reply, unknownOrderPage);
        await cashier.record([eventFor(sale, outcome)]);
        return reply.redirect('return', 303);
      });
    });
  },
};
