import closeWithGrace from 'close-with-grace';
import { readConfig, type Config } from './config';
import { createAdyenGateway } from './gateways/adyen';
import type { Gateway } from './gateways/gateway';
import { sandboxGateway } from './gateways/sandbox';
import { createMerchant } from './merchant';

/** Longer than a call to the provider may take, so that requests under way can finish. */
const SHUTDOWN_MS = 15_000;

function gatewayFor(config: Config): Gateway {
  if (config.GATEWAY === 'sandbox') return sandboxGateway;
  return createAdyenGateway({
    environment: config.ADYEN_ENVIRONMENT,
    apiKey: config.ADYEN_API_KEY,
    merchantAccount: config.ADYEN_MERCHANT_ACCOUNT,
    hmacKey: config.ADYEN_HMAC_KEY,
    liveUrlPrefix: config.ADYEN_LIVE_URL_PREFIX,
    themeId: config.ADYEN_THEME_ID,
  });
}

async function main() {
  const config = readConfig(process.env);
  const gateway = gatewayFor(config);
  const app = await createMerchant({
    database: config.DATABASE_URL,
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
