import { randomBytes } from 'node:crypto';
import { PassThrough } from 'node:stream';
import { text } from 'node:stream/consumers';
import { createProgram } from '../cli/program';
import { createAdyenGateway } from '../gateways/adyen';
import { ADYEN, notification, signedItem, startAdyenStandIn } from './adyenStandIn';
import { newBuyer, postJson } from './buyer';
import { startMerchant } from './merchants';

export const HOUR = 60 * 60 * 1000;

export const newPspReference = () => `P${randomBytes(8).toString('hex').slice(1).toUpperCase()}`;

/** Fakes the date alone, for the rest of the test. It stands still unless `passTime` moves it. */
export function fakeDate(now = Date.now()) {
  const timers = ['Timeout', 'Interval', 'Immediate'].flatMap((t) => [`set${t}`, `clear${t}`]);
  const doNotFake = [...timers, 'nextTick', 'queueMicrotask', 'performance', 'hrtime'];
  jest.useFakeTimers({ now, doNotFake });
}

export const passTime = (ms) => fakeDate(Date.now() + ms);

afterEach(() => jest.useRealTimers());

/** What buyers, Adyen and the owner do to the merchant that `start` puts on the Adyen stand-in. */
export function adyenShop(database) {
  const shop = {
    database,

    async start(options) {
      shop.adyen ??= await startAdyenStandIn();
      shop.gateway = createAdyenGateway(ADYEN, shop.adyen.httpClient);
      shop.merchant = await startMerchant(database, { gateway: shop.gateway, ...options });
    },
    async restart(options) {
      await shop.merchant.close();
      await shop.start(options);
    },
    stop: () => Promise.all([shop.merchant?.close(), shop.adyen?.close()]),

    buyer: (installId) => newBuyer(shop.merchant.origin, installId),

    /** Follows no redirect, so it stays on this machine. */
    open: (url) => fetch(url, { redirect: 'manual' }),
    checkout: ({ orderId }) => shop.open(`${shop.merchant.origin}/checkout/${orderId}`),

    async report({ orderId }, eventCode, fields) {
      const item = signedItem({ eventCode, merchantReference: orderId, ...fields });
      const response = await postJson(`${shop.merchant.origin}/webhook`, notification(item));
      expect(response.status).toBe(202);
    },
    decline: (order) => shop.report(order, 'AUTHORISATION', { success: 'false' }),
    async pay(order, pspReference = newPspReference()) {
      await shop.report(order, 'AUTHORISATION', { pspReference });
      return pspReference;
    },

    /** A whole purchase. Gives the order, its payment and the merchant's confirmation together. */
    async buy(buyer = shop.buyer()) {
      const order = await buyer.order();
      const payment = await shop.pay(order);
      return { ...order, ...(await buyer.confirm(order)), payment, installId: buyer.installId };
    },

    /** Runs the command line, and gives what it printed. */
    async run(...args) {
      const out = new PassThrough();
      const printed = text(out);
      const program = createProgram(() => ({ database, gateway: shop.gateway }), out);
      await program.parseAsync(args, { from: 'user' }).finally(() => out.end());
      return printed;
    },
  };
  return shop;
}

/** A shop that runs for the whole of the suite that asks for it. */
export function runningShop(database) {
  const shop = adyenShop(database);
  beforeAll(() => shop.start());
  beforeEach(() => shop.adyen.reset());
  afterAll(() => shop.stop());
  return shop;
}
