import {
  canAccessSite,
  compareKeys,
  createRowMaps,
  DomainError,
  generateId,
  generateLabelCode,
  putRows,
  TABLE_NAMES,
  toSearchKey,
  userSchema,
  type Account,
  type MutationResult,
  type Organization,
  type RowChanges,
  type Site,
  type User,
} from '@lidmark/domain';

export interface StoredUser extends User {
  password: string;
}

export interface StoredPhoto {
  siteId: string;
  bytes: Uint8Array;
}

export interface StoredDeletionRequest {
  id: string;
  userId: string;
  requestedAt: number;
  status: 'pending' | 'done';
}

export interface ResetCode {
  code: string;
  expiresAt: number;
  attemptCount: number;
}

export function getRandomBytes(byteCount: number): Uint8Array {
  return Uint8Array.from({ length: byteCount }, () => Math.floor(Math.random() * 256));
}

/** The fake server's tables. Maps are keyed by row id unless a comment says otherwise. */
export class FakeDatabase {
  readonly organizations = new Map<string, Organization>();
  readonly sites = new Map<string, Site>();
  readonly users = new Map<string, StoredUser>();
  /** The synced rows of every site. Change them only through `writeRows`. */
  readonly rows = createRowMaps();
  readonly photos = new Map<string, StoredPhoto>();
  readonly deletionRequests = new Map<string, StoredDeletionRequest>();
  /** Keyed by user id. */
  readonly resetCodes = new Map<string, ResetCode>();
  /** Keyed by user id and mutation id. */
  readonly mutationResults = new Map<string, MutationResult>();
  /** Assign a new value to simulate a restore from a backup. */
  epoch = generateId();
  latestVersion = 0;
  /** Every site that each user has or had. */
  private readonly pastSiteIdsByUserId = new Map<string, string[]>();
  private readonly versionsByRowId = new Map<string, number>();
  private readonly accountVersionsByOrgId = new Map<string, number>();

  /** Stores `changes` under one new version, so that the next pull returns them. */
  writeRows(changes: RowChanges): void {
    this.latestVersion += 1;
    putRows(this.rows, changes);
    for (const table of TABLE_NAMES) {
      for (const { id } of changes[table] ?? []) this.versionsByRowId.set(id, this.latestVersion);
    }
  }

  getRowVersion(rowId: string): number {
    return this.versionsByRowId.get(rowId) ?? 0;
  }

  getAccountVersion(orgId: string): string {
    return `${this.epoch}.${this.accountVersionsByOrgId.get(orgId) ?? 0}`;
  }

  incrementAccountVersion(orgId: string): void {
    this.accountVersionsByOrgId.set(orgId, (this.accountVersionsByOrgId.get(orgId) ?? 0) + 1);
  }

  saveOrganization(organization: Organization): Organization {
    this.organizations.set(organization.id, organization);
    this.incrementAccountVersion(organization.id);
    return organization;
  }

  saveSite(site: Site): Site {
    this.sites.set(site.id, site);
    this.incrementAccountVersion(site.orgId);
    return site;
  }

  saveUser(user: StoredUser): StoredUser {
    const pastSiteIds = this.pastSiteIdsByUserId.get(user.id) ?? [];
    this.pastSiteIdsByUserId.set(user.id, [...new Set([...pastSiteIds, ...user.siteIds])]);
    this.users.set(user.id, user);
    this.incrementAccountVersion(user.orgId);
    return user;
  }

  findUserByEmail(email: string): StoredUser | undefined {
    return [...this.users.values()].find((user) => user.email === email);
  }

  listUsers(orgId: string): StoredUser[] {
    return [...this.users.values()].filter((user) => user.orgId === orgId);
  }

  /** Ordered by name. */
  listAccessibleSites(user: User): Site[] {
    return [...this.sites.values()]
      .filter((site) => site.orgId === user.orgId && canAccessSite(user, site.id))
      .sort((left, right) => compareKeys(toSearchKey(left.name), toSearchKey(right.name)));
  }

  /** Without `siteId`, returns the user's first site by name. */
  requireSite(user: User, siteId: string | undefined): Site {
    const sites = this.listAccessibleSites(user);
    const site = siteId === undefined ? sites[0] : sites.find(({ id }) => id === siteId);
    if (!site) {
      throw new DomainError('site_forbidden', `User ${user.id} cannot access site ${siteId}`);
    }
    return site;
  }

  /** Returns `labelCode`, or a new code when a batch of the organization has it. */
  claimLabelCode(orgId: string, labelCode: string): string {
    const isTaken = [...this.rows.batches.values()].some(
      (batch) => batch.labelCode === labelCode && this.sites.get(batch.siteId)?.orgId === orgId,
    );
    return isTaken ? this.claimLabelCode(orgId, generateLabelCode(getRandomBytes)) : labelCode;
  }

  buildAccount(user: StoredUser): Account {
    const organization = this.organizations.get(user.orgId);
    if (!organization) throw new Error(`Organization ${user.orgId} does not exist`);
    const sites = this.listAccessibleSites(user);
    const colleagues = this.listUsers(user.orgId).filter(({ id, role }) => {
      const siteIds = this.pastSiteIdsByUserId.get(id) ?? [];
      return sites.some((site) => canAccessSite({ role, siteIds }, site.id));
    });
    return {
      version: this.getAccountVersion(user.orgId),
      user: userSchema.parse(user),
      organization,
      sites,
      people: colleagues.map(({ id, displayName }) => ({ id, displayName })),
    };
  }
}
