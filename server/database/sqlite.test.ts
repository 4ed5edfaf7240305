import fs from 'node:fs';
import { join } from 'node:path';
import { runningShop } from '../testing/adyenShop';
import { rowsIn, temporaryFolder } from '../testing/databases';

jest.setTimeout(60_000);

const file = join(temporaryFolder(), 'merchant.sqlite');
const shop = runningShop(file);
const health = async () => (await fetch(`${shop.merchant.origin}/health`)).status;

test('the health check fails on a full disk, and leaves no rows behind', async () => {
  const before = await rowsIn(file);
  jest.spyOn(fs, 'statfsSync').mockReturnValueOnce({ bavail: 0, bsize: 4096 });
  expect([await health(), await health()]).toEqual([500, 200]);
  expect(shop.merchant.log.join('')).toContain('disk is full');
  expect(await rowsIn(file)).toEqual(before);
});

test('an erased order is gone from the file itself', async () => {
  const { orderId } = await shop.buy();
  expect(fs.readFileSync(file).includes(orderId)).toBe(true);
  await shop.run('erase', orderId, '--yes');
  expect(fs.readFileSync(file).includes(orderId)).toBe(false);
});
