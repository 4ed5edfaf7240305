import type { FastifyInstance, FastifyRequest, RouteShorthandOptions } from 'fastify';
import { z } from 'zod/v3';
import { referenceSchema } from '../../contract/api';
import { explain } from '../errors';
import type { Gateway, ShopParts } from '../gateways/gateway';
import { sendPage } from '../pages/page';
import { errorPage, providerDownPage, statusPage, unknownOrderPage } from '../pages/statusPage';

export const orderParams = z.object({ orderId: referenceSchema });

/** For a route that a person's browser opens, where an error must be a page too. */
export const asPage: RouteShorthandOptions = {
  errorHandler: (error, request, reply) =>
    sendPage(reply, errorPage(explain(error, request).status)),
};

interface Dependencies extends ShopParts {
  gateway: Gateway;
  checkoutUrl(request: FastifyRequest, orderId: string): string;
}

function logProviderFailure(request: FastifyRequest, error: unknown): undefined {
  request.log.error({ cause: String(error) }, 'The payment provider failed');
}

/** The pages that the buyer's browser passes on its way to the provider and back. */
export function addCheckoutRoutes(
  app: FastifyInstance,
  { shop, cashier, ledger, gateway, checkoutUrl }: Dependencies,
): void {
  // The session is made here and not with the order, so looking at the price costs no call to
  // the provider, and an install that has paid or is paying is never offered payment again.
  app.get('/checkout/:orderId', asPage, async (request, reply) => {
    const sale = await ledger.saleById(orderParams.parse(request.params).orderId);
    if (!sale) return sendPage(reply, unknownOrderPage);
    const shown = await shop.overriding(sale);
    if (shown.standing !== 'open') return sendPage(reply, statusPage(shown));

    const { order } = sale;
    if (order.sessionUrl) return reply.redirect(order.sessionUrl, 303);
    const session = await gateway
      .openSession(order, `${checkoutUrl(request, order.id)}/return`, request.ip)
      .catch((error) => logProviderFailure(request, error));
    if (!session) return sendPage(reply, providerDownPage);
    const url = await ledger.keepSession(order.id, session);
    return url ? reply.redirect(url, 303) : sendPage(reply, unknownOrderPage);
  });

  app.get('/checkout/:orderId/return', asPage, async (request, reply) => {
    const order = (await ledger.saleById(orderParams.parse(request.params).orderId))?.order;
    if (!order) return sendPage(reply, unknownOrderPage);
    // The webhook will report the same outcome. Asking now only spares the buyer the wait.
    const events = await gateway
      .verifyReturn(order, request.query)
      .catch((error) => logProviderFailure(request, error));
    await cashier.record(events ?? []);
    const standing = (await ledger.saleById(order.id))?.standing ?? 'expired';
    // If the provider did not answer, the refusal on record may be from an earlier attempt.
    const unsure = !events && standing === 'refused';
    return sendPage(reply, statusPage({ order, standing: unsure ? 'open' : standing }));
  });
}
