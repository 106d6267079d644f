import {
  DAY_MS,
  getDayLog,
  getWorkingDate,
  getWorkingDayBounds,
  getWorkingDayRules,
  HISTORY_WINDOW_MS,
  type DayLog,
  type RouteInput,
  type SafetyRecord,
  type WorkingDayRules,
} from '@lidmark/domain';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useApi } from './useApi';
import { useNow } from './useNow';
import { useRows, useSiteSettings } from './useRows';
import { useSite } from './useSession';

function useWorkingDayRules(): WorkingDayRules {
  const zone = useSite();
  const settings = useSiteSettings();
  return useMemo(() => getWorkingDayRules(settings, zone), [settings, zone]);
}

/** The current working day as `YYYY-MM-DD`. */
export function useWorkingDate(): string {
  return getWorkingDate(useNow(), useWorkingDayRules());
}

function useDayLogOf(records: ReadonlyMap<string, SafetyRecord>, date: string): DayLog {
  const schedules = useRows('schedules');
  const settings = useSiteSettings();
  const zone = useSite();
  const now = useNow();
  return useMemo(
    () => getDayLog({ schedules, records, settings, zone, date, now }),
    [schedules, records, settings, zone, date, now],
  );
}

export function useCurrentDayLog(): DayLog {
  return useDayLogOf(useRows('records'), useWorkingDate());
}

async function fetchRecords(
  callRoute: ReturnType<typeof useApi>,
  query: RouteInput<'listRecords'>['query'],
): Promise<SafetyRecord[]> {
  const { records, nextPage } = await callRoute('listRecords', { query });
  if (!nextPage) return records;
  return [...records, ...(await fetchRecords(callRoute, { ...query, ...nextPage }))];
}

/** Reads the replica, or the server for a day that the replica may no longer hold in full. */
export function useDayLog(date: string) {
  const callRoute = useApi();
  const replicaRecords = useRows('records');
  const { startsAt, endsAt } = getWorkingDayBounds(date, useWorkingDayRules());
  // A record is filed under its scheduled time, which is less than a day from when it was made.
  const query = { siteId: useSite().id, from: startsAt - DAY_MS, to: endsAt + DAY_MS };
  const isInReplica = query.from >= useNow() - HISTORY_WINDOW_MS;
  const { data, error, refetch } = useQuery({
    queryKey: ['listRecords', query],
    queryFn: () => fetchRecords(callRoute, query),
    enabled: !isInReplica,
  });
  const records = useMemo(
    () =>
      data
        ? new Map([...data.map((record) => [record.id, record] as const), ...replicaRecords])
        : replicaRecords,
    [data, replicaRecords],
  );
  const dayLog = useDayLogOf(records, date);
  return { data: isInReplica || data ? dayLog : undefined, error, refetch };
}
