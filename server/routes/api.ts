import type { FastifyInstance, FastifyRequest } from 'fastify';
import { confirmRequest, orderRequest, restoreRequest, type OrderReply } from '../../contract/api';
import type { Shop } from '../shop';

/** What the app calls. */
export function addApiRoutes(
  app: FastifyInstance,
  shop: Shop,
  checkoutUrl: (request: FastifyRequest, orderId: string) => string,
): void {
  app.post('/order', async (request): Promise<OrderReply> => {
    const { installId, channel } = orderRequest.parse(request.body);
    const order = await shop.order(installId, channel);
    return { ...order, checkoutUrl: checkoutUrl(request, order.orderId) };
  });

  app.post('/confirm', async (request) => {
    const { installId, orderId } = confirmRequest.parse(request.body);
    return shop.confirm(installId, orderId);
  });

  app.post('/restore', async (request) => {
    const { installId, recoveryCode } = restoreRequest.parse(request.body);
    return recoveryCode ? shop.redeem(installId, recoveryCode) : shop.restore(installId);
  });
}
