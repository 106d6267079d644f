import type { RowChanges, Site, TokenPair, User } from '@lidmark/domain';
import type { Api } from '../../../src/services/api/Api';

export type SiteFields = Partial<Omit<Site, 'orgId' | 'utcOffsets'>>;
export type UserFields = Partial<Omit<User, 'orgId' | 'deletionRequestedAt'>>;

/** What a contract test needs from a server besides its routes. */
export interface ContractBackend {
  api: Api;
  /** Returns the new organization's id. It has no site and no user. */
  createOrganization(): Promise<string>;
  createSite(orgId: string, fields: SiteFields): Promise<Site>;
  /** Creates a signed-in member of `site` with `TEST_PASSWORD`. The default role is staff. */
  createUser(site: Site, fields: UserFields): Promise<User & TokenPair>;
  disableUser(userId: string): Promise<void>;
  seedRows(orgId: string, rows: RowChanges): Promise<void>;
  /** Does what the restore procedure does after loading a backup. */
  replaceEpoch(orgId: string): Promise<void>;
  waitForMail(address: string): Promise<{ text: string }>;
  close(): Promise<void>;
}

export type StartBackend = (getCurrentTime: () => number) => Promise<ContractBackend>;
