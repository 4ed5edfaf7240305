import app from '../../app.json';
import type { config as phoneConfig } from './config';

/** Lets one static build serve any merchant: whoever hosts the page names it in this tag. */
const hosted = document.querySelector<HTMLMetaElement>('meta[name="merchant-url"]')?.content;

export const config: typeof phoneConfig = {
  merchantUrl: hosted ? new URL(hosted, document.baseURI).href : app.merchantUrl,
  privacyPolicyUrl: app.privacyPolicyUrl,
  reportAdUrl: app.reportAdUrl,
};
