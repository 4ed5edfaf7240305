import { sandboxGateway } from '../gateways/sandbox';
import { createMerchant } from '../merchant';

/** A merchant on a free loopback port, with everything that it logs kept in `log`. */
export async function startMerchant(database, options = {}) {
  const log = [];
  const app = await createMerchant({
    database,
    createDatabase: true,
    gateway: sandboxGateway,
    price: { amount: 499, currency: 'USD' },
    requestsPerMinute: 1e6,
    logger: { level: 'trace', stream: { write: (line) => log.push(line) } },
    ...options,
  });
  const origin = await app.listen({ host: '127.0.0.1', port: 0 });
  return { origin, log, close: () => app.close() };
}

/** Runs `work` with a merchant of its own. */
export async function withMerchant(database, options, work) {
  const merchant = await startMerchant(database, options);
  try {
    return await work(merchant);
  } finally {
    await merchant.close();
  }
}
