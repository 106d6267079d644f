import { generateId } from '@lidmark/domain';
import { eq } from 'drizzle-orm';
import { organizations, users } from '../../../server/src/database/schema';
import { createTestSite, createTestUser, seedRows, startTestServer } from '../../support/server';
import type { StartBackend } from './ContractBackend';

export const startHttpBackend: StartBackend = async (getCurrentTime) => {
  const server = await startTestServer({ clock: { getCurrentTime } });
  const { database } = server;
  return {
    api: server.api,
    async createOrganization() {
      const id = generateId();
      await database.insert(organizations).values({
        id,
        name: 'Test Kitchens',
        licenceNumber: 'FB-0001',
        createdAt: getCurrentTime(),
      });
      return id;
    },
    createSite: (orgId, fields) => createTestSite(server, orgId, fields),
    createUser: (site, fields) => createTestUser(server, site, fields),
    async disableUser(userId) {
      await database.update(users).set({ status: 'disabled' }).where(eq(users.id, userId));
    },
    seedRows: (orgId, rows) => seedRows(server, orgId, rows),
    async replaceEpoch(orgId) {
      const epoch = generateId();
      await database.update(organizations).set({ epoch }).where(eq(organizations.id, orgId));
    },
    waitForMail: (address) => server.smtp.waitForMail(address),
    close: () => server.close(),
  };
};
