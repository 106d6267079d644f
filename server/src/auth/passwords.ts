import { createHmac, randomInt } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

// Without characters that are easily misread: 0 and o, 1 and i and l.
const TEMPORARY_PASSWORD_ALPHABET = '23456789abcdefghjkmnpqrstuvwxyz';
const TEMPORARY_PASSWORD_GROUP_COUNT = 3;
const TEMPORARY_PASSWORD_GROUP_LENGTH = 4;

/** Hashes with the library's default: Argon2id with 19 MiB of memory and 2 passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFC'));
}

/** Takes as long without a `passwordHash`, so timing does not reveal whether an account exists. */
export async function verifyPassword(passwordHash: string | null, password: string) {
  if (passwordHash !== null) return verify(passwordHash, password.normalize('NFC'));
  await hashPassword(password);
  return false;
}

export function generateRandomText(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet.charAt(randomInt(alphabet.length))).join('');
}

/** Returns a random password in the form `k7mq-9xd4-r2fh`. */
export function generateTemporaryPassword(): string {
  return Array.from({ length: TEMPORARY_PASSWORD_GROUP_COUNT }, () =>
    generateRandomText(TEMPORARY_PASSWORD_ALPHABET, TEMPORARY_PASSWORD_GROUP_LENGTH),
  ).join('-');
}

/** Hashes a guessable value so that a database dump alone cannot be searched for it. */
export function hashWithSecret(secret: string, purpose: string, value: string): string {
  return createHmac('sha256', secret).update(`${purpose}:${value}`).digest('base64url');
}
