import app from '../../app.json';

/** The owner's settings. An empty string means that one is not set. */
export const config = {
  merchantUrl: app.merchantUrl,
  privacyPolicyUrl: app.privacyPolicyUrl,
  reportAdUrl: app.reportAdUrl,
};
