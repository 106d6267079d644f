import {
  canManageTeam,
  hasPermission,
  isAdministrator,
  isManager,
  type Account,
} from '@lidmark/domain';
import type { IconName } from '../ui';

interface MoreLink {
  title: string;
  icon: IconName;
  path: string;
  /** Without it, the link is for everyone. */
  isVisible?: (account: Account) => boolean;
}

interface MoreSection {
  title: string;
  links: MoreLink[];
}

const SECTIONS: MoreSection[] = [
  {
    title: 'Kitchen',
    links: [
      { title: 'Shopping lists', icon: 'cart-outline', path: '/shopping' },
      { title: 'Records', icon: 'thermometer-outline', path: '/records' },
      { title: 'Allergen matrix', icon: 'grid-outline', path: '/allergen-matrix' },
      {
        title: 'Catalog',
        icon: 'book-outline',
        path: '/catalog',
        isVisible: ({ user }) => hasPermission(user, 'editCatalog'),
      },
    ],
  },
  {
    title: 'Manage',
    links: [
      {
        title: 'Reports',
        icon: 'bar-chart-outline',
        path: '/reports',
        isVisible: ({ user }) => hasPermission(user, 'exportReports'),
      },
      {
        title: 'Recall search',
        icon: 'search-outline',
        path: '/recall',
        isVisible: ({ user }) => isManager(user),
      },
      {
        title: 'Site overview',
        icon: 'storefront-outline',
        path: '/overview',
        isVisible: ({ sites }) => sites.length > 1,
      },
      {
        title: 'Team',
        icon: 'people-outline',
        path: '/team',
        isVisible: ({ user }) => canManageTeam(user),
      },
      {
        title: 'Organization',
        icon: 'business-outline',
        path: '/organization',
        isVisible: ({ user }) => isAdministrator(user),
      },
    ],
  },
  {
    title: 'This device',
    links: [
      { title: 'Printer', icon: 'print-outline', path: '/printer' },
      { title: 'Sync', icon: 'sync-outline', path: '/sync' },
      { title: 'Settings', icon: 'settings-outline', path: '/settings' },
    ],
  },
];

/** Returns the links that `account` may open, without sections that are then empty. */
export function listMoreSections(account: Account): MoreSection[] {
  return SECTIONS.map(({ title, links }) => ({
    title,
    links: links.filter((link) => link.isVisible?.(account) ?? true),
  })).filter(({ links }) => links.length > 0);
}
