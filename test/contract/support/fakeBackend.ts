import { generateId } from '@lidmark/domain';
import { FakeServer } from '../../../dev/api/FakeServer';
import { TEST_PASSWORD } from '../../support/server';
import type { StartBackend } from './ContractBackend';

export const startFakeBackend: StartBackend = async (getCurrentTime) => {
  const server = new FakeServer({ getCurrentTime });
  return {
    api: server.createApi(),
    createOrganization: async () => server.addOrganization().id,
    createSite: async (orgId, fields) => server.addSite({ orgId, ...fields }),
    async createUser(site, fields) {
      const { password, ...user } = server.addUser({
        orgId: site.orgId,
        siteIds: [site.id],
        email: `${generateId()}@lidmark.test`,
        password: TEST_PASSWORD,
        ...fields,
      });
      return { ...user, ...server.sessions.createSession(user.id, getCurrentTime()) };
    },
    async disableUser(userId) {
      server.updateUser(userId, { status: 'disabled' });
    },
    seedRows: async (_orgId, rows) => server.database.writeRows(rows),
    async replaceEpoch() {
      server.database.epoch = generateId();
    },
    async waitForMail(address) {
      const index = server.sentMails.findIndex(({ to }) => to === address);
      const [mail] = index < 0 ? [] : server.sentMails.splice(index, 1);
      if (!mail) throw new Error(`No mail was sent to ${address}`);
      return mail;
    },
    close: () => Promise.resolve(),
  };
};
