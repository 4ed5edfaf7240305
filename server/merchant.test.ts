import { randomUUID } from 'node:crypto';
import { confirmReply, orderReply, restoreReply } from '../contract/api';
import { openDatabase } from './database/open';
import { sandboxGateway } from './gateways/sandbox';
import { newBuyer } from './testing/buyer';
import { describeEachDatabase } from './testing/databases';
import { startMerchant, withMerchant } from './testing/merchants';

jest.setTimeout(60_000);

const HOUR = 60 * 60 * 1000;

describeEachDatabase('the merchant', (database) => {
  let merchant, db, buyer;
  const stranger = () => newBuyer(merchant.origin);

  async function age({ orderId }, hours) {
    const createdAt = new Date(Date.now() - hours * HOUR).toISOString();
    await db.updateTable('orders').set({ createdAt }).where('id', '=', orderId).execute();
  }

  beforeAll(async () => {
    merchant = await startMerchant(database);
    db = await openDatabase(database);
  });
  afterAll(() => Promise.all([merchant.close(), db.destroy()]));
  beforeEach(() => {
    buyer = stranger();
  });

  describe('orders', () => {
    test('the server sets the price, whatever the request says', async () => {
      const order = await buyer.order({ item: 'unlock_all', amount: 1, currency: 'JPY' });
      expect(orderReply.parse(order)).toEqual({
        orderId: expect.any(String),
        amount: 499,
        currency: 'USD',
        checkoutUrl: `${merchant.origin}/checkout/${order.orderId}`,
      });
    });

    test('an order that nobody has paid unlocks nothing', async () => {
      const order = await buyer.order();
      await fetch(order.checkoutUrl);
      await fetch(`${order.checkoutUrl}/return?sessionResult=paid`);
      expect(await buyer.confirm(order)).toEqual({
        status: 200,
        resultCode: 'Pending',
        atCheckout: true,
        purchaseRef: null,
      });
      expect((await buyer.restore()).purchase).toBeNull();
    });

    test.each([
      ['pay', 'Authorised', 'Thank you'],
      ['decline', 'Refused', 'Payment was declined'],
      ['cancel', 'Cancelled', 'Payment cancelled'],
      ['pending', 'Pending', 'Payment processing'],
    ])('%s on the checkout page confirms as %s', async (outcome, resultCode, title) => {
      const order = await buyer.order();
      expect(await (await fetch(order.checkoutUrl)).text()).toContain('No money moves');
      expect(await buyer.choose(order, outcome)).toContain(`<h1>${title}</h1>`);
      const reply = confirmReply.parse(await buyer.confirm(order));
      expect(reply.resultCode).toBe(resultCode);
      expect(reply.atCheckout).toBeUndefined();
    });

    test('confirming again gives the same purchase and code', async () => {
      const order = await buyer.buy();
      const { purchaseRef, recoveryCode } = order;
      expect(await buyer.confirm(order)).toMatchObject({ purchaseRef, recoveryCode });
      expect(restoreReply.parse(await buyer.restore())).toEqual({
        purchase: { purchaseRef, recoveryCode },
        refunded: [],
      });
    });

    test('confirms that arrive together each get their own answer', async () => {
      const buyers = Array.from({ length: 20 }, stranger);
      const orders = await Promise.all(
        buyers.map((each, i) => (i % 2 ? each.buy() : { orderId: 'none' })),
      );
      const replies = await Promise.all(buyers.map((each, i) => each.confirm(orders[i])));
      const codesOf = (list) => list.map(({ recoveryCode }) => recoveryCode);
      expect(codesOf(replies)).toEqual(codesOf(orders));
      expect(new Set(codesOf(replies)).size).toBe(11);
    });

    test("another install's order looks like no order at all", async () => {
      const order = await buyer.buy();
      const other = stranger();
      const claim = await other.confirm(order);
      expect(claim).toMatchObject({ status: 404, error: 'unknown_order' });
      expect(claim).toEqual(await other.confirm({ orderId: randomUUID() }));
      expect((await other.restore()).purchase).toBeNull();
    });

    test('an install is given no second order while one is open, pending or paid', async () => {
      const order = await buyer.order();
      expect(await buyer.order()).toEqual(order);
      for (const outcome of ['pending', 'pay']) {
        await buyer.choose(order, outcome);
        expect(await buyer.order()).toEqual(order);
        expect(await (await fetch(order.checkoutUrl)).text()).not.toContain('<form');
      }
    });

    test.each(['decline', 'cancel'])('after %s the next order is a new one', async (outcome) => {
      const order = await buyer.order();
      await buyer.choose(order, outcome);
      expect((await buyer.order()).orderId).not.toBe(order.orderId);
    });

    test('going back to a declined page offers nothing once paid, and a stale form is refunded', async () => {
      const declined = await buyer.order();
      await buyer.choose(declined, 'decline');
      const { purchaseRef } = await buyer.buy();
      expect(await (await fetch(`${declined.checkoutUrl}/sandbox`)).text()).not.toContain('<form');
      expect(await buyer.choose(declined, 'pay')).toContain('You had already paid');
      const refunds = db.selectFrom('events').select('orderId').where('kind', '=', 'refunded');
      expect(await refunds.execute()).toContainEqual({ orderId: declined.orderId });
      expect((await buyer.restore()).purchase.purchaseRef).toBe(purchaseRef);
    });

    test('on one page, each outcome follows the last', async () => {
      const order = await buyer.order();
      const results = [];
      for (const outcome of ['decline', 'pending', 'cancel', 'pending', 'pay', 'refund']) {
        await buyer.choose(order, outcome);
        results.push((await buyer.confirm(order)).resultCode);
      }
      expect(results.join(' ')).toBe('Refused Pending Cancelled Pending Authorised Refunded');
    });

    test('a change of price leaves earlier orders at theirs', async () => {
      const order = await buyer.order();
      await withMerchant(database, { price: { amount: 700, currency: 'JPY' } }, async (dearer) => {
        const same = newBuyer(dearer.origin, buyer.installId);
        expect(await same.order()).toMatchObject({ amount: 700, currency: 'JPY' });
        await same.choose(order, 'pay');
        expect((await same.confirm(order)).resultCode).toBe('Authorised');
      });
    });

    test('a sandbox purchase does not count under another gateway', async () => {
      const order = await buyer.buy();
      const gateway = { ...sandboxGateway, name: 'adyen-live' };
      await withMerchant(database, { gateway }, async ({ origin }) => {
        const same = newBuyer(origin, buyer.installId);
        expect((await same.confirm(order)).error).toBe('unknown_order');
        expect((await same.restore()).purchase).toBeNull();
        expect((await newBuyer(origin).restore(order.recoveryCode)).error).toBe('unknown_code');
      });
    });

    test('a refund is reported, and the install can buy again', async () => {
      const first = await buyer.buy();
      await buyer.choose(first, 'refund');
      expect((await buyer.confirm(first)).resultCode).toBe('Refunded');
      expect(await buyer.restore()).toMatchObject({
        purchase: null,
        refunded: [first.purchaseRef],
      });

      const second = await buyer.buy();
      expect(second.purchaseRef).not.toBe(first.purchaseRef);
      expect((await buyer.restore()).purchase.purchaseRef).toBe(second.purchaseRef);
    });

    test('the last page sends a phone to the app, and a browser to its tab', async () => {
      const onPhone = await buyer.choose(await buyer.order({ channel: 'phone' }), 'pay');
      expect(onPhone).toContain('content="0; url=polyhedraldice://purchase"');
      expect(onPhone).toContain('href="polyhedraldice://purchase"');
      const inBrowser = await buyer.choose(await stranger().order({ channel: 'web' }), 'pay');
      expect(inBrowser).toContain('go back to the Polyhedral Dice tab');
      expect(inBrowser).not.toContain('polyhedraldice:');
    });
  });

  describe('expiry', () => {
    test('an order expires after 12 hours, but a payment that still comes counts', async () => {
      const order = await buyer.order();
      await age(order, 12.1);
      expect((await buyer.confirm(order)).resultCode).toBe('Cancelled');
      expect(await (await fetch(order.checkoutUrl)).text()).toContain('has expired');
      await buyer.choose(order, 'pay');
      expect((await buyer.confirm(order)).resultCode).toBe('Authorised');
    });

    test('an order near its end is not offered again', async () => {
      const order = await buyer.order();
      await age(order, 11);
      expect((await buyer.order()).orderId).not.toBe(order.orderId);
    });

    test.each([
      ['never opened', 11, 200],
      ['never opened', 13, 404],
      ['opened', 59 * 24, 200],
      ['opened', 61 * 24, 404],
      ['paid', 3650 * 24, 200],
    ])('an order %s and %i hours old answers %i after a sweep', async (state, hours, status) => {
      const order = await buyer.order();
      if (state !== 'never opened') await fetch(order.checkoutUrl);
      if (state === 'paid') await buyer.choose(order, 'pay');
      await age(order, hours);
      await withMerchant(database, {}, () => {});
      expect((await buyer.confirm(order)).status).toBe(status);
    });
  });

  test('no install ID or code reaches the database or the log', async () => {
    const { recoveryCode, orderId } = await buyer.buy();
    const other = stranger();
    await other.restore(recoveryCode);
    await other.restore(`${recoveryCode}!`);
    await fetch(`${merchant.origin}/nowhere?installId=${buyer.installId}`);

    const tables = ['orders', 'events', 'recoveries'];
    const rows = await Promise.all(tables.map((t) => db.selectFrom(t).selectAll().execute()));
    for (const kept of [JSON.stringify(rows), merchant.log.join('')]) {
      expect(kept).toContain(orderId);
      const secrets = [buyer.installId, other.installId, recoveryCode];
      for (const secret of [...secrets, recoveryCode.replaceAll('-', '')]) {
        expect(kept).not.toContain(secret);
      }
    }
  });

  test('the health check names the gateway', async () => {
    const health = await fetch(`${merchant.origin}/health`);
    expect(await health.json()).toEqual({ status: 'ok', gateway: 'sandbox' });
  });
});
