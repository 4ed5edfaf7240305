import { z } from 'zod/v3';

/** Crockford's base 32, which leaves out the letters that look like digits. */
export const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** At five bits a character, a code holds 100 bits. */
export const CODE_LENGTH = 20;

/** How many installs share a purchase, besides the one that paid. The oldest gives way to a new one. */
export const CODE_INSTALLS = 5;

/** A code takes at most this many new installs in any such span of days. */
export const CODE_RATE = { installs: 10, days: 30 };

// Keyboards and chat apps swap hyphens for other dashes, and pasted text brings invisible marks.
const SEPARATORS = /[\s\-_.\u00AD\u200B-\u2015\u2060\u2212]/g;

export function groupCode(characters: string): string {
  return characters.replace(/.{4}(?=.)/g, '$&-');
}

/** Takes a code as people type it and gives its one written form, `XXXX-XXXX-XXXX-XXXX-XXXX`. */
export const recoveryCodeSchema = z
  .string()
  .transform((typed) =>
    typed.replace(SEPARATORS, '').toUpperCase().replace(/O/g, '0').replace(/[IL]/g, '1'),
  )
  .refine((code) => code.length === CODE_LENGTH && /^[0-9A-Z]*$/.test(code), {
    message: `A recovery code has ${CODE_LENGTH} letters and digits`,
  })
  .transform(groupCode);
