import type { FastifyInstance } from 'fastify';
import type { Cashier, Refunder } from '../cashier';
import type { Ledger } from '../database/ledger';
import type { Order, PaymentEvent } from '../database/schema';
import type { Shop } from '../shop';

export interface ShopParts {
  shop: Shop;
  cashier: Cashier;
  ledger: Ledger;
}

/** A payment provider with a hosted checkout page. */
export interface Gateway extends Refunder {
  /** Stored with each order. A provider's test and live services have different names. */
  readonly name: string;

  /** Gives the page on which the order is paid, which ends by going to `returnUrl`. */
  openSession(
    order: Order,
    returnUrl: string,
    buyerAddress: string,
  ): Promise<{ id: string; url: string }>;

  /** Asks the provider what happened, when the buyer comes back with this query. */
  verifyReturn(order: Order, query: unknown): Promise<PaymentEvent[]>;

  /** Adds the routes through which the provider reports, each of which calls `cashier.record`. */
  addRoutes(app: FastifyInstance, parts: ShopParts): void;
}
