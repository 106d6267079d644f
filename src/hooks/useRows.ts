import {
  createDefaultSiteSettings,
  memoizeByIdentity,
  type DatingRules,
  type Row,
  type Site,
  type SiteSettings,
  type TableName,
} from '@lidmark/domain';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useAppRuntime } from './useAppRuntime';
import { useSite } from './useSession';

/** One table of the current site. The map's identity changes only when the table does. */
export function useRows<Table extends TableName>(table: Table): ReadonlyMap<string, Row<Table>> {
  return useStore(useAppRuntime().replica, (state) => state.rows[table]);
}

/** One row of the current site. It re-renders only when that row changes. */
export function useRow<Table extends TableName>(
  table: Table,
  id: string | null | undefined,
): Row<Table> | undefined {
  return useStore(useAppRuntime().replica, (state) => (id ? state.rows[table].get(id) : undefined));
}

// One object for every caller, so that selectors memoized on the settings are shared.
const getDefaultSettings = memoizeByIdentity((site: Site) => createDefaultSiteSettings(site.id));

export function useSiteSettings(): SiteSettings {
  const site = useSite();
  return useRow('siteSettings', site.id) ?? getDefaultSettings(site);
}

export function useDatingRules(): DatingRules {
  const zone = useSite();
  const { datingMode } = useSiteSettings();
  return useMemo(() => ({ datingMode, zone }), [datingMode, zone]);
}
