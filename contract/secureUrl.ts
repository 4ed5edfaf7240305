// Matched as text: React Native's URL finds the host with a loose pattern, and reads
// `http://example.com/@localhost` as loopback.
const HTTPS = /^https:\/\/[^\s/?#\\@]+(?:[/?#]\S*)?$/i;
const LOOPBACK_HTTP = /^http:\/\/(?:localhost|127\.0\.0\.1|\[::1\])(?::\d{1,5})?(?:[/?#]\S*)?$/i;

/** Whether credentials and buyers may be sent there: HTTPS, or plain HTTP to this machine. */
export function isSecureUrl(url: string): boolean {
  return HTTPS.test(url) || LOOPBACK_HTTP.test(url);
}
