import { randomUUID } from 'node:crypto';
import formBody from '@fastify/formbody';
import { z } from 'zod/v3';
import type { EventKind, Order, PaymentEvent } from '../database/schema';
import { sendPage } from '../pages/page';
import { sandboxPage } from '../pages/sandboxPage';
import { unknownOrderPage } from '../pages/statusPage';
import { orderParams } from '../routes/checkout';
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

function eventFor({ id, amount, currency }: Order, outcome: SandboxOutcome): PaymentEvent {
  const paymentRef = `sandbox-${id}`;
  return {
    paymentRef,
    kind: KIND_OF[outcome],
    // An order has one payment, however often its form is sent.
    reference: outcome === 'pay' ? paymentRef : randomUUID(),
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

  addRoutes(app, shop) {
    app.register(async (forms) => {
      await forms.register(formBody);

      forms.get('/checkout/:orderId/sandbox', async (request, reply) => {
        const sale = await shop.find(orderParams.parse(request.params).orderId);
        return sendPage(reply, sale ? sandboxPage(sale) : unknownOrderPage);
      });

      forms.post('/checkout/:orderId/sandbox', async (request, reply) => {
        const { outcome } = choice.parse(request.body);
        const sale = await shop.find(orderParams.parse(request.params).orderId);
        if (!sale) return sendPage(reply, unknownOrderPage);
        await shop.record([eventFor(sale.order, outcome)]);
        return reply.redirect('return', 303);
      });
    });
  },
};
