import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod/v3';
import { referenceSchema } from '../../contract/api';
import type { Ledger } from '../database/ledger';
import type { Gateway } from '../gateways/gateway';
import { sendPage } from '../pages/page';
import { providerDownPage, statusPage, unknownOrderPage } from '../pages/statusPage';
import type { Shop } from '../shop';

export const orderParams = z.object({ orderId: referenceSchema });

interface Dependencies {
  shop: Shop;
  ledger: Ledger;
  gateway: Gateway;
  checkoutUrl(request: FastifyRequest, orderId: string): string;
}

function logProviderFailure(request: FastifyRequest, error: unknown): undefined {
  request.log.error({ cause: String(error) }, 'The payment provider failed');
}

/** The pages that the buyer's browser passes on its way to the provider and back. */
export function addCheckoutRoutes(
  app: FastifyInstance,
  { shop, ledger, gateway, checkoutUrl }: Dependencies,
): void {
  // The session is made here and not with the order, so looking at the price costs no call to
  // the provider, and an order that is paid or under way is never offered for payment again.
  app.get('/checkout/:orderId', async (request, reply) => {
    const sale = await shop.find(orderParams.parse(request.params).orderId);
    if (!sale) return sendPage(reply, unknownOrderPage);
    if (sale.standing !== 'open') return sendPage(reply, statusPage(sale));

    const { order } = sale;
    if (order.sessionUrl) return reply.redirect(order.sessionUrl, 303);
    const session = await gateway
      .openSession(order, `${checkoutUrl(request, order.id)}/return`)
      .catch((error) => logProviderFailure(request, error));
    if (!session) return sendPage(reply, providerDownPage);
    const url = await ledger.keepSession(order.id, session);
    return url ? reply.redirect(url, 303) : sendPage(reply, unknownOrderPage);
  });

  app.get('/checkout/:orderId/return', async (request, reply) => {
    const order = await ledger.orderById(orderParams.parse(request.params).orderId);
    if (!order) return sendPage(reply, unknownOrderPage);
    // The webhook will report the same outcome. Asking now only spares the buyer the wait.
    const events = await gateway
      .verifyReturn(order, request.query)
      .catch((error) => logProviderFailure(request, error));
    await shop.record(events ?? []);
    const { standing } = await shop.saleOf(order);
    // If the provider did not answer, the refusal on record may be from an earlier attempt.
    const unsure = !events && standing === 'refused';
    return sendPage(reply, statusPage({ order, standing: unsure ? 'open' : standing }));
  });
}
