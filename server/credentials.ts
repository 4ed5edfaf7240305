import { createHash, createHmac } from 'node:crypto';
import { CODE_ALPHABET, CODE_LENGTH, groupCode } from '../contract/recoveryCode';

/** Install IDs and codes are long and random, so a fast hash with no salt cannot be searched. */
export function hashCredential(credential: string): string {
  return createHash('sha256').update(credential).digest('base64url');
}

/**
 * Derived from the buyer's install ID, which the merchant sees in each request and never keeps.
 * So the buyer can be told the same code again, and a copy of the database yields none.
 */
export function recoveryCodeFor(installId: string, orderId: string): string {
  const bytes = createHmac('sha256', installId).update(`recovery:${orderId}`).digest();
  const characters = Array.from(bytes.subarray(0, CODE_LENGTH), (byte) =>
    CODE_ALPHABET.charAt(byte % CODE_ALPHABET.length),
  );
  return groupCode(characters.join(''));
}
