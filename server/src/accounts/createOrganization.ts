import { generateId, type Organization, type Site, type User } from '@lidmark/domain';
import { generateTemporaryPassword, hashPassword } from '../auth/passwords';
import { runTransaction, type Database } from '../database/database';
import { organizations, sites } from '../database/schema';
import { toSite } from '../sites/siteAccess';
import { insertUser } from './users';

export interface NewOrganization {
  organization: Pick<Organization, 'name' | 'licenceNumber'>;
  site: Pick<Site, 'name' | 'timezone' | 'currency' | 'temperatureUnit'>;
  administrator: Pick<User, 'displayName' | 'email'>;
}

/** Creates an organization, its first site and an administrator with a temporary password. */
export async function createOrganization(database: Database, fields: NewOrganization, now: number) {
  const temporaryPassword = generateTemporaryPassword();
  const passwordHash = await hashPassword(temporaryPassword);
  const organization = { ...fields.organization, id: generateId(), createdAt: now };
  const site = { ...fields.site, id: generateId(), orgId: organization.id };

  const administrator = await runTransaction(database, async (transaction) => {
    await transaction.insert(organizations).values(organization);
    await transaction.insert(sites).values(site);
    return insertUser(transaction, {
      ...fields.administrator,
      orgId: organization.id,
      siteIds: [site.id],
      role: 'admin',
      permissions: [],
      passwordHash,
      mustChangePassword: true,
      createdAt: now,
    });
  });
  return { organization, site: toSite(site, now), administrator, temporaryPassword };
}
