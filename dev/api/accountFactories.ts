import { generateId, type Organization, type Site } from '@lidmark/domain';
import { getUtcOffsets } from '../../server/src/sites/utcOffsets';
import type { StoredUser } from './FakeDatabase';

export type SiteOptions = Pick<Site, 'orgId'> & Partial<Omit<Site, 'utcOffsets'>>;
export type UserOptions = Pick<StoredUser, 'orgId' | 'email' | 'password'> & Partial<StoredUser>;

export function createOrganization(options: Partial<Organization>, now: number): Organization {
  return {
    id: generateId(),
    name: 'Test Kitchens',
    licenceNumber: 'FB-0001',
    createdAt: now,
    ...options,
  };
}

export function createSite(options: SiteOptions, now: number): Site {
  const { timezone = 'Europe/London' } = options;
  return {
    id: generateId(),
    name: 'Test Kitchen',
    currency: 'GBP',
    temperatureUnit: 'C',
    ...options,
    timezone,
    utcOffsets: getUtcOffsets(timezone, now),
  };
}

export function createUser(options: UserOptions): StoredUser {
  return {
    id: generateId(),
    siteIds: [],
    displayName: 'Test User',
    role: 'staff',
    permissions: [],
    status: 'active',
    mustChangePassword: false,
    receivesCheckAlerts: false,
    deletionRequestedAt: null,
    ...options,
  };
}
