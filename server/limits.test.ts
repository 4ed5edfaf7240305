import { randomUUID } from 'node:crypto';
import { createSandboxMerchant } from './sandboxMerchant';
import { adyenShop } from './testing/adyenShop';
import { postJson } from './testing/buyer';
import { describeEachDatabase } from './testing/databases';
import { startMerchant, withMerchant } from './testing/merchants';

jest.setTimeout(60_000);

const installId = randomUUID();

describeEachDatabase('bad requests', (database) => {
  let merchant;
  beforeAll(async () => {
    merchant = await startMerchant(database);
  });
  afterAll(() => merchant.close());

  test.each([
    ['no install ID', '/order', {}, 400, 'installId: Required'],
    ['a guessable install ID', '/order', { installId: 'abc' }, 400, 'installId: Expected 16'],
    ['another item', '/order', { installId, item: 'gold' }, 400, 'item: '],
    ['a list', '/order', [], 400, 'body: Expected object'],
    ['no order ID', '/confirm', { installId }, 400, 'orderId: Required'],
    ['a number as order ID', '/confirm', { installId, orderId: 7 }, 400, 'orderId: Expected'],
    ['a NUL in an order ID', '/confirm', { installId, orderId: 'a\0' }, 400, 'orderId: '],
    ['quotes in an order ID', '/confirm', { installId, orderId: `'"` }, 404, 'no such order'],
    ['a short code', '/restore', { installId, recoveryCode: 'AB' }, 400, '20 letters and digits'],
    ['broken JSON', '/confirm', '{"installId', 400, 'not valid JSON'],
    ['an empty body', '/confirm', '', 400, 'cannot be empty'],
    ['a huge body', '/order', { installId, note: 'x'.repeat(3000) }, 413, 'too large'],
    ['an unknown outcome', '/checkout/x/sandbox', { outcome: 'win' }, 400, 'outcome: '],
  ])('%s is refused with its cause', async (_, url, payload, status, cause) => {
    const response = await postJson(merchant.origin + url, payload);
    expect(response.status).toBe(status);
    expect((await response.json()).message).toContain(cause);
  });

  test('a form in place of JSON is refused', async () => {
    const body = new URLSearchParams({ installId });
    const response = await fetch(`${merchant.origin}/order`, { method: 'POST', body });
    expect(response.status).toBe(415);
  });

  test.each(['', '/return', '/sandbox'])('an unknown checkout%s is a plain page', async (path) => {
    const response = await fetch(`${merchant.origin}/checkout/%3Cb%3Emissing${path}`);
    const page = await response.text();
    expect(response.status).toBe(404);
    expect(page).toContain('Tap Buy in the app');
    expect(page).not.toContain('missing');
  });

  test('a web app on another origin may call, and may read errors', async () => {
    const origin = 'https://dice.example';
    const preflight = await fetch(`${merchant.origin}/order`, {
      method: 'OPTIONS',
      headers: {
        origin,
        'access-control-request-method': 'POST',
        'access-control-request-headers': 'content-type',
      },
    });
    expect(preflight.status).toBe(204);
    expect(preflight.headers.get('access-control-allow-headers')).toBe('content-type');
    const refused = await postJson(`${merchant.origin}/order`, {}, { origin });
    expect(refused.status).toBe(400);
    expect(refused.headers.get('access-control-allow-origin')).toBe('*');
  });

  // Each digit stands for a client's address in X-Forwarded-For, to which a proxy appends.
  test.each([
    ['each client has its own allowance', 'loopback', ['1', '1', '1', '2'], [200, 200, 429, 200]],
    ['a client cannot pose as another', 'loopback', ['7,1', '8,1', '9,1'], [200, 200, 429]],
    ['only the named proxy is believed', '192.0.2.200', ['1', '2', '3'], [200, 200, 429]],
  ])('behind a proxy, %s', (_, trustProxy, chains, expected) =>
    withMerchant(database, { requestsPerMinute: 2, trustProxy }, async ({ origin }) => {
      const statuses = [];
      for (const chain of chains) {
        const headers = { 'x-forwarded-for': chain.replace(/\d/g, '192.0.2.$&') };
        statuses.push((await postJson(`${origin}/restore`, { installId }, headers)).status);
      }
      expect(statuses).toEqual(expected);
      expect((await fetch(`${origin}/health`)).status).toBe(200);
    }),
  );

  test('routes added beside the sandbox merchant are neither limited nor shared', async () => {
    const app = await createSandboxMerchant(database);
    app.get('/', async () => 'the app');
    const response = await fetch(await app.listen({ host: '127.0.0.1', port: 0 }));
    const body = await response.text();
    await app.close();
    expect(body).toBe('the app');
    expect([...response.headers.keys()].join()).not.toMatch(/ratelimit|access-control/);
  });
});

describeEachDatabase('buyers behind one address', (database) => {
  const shop = adyenShop(database);
  beforeAll(() => shop.start({ requestsPerMinute: 3 }));
  afterAll(() => shop.stop());

  test('may all poll and be paid for, and a refused checkout is a page', async () => {
    const buyers = [shop.buyer(), shop.buyer()];
    const orders = await Promise.all(buyers.map((buyer) => buyer.order()));
    const poll = () => Promise.all(buyers.map((buyer, i) => buyer.confirm(orders[i])));
    for (let i = 0; i < 30; i++) await poll();
    expect((await shop.checkout(orders[0])).status).toBe(303);

    const page = await shop.checkout(orders[1]);
    expect([page.status, page.headers.get('content-type')]).toEqual([
      429,
      'text/html; charset=utf-8',
    ]);
    expect(await page.text()).toContain('Try again in a minute');

    for (const order of [...orders, ...orders]) await shop.pay(order, `psp-${order.orderId}`);
    for (const { resultCode } of await poll()) expect(resultCode).toBe('Authorised');
  });
});
