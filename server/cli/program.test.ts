import { CODE_RATE } from '../../contract/recoveryCode';
import { hashCredential } from '../credentials';
import { Ledger } from '../database/ledger';
import { runningShop } from '../testing/adyenShop';
import { describeEachDatabase, rowsIn, withDatabase } from '../testing/databases';

jest.setTimeout(60_000);

const usd = (value) => ({ value, currency: 'USD' });

describeEachDatabase('the command line', (database) => {
  const shop = runningShop(database);
  let buyer, sale;
  beforeEach(async () => {
    buyer = shop.buyer();
    sale = await shop.buy(buyer);
  });

  test('find takes any reference, as it is pasted', async () => {
    const { orderId, recoveryCode, payment } = sale;
    const found = await shop.run('find', orderId);
    expect(found).toContain(`Order     ${orderId}\nStanding  paid`);
    expect(found).toContain(`${payment}: $4.99 paid, $4.99 kept`);
    for (const words of [
      [` “${orderId.toUpperCase()}”,\n`],
      ['Order:', orderId.replaceAll('-', '–')],
      recoveryCode.toLowerCase().split('-'),
      [payment.toLowerCase()],
    ]) {
      expect(await shop.run('find', ...words)).toBe(found);
    }
    for (const unknown of ['', '%', `'"`, 'é', orderId.slice(1)]) {
      await expect(shop.run('find', unknown)).rejects.toThrow('No order has that');
    }
  });

  test('refund asks once, and the unlock goes when Adyen has done it', async () => {
    expect(await shop.run('refund', sale.orderId)).toMatch(/^Asked to refund \$4.99/);
    expect(await shop.run('refund', sale.orderId)).toMatch(/^Already asked/);
    expect(shop.adyen.refundRequests).toBe(1);
    expect(shop.adyen.refunds[0].body).toMatchObject({ reference: sale.orderId });
    expect((await buyer.confirm(sale)).resultCode).toBe('Authorised');

    await shop.report(sale, 'CANCEL_OR_REFUND', { originalReference: sale.payment });
    expect((await buyer.confirm(sale)).resultCode).toBe('Refunded');
    await expect(shop.run('refund', sale.orderId)).rejects.toThrow('the order is refunded');
  });

  test('refund after a part refund asks for the rest, and tells when Adyen is down', async () => {
    await shop.report(sale, 'REFUND', { originalReference: sale.payment, amount: usd(100) });
    shop.adyen.down = true;
    await expect(shop.run('refund', sale.orderId)).rejects.toThrow('did not take the refund');
    await expect(shop.run('erase', sale.orderId, '--yes')).rejects.toThrow('on its way');
    shop.adyen.down = false;
    await shop.run('refund', sale.orderId);
    expect(shop.adyen.refunds).toMatchObject([{ kind: 'refunds', body: { amount: usd(399) } }]);
  });

  test('new-code ends a code that has leaked, and tells the new one to nobody else', async () => {
    const strangers = Array.from({ length: CODE_RATE.installs }, () => shop.buyer());
    for (const stranger of strangers) await stranger.restore(sale.recoveryCode);
    const recoveryCode = (await shop.run('new-code', sale.orderId)).trim();

    expect((await shop.buyer().restore(sale.recoveryCode)).error).toBe('unknown_code');
    const purchaseRef = sale.orderId;
    for (const install of [buyer, strangers.at(-1)]) {
      const { purchase } = await install.restore();
      expect(purchase).toEqual({ purchaseRef, recoveryCode: null, codeReplaced: true });
    }
    for (const install of [buyer, shop.buyer()]) {
      await install.restore(recoveryCode);
      expect((await install.restore()).purchase).toEqual({ purchaseRef, recoveryCode });
    }
    expect(JSON.stringify(await rowsIn(database))).not.toContain(recoveryCode);
  });

  test('an unpaid order gets no code and no refund', async () => {
    const { orderId } = await shop.buyer().order();
    await expect(shop.run('new-code', orderId)).rejects.toThrow('this is open');
    await expect(shop.run('refund', orderId)).rejects.toThrow('the order is open');
  });

  test('erase asks first, and then leaves no trace of the buyer and all of everyone else', async () => {
    const before = await rowsIn(database);
    const leaver = shop.buyer();
    const declined = await leaver.order();
    await shop.decline(declined);
    const { orderId, recoveryCode, payment } = await shop.buy(leaver);
    await shop.report({ orderId: 'ticket' }, 'REFUND', {
      originalReference: payment,
      amount: usd(1),
    });
    await shop.buyer().restore(recoveryCode);
    await leaver.restore(sale.recoveryCode);

    await expect(shop.run('erase', orderId)).rejects.toThrow(declined.orderId);
    expect(JSON.stringify(await rowsIn(database))).toContain(hashCredential(leaver.installId));
    await shop.run('erase', orderId, '--yes');
    expect(await rowsIn(database)).toEqual(before);
  });

  test('export has a row for each payment, which a spreadsheet neither runs nor rounds', async () => {
    await shop.report(sale, 'REFUND', { originalReference: sale.payment, amount: usd(100) });
    await shop.pay(sale, '8836183819713023');
    const amount = { value: 700, currency: 'JPY' };
    await shop.report(sale, 'AUTHORISATION', { pspReference: '=SUM(1,"2")', amount });

    const [header, ...rows] = (await shop.run('export')).trim().split('\n');
    expect(header).toBe('paid_at,order,payment,buyer,channel,currency,paid,kept,status');
    const own = rows.filter((row) => row.includes(sale.orderId));
    expect(own).toHaveLength(3);
    for (const pattern of [
      `,${sale.payment},.*,web,USD,4.99,3.99,paid$`,
      `,'8836183819713023,.*,USD,4.99,4.99,duplicate$`,
      `,"'=SUM\\(1,""2""\\)",.*,JPY,700,700,wrong price$`,
    ]) {
      expect(own).toContainEqual(expect.stringMatching(pattern));
    }
  });

  test('paging through the sales meets each once, also among orders of one instant', () =>
    withDatabase(database, async (db) => {
      await Promise.all([1, 2, 3, 4].map(() => shop.buy()));
      await db.updateTable('orders').set({ createdAt: new Date().toISOString() }).execute();
      const met = [];
      for await (const { order } of new Ledger(db, 'adyen-test').allSales(2)) met.push(order.id);
      const all = await db.selectFrom('orders').select('id').execute();
      expect(met.sort()).toEqual(all.map(({ id }) => id).sort());
    }));
});
