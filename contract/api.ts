import { z } from 'zod/v3';
import { priceSchema } from './price';
import { recoveryCodeSchema } from './recoveryCode';
import { isSecureUrl } from './secureUrl';

export const ITEM = 'unlock_all';

/** Where the page at the end of checkout sends a buyer who came from the phone app. */
export const RETURN_LINK = 'polyhedraldice://purchase';

const installId = z.string().regex(/^[\w-]{16,128}$/, 'Expected 16 to 128 letters, digits or - _');

/** Opaque to the app, so that any backend's IDs will do. */
export const referenceSchema = z.string().regex(/^[ -~]{1,200}$/, 'Expected 1 to 200 characters');

const channel = z.enum(['phone', 'web']);
export type Channel = z.infer<typeof channel>;

export const orderRequest = z.object({
  installId,
  item: z.literal(ITEM).default(ITEM),
  channel: channel.default('web'),
});

export const orderReply = priceSchema.extend({
  orderId: referenceSchema,
  checkoutUrl: z.string().refine(isSecureUrl, 'Expected an HTTPS address').nullish(),
});
export type OrderReply = z.infer<typeof orderReply>;

const purchase = z.object({
  purchaseRef: referenceSchema,
  recoveryCode: referenceSchema.nullish(),
  /** The owner has issued a new code, so any that this install holds no longer works. */
  codeReplaced: z.boolean().optional(),
});
export type Purchase = z.infer<typeof purchase>;

export const confirmRequest = z.object({ installId, orderId: referenceSchema });

const noPurchase = z.object({ purchaseRef: z.string().nullish() });

export const confirmReply = z.discriminatedUnion('resultCode', [
  purchase.extend({ resultCode: z.literal('Authorised') }),
  noPurchase.extend({
    resultCode: z.literal('Pending'),
    /** The buyer has not finished the checkout page, so no payment is on its way yet. */
    atCheckout: z.boolean().optional(),
  }),
  noPurchase.extend({ resultCode: z.enum(['Refused', 'Cancelled', 'Refunded']) }),
]);
export type ConfirmReply = z.infer<typeof confirmReply>;

export const restoreRequest = z.object({ installId, recoveryCode: recoveryCodeSchema.optional() });

export const restoreReply = z.object({
  purchase: purchase.nullable(),
  /** An order of this install whose payment is on its way. */
  pending: referenceSchema.optional(),
  /** This install's purchases that were refunded or charged back. */
  refunded: z.array(referenceSchema),
});
export type RestoreReply = z.infer<typeof restoreReply>;

/** The errors that the app acts on. Any other is a failure to be tried again. */
export const refusalSchema = z.enum([
  'unknown_order',
  'unknown_code',
  'code_used_up',
  'code_refunded',
]);
export type Refusal = z.infer<typeof refusalSchema>;
