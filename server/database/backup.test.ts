import { copyFileSync, existsSync, mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { adyenShop, runningShop } from '../testing/adyenShop';
import { describeEachDatabase, rowsIn, temporaryFolder } from '../testing/databases';

jest.setTimeout(60_000);

async function expectPurchasesAt(location, sales) {
  const shop = adyenShop(location);
  try {
    await shop.start({ createDatabase: false });
    for (const { installId, purchaseRef, recoveryCode } of sales) {
      const { purchase } = await shop.buyer(installId).restore();
      expect(purchase).toEqual({ purchaseRef, recoveryCode });
    }
    expect((await shop.buy()).resultCode).toBe('Authorised');
  } finally {
    await shop.stop();
  }
}

describeEachDatabase('a backup', (database, another) => {
  const shop = runningShop(database);
  const folder = temporaryFolder();
  const [whole, busy, empty] = [another(), another(), another()];

  test('restores every row', async () => {
    const sale = await shop.buy();
    await shop.buyer().restore(sale.recoveryCode);
    const file = join(folder, 'whole');
    await shop.run('backup', file);
    await adyenShop(whole).run('restore', file);
    expect(await rowsIn(whole)).toEqual(await rowsIn(database));

    await expect(shop.run('backup', file)).rejects.toThrow('exists already');
    await expect(shop.run('restore', file)).rejects.toThrow('There is a shop at');
  });

  test('taken amid purchases restores to a shop with all that came before it', async () => {
    const sales = await Promise.all([shop.buy(), shop.buy(), shop.buy()]);
    const file = join(folder, 'busy');
    await Promise.all([...sales.map(() => shop.buy()), shop.run('backup', file)]);
    await adyenShop(busy).run('restore', file);
    await expectPurchasesAt(busy, sales);
  });

  test('needs a shop, and a restore needs a backup', async () => {
    const nowhere = adyenShop(empty);
    const file = join(folder, 'notes.txt');
    await expect(nowhere.run('backup', file)).rejects.toThrow('There is no shop');
    await expect(nowhere.run('restore', file)).rejects.toThrow('There is no file');
    mkdirSync(folder, { recursive: true });
    for (const content of ['', 'Not a backup']) {
      writeFileSync(file, content);
      await expect(nowhere.run('restore', file)).rejects.toThrow('was not restored');
    }
    expect(existsSync(empty)).toBe(false);
    expect(readdirSync(folder).join()).not.toContain('unfinished');
  });
});

describe('an SQLite file', () => {
  const folder = temporaryFolder();
  const [live, copy] = [join(folder, 'live'), join(folder, 'copy')];
  const shop = runningShop(live);

  test('copied alone from beside a running merchant has its purchases', async () => {
    const sale = await shop.buy();
    copyFileSync(live, copy);
    await expectPurchasesAt(copy, [sale]);
  });

  test("is not restored beside another database's log", async () => {
    writeFileSync(join(folder, 'lost-wal'), 'Pages of the database that was lost');
    await expect(adyenShop(join(folder, 'lost')).run('restore', live)).rejects.toThrow('lost-wal');
  });
});
