import closeWithGrace from 'close-with-grace';
import { readConfig } from './config';
import { gatewayFor } from './gateways/fromConfig';
import { createMerchant } from './merchant';

/** Longer than a call to the provider may take, so that requests under way can finish. */
const SHUTDOWN_MS = 15_000;

async function main() {
  const config = readConfig(process.env);
  const gateway = gatewayFor(config);
  const app = await createMerchant({
    database: config.DATABASE_URL,
    createDatabase: config.GATEWAY === 'sandbox',
    gateway,
    price: { amount: config.PRICE_AMOUNT, currency: config.PRICE_CURRENCY },
    publicUrl: config.GATEWAY === 'adyen' ? config.PUBLIC_URL : undefined,
    trustProxy: config.TRUST_PROXY,
    requestsPerMinute: config.RATE_LIMIT,
    logger: true,
  });
  closeWithGrace({ delay: SHUTDOWN_MS }, async ({ err }) => {
    if (err) app.log.error(err, 'Stopping after an error');
    await app.close();
  });
  await app.listen({
    host: config.HOST,
    port: config.PORT,
    listenTextResolver: (address) => `Merchant (${gateway.name}) listening at ${address}`,
  });
}

main().catch((error: Error) => {
  console.error(`The merchant cannot start.\n${error.message || error}`);
  process.exit(1);
});
