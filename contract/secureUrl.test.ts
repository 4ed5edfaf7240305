import { isSecureUrl } from './secureUrl';

test.each([
  'https://pay.example.com',
  'https://pay.example.com:8443/dice/?a=b@c',
  'http://localhost:8787/',
  'http://127.0.0.1',
  'http://[::1]:8787/checkout/1',
])('%s is allowed', (url) => expect(isSecureUrl(url)).toBe(true));

test.each([
  '',
  'pay.example.com',
  'http://pay.example.com',
  'http://localhost.example.com',
  'http://127.0.0.1.example.com/',
  'http://localhost@example.com/',
  'http://localhost:80@example.com/',
  'http://example.com/@localhost',
  'https://',
  'javascript:alert(1)//https://example.com',
  'tel:123',
])('%j is refused', (url) => expect(isSecureUrl(url)).toBe(false));
