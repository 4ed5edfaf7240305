import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { ADYEN, notification, signedItem, startAdyenStandIn } from '../testing/adyenStandIn';
import { newBuyer, postJson } from '../testing/buyer';
import { describeEachDatabase } from '../testing/databases';
import { startMerchant, withMerchant } from '../testing/merchants';
import { createAdyenGateway } from './adyen';
import { readNotification } from './adyenWebhook';

jest.setTimeout(60_000);

const usd = (value) => ({ value, currency: 'USD' });

describeEachDatabase('Adyen', (database) => {
  let adyen, merchant, buyer, order, payment;

  const open = (url) => fetch(url, { redirect: 'manual' });
  const resultCode = async () => (await buyer.confirm(order)).resultCode;
  const deliver = async (...items) =>
    (await postJson(`${merchant.origin}/webhook`, notification(...items))).status;
  const authorisation = (fields) =>
    signedItem({
      eventCode: 'AUTHORISATION',
      merchantReference: order.orderId,
      pspReference: payment,
      ...fields,
    });
  const change = (eventCode, fields) =>
    signedItem({
      eventCode,
      merchantReference: order.orderId,
      originalReference: payment,
      ...fields,
    });

  async function newOrder() {
    buyer = newBuyer(merchant.origin);
    order = await buyer.order();
    payment = randomUUID();
  }

  beforeAll(async () => {
    adyen = await startAdyenStandIn();
    const gateway = createAdyenGateway(
      { ...ADYEN, themeId: 'felt', countryCode: 'US' },
      adyen.httpClient,
    );
    merchant = await startMerchant(database, { gateway });
  });
  afterAll(() => Promise.all([merchant.close(), adyen.close()]));
  beforeEach(() => {
    adyen.reset();
    return newOrder();
  });

  describe('sessions', () => {
    test('checkout makes a hosted session for the order, and only then', async () => {
      expect(adyen.sessions).toEqual([]);
      const redirect = await open(order.checkoutUrl);
      expect(redirect.status).toBe(303);

      const [{ id, endpoint, body }] = adyen.sessions;
      expect(redirect.headers.get('location')).toBe(`https://checkout.invalid/${id}`);
      expect(endpoint).toBe('checkout-test.adyen.com/v72/sessions');
      expect(body).toMatchObject({
        mode: 'hosted',
        themeId: 'felt',
        merchantAccount: 'DiceECOM',
        reference: order.orderId,
        amount: usd(499),
        returnUrl: `${order.checkoutUrl}/return`,
        captureDelayHours: 0,
        shopperIP: '127.0.0.1',
        channel: 'Web',
        countryCode: 'US',
        shopperReference: order.orderId,
        lineItems: [{ description: expect.any(String), quantity: 1, amountIncludingTax: 499 }],
      });
      expect((Date.parse(body.expiresAt) - Date.now()) / 3_600_000).toBeCloseTo(12, 1);
      expect(JSON.stringify(body)).not.toContain(buyer.installId);
    });

    test('live sessions go to the prefixed endpoint and return to the public address', async () => {
      const live = { ...ADYEN, environment: 'live', liveUrlPrefix: 'abc-Dice' };
      const gateway = createAdyenGateway(live, adyen.httpClient);
      await withMerchant(database, { gateway, publicUrl: 'https://pay.invalid/m' }, async (own) => {
        const { orderId, checkoutUrl } = await newBuyer(own.origin).order();
        expect(checkoutUrl).toBe(`https://pay.invalid/m/checkout/${orderId}`);
        await open(`${own.origin}/checkout/${orderId}`);
        expect(adyen.sessions).toMatchObject([
          {
            endpoint: 'abc-dice-checkout-live.adyenpayments.com/checkout/v72/sessions',
            body: { returnUrl: `${checkoutUrl}/return` },
          },
        ]);
      });
    });

    test('tabs that open one checkout together share a session', async () => {
      const tabs = await Promise.all([1, 2, 3].map(() => open(order.checkoutUrl)));
      expect(new Set(tabs.map((tab) => tab.headers.get('location'))).size).toBe(1);
    });

    test('while Adyen is down the buyer is told, and can try again', async () => {
      adyen.down = true;
      const page = await open(order.checkoutUrl);
      expect(page.status).toBe(502);
      expect(await page.text()).toContain('Try again');
      expect(merchant.log.join('')).not.toContain(ADYEN.apiKey);
      adyen.down = false;
      expect((await open(order.checkoutUrl)).status).toBe(303);
    });

    test('the sandbox page does not exist', async () => {
      await buyer.choose(order, 'pay');
      expect((await open(`${order.checkoutUrl}/sandbox`)).status).toBe(404);
      expect(await resultCode()).toBe('Pending');
    });
  });

  describe('the return from checkout', () => {
    const paid = (amount = usd(499)) => [
      { resultCode: 'Authorised', pspReference: payment, amount },
    ];
    beforeEach(() => open(order.checkoutUrl));

    test('unlocks before the webhook, which then adds no second payment', async () => {
      const page = await open(adyen.finish(order.orderId, 'completed', paid()));
      expect(await page.text()).toContain('Thank you');
      expect(await resultCode()).toBe('Authorised');
      await deliver(authorisation(), change('REFUND'));
      expect(await resultCode()).toBe('Refunded');
    });

    test.each([
      ['paymentPending', 'Pending'],
      ['completed', 'Pending'],
      ['refused', 'Refused'],
      ['canceled', 'Cancelled'],
      ['expired', 'Cancelled'],
    ])('%s with no payment confirms as %s, until a webhook says paid', async (status, expected) => {
      await open(adyen.finish(order.orderId, status));
      expect(await buyer.confirm(order)).toEqual({
        status: 200,
        resultCode: expected,
        purchaseRef: null,
      });
      await deliver(authorisation());
      expect(await resultCode()).toBe('Authorised');
    });

    test('a payment of another amount unlocks nothing', async () => {
      await open(adyen.finish(order.orderId, 'completed', paid(usd(1))));
      expect(await resultCode()).toBe('Pending');
    });

    test("another order's result unlocks nothing", async () => {
      const { search } = new URL(adyen.finish(order.orderId, 'completed', paid()));
      await newOrder();
      await open(order.checkoutUrl);
      const page = await open(`${order.checkoutUrl}/return${search}`);
      expect(await page.text()).toContain('No payment yet');
      expect(await resultCode()).toBe('Pending');
    });

    test('an earlier refusal is not shown as the outcome when Adyen cannot be asked', async () => {
      await deliver(authorisation({ success: 'false', pspReference: randomUUID() }));
      adyen.down = true;
      const page = await open(adyen.finish(order.orderId, 'completed', paid()));
      expect(await page.text()).toContain('If you have just paid');
    });

    test.each([
      ['paymentPending', 'no attempt', 'Refused', () => []],
      ['paymentPending', 'that attempt', 'Refused', () => [payment]],
      ['paymentPending', 'another attempt', 'Pending', () => [randomUUID()]],
      ['completed', 'no attempt', 'Pending', () => []],
    ])('after a refusal, %s that names %s is %s', async (status, _, expected, attempts) => {
      await deliver(authorisation({ success: 'false' }));
      const payments = attempts().map((pspReference) => ({ resultCode: 'Pending', pspReference }));
      await open(adyen.finish(order.orderId, status, payments));
      expect(await resultCode()).toBe(expected);
    });

    test('going back to the return page does not undo a refund', async () => {
      const returnUrl = adyen.finish(order.orderId, 'completed', paid());
      await deliver(authorisation(), change('REFUND'));
      await open(returnUrl);
      expect(await resultCode()).toBe('Refunded');
    });
  });

  describe('webhooks', () => {
    const minute = (n) => `2030-01-01T10:0${n}:00+02:00`;
    const refusal = (fields) =>
      authorisation({ success: 'false', pspReference: randomUUID(), ...fields });
    const dispute = (eventCode, fields) =>
      change(eventCode, { pspReference: `dispute-${payment}`, ...fields });
    const disputed = (amount, ...stages) => [
      authorisation(),
      ...stages.map((stage) => dispute(stage, { amount })),
    ];
    const capture = (eventCode, n, fields) =>
      change(eventCode, { pspReference: `capture-${payment}`, eventDate: minute(n), ...fields });
    const unlinked = { originalReference: undefined };

    const STORIES = [
      ['a payment', 'Authorised', () => [authorisation(), change('CAPTURE')]],
      ['a refusal', 'Refused', () => [refusal()]],
      ['a refusal and a retry', 'Authorised', () => [refusal(), authorisation()]],
      [
        'a refusal and a transfer under way',
        'Pending',
        () => [
          refusal({ eventDate: minute(1) }),
          authorisation({ eventCode: 'PENDING', eventDate: minute(2) }),
        ],
      ],
      [
        'a transfer that never came',
        'Cancelled',
        () => [
          authorisation({ eventCode: 'PENDING', eventDate: minute(1) }),
          authorisation({ eventCode: 'OFFER_CLOSED', eventDate: minute(2) }),
        ],
      ],
      [
        'a transfer under way and a card refused',
        'Pending',
        () => [
          authorisation({ eventCode: 'PENDING', eventDate: minute(1) }),
          refusal({ eventDate: minute(2) }),
        ],
      ],
      [
        'a transfer that is cancelled',
        'Cancelled',
        () => [authorisation({ eventCode: 'PENDING' }), change('CANCELLATION')],
      ],
      [
        'the account in other letters',
        'Authorised',
        () => [authorisation({ merchantAccountCode: 'DICEecom' })],
      ],
      ['too little', 'Pending', () => [authorisation({ amount: usd(498) })]],
      ['yen', 'Pending', () => [authorisation({ amount: { value: 499, currency: 'JPY' } })]],
      ['another account', 'Pending', () => [authorisation({ merchantAccountCode: 'Other' })]],
      ['a new kind of event', 'Authorised', () => [authorisation(), change('SOMETHING_NEW')]],
      ['a refund', 'Refunded', () => [authorisation(), change('REFUND')]],
      [
        'a refund under its own reference',
        'Refunded',
        () => [authorisation(), change('REFUND', { merchantReference: 'ticket 12' })],
      ],
      [
        'a refund that Adyen turned down',
        'Authorised',
        () => [authorisation(), change('REFUND', { success: 'false' })],
      ],
      [
        'a refund that failed later',
        'Authorised',
        () => [authorisation(), change('REFUND'), change('REFUND_FAILED')],
      ],
      [
        'a refund that came back and was sent again',
        'Refunded',
        () => [authorisation(), change('REFUND'), change('REFUNDED_REVERSED'), change('REFUND')],
      ],
      [
        'a part refund',
        'Authorised',
        () => [authorisation(), change('REFUND', { amount: usd(250) })],
      ],
      [
        'a refund in two parts',
        'Refunded',
        () => [authorisation(), ...[250, 249].map((n) => change('REFUND', { amount: usd(n) }))],
      ],
      ['a reversal', 'Refunded', () => [authorisation(), change('CANCEL_OR_REFUND')]],
      ['a cancellation', 'Refunded', () => [authorisation(), change('CANCELLATION')]],
      ['a failed capture', 'Refunded', () => [authorisation(), change('CAPTURE_FAILED')]],
      [
        'a failed capture that Adyen repeats',
        'Authorised',
        () => [authorisation(), capture('CAPTURE_FAILED', 1), capture('CAPTURE', 2)],
      ],
      [
        'a capture that fails later',
        'Refunded',
        () => [authorisation(), capture('CAPTURE', 1), capture('CAPTURE_FAILED', 2)],
      ],
      [
        'a capture that fails later and is repeated',
        'Authorised',
        () => [
          authorisation(),
          capture('CAPTURE', 1),
          capture('CAPTURE_FAILED', 2),
          capture('CAPTURE', 3, { reason: 'Transaction Recaptured' }),
        ],
      ],
      [
        'a capture that is turned down',
        'Refunded',
        () => [authorisation(), change('CAPTURE', { success: 'false' })],
      ],
      [
        'a needless second capture',
        'Authorised',
        () => [authorisation(), capture('CAPTURE', 1), capture('CAPTURE', 2, { success: 'false' })],
      ],
      [
        'an expired authorisation',
        'Refunded',
        () => [authorisation(), authorisation({ eventCode: 'EXPIRE' })],
      ],
      ['a part chargeback', 'Authorised', () => disputed(usd(250), 'CHARGEBACK')],
      [
        'a part chargeback, lost again',
        'Authorised',
        () => disputed(usd(250), 'CHARGEBACK', 'SECOND_CHARGEBACK'),
      ],
      [
        'a part refund and the rest charged back',
        'Refunded',
        () => [...disputed(usd(250), 'CHARGEBACK'), change('REFUND', { amount: usd(249) })],
      ],
      [
        'a chargeback in euros',
        'Refunded',
        () => disputed({ value: 450, currency: 'EUR' }, 'CHARGEBACK'),
      ],
      ...['PREARBITRATION_LOST', 'SCHEME_ARBITRATION_LOST'].map((end) => [
        end,
        'Refunded',
        () => disputed(usd(499), 'CHARGEBACK', 'CHARGEBACK_REVERSED', end),
      ]),
      ...['PREARBITRATION_WON', 'SCHEME_ARBITRATION_WON'].map((end) => [
        end,
        'Authorised',
        () => disputed(usd(499), 'CHARGEBACK', 'SECOND_CHARGEBACK', end),
      ]),
      ...['ISSUER_RESPONSE_TIMEFRAME_EXPIRED', 'PREARBITRATION_ISSUER_WITHDRAWN'].map((end) => [
        end,
        'Authorised',
        () => disputed(usd(499), 'CHARGEBACK', end),
      ]),
      [
        'the notice of a chargeback',
        'Authorised',
        () => [authorisation(), dispute('NOTIFICATION_OF_CHARGEBACK')],
      ],
      ['a chargeback', 'Refunded', () => [authorisation(), dispute('CHARGEBACK')]],
      [
        'a chargeback under the payment’s reference',
        'Refunded',
        () => [authorisation(), authorisation({ eventCode: 'CHARGEBACK' })],
      ],
      [
        'a chargeback that was reversed',
        'Authorised',
        () => [authorisation(), dispute('CHARGEBACK'), dispute('CHARGEBACK_REVERSED', unlinked)],
      ],
      [
        'a second chargeback',
        'Refunded',
        () => [
          authorisation(),
          dispute('CHARGEBACK'),
          dispute('CHARGEBACK_REVERSED'),
          dispute('SECOND_CHARGEBACK', unlinked),
        ],
      ],
    ];

    test.each(STORIES)('%s ends as %s, in any order and twice', async (_, expected, story) => {
      const places = [...Array(story().length * 2).keys()];
      const shuffles = fc.shuffledSubarray(places, { minLength: places.length });
      const inOrder = [places, places.toReversed()];
      for (const sequence of [...inOrder, ...fc.sample(shuffles, { seed: 4, numRuns: 3 })]) {
        await newOrder();
        const items = story();
        for (const place of sequence) expect(await deliver(items[place % items.length])).toBe(202);
        expect(await resultCode()).toBe(expected);
      }
    });

    test('a payment that unlocks nothing is logged for the owner to refund', async () => {
      await deliver(authorisation({ amount: usd(1) }));
      expect(merchant.log.at(-1)).toMatch(new RegExp(`${payment}.*unlocks nothing`));
    });

    test.each([
      ['no signature', (item) => ({ ...item, additionalData: undefined })],
      ['an empty signature', (item) => ({ ...item, additionalData: { hmacSignature: '' } })],
      ['another key', (item) => signedItem(item, 'FF'.repeat(32))],
      [
        'a refusal made a success',
        (item) => {
          return { ...signedItem({ ...item, success: 'false' }), success: 'true' };
        },
      ],
      [
        'a changed amount',
        (item) => ({ ...signedItem({ ...item, amount: usd(1) }), amount: usd(499) }),
      ],
      [
        'a changed order',
        (item) => {
          const { additionalData } = signedItem({ ...item, merchantReference: 'another' });
          return { ...item, additionalData };
        },
      ],
    ])('a forgery with %s changes nothing', async (_, forge) => {
      expect(await deliver(forge(authorisation()))).toBe(401);
      expect(await deliver(refusal(), forge(authorisation()))).toBe(401);
      expect(await buyer.confirm(order)).toMatchObject({ resultCode: 'Pending', atCheckout: true });

      await deliver(authorisation());
      expect(await deliver(forge(change('REFUND')))).toBe(401);
      expect(await resultCode()).toBe('Authorised');
    });

    test('a malformed notification is refused with its cause', async () => {
      const body = notification({ ...authorisation(), amount: undefined });
      const response = await postJson(`${merchant.origin}/webhook`, body);
      expect(response.status).toBe(400);
      expect((await response.json()).message).toContain('amount: Required');
    });

    test.each([
      [
        'signature is missing or wrong',
        () => notification(signedItem(authorisation(), 'FF'.repeat(32))),
      ],
      ['notificationItems: Required', () => ({})],
      ['not valid JSON', () => '{"live'],
      [
        'Other.*another account',
        () => notification(authorisation({ merchantAccountCode: 'Other' })),
      ],
    ])('one that is not recorded logs a warning: %s', async (cause, body) => {
      await postJson(`${merchant.origin}/webhook`, body());
      expect(merchant.log.at(-1)).toMatch(new RegExp(`"level":40.*${cause}`));
    });

    test('while a key is rotated, the new one and the old are accepted', async () => {
      const [hmacKey, stranger] = ['AB'.repeat(32), 'CD'.repeat(32)];
      const settings = { ...ADYEN, hmacKey, previousHmacKey: ADYEN.hmacKey };
      const gateway = createAdyenGateway(settings, adyen.httpClient);
      await withMerchant(database, { gateway }, async ({ origin }) => {
        const statuses = [hmacKey, ADYEN.hmacKey, stranger].map(async (key) => {
          const body = notification(signedItem(authorisation(), key));
          return (await postJson(`${origin}/webhook`, body)).status;
        });
        expect(await Promise.all(statuses)).toEqual([202, 202, 401]);
      });
    });
  });
});

test("the worked example in Adyen's guide to HMAC signatures is accepted", () => {
  const body = notification({
    additionalData: { hmacSignature: 'coqCmt/IZ4E3CzPvMY8zTjQVL5hYJUiBRg8UU+iCWo0=' },
    amount: { value: 1130, currency: 'EUR' },
    pspReference: '7914073381342284',
    eventCode: 'AUTHORISATION',
    eventDate: '2019-05-06T17:15:34.121+02:00',
    merchantAccountCode: 'TestMerchant',
    merchantReference: 'TestPayment-1407325143704',
    success: 'true',
  });
  const hmacKey = '44782DEF547AAA06C910C43932B1EB0C71FC68D9D0C057550C48EC2ACF6BA056';
  expect(readNotification(body, { hmacKey, merchantAccount: 'TestMerchant' })).toMatchObject([
    { kind: 'authorised', amount: 1130, currency: 'EUR', occurredAt: '2019-05-06T15:15:34.121Z' },
  ]);
});
