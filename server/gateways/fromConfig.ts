import type { Config } from '../config';
import { createAdyenGateway } from './adyen';
import type { Gateway } from './gateway';
import { sandboxGateway } from './sandbox';

export function gatewayFor(config: Config): Gateway {
  if (config.GATEWAY === 'sandbox') return sandboxGateway;
  return createAdyenGateway({
    environment: config.ADYEN_ENVIRONMENT,
    apiKey: config.ADYEN_API_KEY,
    merchantAccount: config.ADYEN_MERCHANT_ACCOUNT,
    hmacKey: config.ADYEN_HMAC_KEY,
    previousHmacKey: config.ADYEN_PREVIOUS_HMAC_KEY,
    liveUrlPrefix: config.ADYEN_LIVE_URL_PREFIX,
    themeId: config.ADYEN_THEME_ID,
    countryCode: config.ADYEN_COUNTRY_CODE,
  });
}
