import type { RandomByteSource } from '@lidmark/domain';
import { pbkdf2 } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { createSerialQueue } from '../../utils/serialQueue';
import type { SecureStorage } from '../storage/interfaces';
import { readVersionedJson, writeVersionedJson } from '../storage/versionedJson';

export const PIN_LENGTH = 4;
export const MAX_PIN_ATTEMPTS = 5;

const SALT_BYTE_COUNT = 16;
// No work factor protects 10,000 values from an offline search: secure storage and the attempt
// limit do. This count keeps an unlock quick on an interpreter without a JIT.
const ITERATION_COUNT = 250;

interface StoredPin {
  salt: string;
  verifier: string;
  failedAttemptCount: number;
}

/** With `remainingAttemptCount` 0, the verifier is deleted and the user needs their password. */
export type PinCheck = { isCorrect: true } | { isCorrect: false; remainingAttemptCount: number };

function getPinKey(userId: string): string {
  return `pin.${userId}`;
}

function deriveVerifier(pin: string, salt: string): string {
  return bytesToHex(pbkdf2(sha256, pin, salt, { c: ITERATION_COUNT }));
}

/** Each user's salted PIN verifier and failed attempt count, in secure storage. */
export class PinVault {
  private readonly runSerially = createSerialQueue();

  constructor(
    private readonly secureStorage: SecureStorage,
    private readonly getRandomBytes: RandomByteSource,
  ) {}

  savePin(userId: string, pin: string): Promise<void> {
    const salt = bytesToHex(this.getRandomBytes(SALT_BYTE_COUNT));
    const stored = { salt, verifier: deriveVerifier(pin, salt), failedAttemptCount: 0 };
    return this.runSerially(() => this.writePin(userId, stored));
  }

  deletePin(userId: string): Promise<void> {
    return this.runSerially(() => this.secureStorage.removeItem(getPinKey(userId)));
  }

  checkPin(userId: string, pin: string): Promise<PinCheck> {
    return this.runSerially(async () => {
      const stored = await readVersionedJson<StoredPin>(this.secureStorage, getPinKey(userId));
      if (stored && stored.failedAttemptCount < MAX_PIN_ATTEMPTS) {
        // The attempt is stored before the comparison, so that ending the app cannot undo it.
        const failedAttemptCount = stored.failedAttemptCount + 1;
        await this.writePin(userId, { ...stored, failedAttemptCount });
        if (deriveVerifier(pin, stored.salt) === stored.verifier) {
          await this.writePin(userId, { ...stored, failedAttemptCount: 0 });
          return { isCorrect: true };
        }
        const remainingAttemptCount = MAX_PIN_ATTEMPTS - failedAttemptCount;
        if (remainingAttemptCount > 0) return { isCorrect: false, remainingAttemptCount };
      }
      await this.secureStorage.removeItem(getPinKey(userId));
      return { isCorrect: false, remainingAttemptCount: 0 };
    });
  }

  private writePin(userId: string, stored: StoredPin): Promise<void> {
    return writeVersionedJson(this.secureStorage, getPinKey(userId), stored);
  }
}
