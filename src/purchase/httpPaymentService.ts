import { z } from 'zod/v3';
import {
  type Channel,
  ITEM,
  confirmReply,
  orderReply,
  refusalSchema,
  restoreReply,
} from '../../contract/api';
import { isSecureUrl } from '../../contract/secureUrl';
import type { InstallIdentity } from '../platform/services';
import type { Answer, PaymentService } from './paymentService';

const TIMEOUT_MS = 15_000;

const errorReply = z.object({ error: refusalSchema });

interface Options {
  merchantUrl: string;
  installIdentity: InstallIdentity;
  channel: Channel;
}

async function read<T>(response: Response, schema: z.ZodType<T>): Promise<Answer<T>> {
  if (response.ok) return { reply: schema.parse(await response.json()) };
  if (response.status >= 500) return { failure: 'unreachable' };
  const refusal = errorReply.safeParse(await response.json().catch(() => undefined)).data?.error;
  return { failure: refusal ?? (response.status === 404 ? 'not_found' : 'unreachable') };
}

/** Undefined when there is no merchant, or none to which an install ID may safely be sent. */
export function createHttpPaymentService({
  merchantUrl,
  installIdentity,
  channel,
}: Options): PaymentService | undefined {
  if (!isSecureUrl(merchantUrl)) return undefined;
  const base = merchantUrl.replace(/\/+$/, '');

  async function post<T>(path: string, fields: object, schema: z.ZodType<T>): Promise<Answer<T>> {
    // React Native's AbortSignal.timeout would leave its timer running after the reply.
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
    try {
      const response = await fetch(base + path, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ installId: await installIdentity.get(), ...fields }),
        signal: controller.signal,
      });
      return await read(response, schema);
    } catch {
      return { failure: 'unreachable' };
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    mayKnowInstall: () => installIdentity.exists().catch(() => false),
    createOrder: () => post('/order', { item: ITEM, channel }, orderReply),
    confirm: (orderId) => post('/confirm', { orderId }, confirmReply),
    restore: (recoveryCode) => post('/restore', { recoveryCode }, restoreReply),
  };
}
