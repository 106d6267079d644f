import {
  createDefaultSiteSettings,
  type DatingRules,
  type Row,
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

export function useSiteSettings(): SiteSettings {
  const siteId = useSite().id;
  const settings = useRow('siteSettings', siteId);
  return useMemo(() => settings ?? createDefaultSiteSettings(siteId), [settings, siteId]);
}

export function useDatingRules(): DatingRules {
  const zone = useSite();
  const { datingMode } = useSiteSettings();
  return useMemo(() => ({ datingMode, zone }), [datingMode, zone]);
}
