import { createCipheriv, createDecipheriv, createHash, createHmac, randomBytes } from 'node:crypto';
import { CODE_ALPHABET, CODE_LENGTH, groupCode } from '../contract/recoveryCode';

const CIPHER = 'aes-256-ctr';
const IV_BYTES = 16;

/** Install IDs and codes are long and random, so a fast hash with no salt cannot be searched. */
export function hashCredential(credential: string): string {
  return createHash('sha256').update(credential).digest('base64url');
}

/** The merchant sees an install ID in each request and never keeps it, so the database yields none of these. */
function secretOf(installId: string, purpose: string): Buffer {
  return createHmac('sha256', installId).update(purpose).digest();
}

function codeFrom(bytes: Buffer): string {
  const characters = Array.from(bytes.subarray(0, CODE_LENGTH), (byte) =>
    CODE_ALPHABET.charAt(byte % CODE_ALPHABET.length),
  );
  return groupCode(characters.join(''));
}

/** An order's first code. It is derived, so its buyer can be told the same one again. */
export function recoveryCodeFor(installId: string, orderId: string): string {
  return codeFrom(secretOf(installId, `recovery:${orderId}`));
}

export function randomRecoveryCode(): string {
  return codeFrom(randomBytes(CODE_LENGTH));
}

/** Encrypts a code so that it can be told again to the install that typed it, and to no other. */
export function sealCode(code: string, installId: string): string {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(CIPHER, secretOf(installId, 'seal'), iv);
  return Buffer.concat([iv, cipher.update(code)]).toString('base64url');
}

export function unsealCode(sealed: string, installId: string): string {
  const bytes = Buffer.from(sealed, 'base64url');
  const cipher = createDecipheriv(CIPHER, secretOf(installId, 'seal'), bytes.subarray(0, IV_BYTES));
  return cipher.update(bytes.subarray(IV_BYTES)).toString();
}
