import { randomUUID } from 'node:crypto';

/** Sends a value as JSON, and a string as it is. */
export function postJson(url, body, headers = {}) {
  return fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: typeof body === 'string' ? body : JSON.stringify(body),
  });
}

/** One install of the app, talking to the merchant at `origin`. */
export function newBuyer(origin, installId = randomUUID()) {
  async function post(path, fields) {
    const response = await postJson(origin + path, { installId, ...fields });
    return { status: response.status, ...(await response.json()) };
  }

  const buyer = {
    installId,
    order: (fields) => post('/order', fields),
    confirm: ({ orderId }) => post('/confirm', { orderId }),
    restore: (recoveryCode) => post('/restore', { recoveryCode }),

    /** Presses a button on the sandbox's checkout page. */
    async choose({ orderId }, outcome) {
      const page = await fetch(`${origin}/checkout/${orderId}/sandbox`, {
        method: 'POST',
        body: new URLSearchParams({ outcome }),
      });
      return page.text();
    },

    /** A whole sandbox purchase. Gives the order and the merchant's confirmation together. */
    async buy() {
      const order = await buyer.order();
      await buyer.choose(order, 'pay');
      return { ...order, ...(await buyer.confirm(order)) };
    },
  };
  return buyer;
}
