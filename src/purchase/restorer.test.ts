import { memoryStorage } from '../storage/testing/memoryStorage';
import { launch } from './testing/launch';
import { LocalPaymentService } from './testing/localPaymentService';

const CODE = 'TEST-C0DE-TEST-C0DE-TEST';

let disk, payments, buyer, fresh;

beforeEach(async () => {
  disk = memoryStorage();
  payments = new LocalPaymentService();
  await launch(disk, payments).buy();
  buyer = launch(disk, payments);
  fresh = launch(memoryStorage(), payments);
  jest.spyOn(payments, 'restore');
});

describe('the check at launch', () => {
  test('a refund locks the app again and says so once', async () => {
    payments.refund();
    await buyer.purchase.resume();
    await buyer.purchase.resume();
    expect(buyer.toasts).toEqual(['Your purchase was refunded']);
    expect(launch(disk, payments).entitlement).toMatchObject({
      unlocked: false,
      recoveryCode: null,
    });
  });

  test.each([
    { failure: 'unreachable' },
    { failure: 'not_found' },
    { reply: { purchase: null, refunded: [] } },
    { reply: { purchase: null, refunded: ['another'] } },
    { reply: { purchase: { purchaseRef: 'another' }, refunded: ['local-1'] } },
  ])('%j leaves the unlock', async (answer) => {
    payments.restore.mockResolvedValue(answer);
    await buyer.purchase.resume();
    expect(buyer.entitlement.unlocked).toBe(true);
    expect(buyer.toasts).toEqual([]);
  });

  test.each([{}, { entitlement: '{"version":1,"da' }])(
    'unlocks by itself from %j',
    async (left) => {
      const app = launch(memoryStorage(left), payments);
      await app.purchase.resume();
      await app.purchase.resume();
      expect(app.entitlement).toMatchObject({ unlocked: true, recoveryCode: CODE });
      expect(app.toasts).toEqual(['Purchase restored']);
      expect(app.purchase.delivery.showsReceipt).toBe(false);
    },
  );

  test('a code that the owner has replaced is shown no more', async () => {
    const purchase = { purchaseRef: 'local-1', codeReplaced: true };
    payments.restore.mockResolvedValue({ reply: { purchase, refunded: [] } });
    await buyer.purchase.resume();
    expect(buyer.entitlement).toMatchObject({ unlocked: true, recoveryCode: null });
  });

  test('a refund that fails brings back the unlock and its code', async () => {
    payments.refund();
    await buyer.purchase.resume();
    const purchase = { purchaseRef: 'local-1', recoveryCode: null };
    payments.restore.mockResolvedValue({ reply: { purchase, refunded: [] } });
    await buyer.purchase.resume();
    expect(buyer.entitlement).toMatchObject({ unlocked: true, recoveryCode: CODE });
  });
});

describe('Restore', () => {
  test("finds this install's purchase", async () => {
    expect(await fresh.purchase.restorer.restore()).toBe('done');
    expect(fresh.entitlement).toMatchObject({ unlocked: true, recoveryCode: CODE });
    expect(fresh.toasts).toEqual(['Purchase restored']);
  });

  test.each([{ reply: { purchase: null, refunded: [] } }, { failure: 'not_found' }])(
    'asks for a code after %j',
    async (answer) => {
      payments.restore.mockResolvedValue(answer);
      expect(await fresh.purchase.restorer.restore()).toBe('not-found');
      expect(await buyer.purchase.restorer.restore()).toBe('not-found');
      expect([buyer.entitlement.unlocked, buyer.toasts]).toEqual([true, []]);
    },
  );

  test.each([
    [{ pending: 'local-2', refunded: ['local-1'] }, 'processing'],
    [{ refunded: ['local-1'] }, 'refunded'],
  ])('tells what it found in %j', async (found, finding) => {
    payments.restore.mockResolvedValue({ reply: { purchase: null, ...found } });
    for (const app of [fresh, buyer]) expect(await app.purchase.restorer.restore()).toBe(finding);
  });

  test('does not take a failure for "no purchase"', async () => {
    payments.result = 'unreachable';
    expect(await fresh.purchase.restorer.restore()).toBe('done');
    expect(fresh.toasts).toEqual(["Couldn't reach payment, try again"]);
  });
});

describe('a recovery code', () => {
  test('unlocks as people type it', async () => {
    expect(await fresh.purchase.restorer.redeem(' test code test code test ')).toBeUndefined();
    expect(fresh.entitlement).toMatchObject({ unlocked: true, recoveryCode: CODE });
  });

  test('of the wrong length is refused with no request', async () => {
    expect(await fresh.purchase.restorer.redeem('TEST')).toContain('20 letters and digits');
    expect(payments.restore).not.toHaveBeenCalled();
  });

  test.each([
    ['unknown_code', 'No purchase has that code'],
    ['code_used_up', 'used 10 times in 30 days'],
    ['code_refunded', 'was refunded'],
    ['unreachable', "Couldn't reach payment"],
  ])('that meets %s is explained', async (failure, message) => {
    payments.restore.mockResolvedValue({ failure });
    expect(await fresh.purchase.restorer.redeem(CODE)).toContain(message);
    expect(fresh.entitlement.unlocked).toBe(false);
  });
});
