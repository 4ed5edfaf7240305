import { observable, runInAction } from 'mobx';
import { memoryStorage } from '../storage/testing/memoryStorage';
import { followPayments } from './followPayments';
import { launch, settle } from './testing/launch';
import { LocalPaymentService } from './testing/localPaymentService';

let payments, app, device;

async function checksIn(seconds) {
  payments.confirm.mockClear();
  await jest.advanceTimersByTimeAsync(seconds * 1000);
  return payments.confirm.mock.calls.length;
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  payments = Object.assign(new LocalPaymentService(), { result: 'Pending' });
  jest.spyOn(payments, 'confirm');
  app = launch(memoryStorage(), payments);
  device = observable({ inFront: true });
  followPayments(app.purchase, device, app.connectivity);
  await app.buy();
});

test('a pending payment is followed on any screen, less often away from Purchase', async () => {
  expect(await checksIn(60)).toBe(30);
  app.close();
  await checksIn(600);
  expect(await checksIn(60)).toBe(2);

  payments.result = 'Authorised';
  await checksIn(30);
  expect(app.entitlement.unlocked).toBe(true);
  expect(jest.getTimerCount()).toBe(0);
});

test.each([
  ['offline', (there) => app.setOnline(there)],
  ['in the background', (there) => runInAction(() => (device.inFront = there))],
])('%s nothing is asked, and the unlock arrives on coming back', async (_, setPresent) => {
  app.close();
  await setPresent(false);
  payments.result = 'Authorised';
  expect(await checksIn(60)).toBe(0);
  await setPresent(true);
  await settle();
  expect(app.entitlement.unlocked).toBe(true);
});
