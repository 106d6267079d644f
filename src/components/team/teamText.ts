import { formatCount, type Permission, type Role, type Site, type User } from '@lidmark/domain';

export const TEAM_OFFLINE_TITLE = 'Team needs a connection';

export const ROLE_TEXT: Record<Role, { name: string; description: string }> = {
  admin: {
    name: 'Administrator',
    description: 'Can do everything at every site, and looks after the organization.',
  },
  manager: {
    name: 'Manager',
    description: 'Runs their sites: the catalog, checks, reports and staff accounts.',
  },
  staff: {
    name: 'Staff',
    description: 'Prints and scans labels, handles stock and shopping, and logs checks.',
  },
};

export const PERMISSION_TEXT: Record<Permission, { name: string; description: string }> = {
  editCatalog: { name: 'Edit catalog', description: 'Change items, allergens and shelf lives' },
  overrideExpiry: { name: 'Override expiry', description: 'Print a label with an earlier use-by' },
  exportReports: { name: 'Export reports', description: 'Open and share reports' },
  manageTeam: { name: 'Manage team', description: 'Add and edit staff at their sites' },
};

/** Names the user's sites among `knownSites` and counts the rest. */
export function describeSites(user: Pick<User, 'role' | 'siteIds'>, knownSites: readonly Site[]) {
  if (user.role === 'admin') return 'All sites';
  const names = knownSites.filter(({ id }) => user.siteIds.includes(id)).map(({ name }) => name);
  const otherCount = user.siteIds.length - names.length;
  return (otherCount > 0 ? [...names, formatCount(otherCount, 'other site')] : names).join(', ');
}

export function describePermissions({ role, permissions }: Pick<User, 'role' | 'permissions'>) {
  if (role !== 'staff') return 'All permissions';
  const names = permissions.map((permission) => PERMISSION_TEXT[permission].name);
  return names.join(', ') || 'No extra permissions';
}
