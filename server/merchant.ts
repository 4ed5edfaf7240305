import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import Fastify, {
  LogController,
  type FastifyInstance,
  type FastifyRequest,
  type FastifyServerOptions,
} from 'fastify';
import type { Price } from '../contract/price';
import { Cashier } from './cashier';
import { repeatChore } from './chores';
import { Ledger } from './database/ledger';
import { engineAt, openDatabase } from './database/open';
import { replyWithError } from './errors';
import type { Gateway } from './gateways/gateway';
import { addApiRoutes } from './routes/api';
import { addCheckoutRoutes } from './routes/checkout';
import { Shop } from './shop';

export interface MerchantOptions {
  /** A `postgres://` URL or an SQLite file's path. */
  database: string;
  /** Whether to make the database if it is not there. */
  createDatabase?: boolean;
  gateway: Gateway;
  price: Price;
  /** Where buyers reach the merchant. Without it, each request's own origin. */
  publicUrl?: string;
  /** The proxies whose `X-Forwarded-For` is believed. */
  trustProxy?: string;
  requestsPerMinute: number;
  logger?: FastifyServerOptions['logger'];
}

/** The app's largest request is under 400 bytes. */
const BODY_LIMIT = 2048;
const REQUEST_TIMEOUT_MS = 15_000;
const HEALTH_CHECKS_A_MINUTE = 600;
const REFUND_INTERVAL_MS = 60_000;
const SWEEP_INTERVAL_MS = 24 * 60 * 60 * 1000;

/** The merchant, not yet listening. Closing it closes its database. */
export async function createMerchant(options: MerchantOptions): Promise<FastifyInstance> {
  const { database, gateway, publicUrl, requestsPerMinute } = options;
  const db = await openDatabase(database, { create: options.createDatabase });
  const app = Fastify({
    logger: options.logger,
    // A careless client could put a credential in a URL, so requests are not logged.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: options.trustProxy,
    bodyLimit: BODY_LIMIT,
    requestTimeout: REQUEST_TIMEOUT_MS,
  });
  const ledger = new Ledger(db, gateway.name);
  const shop = new Shop(ledger, options.price);
  const cashier = new Cashier(ledger, gateway, app.log);
  const checkoutUrl = (request: FastifyRequest, orderId: string) =>
    `${publicUrl ?? `${request.protocol}://${request.host}`}/checkout/${orderId}`;

  // In a scope of their own, so that files served beside them are neither limited nor shared.
  await app.register(async (routes) => {
    routes.setErrorHandler(replyWithError);
    // No cookie is used, so a page on any origin can act only with an install ID that it holds.
    await routes.register(cors, { origin: '*', methods: ['POST'], maxAge: 7200 });
    await routes.register(rateLimit, { max: requestsPerMinute, timeWindow: 60_000 });

    const config = { rateLimit: { max: HEALTH_CHECKS_A_MINUTE } };
    routes.get('/health', { config }, async () => {
      engineAt(database).checkRoom?.();
      await shop.tryWriting();
      return { status: 'ok', gateway: gateway.name };
    });
    addApiRoutes(routes, { shop, requestsPerMinute, checkoutUrl });
    addCheckoutRoutes(routes, { shop, cashier, ledger, gateway, checkoutUrl });
    gateway.addRoutes(routes, { shop, cashier, ledger });
  });

  app.addHook('onClose', () => db.destroy());
  await repeatChore(app, 'delete unpaid orders', SWEEP_INTERVAL_MS, () => shop.forgetUnpaid());
  // Not awaited, so that a slow provider does not hold up the start.
  void repeatChore(app, 'send refunds', REFUND_INTERVAL_MS, () => cashier.sendRefunds());
  return app;
}
