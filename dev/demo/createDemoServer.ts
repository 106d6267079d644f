import type { Role } from '@lidmark/domain';
import { FakeServer } from '../api/FakeServer';
import { findOrCreateDeletionRequest } from '../api/teamHandlers';
import { createDemoData, createEmptyData } from './createDemoData';
import { listDemoPhotos } from './photos';

interface DemoServerOptions {
  getCurrentTime: () => number;
  /** One site without rows, in place of the demo kitchen. */
  isEmpty?: boolean;
  /** With `isEmpty`: the demo logins that exist. Defaults to all three. */
  roles?: readonly Role[];
}

export function createDemoServer({
  getCurrentTime,
  isEmpty,
  roles,
}: DemoServerOptions): FakeServer {
  const now = getCurrentTime();
  const data = isEmpty ? createEmptyData(now, roles) : createDemoData(now);
  const server = new FakeServer({ getCurrentTime });
  const { database } = server;
  database.saveOrganization(data.organization);
  for (const site of data.sites) database.saveSite(site);
  for (const user of data.users) {
    database.saveUser(user);
    if (user.deletionRequestedAt === null) continue;
    findOrCreateDeletionRequest(database, user.id, user.deletionRequestedAt);
  }
  database.writeRows(data.rows);
  for (const { id, siteId, bytes } of listDemoPhotos(data.rows.records)) {
    database.photos.set(id, { siteId, bytes });
  }
  return server;
}
