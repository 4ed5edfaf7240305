import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { openDatabase } from './database/open';
import { adyenShop } from './testing/adyenShop';
import { ADYEN, notification, signedItem } from './testing/adyenStandIn';
import { newBuyer, postJson } from './testing/buyer';
import { asPostgresAdmin, describeEachDatabase, describePostgres } from './testing/databases';
import { spawnMerchant } from './testing/merchantProcess';

jest.setTimeout(120_000);

const running = [];
afterEach(() => Promise.all(running.splice(0).map((merchant) => merchant.stop('SIGKILL'))));

/** With Adyen's gateway, whose webhooks need no call out. These tests never open a checkout. */
function start(DATABASE_URL) {
  const merchant = spawnMerchant({
    DATABASE_URL,
    PUBLIC_URL: 'http://127.0.0.1',
    ADYEN_ENVIRONMENT: ADYEN.environment,
    ADYEN_API_KEY: ADYEN.apiKey,
    ADYEN_MERCHANT_ACCOUNT: ADYEN.merchantAccount,
    ADYEN_HMAC_KEY: ADYEN.hmacKey,
  });
  running.push(merchant);
  return merchant;
}

async function reportPaid(origin, { orderId }) {
  const fields = { eventCode: 'AUTHORISATION', merchantReference: orderId };
  const item = signedItem({ ...fields, pspReference: `psp-${orderId}` });
  return (await postJson(`${origin}/webhook`, notification(item))).status;
}

test('it refuses to start without credentials, and says how to try it', async () => {
  const { code, output } = await spawnMerchant({}).exited;
  expect(code).toBe(1);
  expect(output).toContain('ADYEN_API_KEY: Not set');
  expect(output).toContain('GATEWAY=sandbox');
});

const init = (database) => adyenShop(database).run('init');

describeEachDatabase('the process', (database, another) => {
  const empty = another();
  beforeAll(() => init(database));

  test('it refuses a place with no shop, until the command line has made one', async () => {
    const refused = await start(empty).exited;
    expect(refused).toEqual({ code: 1, output: expect.stringContaining('shop -- init') });
    const env = { GATEWAY: 'sandbox', DATABASE_URL: empty };
    expect((await spawnMerchant(env, ['server/cli/main.ts', 'init']).exited).code).toBe(0);
    expect((await fetch(`${await start(empty).origin()}/health`)).status).toBe(200);
  });

  test('killed in the middle of purchases, it loses none that it acknowledged', async () => {
    const first = start(database);
    const origin = await first.origin();
    const acknowledged = [];
    const unanswered = [];

    async function buyUntilKilled() {
      for (;;) {
        const { installId, order: placeOrder } = newBuyer(origin);
        const order = await placeOrder().catch(() => undefined);
        if (!order) return;
        const status = await reportPaid(origin, order).catch(() => undefined);
        (status === 202 ? acknowledged : unanswered).push({ installId, order });
        if (acknowledged.length === 40) void first.stop('SIGKILL');
      }
    }
    await Promise.all(Array.from({ length: 8 }, buyUntilKilled));
    expect(acknowledged.length).toBeGreaterThanOrEqual(40);

    const again = await start(database).origin();
    // Adyen sends again only what was not acknowledged.
    for (const { order } of unanswered) expect(await reportPaid(again, order)).toBe(202);
    for (const { installId, order } of [...acknowledged, ...unanswered]) {
      expect((await newBuyer(again, installId).confirm(order)).resultCode).toBe('Authorised');
    }
  });

  test('told to stop, it finishes the request in hand and exits cleanly', async () => {
    const merchant = spawnMerchant({ GATEWAY: 'sandbox', DATABASE_URL: database });
    running.push(merchant);
    const origin = await merchant.origin();
    const headers = { 'content-type': 'application/json', expect: '100-continue' };
    const slow = request(`${origin}/order`, { method: 'POST', headers, agent: false });
    slow.flushHeaders();
    await once(slow, 'continue');

    const exited = merchant.stop();
    const isServing = () =>
      fetch(`${origin}/health`).then(
        ({ ok }) => ok,
        () => false,
      );
    while (await isServing());
    slow.end(JSON.stringify({ installId: randomUUID() }));
    const [response] = await once(slow, 'response');
    expect(JSON.parse(await text(response))).toMatchObject({ amount: 499 });
    expect((await exited).code).toBe(0);
  });
});

describePostgres('two instances', (database) => {
  beforeAll(() => init(database));

  test('100 confirms at once, amid repeated webhooks, make one purchase', async () => {
    const origins = await Promise.all([start(database).origin(), start(database).origin()]);
    const installId = randomUUID();
    const order = await newBuyer(origins[0], installId).order();
    const onBoth = (count, work) =>
      Promise.all(Array.from({ length: count }, (_, i) => work(origins[i % 2])));
    const confirm = (origin) => newBuyer(origin, installId).confirm(order);

    const [during, deliveries] = await Promise.all([
      onBoth(100, confirm),
      onBoth(10, (origin) => reportPaid(origin, order)),
    ]);
    const after = await onBoth(100, confirm);

    expect(new Set(deliveries)).toEqual(new Set([202]));
    expect(after[0].resultCode).toBe('Authorised');
    for (const reply of [...during.filter(({ atCheckout }) => !atCheckout), ...after]) {
      expect(reply).toEqual(after[0]);
    }
    const db = await openDatabase(database);
    const events = await db.selectFrom('events').select('kind').execute();
    await db.destroy();
    expect(events).toEqual([{ kind: 'authorised' }]);
  });

  test('an instance outlives the loss of its database connections', async () => {
    const buyer = newBuyer(await start(database).origin());
    const order = await buyer.order();
    const busy = Promise.all(Array.from({ length: 200 }, () => buyer.confirm(order)));
    await asPostgresAdmin(
      'select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1',
      [new URL(database).pathname.slice(1)],
    );
    for (const { status } of await busy) expect([200, 500]).toContain(status);
    expect((await buyer.confirm(order)).status).toBe(200);
  });
});
