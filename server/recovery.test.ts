import { CODE_INSTALLS, CODE_RATE } from '../contract/recoveryCode';
import { recoveryCodeFor } from './credentials';
import { HOUR, passTime, runningShop } from './testing/adyenShop';
import { describeEachDatabase } from './testing/databases';

jest.setTimeout(60_000);

describeEachDatabase('a recovery code', (database) => {
  const shop = runningShop(database);
  const installs = (length) => Array.from({ length }, () => shop.buyer());
  let sale, recoveryCode, purchase;

  beforeEach(async () => {
    sale = await shop.buy();
    recoveryCode = sale.recoveryCode;
    purchase = { purchaseRef: sale.orderId, recoveryCode };
  });

  test('unlocks another install however it is typed, and is told to it again', async () => {
    const other = shop.buyer();
    const typed = ` ${recoveryCode.toLowerCase().replaceAll('-', ' ')}\n`;
    expect((await other.restore(typed)).purchase).toEqual(purchase);
    expect((await other.restore()).purchase).toEqual(purchase);
  });

  test('on a sixth install takes the oldest seat, which can come back', async () => {
    const [oldest, next, ...rest] = installs(CODE_INSTALLS + 1);
    for (const install of [oldest, next, ...rest]) await install.restore(recoveryCode);
    expect(await oldest.restore()).toMatchObject({ purchase: null, refunded: [] });
    for (const install of [shop.buyer(sale.installId), next, ...rest]) {
      expect((await install.restore()).purchase).toEqual(purchase);
    }

    await oldest.restore(recoveryCode);
    expect((await oldest.restore()).purchase).toEqual(purchase);
    expect((await next.restore()).purchase).toBeNull();
  });

  test('admits ten installs in 30 days, also when they race', async () => {
    const others = installs(15);
    const replies = await Promise.all(others.map((other) => other.restore(recoveryCode)));
    expect(replies.filter((reply) => reply.purchase)).toHaveLength(CODE_RATE.installs);
    expect(replies.filter(({ error }) => error === 'code_used_up')).toHaveLength(5);
    expect((await shop.buyer(sale.installId).restore(recoveryCode)).status).toBe(200);

    passTime((CODE_RATE.days * 24 - 1) * HOUR);
    expect((await shop.buyer().restore(recoveryCode)).message).toContain('10 installs in 30 days');
    passTime(2 * HOUR);
    expect((await shop.buyer().restore(recoveryCode)).purchase).toEqual(purchase);
  });

  test('sent many times by one install takes one seat', async () => {
    const other = shop.buyer();
    await Promise.all(Array.from({ length: 12 }, () => other.restore(recoveryCode)));
    expect(await shop.run('find', sale.orderId)).toContain('Restores  1 by code');
  });

  test('is no good after a refund, of which every install that ever used it hears', async () => {
    const others = installs(CODE_INSTALLS + 1);
    for (const other of others) await other.restore(recoveryCode);
    await shop.report(sale, 'REFUND', { originalReference: sale.payment });
    for (const other of others) {
      expect(await other.restore()).toMatchObject({ purchase: null, refunded: [sale.orderId] });
    }
    expect((await shop.buyer().restore(recoveryCode)).error).toBe('code_refunded');
  });

  test('of an order that was never paid is no code', async () => {
    const buyer = shop.buyer();
    const code = recoveryCodeFor(buyer.installId, (await buyer.order()).orderId);
    expect(await shop.buyer().restore(code)).toMatchObject({ status: 404, error: 'unknown_code' });
  });
});
