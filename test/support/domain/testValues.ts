import {
  generateId,
  generateLabelCode,
  type Actor,
  type Permission,
  type Role,
  type SiteZone,
} from '@lidmark/domain';
import { getUtcOffsets } from '../../../server/src/sites/utcOffsets';

/** A Monday morning, when London is on UTC. */
export const TEST_NOW = Date.parse('2027-01-11T09:30:00Z');
export const TEST_SITE_ID = '0b6f3c52-8d1e-4a7b-9c40-5e2f1a6d8b93';

export function createTestZone(timezone = 'Europe/London'): SiteZone {
  return { utcOffsets: getUtcOffsets(timezone, TEST_NOW) };
}

export function createTestActor(role: Role, permissions: Permission[] = []): Actor {
  return { id: generateId(), role, permissions };
}

export const TEST_MANAGER = createTestActor('manager');
export const TEST_STAFF = createTestActor('staff');

export function createTestLabelCode(): string {
  return generateLabelCode((byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)));
}
