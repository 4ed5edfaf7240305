import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { createHttpPaymentService } from './httpPaymentService';

const installId = '0f8fad5b-d9cb-469f-a165-70867728950e';
const options = { installIdentity: { get: async () => installId }, channel: 'phone' };
const order = { orderId: 'o1', amount: 499, currency: 'USD' };

let server, merchantUrl, payments, requests, respond;

function replyWith(status, body) {
  respond = (response) => {
    response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
  };
}

beforeEach(async () => {
  requests = [];
  server = createServer(async (request, response) => {
    requests.push([request.method, request.url, await json(request)]);
    respond(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  merchantUrl = `http://127.0.0.1:${server.address().port}/shop/`;
  payments = createHttpPaymentService({ ...options, merchantUrl });
});

afterEach(() => {
  jest.useRealTimers();
  server.closeAllConnections();
  server.close();
});

test('every request carries the install ID, and the plainest replies will do', async () => {
  replyWith(200, order);
  expect(await payments.createOrder()).toEqual({ reply: order });
  replyWith(200, { resultCode: 'Authorised', purchaseRef: 'p1' });
  expect((await payments.confirm('o1')).reply.purchaseRef).toBe('p1');
  replyWith(200, { purchase: null, refunded: [] });
  await payments.restore('CODE');
  expect(requests).toEqual([
    ['POST', '/shop/order', { installId, item: 'unlock_all', channel: 'phone' }],
    ['POST', '/shop/confirm', { installId, orderId: 'o1' }],
    ['POST', '/shop/restore', { installId, recoveryCode: 'CODE' }],
  ]);
});

test.each([
  ['an unknown code', 200, { resultCode: 'Approved', purchaseRef: 'p1' }, 'unreachable'],
  ['no purchase reference', 200, { resultCode: 'Authorised' }, 'unreachable'],
  ['cut-off JSON', 200, '{"resultCode":"Authorised","purch', 'unreachable'],
  ['a captive portal', 200, '<html>Sign in to the Wi-Fi</html>', 'unreachable'],
  ['a 5xx that says yes', 500, { resultCode: 'Authorised', purchaseRef: 'p1' }, 'unreachable'],
  ['a 5xx that names a refusal', 503, { error: 'unknown_order' }, 'unreachable'],
  ['a rate limit', 429, { error: 'rate_limited' }, 'unreachable'],
  ['a bare 404', 404, 'Not Found', 'not_found'],
  ['a refusal', 404, { error: 'unknown_order' }, 'unknown_order'],
])('%s is a failure', async (_, status, body, failure) => {
  replyWith(status, body);
  expect(await payments.confirm('o1')).toEqual({ failure });
});

test.each([
  { amount: 4.99 },
  { amount: -1 },
  { currency: 'dollars' },
  { checkoutUrl: 'http://pay.example.com/1' },
  { checkoutUrl: 'javascript:void 0' },
])('an order with %j is refused', async (fields) => {
  replyWith(200, { ...order, ...fields });
  expect(await payments.createOrder()).toEqual({ failure: 'unreachable' });
});

test.each([
  ['never answers', () => {}],
  ['stalls in mid-reply', (response) => response.write('{"resultCode"')],
])('a merchant that %s is given up after 15 s', async (_, stall) => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  const heard = new Promise((resolve) => (respond = (response) => resolve(stall(response))));
  const answered = jest.fn();
  const answer = payments.confirm('o1').then(answered);
  await heard;
  await jest.advanceTimersByTimeAsync(14_999);
  expect(answered).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1);
  await answer;
  expect(answered).toHaveBeenCalledWith({ failure: 'unreachable' });
});

test('with no install ID nothing is sent', async () => {
  const installIdentity = { get: () => Promise.reject(new Error('The keychain is locked')) };
  const locked = createHttpPaymentService({ ...options, merchantUrl, installIdentity });
  expect(await locked.createOrder()).toEqual({ failure: 'unreachable' });
  expect(requests).toEqual([]);
});

test.each(['', 'http://pay.example.com'])('there is no service for the address %j', (url) => {
  expect(createHttpPaymentService({ ...options, merchantUrl: url })).toBeUndefined();
});
