import { listCoolingProgress, type CoolingProgress } from '@lidmark/domain';
import { useMemo } from 'react';
import { useRows } from './useRows';

/** The site's unfinished cooling logs, earliest deadline first. */
export function useCoolingProgress(): CoolingProgress[] {
  const logs = useRows('coolingLogs');
  return useMemo(() => listCoolingProgress(logs.values()), [logs]);
}
