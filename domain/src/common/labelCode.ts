import { z } from 'zod';

const CROCKFORD_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const LABEL_CODE_LENGTH = 10;
const LABEL_CODE_PATTERN = /^[0-9A-HJKMNP-TV-Z]{10}$/;

export const labelCodeSchema = z.string().regex(LABEL_CODE_PATTERN);

/** A cryptographically secure source of random bytes. */
export type RandomByteSource = (byteCount: number) => Uint8Array;

export function generateLabelCode(getRandomBytes: RandomByteSource): string {
  // 256 is a multiple of the alphabet's length, so the modulo has no bias.
  return Array.from(getRandomBytes(LABEL_CODE_LENGTH), (byte) =>
    CROCKFORD_ALPHABET.charAt(byte % CROCKFORD_ALPHABET.length),
  ).join('');
}

/** Returns the canonical form of a scanned or typed code, or `null` if `text` is not a code. */
export function parseLabelCode(text: string): string | null {
  const code = text
    .toUpperCase()
    .replace(/[\s\-–—]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return LABEL_CODE_PATTERN.test(code) ? code : null;
}

/** Formats as `7K2MQ-9XD4R`. */
export function formatLabelCode(code: string): string {
  return `${code.slice(0, 5)}-${code.slice(5)}`;
}
