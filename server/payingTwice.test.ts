import { HOUR, passTime, runningShop } from './testing/adyenShop';
import { newBuyer } from './testing/buyer';
import { describeEachDatabase } from './testing/databases';
import { withMerchant } from './testing/merchants';

jest.setTimeout(60_000);

describeEachDatabase('paying twice', (database) => {
  const shop = runningShop(database);
  const refunded = () => shop.adyen.refunds.map(({ payment }) => payment);
  let buyer, first;

  beforeEach(async () => {
    buyer = shop.buyer();
    first = await buyer.order();
    await shop.checkout(first);
  });

  async function declineAndOrderAgain() {
    await shop.decline(first);
    const second = await buyer.order();
    expect((await shop.checkout(second)).status).toBe(303);
    return second;
  }

  test.each(['older', 'newer'])(
    'of two checkouts, the %s is paid first and stands',
    async (age) => {
      const orders = [first, await declineAndOrderAgain()];
      const [kept, extra] = age === 'older' ? orders : orders.toReversed();
      await shop.pay(kept);
      const purchase = await buyer.restore();
      expect(purchase.purchase.purchaseRef).toBe(kept.orderId);

      const payment = await shop.pay(extra);
      await Promise.all([1, 2, 3].map(() => shop.pay(extra, payment)));
      expect(shop.adyen.refundRequests).toBe(1);
      expect(shop.adyen.refunds).toMatchObject([{ payment, kind: 'reversals' }]);
      const page = await shop.open(shop.adyen.finish(extra.orderId, 'completed'));
      expect(await page.text()).toContain('You had already paid');

      expect(await buyer.restore()).toEqual(purchase);
      await shop.report(extra, 'CANCEL_OR_REFUND', { originalReference: payment });
      expect(await buyer.restore()).toEqual(purchase);
      for (const order of orders)
        expect(await buyer.confirm(order)).toMatchObject(purchase.purchase);
      expect(shop.merchant.log.join('')).toMatch(new RegExp(`${payment}.*paid twice`));
    },
  );

  test('a second authorisation of one order is refunded, though it is dated earlier', async () => {
    const { recoveryCode } = await shop.buy(buyer);
    const late = { pspReference: `late-${first.orderId}`, eventDate: '2020-01-01T00:00:00Z' };
    await shop.report(first, 'AUTHORISATION', late);
    expect(refunded()).toEqual([late.pspReference]);
    expect(await buyer.confirm(first)).toMatchObject({ resultCode: 'Authorised', recoveryCode });
  });

  test.each([
    ['AUTHORISATION', 'Thank you', 'Authorised'],
    ['PENDING', 'Payment processing', 'Pending'],
  ])('after %s on the declined page, the new checkout closes', async (code, title, resultCode) => {
    const second = await declineAndOrderAgain();
    await shop.report(first, code);
    expect(await (await shop.checkout(second)).text()).toContain(title);
    const reply = await buyer.confirm(second);
    expect([reply.resultCode, reply.atCheckout]).toEqual([resultCode, undefined]);
    expect(await buyer.order()).toEqual(first);
  });

  test.each([
    [13, true],
    [59 * 24, true],
    [61 * 24, false],
  ])('after %i hours, a pending payment rules out another: %s', async (hours, isPending) => {
    await shop.open(shop.adyen.finish(first.orderId, 'paymentPending'));
    passTime(hours * HOUR);
    const order = await buyer.order();
    expect(order.orderId === first.orderId).toBe(isPending);
    expect((await shop.checkout(order)).status).toBe(isPending ? 200 : 303);
    expect((await buyer.restore()).pending).toBe(isPending ? first.orderId : undefined);
  });

  test('an install that used a code is offered no payment', async () => {
    const { recoveryCode, orderId } = await shop.buy();
    await buyer.restore(recoveryCode);
    const order = await buyer.order();
    expect(order.orderId).toBe(orderId);
    expect(await buyer.confirm(order)).toMatchObject({ resultCode: 'Authorised', recoveryCode });
  });

  test('simultaneous calls to two instances make one order', () =>
    withMerchant(database, { gateway: shop.gateway }, async (other) => {
      for (let round = 0; round < 25; round++) {
        const here = shop.buyer();
        const there = newBuyer(other.origin, here.installId);
        const orders = await Promise.all([here, there, here, there].map((each) => each.order()));
        expect(new Set(orders.map(({ orderId }) => orderId))).toEqual(
          new Set([expect.any(String)]),
        );
      }
    }));

  test('a chargeback that is reversed after a new purchase is refunded', async () => {
    const { payment } = await shop.buy(buyer);
    const dispute = { pspReference: `dispute-${payment}`, originalReference: payment };
    await shop.report(first, 'CHARGEBACK', dispute);
    const { purchaseRef, recoveryCode } = await shop.buy(buyer);
    expect(refunded()).toEqual([]);
    await shop.report(first, 'CHARGEBACK_REVERSED', { ...dispute, originalReference: undefined });
    expect(refunded()).toEqual([payment]);
    expect((await buyer.restore()).purchase).toEqual({ purchaseRef, recoveryCode });
  });

  test.each(['down', 'losesReplies'])('when Adyen %s, a restart refunds once', async (fault) => {
    await shop.buy(buyer);
    shop.adyen[fault] = true;
    const payment = await shop.pay(first);
    expect(shop.merchant.log.at(-1)).toContain('A refund could not be sent');
    shop.adyen[fault] = false;
    await shop.restart();
    await shop.restart();
    expect(refunded()).toEqual([payment]);
  });

  test('a refund that Adyen turns down is logged, and left to the owner', async () => {
    await shop.buy(buyer);
    const payment = await shop.pay(first);
    await shop.report(first, 'CANCEL_OR_REFUND', { originalReference: payment, success: 'false' });
    expect(shop.merchant.log.at(-1)).toContain('A refund failed');
    expect(refunded()).toEqual([payment]);
    await shop.run('refund', payment);
    expect(refunded()).toEqual([payment, payment]);
  });
});
