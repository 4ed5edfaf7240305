// One install does anything in any order, against two instances and an Adyen that reports late,
// twice and out of order. The model knows only what was paid and what the merchant has been told.
import fc from 'fast-check';
import { HOUR, newPspReference, passTime, runningShop } from './testing/adyenShop';
import { notification, signedItem } from './testing/adyenStandIn';
import { newBuyer, postJson } from './testing/buyer';
import { describeEachDatabase } from './testing/databases';
import { withMerchant } from './testing/merchants';

jest.setTimeout(300_000);

const pick = (list, n) => list[n % list.length];

function newWorld(shop, origins) {
  const { installId } = shop.buyer();
  const buyers = origins.map((origin) => newBuyer(origin, installId));
  /** The orders whose page at Adyen was opened. Such a page may be paid at any later time. */
  const pages = [];
  const attempts = [];
  const reports = [];
  const duplicates = [];
  let keeper, code;

  const heard = (attempt, word) => attempt.heard.has(word);
  const stands = (attempt) =>
    heard(attempt, 'paid') && heard(attempt, 'refund') <= heard(attempt, 'refund failed');
  const isPending = (attempt) =>
    heard(attempt, 'pending') && !heard(attempt, 'paid') && !heard(attempt, 'failed');

  function newAttempt({ orderId }) {
    attempts.push({ orderId, psp: newPspReference(), heard: new Set() });
    return attempts.at(-1);
  }

  function queue(attempt, word, eventCode, fields = { pspReference: attempt.psp }) {
    attempt.state = word;
    const item = signedItem({ eventCode, merchantReference: attempt.orderId, ...fields });
    reports.push({ attempt, word, item });
  }
  const outcomes = {
    pay: (attempt) => queue(attempt, 'paid', 'AUTHORISATION'),
    wait: (attempt) => queue(attempt, 'pending', 'PENDING'),
    lapse: (attempt) => queue(attempt, 'failed', 'OFFER_CLOSED'),
    decline: (attempt) =>
      queue(attempt, 'failed', 'AUTHORISATION', { pspReference: attempt.psp, success: 'false' }),
  };
  const inState = (state, n) =>
    pick(
      attempts.filter((attempt) => attempt.state === state),
      n,
    );

  async function send({ item }, origin) {
    expect((await postJson(`${origin}/webhook`, notification(item))).status).toBe(202);
  }

  /** Sends each report to both instances at once, so either may be the first to record any. */
  async function deliver(...batch) {
    await Promise.all(batch.flatMap((report) => origins.map((origin) => send(report, origin))));
    for (const { attempt, word } of batch) attempt.heard.add(word);
    const standing = attempts.filter((each) => stands(each) && !duplicates.includes(each));
    if (!standing.includes(keeper)) {
      const refunded = shop.adyen.refunds.map(({ payment }) => payment);
      keeper = standing.find(({ psp }) => !refunded.includes(psp)) ?? standing[0];
      code = undefined;
    }
    duplicates.push(...standing.filter((each) => each !== keeper));
  }
  const unheard = () => reports.filter(({ attempt, word }) => !heard(attempt, word));

  const steps = {
    async buy(n) {
      shop.adyen.down = false;
      const [order, same] = await Promise.all(buyers.map((buyer) => buyer.order()));
      expect(same.orderId).toBe(order.orderId);
      const { status } = await shop.open(pick([order, same], n).checkoutUrl);
      expect(status).toBe(keeper || attempts.some(isPending) ? 200 : 303);
      if (status === 303) pages.push(order);
    },
    async declineAndBuy(n) {
      outcomes.decline(newAttempt(pages.at(-1)));
      await deliver(reports.at(-1));
      await steps.buy(n);
    },
    attempt: (n, m) =>
      outcomes[pick(['pay', 'pay', 'decline', 'wait'], m)](newAttempt(pick(pages, n))),
    settle(n, m) {
      const attempt = inState('pending', n);
      if (attempt) outcomes[pick(['pay', 'decline', 'lapse'], m)](attempt);
    },
    refundOrFail(n, m) {
      const [from, to, eventCode] =
        m % 2 ? ['paid', 'refund', 'REFUND'] : ['refund', 'refund failed', 'REFUND_FAILED'];
      const attempt = inState(from, n);
      if (attempt) queue(attempt, to, eventCode, { originalReference: attempt.psp });
    },
    deliver: (n) => unheard().length > 0 && deliver(pick(unheard(), n)),
    repeat: (n) => reports.length > 0 && deliver(pick(reports, n)),
    race() {
      shop.adyen.down = false;
      return deliver(...unheard().filter(({ word }) => word === 'paid'));
    },
    wait: (n) => passTime(pick([1, 7, 13], n) * HOUR),
    fault: (n) => Object.assign(shop.adyen, { down: n % 3 === 0, losesReplies: n % 3 === 1 }),
  };

  async function check(n) {
    const { purchase, pending } = await pick(buyers, n).restore();
    expect(purchase?.purchaseRef).toBe(keeper?.orderId);
    expect(purchase?.recoveryCode).toBe((code ??= purchase?.recoveryCode));
    expect(Boolean(pending)).toBe(!keeper && attempts.some(isPending));
    if (purchase || pending) expect((await shop.checkout(pages.at(-1))).status).toBe(200);
  }

  return {
    async step(name, n, m) {
      await steps[name](n, m);
      await check(n);
    },
    /** Lets everything arrive, and gives the payments that should have been refunded. */
    async finish() {
      Object.assign(shop.adyen, { down: false, losesReplies: false });
      for (const report of unheard()) await deliver(report);
      await withMerchant(shop.database, { gateway: shop.gateway }, () => check(0));
      return duplicates.map(({ psp }) => psp);
    },
  };
}

const WEIGHTS = {
  buy: 2,
  declineAndBuy: 3,
  attempt: 5,
  settle: 2,
  refundOrFail: 3,
  deliver: 7,
  repeat: 1,
  race: 1,
  wait: 1,
  fault: 1,
};

const anyStep = fc.tuple(
  fc.constantFrom(...Object.entries(WEIGHTS).flatMap(([name, weight]) => Array(weight).fill(name))),
  fc.nat(59),
  fc.nat(59),
);

describeEachDatabase('any story', (database) => {
  const shop = runningShop(database);

  test('keeps one payment, and refunds each other exactly once', () =>
    withMerchant(database, { gateway: shop.gateway }, async (other) => {
      let refunds = 0;
      const stories = fc.array(anyStep, { minLength: 30, maxLength: 30 });
      const property = fc.asyncProperty(stories, async (story) => {
        shop.adyen.reset();
        const world = newWorld(shop, [shop.merchant.origin, other.origin]);
        for (const step of [['buy', 0], ...story]) await world.step(...step);
        const duplicates = await world.finish();
        expect(shop.adyen.refunds.map(({ payment }) => payment).sort()).toEqual(duplicates.sort());
        refunds += duplicates.length;
      });
      await fc.assert(property, { seed: 15, numRuns: 20, unbiased: true, endOnFailure: true });
      expect(refunds).toBeGreaterThan(10);
    }));
});
