import type { FastifyInstance, FastifyRequest } from 'fastify';
import { confirmRequest, orderRequest, restoreRequest, type OrderReply } from '../../contract/api';
import type { Shop } from '../shop';

/** How many times a minute a buyer at checkout asks whether the order is paid. */
const POLLS_A_MINUTE = 30;

interface Dependencies {
  shop: Shop;
  requestsPerMinute: number;
  checkoutUrl(request: FastifyRequest, orderId: string): string;
}

/** What the app calls. */
export function addApiRoutes(
  app: FastifyInstance,
  { shop, requestsPerMinute, checkoutUrl }: Dependencies,
): void {
  app.post('/order', async (request): Promise<OrderReply> => {
    const { installId, channel } = orderRequest.parse(request.body);
    const order = await shop.order(installId, channel);
    return { ...order, checkoutUrl: checkoutUrl(request, order.orderId) };
  });

  // Counted apart, so that as many buyers as may order from one address may also wait there.
  const rateLimit = { max: requestsPerMinute * POLLS_A_MINUTE };
  app.post('/confirm', { config: { rateLimit } }, async (request) => {
    const { installId, orderId } = confirmRequest.parse(request.body);
    return shop.confirm(installId, orderId);
  });

  app.post('/restore', async (request) => {
    const { installId, recoveryCode } = restoreRequest.parse(request.body);
    return recoveryCode ? shop.redeem(installId, recoveryCode) : shop.restore(installId);
  });
}
