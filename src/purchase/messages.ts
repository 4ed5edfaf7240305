import { CODE_INSTALLS } from '../../contract/recoveryCode';

/** What the Purchase screen can have to say. */
export const NOTICES = {
  unavailable: 'Purchase is unavailable in this version',
  offline: 'Purchase needs a connection',
  pricing: 'Getting the price…',
  paying: 'Confirming…',
  unreachable: "Couldn't reach payment, try again",
  declined: 'Payment was declined',
  processing: 'Payment processing',
  checkout: 'Finish paying on the checkout page',
  blocked: "Couldn't open the checkout page",
  unsaved: "This device can't save a purchase",
} as const;

export type Notice = keyof typeof NOTICES;

export const TOASTS = {
  unlocked: 'Thank you! Every skin is yours',
  restored: 'Purchase restored',
  unsaved: 'Unlocked, but not saved on this device',
  refunded: 'Your purchase was refunded',
} as const;

export const CODE_ERRORS = {
  unknown_code: 'No purchase has that code. Check it and try again.',
  code_used_up: `That code has been used on ${CODE_INSTALLS} installs already, which is its limit.`,
  code_refunded: 'The purchase with that code was refunded.',
} as const;
