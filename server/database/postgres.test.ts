import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { adyenShop } from '../testing/adyenShop';
import { asPostgresAdmin, describePostgres } from '../testing/databases';

jest.setTimeout(120_000);

/** A way to the database on which open connections can go silent, as after a failover. */
async function startRelay(database) {
  const url = new URL(database);
  const { hostname, port } = url;
  const sockets = [];
  const server = createServer((near) => {
    const far = connect(port || 5432, hostname);
    for (const socket of [near, far]) sockets.push(socket.on('error', () => {}));
    near.pipe(far).pipe(near);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${server.address().port}`;
  return {
    url: url.href,
    goSilent: () => sockets.forEach((socket) => socket.unpipe()),
    close() {
      sockets.forEach((socket) => socket.destroy());
      server.close();
    },
  };
}

describePostgres('an instance', (database) => {
  let relay, shop;
  const health = async () => (await fetch(`${shop.merchant.origin}/health`)).status;

  beforeEach(async () => {
    relay = await startRelay(database);
    shop = adyenShop(relay.url);
    await shop.start();
  });
  afterEach(() => shop.stop().finally(relay.close));

  test('recovers when every pooled connection goes silent', async () => {
    const buyer = shop.buyer();
    const { purchaseRef } = await shop.buy(buyer);
    const askOnAll = () => Promise.all(Array.from({ length: 40 }, () => buyer.restore()));
    await askOnAll();
    relay.goSilent();
    expect((await askOnAll()).map(({ status }) => status)).toContain(500);
    for (const { purchase } of await askOnAll()) expect(purchase).toMatchObject({ purchaseRef });
    expect(await health()).toBe(200);
  });

  test('is unhealthy while the database takes no writes', async () => {
    const name = new URL(database).pathname.slice(1);
    expect(await health()).toBe(200);
    await asPostgresAdmin(`alter database ${name} set default_transaction_read_only = on`);
    await shop.restart();
    expect((await shop.buyer().restore()).status).toBe(200);
    expect(await health()).toBe(500);
  });
});
