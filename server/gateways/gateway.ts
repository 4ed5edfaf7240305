import type { FastifyInstance } from 'fastify';
import type { Order, PaymentEvent } from '../database/schema';
import type { Shop } from '../shop';

/** A payment provider with a hosted checkout page. */
export interface Gateway {
  /** Stored with each order. A provider's test and live services have different names. */
  readonly name: string;

  /** Gives the page on which the order is paid, which ends by going to `returnUrl`. */
  openSession(order: Order, returnUrl: string): Promise<{ id: string; url: string }>;

  /** Asks the provider what happened, when the buyer comes back with this query. */
  verifyReturn(order: Order, query: unknown): Promise<PaymentEvent[]>;

  /** Adds the routes through which the provider reports, each of which calls `shop.record`. */
  addRoutes(app: FastifyInstance, shop: Shop): void;
}
