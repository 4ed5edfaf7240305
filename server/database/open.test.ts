import { existsSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { sql } from 'kysely';
import { adyenShop, fakeDate } from '../testing/adyenShop';
import { describeEachDatabase, rowsIn, withDatabase } from '../testing/databases';
import { migrations } from './migrations';
import { openDatabase } from './open';

jest.setTimeout(60_000);

const VERSION_1 = readFileSync(join(__dirname, '../testing/version1.sql'), 'utf8')
  .split('\n')
  .filter((line) => line.endsWith(';'));

const load = (location, statements) =>
  withDatabase(location, async (db) => {
    for (const statement of statements) await sql.raw(statement).execute(db);
  });

describeEachDatabase('opening', (database, another) => {
  const [old, interrupted, halfMade] = [another(), another(), another()];
  let shop;
  afterEach(() => shop?.stop());

  test('a new database is made only when asked for, and only once', async () => {
    shop = adyenShop(database);
    await expect(shop.start({ createDatabase: false })).rejects.toThrow('There is no shop');
    await expect(shop.run('export')).rejects.toThrow('There is no shop');
    expect(existsSync(dirname(database))).toBe(false);

    await shop.run('init');
    await shop.start({ createDatabase: false });
    expect((await shop.buy()).resultCode).toBe('Authorised');
    await expect(shop.run('init')).rejects.toThrow('already');
  });

  test('a version 1 database migrates whole', async () => {
    await load(old, VERSION_1);
    const before = await rowsIn(old);
    fakeDate(Date.parse(before.orders[0].createdAt) + 60_000);
    shop = adyenShop(old);
    await shop.start({ createDatabase: false });
    expect(await rowsIn(old)).toMatchObject(before);

    const install = (name) => shop.buyer(`version-1-install-${name}`);
    for (const name of ['paid', 'part-refunded', 'paid-twice', 'seat-1', 'seat-5']) {
      expect((await install(name).restore()).purchase).toHaveProperty('purchaseRef');
    }
    for (const name of ['refunded', 'charged-back', 'capture-failed']) {
      expect((await install(name).restore()).refunded).toHaveLength(1);
    }
    expect(await install('pending').restore()).toHaveProperty('pending');
    for (const name of ['refused', 'open']) {
      expect((await shop.buy(install(name))).resultCode).toBe('Authorised');
    }

    const recoveryCode = 'J2GE-FV8A-Z7YM-M8FV-TYQ8';
    expect((await install('paid').restore()).purchase).toMatchObject({ recoveryCode });
    expect((await shop.buyer().restore(recoveryCode)).purchase).toMatchObject({ recoveryCode });
    await shop.report({}, 'CAPTURE', { originalReference: 'psp-capture-failed' });
    expect((await install('capture-failed').restore()).purchase).toHaveProperty('purchaseRef');
  });

  test('a migration that is interrupted leaves nothing, and the next start does it', async () => {
    await load(interrupted, VERSION_1);
    const before = await rowsIn(interrupted);
    const last = Object.values(migrations).at(-1);
    const { up } = last;
    jest.spyOn(last, 'up').mockImplementationOnce(async (db) => {
      await up(db);
      throw new Error('Interrupted');
    });
    await expect(openDatabase(interrupted)).rejects.toThrow('Interrupted');
    expect(await rowsIn(interrupted)).toEqual(before);

    await (await openDatabase(interrupted)).destroy();
    expect(await rowsIn(interrupted)).toMatchObject({ ...before, locks: [] });
  });

  test('tables that release 1.0.0 left half made are finished', async () => {
    await load(halfMade, VERSION_1.slice(0, 4));
    shop = adyenShop(halfMade);
    await shop.start({ createDatabase: false });
    expect((await shop.buy()).resultCode).toBe('Authorised');
  });
});
